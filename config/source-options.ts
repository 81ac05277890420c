import type { CodePosition } from '@/types/source';

export const CODE_POSITIONS: CodePosition[] = ['first_word', 'last_word', 'after_marker'];

import type { BundledSoundId } from '@/types/sound';

export const BUNDLED_SOUND_IDS: BundledSoundId[] = ['siren', 'two_tone', 'pager', 'bell', 'chime'];

export const BUNDLED_SOUND_URI_PREFIX = 'bundled:';

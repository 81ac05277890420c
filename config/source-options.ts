import type { CodePosition, ReplyTemplate } from '@/types/source';

export const CODE_POSITIONS: CodePosition[] = ['first_word', 'last_word', 'after_marker'];

export const EMPTY_REPLY_TEMPLATE: ReplyTemplate = {
  template: '',
  codePosition: 'first_word',
  codeMarker: '',
};

export const DURATION_PRESETS_SEC = [30, 60, 120, 300, 600, 1800, 3600];

export const DEFAULT_REPEAT_INTERVAL_SEC = 300;
export const REPEAT_INTERVAL_PRESETS_SEC = [1, 5, 15, 30].map((minutes) => minutes * 60);

/** A daily text plus a margin of one hour. */
export const DEFAULT_HEARTBEAT_TIMEOUT_SEC = 25 * 3600;
export const HEARTBEAT_TIMEOUT_PRESETS_SEC = [2, 13, 25, 8 * 24].map((hours) => hours * 3600);

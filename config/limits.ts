export const MAX_LABEL_LENGTH = 40;
export const MIN_NUMBER_DIGITS = 3;
export const MAX_NUMBER_DIGITS = 20;
export const MIN_SENDER_ID_LENGTH = 3;
export const MAX_SENDER_ID_LENGTH = 11;
export const MIN_DURATION_SEC = 10;
export const MAX_DURATION_SEC = 3600;
export const MAX_SOUND_FILE_BYTES = 20 * 1024 * 1024;

export const MAX_REPLY_ATTEMPTS = 5;
export const REPLY_TIMEOUT_MS = 30_000;

/** From this many sounding alarms, the screens stop following each new one. */
export const FLOOD_ALARM_COUNT = 5;

export const HOLD_DURATION_MS = 1000;
export const RESULT_DURATION_MS = 2000;

export const ALARM_PAGE_SIZE = 30;
export const RECENT_SMS_COUNT = 20;
/** Larger counts are displayed as "99+". */
export const MAX_DISPLAYED_COUNT = 99;
export const RETENTION_DAY_OPTIONS = [30, 90, 365];

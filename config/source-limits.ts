/** Lengths count code points. */
export const MAX_TEMPLATE_LENGTH = 160;
/** Applies to filter phrases and to the code marker. */
export const MAX_PHRASE_LENGTH = 80;
/** Applies to each of the two phrase lists. */
export const MAX_PHRASE_COUNT = 20;

export const MAX_SENDER_PATTERN_COUNT = 20;
/** Letters and digits that a pattern needs in addition to its wildcards. */
export const MIN_PATTERN_CHARACTERS = 2;

export const MIN_REPEAT_INTERVAL_SEC = 60;
export const MAX_REPEAT_INTERVAL_SEC = 24 * 3600;
export const MIN_REPEAT_COUNT = 1;
export const MAX_REPEAT_COUNT = 20;

export const MIN_HEARTBEAT_TIMEOUT_SEC = 60;
export const MAX_HEARTBEAT_TIMEOUT_SEC = 31 * 24 * 3600;

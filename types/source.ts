export type CodePosition = 'first_word' | 'last_word' | 'after_marker';

export interface ReplyTemplate {
  /** Reply body with optional `{text}` and `{code}` placeholders. */
  template: string;
  codePosition: CodePosition;
  /** Phrase that precedes the code. Read only when `codePosition` is `after_marker`. */
  codeMarker: string;
}

export interface BodyFilter {
  /** When non-empty, a body must contain at least one of these phrases. */
  requiredPhrases: string[];
  ignoredPhrases: string[];
}

/** The fields of a source that the editor sets. */
export interface SourceValues {
  label: string;
  /** Phone number or alphanumeric sender ID, as entered. */
  phoneNumber: string;
  /** A `BundledSoundId`, or the ID of a picked sound. */
  soundId: string;
  /** File URI of a picked sound; null for a bundled sound. */
  soundUri: string | null;
  /** Display name of a picked sound; null for a bundled sound. */
  soundName: string | null;
  durationSec: number;
  vibrate: boolean;
  overrideSilent: boolean;
  ackNumber: string | null;
  enabled: boolean;
  /** Null replies with the received body. */
  replyTemplate: ReplyTemplate | null;
  bodyFilter: BodyFilter;
  /** Additional senders; `*` matches any run of characters. */
  senderPatterns: string[];
  /** Pause between a timeout and the next repeat. Null disables repeats. */
  repeatIntervalSec: number | null;
  maxRepeatCount: number;
  /** Null disables the heartbeat alarm. */
  heartbeatTimeoutSec: number | null;
}

/** All timestamps are epoch milliseconds. */
export interface Source extends SourceValues {
  id: string;
  normalizedNumber: string;
  createdAt: number;
  updatedAt: number;
  lastSmsAt: number | null;
  /** Null when the heartbeat is disabled or has already fired for the current outage. */
  heartbeatDueAt: number | null;
}

/** An SMS that a source's `bodyFilter` rejected. */
export interface IgnoredSms {
  id: string;
  sourceId: string;
  sender: string;
  body: string;
  receivedAt: number;
}

import type { ReplyTemplate } from './source';

export type AlarmState =
  'sounding' | 'not_acknowledged' | 'ack_phone' | 'ack_sms' | 'ack_sms_failed';

export type AlarmKind = 'sms' | 'test' | 'heartbeat';

export type AckOrigin = 'alarm_screen' | 'list' | 'detail' | 'notification';

export type SmsSendErrorCode = 'permission' | 'no_service' | 'failed';

/** `interrupted`: the process died with the reply in flight, so it may have been sent. */
export type ReplyError = SmsSendErrorCode | 'missing_code' | 'interrupted';

/**
 * Label, sound, duration, reply and repeat fields are a snapshot of the source at creation.
 * All timestamps are epoch milliseconds.
 */
export interface Alarm {
  id: string;
  kind: AlarmKind;
  /** Null for a test alarm and after the source is deleted. */
  sourceId: string | null;
  sourceLabel: string;
  sender: string;
  body: string;
  subscriptionId: number | null;
  receivedAt: number;
  state: AlarmState;
  soundUri: string;
  vibrate: boolean;
  overrideSilent: boolean;
  durationSec: number;
  /** Start of the latest sounding period plus `durationSec`. */
  expiresAt: number;
  stoppedAt: number | null;
  ackAt: number | null;
  ackFrom: AckOrigin | null;
  /** Null when acknowledging sends no reply. */
  replyNumber: string | null;
  replyTemplate: ReplyTemplate | null;
  /** The body passed to `SmsSender`; null before the first attempt. */
  replyBody: string | null;
  /** Non-null exactly while a reply is in flight. */
  replyStartedAt: number | null;
  replyFinishedAt: number | null;
  replyAttempts: number;
  replyError: ReplyError | null;
  repeatIntervalSec: number | null;
  maxRepeatCount: number;
  repeatCount: number;
  /** Non-null while a `not_acknowledged` alarm waits for its next repeat. */
  nextRepeatAt: number | null;
}

export type AlarmFilter = 'all' | 'open' | 'acknowledged';

export interface AlarmQuery {
  filter: AlarmFilter;
  /** Matched against body, label and sender, ignoring case. An empty string matches all. */
  searchText: string;
}

export interface AlarmPage {
  /** Newest first. */
  alarms: Alarm[];
  /** Null on the last page. */
  nextCursor: number | null;
}

import { MAX_REPLY_ATTEMPTS } from '@/config/limits';
import type { Alarm } from '@/types/alarm';

export function isAlarmOpen(alarm: Alarm): boolean {
  return alarm.state === 'sounding' || alarm.state === 'not_acknowledged';
}

export function isReplyInFlight(alarm: Alarm): boolean {
  return alarm.replyStartedAt !== null;
}

/** A `missing_code` failure is final: the body and the template snapshot never change. */
export function canRetryReply(alarm: Alarm): boolean {
  return (
    alarm.state === 'ack_sms_failed' &&
    alarm.replyError !== 'missing_code' &&
    alarm.replyAttempts < MAX_REPLY_ATTEMPTS
  );
}

/** Returns the start of the alarm's latest sounding period. */
export function getSoundingStart(alarm: Alarm): number {
  return alarm.expiresAt - alarm.durationSec * 1000;
}

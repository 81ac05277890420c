/** The alarm state machine. Each function returns the next value of an alarm and has no effects. */

import type { AckOrigin, Alarm, ReplyError } from '@/types/alarm';
import type { SourceValues } from '@/types/source';
import { parseNumber } from '@/utils/sender';
import { getSoundUri } from '@/utils/sound-uri';

import { buildReplyBody } from './reply-body';

type AlarmOrigin = Pick<
  Alarm,
  'id' | 'kind' | 'sourceId' | 'sender' | 'body' | 'subscriptionId' | 'receivedAt'
>;

/** The deadline counts from `now`, so an SMS that waited in the queue sounds in full. */
export function createAlarm(origin: AlarmOrigin, source: SourceValues, now: number): Alarm {
  const hasReply = origin.kind === 'sms';
  // The repeat settings of a test alarm come from an unvalidated form.
  const hasRepeats = origin.kind !== 'test';
  return {
    id: origin.id,
    kind: origin.kind,
    sourceId: origin.sourceId,
    sourceLabel: source.label,
    sender: origin.sender,
    body: origin.body,
    subscriptionId: origin.subscriptionId,
    receivedAt: origin.receivedAt,
    state: 'sounding',
    soundUri: getSoundUri(source),
    vibrate: source.vibrate,
    overrideSilent: source.overrideSilent,
    durationSec: source.durationSec,
    expiresAt: now + source.durationSec * 1000,
    stoppedAt: null,
    ackAt: null,
    ackFrom: null,
    replyNumber: hasReply && source.ackNumber !== null ? parseNumber(source.ackNumber) : null,
    replyTemplate: hasReply ? source.replyTemplate : null,
    replyBody: null,
    replyStartedAt: null,
    replyFinishedAt: null,
    replyAttempts: 0,
    replyError: null,
    repeatIntervalSec: hasRepeats ? source.repeatIntervalSec : null,
    maxRepeatCount: hasRepeats ? source.maxRepeatCount : 0,
    repeatCount: 0,
    nextRepeatAt: null,
  };
}

export function restartSounding(alarm: Alarm, now: number): Alarm {
  return {
    ...alarm,
    state: 'sounding',
    expiresAt: now + alarm.durationSec * 1000,
    stoppedAt: null,
    nextRepeatAt: null,
  };
}

export function repeatAlarm(alarm: Alarm, now: number): Alarm {
  return { ...restartSounding(alarm, now), repeatCount: alarm.repeatCount + 1 };
}

export function expireAlarm(alarm: Alarm): Alarm {
  const { expiresAt, repeatIntervalSec, repeatCount, maxRepeatCount } = alarm;
  const hasRepeat = repeatIntervalSec !== null && repeatCount < maxRepeatCount;
  return {
    ...alarm,
    state: 'not_acknowledged',
    stoppedAt: expiresAt,
    nextRepeatAt: hasRepeat ? expiresAt + repeatIntervalSec * 1000 : null,
  };
}

export function acknowledgeAlarm(alarm: Alarm, origin: AckOrigin, now: number): Alarm {
  const acknowledgedAlarm: Alarm = {
    ...alarm,
    state: 'ack_phone',
    stoppedAt: alarm.stoppedAt ?? now,
    ackAt: now,
    ackFrom: origin,
    nextRepeatAt: null,
  };
  return alarm.replyNumber === null ? acknowledgedAlarm : startReply(acknowledgedAlarm, now);
}

export function startReply(alarm: Alarm, now: number): Alarm {
  const replyBody = buildReplyBody(alarm.body, alarm.replyTemplate);
  if (replyBody === null) return finishReply(alarm, 'missing_code', now);
  return {
    ...alarm,
    state: 'ack_phone',
    replyBody,
    replyStartedAt: now,
    replyFinishedAt: null,
    replyAttempts: alarm.replyAttempts + 1,
    replyError: null,
  };
}

export function finishReply(alarm: Alarm, replyError: ReplyError | null, now: number): Alarm {
  return {
    ...alarm,
    state: replyError === null ? 'ack_sms' : 'ack_sms_failed',
    replyStartedAt: null,
    replyFinishedAt: now,
    replyError,
  };
}

/** Keeps the remaining time of each deadline after the wall clock moved by `offsetMs`. */
export function shiftDeadlines(alarm: Alarm, offsetMs: number): Alarm {
  return {
    ...alarm,
    expiresAt: alarm.expiresAt + offsetMs,
    nextRepeatAt: alarm.nextRepeatAt === null ? null : alarm.nextRepeatAt + offsetMs,
  };
}

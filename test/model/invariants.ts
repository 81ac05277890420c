import assert from 'node:assert/strict';

import type { ServiceHarness } from '@/test/support/service-harness';

import { getVisibleAlarms, type Model, type ModelAlarm } from './reference-model';

/** A trigger rejects every other change of state, so no write can bypass the check. */
const LEGAL_TRANSITION_TRIGGER = `
  CREATE TRIGGER check_transition BEFORE UPDATE OF state ON alarms
  WHEN old.state <> new.state AND NOT (
    (old.state = 'sounding' AND new.state = 'not_acknowledged')
    OR (old.state = 'not_acknowledged' AND new.state = 'sounding'
      AND new.repeat_count = old.repeat_count + 1)
    OR (old.ack_at IS NULL AND new.state = 'ack_phone')
    OR (old.ack_at IS NULL AND new.state = 'ack_sms_failed' AND new.reply_error = 'missing_code')
    OR (old.reply_started_at IS NOT NULL AND new.state IN ('ack_sms', 'ack_sms_failed'))
    OR (old.state = 'ack_sms_failed' AND new.state IN ('ack_phone', 'ack_sms'))
  )
  BEGIN SELECT RAISE(ABORT, 'illegal transition'); END`;

export async function enforceLegalTransitions({ driver }: ServiceHarness): Promise<void> {
  await driver.execute(LEGAL_TRANSITION_TRIGGER, []);
}

/** Reads SQLite directly, bypassing the caches. Oldest first. */
export async function readStoredAlarms({ driver }: ServiceHarness) {
  const rows = await driver.execute(
    `SELECT id, kind, state, source_label, repeat_count, reply_attempts, reply_started_at
     FROM alarms ORDER BY sequence`,
    [],
  );
  return rows.map(([id, kind, state, sourceLabel, repeatCount, replyAttempts, replyStartedAt]) => ({
    id: id as string,
    kind,
    state: state as string,
    sourceLabel,
    repeatCount,
    replyAttempts: replyAttempts as number,
    isReplyInFlight: replyStartedAt !== null,
  }));
}

export function countSendAttempts(harness: ServiceHarness, alarm: ModelAlarm): number {
  if (alarm.smsId === null) return 0;
  return harness.getPhoneState().attemptedSms.filter(({ body }) => body.endsWith(alarm.body))
    .length;
}

async function assertStoredAlarms(harness: ServiceHarness, model: Model): Promise<void> {
  const actualAlarms = (await readStoredAlarms(harness)).map((alarm) => ({
    smsId: alarm.kind === 'sms' ? alarm.id : null,
    label: alarm.sourceLabel,
    phase: alarm.state.startsWith('ack_') ? 'acknowledged' : alarm.state,
    repeatCount: alarm.repeatCount,
  }));
  const expectedAlarms = getVisibleAlarms(model).map(({ smsId, source, phase, repeatCount }) => ({
    smsId,
    label: source.label,
    phase,
    repeatCount,
  }));
  assert.deepEqual(actualAlarms, expectedAlarms);
}

function assertPlayback(harness: ServiceHarness, model: Model): void {
  const { playback, ringerMode } = harness.getPhoneState();
  const soundingAlarms = model.alarms.filter((alarm) => alarm.phase === 'sounding');
  const audibleAlarms = soundingAlarms.filter(
    ({ source }) => source.overrideSilent || ringerMode === 'normal',
  );
  if (audibleAlarms.length === 0) {
    const vibrates =
      ringerMode === 'vibrate' && soundingAlarms.some(({ source }) => source.vibrate);
    const actual = playback && { soundUri: playback.soundUri, vibrate: playback.vibrate };
    return assert.deepEqual(actual, vibrates ? { soundUri: null, vibrate: true } : null);
  }
  const latestStartTime = Math.max(...audibleAlarms.map((alarm) => alarm.startTime));
  const expectedUris = audibleAlarms
    .filter((alarm) => alarm.startTime === latestStartTime)
    .map((alarm) => `bundled:${alarm.source.soundId}`);
  assert.ok(
    expectedUris.includes(playback?.soundUri ?? ''),
    `soundUri is ${playback?.soundUri}, expected one of ${expectedUris}`,
  );
}

export async function assertInvariants(harness: ServiceHarness, model: Model): Promise<void> {
  const { loggedErrors, pendingSms } = harness.getPhoneState();
  assert.deepEqual(loggedErrors, []);
  assert.deepEqual(pendingSms, []);
  await assertStoredAlarms(harness, model);
  assertPlayback(harness, model);
  for (const alarm of model.alarms) {
    assert.ok(countSendAttempts(harness, alarm) <= alarm.expectedReplyCount, 'extra reply sent');
  }
}

/** Holds once every deadline and every queued reply has had time to finish. */
export function assertFinalState(harness: ServiceHarness, model: Model): void {
  for (const alarm of model.alarms) {
    const attemptCount = countSendAttempts(harness, alarm);
    // A queued retry is dropped when the attempt before it succeeds late.
    const wasSent = harness.getPhoneState().sentSms.some(({ body }) => body.endsWith(alarm.body));
    const wasRetryDropped = wasSent && attemptCount === alarm.expectedReplyCount - 1;
    assert.ok(attemptCount === alarm.expectedReplyCount || wasRetryDropped, 'reply not sent');
  }
  assert.equal(harness.clock.getTimerCount(), 0, 'timers while idle');
  assert.equal(harness.getPhoneState().activeTaskCount, 0, 'headless tasks while idle');
  assert.equal(harness.getPhoneState().soundingNotification, null);
}

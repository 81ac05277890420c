import { ACK_NUMBER, SOURCE_NUMBER } from '@/test/support/plant-source';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

async function receiveAndAcknowledge(body?: string): Promise<string> {
  const alarmId = await harness.receiveSms(body);
  await harness.acknowledgeAlarm(alarmId);
  return alarmId;
}

const retryReply = (alarmId: string) =>
  harness.settleAfter(harness.services.alarms.retryReply(alarmId));

describe('an echo reply', () => {
  beforeEach(() => harness.addSource({ ackNumber: '+46 70-999 99 99' }));

  test('goes to the parsed number through the receiving subscription', async () => {
    const sms = harness.phone.receiveSms({
      sender: SOURCE_NUMBER,
      body: 'Pump 3 fault',
      subscriptionId: 2,
    });
    await harness.clock.advance(0);
    await harness.acknowledgeAlarm(sms!.id);
    expect(harness.getPhoneState().sentSms).toEqual([
      { number: ACK_NUMBER, body: 'Pump 3 fault', subscriptionId: 2 },
    ]);
  });

  test('gives ack_sms on success', async () => {
    const alarmId = await receiveAndAcknowledge();
    expect(await harness.getAlarm(alarmId)).toMatchObject({ state: 'ack_sms', replyAttempts: 1 });
  });

  test('is sent once for two simultaneous acknowledgements', async () => {
    const alarmId = await harness.receiveSms();
    await Promise.all([harness.acknowledgeAlarm(alarmId), harness.acknowledgeAlarm(alarmId)]);
    expect(harness.getPhoneState().attemptedSms).toHaveLength(1);
  });

  test('uses the number from when the alarm was raised', async () => {
    const alarmId = await harness.receiveSms();
    await harness.services.sources.deleteSource(harness.services.store.getState().sources[0].id);
    await harness.acknowledgeAlarm(alarmId);
    expect(harness.getPhoneState().sentSms).toMatchObject([{ number: ACK_NUMBER }]);
  });

  test.each(['permission', 'no_service', 'failed'] as const)(
    'records the error %s',
    async (code) => {
      harness.phone.setConditions({ smsSendOutcome: code });
      const alarm = await harness.getAlarm(await receiveAndAcknowledge());
      expect(alarm).toMatchObject({ state: 'ack_sms_failed', replyError: code });
    },
  );

  test('succeeds on a retry', async () => {
    harness.phone.setConditions({ isAirplaneModeOn: true });
    const alarmId = await receiveAndAcknowledge();
    harness.phone.setConditions({ isAirplaneModeOn: false });
    await retryReply(alarmId);
    expect(await harness.getAlarm(alarmId)).toMatchObject({ state: 'ack_sms', replyError: null });
  });

  test('is attempted at most five times', async () => {
    harness.phone.setConditions({ isAirplaneModeOn: true });
    const alarmId = await receiveAndAcknowledge();
    for (let retryCount = 0; retryCount < 6; retryCount++) await retryReply(alarmId);
    expect(harness.getPhoneState().attemptedSms).toHaveLength(5);
  });

  test('becomes ack_sms when it succeeds after the timeout', async () => {
    harness.phone.setConditions({ smsSendOutcome: 'late_success' });
    const alarmId = await receiveAndAcknowledge();
    await harness.clock.advance(60_000);
    expect(await harness.getAlarm(alarmId)).toMatchObject({ state: 'ack_sms' });
  });

  test('is not resent by a queued retry after a late success', async () => {
    harness.phone.setConditions({ smsSendOutcome: 'late_success' });
    const alarmId = await receiveAndAcknowledge('First');
    await receiveAndAcknowledge('Second');
    await harness.clock.advance(30_000);
    await retryReply(alarmId);
    await harness.clock.advance(120_000);
    expect(harness.getPhoneState().sentSms).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  describe('that gets no response', () => {
    let alarmId: string;

    beforeEach(async () => {
      harness.phone.setConditions({ smsSendOutcome: 'no_response' });
      alarmId = await receiveAndAcknowledge();
    });

    test('is in flight until the timeout', async () => {
      await harness.clock.advance(29_999);
      expect(await harness.getAlarm(alarmId)).toMatchObject({
        state: 'ack_phone',
        replyStartedAt: expect.any(Number),
      });
    });

    test('fails after 30 s', async () => {
      await harness.clock.advance(30_000);
      expect(await harness.getAlarm(alarmId)).toMatchObject({ replyError: 'failed' });
    });

    test('does not delay the next alarm', async () => {
      await harness.receiveSms();
      expect(harness.getPhoneState().playback).not.toBeNull();
    });

    test('holds back the next reply', async () => {
      await receiveAndAcknowledge('Second');
      expect(harness.getPhoneState().attemptedSms).toHaveLength(1);
    });

    test('survives Clear history', async () => {
      await harness.services.history.clearHistory();
      expect(await harness.getAlarms()).toMatchObject([{ id: alarmId }]);
    });

    test('keeps the headless task active', () => {
      expect(harness.getPhoneState().activeTaskCount).toBeGreaterThan(0);
    });
  });
});

describe('a template reply', () => {
  beforeEach(() =>
    harness.addSource({
      ackNumber: ACK_NUMBER,
      replyTemplate: { template: 'ack {code}', codePosition: 'after_marker', codeMarker: 'reply' },
    }),
  );

  test('stores the body that was sent', async () => {
    const alarmId = await receiveAndAcknowledge('Disk full. Reply 14: Ack');
    expect(await harness.getAlarm(alarmId)).toMatchObject({
      state: 'ack_sms',
      replyBody: 'ack 14',
    });
  });

  test('fails without a send when the code is missing', async () => {
    const alarmId = await receiveAndAcknowledge('Disk full');
    expect(await harness.getAlarm(alarmId)).toMatchObject({ replyError: 'missing_code' });
    expect(harness.getPhoneState().attemptedSms).toEqual([]);
  });
});

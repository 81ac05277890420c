import { ACK_NUMBER, PLANT_SOURCE } from '@/test/support/plant-source';
import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

describe('acknowledgeAlarms', () => {
  test('records the time and the origin', async () => {
    await harness.addSource();
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(5000);
    await harness.acknowledgeAlarm(alarmId, 'detail');
    expect(await harness.getAlarm(alarmId)).toMatchObject({
      state: 'ack_phone',
      ackFrom: 'detail',
      ackAt: START_TIME + 5000,
      stoppedAt: START_TIME + 5000,
    });
  });

  test('stops the sound before any write or send', async () => {
    await harness.addSource({ ackNumber: ACK_NUMBER });
    const alarmId = await harness.receiveSms();
    harness.callLog.length = 0;
    await harness.acknowledgeAlarm(alarmId);
    expect(harness.callLog[0]).toBe('alarmPlayer.stop');
  });

  test('stops the sound while the write of another event is stalled', async () => {
    await harness.addSource();
    const alarmId = await harness.receiveSms();
    harness.delayCalls('sql.insert', 3000);
    await harness.receiveSms();
    await harness.settleAfter(void harness.services.alarms.acknowledgeAlarms([alarmId], 'list'));
    expect(harness.getPhoneState().playback).toBeNull();
  });

  test('keeps stoppedAt of an alarm that timed out', async () => {
    await harness.addSource();
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(60_000);
    await harness.acknowledgeAlarm(alarmId, 'list');
    expect(await harness.getAlarm(alarmId)).toMatchObject({ stoppedAt: START_TIME + 30_000 });
  });

  test('silences many alarms without playing each in turn', async () => {
    await harness.addSource();
    const alarmIds = [await harness.receiveSms(), await harness.receiveSms()];
    harness.callLog.length = 0;
    await harness.services.alarms.acknowledgeAlarms(alarmIds.reverse(), 'list');
    expect(harness.callLog).not.toContain('alarmPlayer.play');
  });

  test('handles a notification action that starts the process', async () => {
    await harness.addSource();
    harness.phone.setConditions({ permissions: { full_screen_intent: 'denied' } });
    const alarmId = await harness.receiveSms();
    const { soundingNotification } = harness.getPhoneState();
    harness.killProcess();
    harness.phone.store.setState({ soundingNotification });
    await harness.settleAfter(harness.phone.pressAcknowledgeAction());
    expect(await harness.getAlarm(alarmId)).toMatchObject({ ackFrom: 'notification' });
  });
});

describe('deleteAlarm', () => {
  test('rejects for a sounding alarm', async () => {
    await harness.addSource();
    const alarmId = await harness.receiveSms();
    await expect(harness.services.alarms.deleteAlarm(alarmId)).rejects.toThrow('"sounding"');
  });

  test('removes the queue entry of an alarm whose player failed', async () => {
    await harness.addSource();
    harness.failCalls('alarmPlayer.play');
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(30_000);
    await harness.services.alarms.deleteAlarm(alarmId);
    expect(harness.getPhoneState().pendingSms).toEqual([]);
  });

  test('cancels a pending repeat', async () => {
    await harness.addSource({ repeatIntervalSec: 60 });
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(30_000);
    await harness.services.alarms.deleteAlarm(alarmId);
    await harness.clock.advance(60_000);
    expect(await harness.getAlarms()).toEqual([]);
  });
});

describe('startTestAlarm', () => {
  test('plays the unsaved values', async () => {
    await harness.services.alarms.startTestAlarm({ ...PLANT_SOURCE, soundId: 'chime' });
    expect(harness.getPhoneState().playback?.soundUri).toBe('bundled:chime');
  });

  test('accepts an empty form', async () => {
    const values = { ...PLANT_SOURCE, label: '', phoneNumber: '', durationSec: NaN };
    await harness.services.alarms.startTestAlarm(values);
    expect(await harness.getAlarms()).toMatchObject([
      { body: 'TEST alarm', sourceLabel: 'Test', durationSec: 10 },
    ]);
  });

  test('is stored although the repeat count is invalid', async () => {
    await harness.services.alarms.startTestAlarm({ ...PLANT_SOURCE, maxRepeatCount: NaN });
    expect(harness.services.store.getState().unsavedAlarmCount).toBe(0);
  });

  test('never sends a reply', async () => {
    await harness.services.alarms.startTestAlarm({ ...PLANT_SOURCE, ackNumber: ACK_NUMBER });
    const [alarm] = await harness.getAlarms();
    await harness.acknowledgeAlarm(alarm.id);
    expect(harness.getPhoneState().attemptedSms).toEqual([]);
  });

  test('starts the headless task, so that its timeout runs in the background', async () => {
    await harness.settleAfter(harness.services.alarms.startTestAlarm(PLANT_SOURCE));
    expect(harness.getPhoneState().activeTaskCount).toBe(1);
  });
});

import { ACK_NUMBER } from '@/test/support/plant-source';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

describe('an SMS that arrives while storage is full', () => {
  let alarmId: string;

  beforeEach(async () => {
    await harness.addSource({ ackNumber: ACK_NUMBER });
    harness.phone.setConditions({ isStorageFull: true });
    alarmId = await harness.receiveSms('Pump 3 fault');
  });

  test('sounds', () => {
    expect(harness.getPhoneState().playback).not.toBeNull();
  });

  test('appears in the list', async () => {
    expect(await harness.getAlarms({ filter: 'open' })).toMatchObject([{ body: 'Pump 3 fault' }]);
  });

  test('counts as open', async () => {
    expect(await harness.services.history.countOpenAlarms()).toBe(1);
  });

  test('is reported as unsaved', () => {
    expect(harness.services.store.getState().unsavedAlarmCount).toBe(1);
  });

  test('does not also trigger the watchdog', async () => {
    await harness.clock.advance(20_000);
    expect(harness.getPhoneState().isWatchdogSounding).toBe(false);
  });

  test('can be silenced', async () => {
    await harness.acknowledgeAlarm(alarmId);
    expect(harness.getPhoneState().playback).toBeNull();
  });

  test('sends its reply', async () => {
    await harness.acknowledgeAlarm(alarmId);
    expect(harness.getPhoneState().sentSms).toHaveLength(1);
  });

  test('leaves a notification when it times out', async () => {
    await harness.clock.advance(30_000);
    expect(harness.getPhoneState().followUpNotifications).toMatchObject([{ alarmId }]);
  });

  test('is stored with its latest state once a write succeeds', async () => {
    await harness.acknowledgeAlarm(alarmId);
    harness.phone.setConditions({ isStorageFull: false });
    await harness.services.runBackgroundTask();
    await harness.reboot();
    expect(await harness.getAlarms()).toMatchObject([{ id: alarmId, state: 'ack_sms' }]);
  });

  test('is listed below an alarm that arrives after storage is freed', async () => {
    harness.phone.setConditions({ isStorageFull: false });
    await harness.receiveSms('Newer');
    expect(await harness.getAlarms()).toMatchObject([{ body: 'Newer' }, { id: alarmId }]);
  });

  test('sounds again if the process dies before it is stored', async () => {
    await harness.reboot();
    expect(harness.getPhoneState().playback).not.toBeNull();
  });
});

test('a replay on full storage does not reopen a stored alarm', async () => {
  await harness.addSource();
  harness.failCalls('alarmTrigger.confirmSms');
  await harness.acknowledgeAlarm(await harness.receiveSms());
  await harness.reboot(() => harness.phone.setConditions({ isStorageFull: true }));
  expect(await harness.getAlarms()).toMatchObject([{ state: 'ack_phone' }]);
});

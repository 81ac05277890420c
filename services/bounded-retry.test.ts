import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
  await harness.addSource({ repeatIntervalSec: 60 });
});

test('a failed stop is retried', async () => {
  const alarmId = await harness.receiveSms();
  harness.failCalls('alarmPlayer.stop', 2);
  await harness.acknowledgeAlarm(alarmId);
  await harness.clock.advance(1000);
  expect(harness.getPhoneState().playback).toBeNull();
});

test('a failed notification is retried', async () => {
  harness.failCalls('alarmPresenter.showNotification', 1);
  await harness.receiveSms();
  await harness.clock.advance(1000);
  expect(harness.getPhoneState().isAlarmScreenVisible).toBe(true);
});

test('a failed exact alarm is set again', async () => {
  await harness.receiveSms();
  harness.failCalls('backgroundRunner.scheduleTask', 2);
  await harness.clock.advance(90_000);
  expect(await harness.getAlarms()).toMatchObject([{ state: 'sounding', repeatCount: 1 }]);
});

test('a permanent failure does not keep the headless task active', async () => {
  const alarmId = await harness.receiveSms();
  harness.failCalls('alarmPlayer.stop');
  await harness.acknowledgeAlarm(alarmId);
  await harness.clock.advance(10_000);
  expect(harness.getPhoneState().activeTaskCount).toBe(0);
});

import { ACK_NUMBER } from '@/test/support/plant-source';
import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

beforeEach(() => harness.addSource({ ackNumber: ACK_NUMBER }));

test('an alarm with time left sounds for the remainder', async () => {
  await harness.receiveSms();
  await harness.reboot(() => harness.clock.advance(20_000));
  expect(harness.getPhoneState().playback).toMatchObject({ stopAfterMs: 10_000 });
});

test('an overdue alarm becomes not_acknowledged at its deadline', async () => {
  await harness.receiveSms();
  await harness.reboot(() => harness.clock.advance(60_000));
  expect(await harness.getAlarms()).toMatchObject([
    { state: 'not_acknowledged', stoppedAt: START_TIME + 30_000 },
  ]);
});

test('a reply in flight fails and is not resent', async () => {
  harness.phone.setConditions({ smsSendOutcome: 'no_response' });
  await harness.acknowledgeAlarm(await harness.receiveSms());
  await harness.reboot();
  expect(await harness.getAlarms()).toMatchObject([{ replyError: 'interrupted' }]);
  expect(harness.getPhoneState().attemptedSms).toHaveLength(1);
});

test('an SMS that was queued for longer than its duration sounds in full', async () => {
  await harness.reboot(async () => {
    await harness.receiveSms();
    await harness.clock.advance(600_000);
  });
  expect(harness.getPhoneState().playback).toMatchObject({ stopAfterMs: 30_000 });
});

test('a clock set back while the phone is off limits an alarm to its duration', async () => {
  await harness.receiveSms();
  await harness.reboot(() => harness.clock.setTime(START_TIME - 3_600_000));
  expect(harness.getPhoneState().playback).toMatchObject({ stopAfterMs: 30_000 });
});

test('a clock set back between two processes leaves an alarm its remaining time', async () => {
  await harness.receiveSms();
  await harness.clock.advance(20_000);
  harness.killProcess();
  await harness.settleAfter(harness.clock.setTime(START_TIME - 3_600_000));
  expect(harness.getPhoneState().playback).toMatchObject({ stopAfterMs: 10_000 });
});

test('a reboot restores the notification of an unacknowledged alarm', async () => {
  const alarmId = await harness.receiveSms();
  await harness.clock.advance(60_000);
  await harness.reboot();
  expect(harness.getPhoneState().followUpNotifications).toMatchObject([{ alarmId }]);
});

test('a process restart does not repost a dismissed notification', async () => {
  await harness.receiveSms();
  await harness.clock.advance(60_000);
  harness.phone.store.setState({ followUpNotifications: [] });
  harness.killProcess();
  await harness.settleAfter(harness.services.start());
  expect(harness.getPhoneState().followUpNotifications).toEqual([]);
});

test('startup rewrites the sender filter', async () => {
  await harness.reboot(() => harness.phone.store.setState({ senderFilterEntries: null }));
  expect(harness.getPhoneState().senderFilterEntries).toHaveLength(1);
});

test('startup deletes a leftover export file', async () => {
  await harness.reboot(() => harness.phone.device.exportStorage.createFile('leftover.csv'));
  expect(harness.getPhoneState().storedFileNames).toEqual([]);
});

describe('when the database does not open', () => {
  beforeEach(async () => {
    harness.phone.setConditions({ isDatabaseOpenFailing: true });
    await harness.reboot();
  });

  test('the status is failed', () => {
    expect(harness.services.store.getState().status).toBe('failed');
  });

  test('an SMS is left to the watchdog', async () => {
    await harness.receiveSms();
    await harness.clock.advance(10_000);
    expect(harness.getPhoneState().isWatchdogSounding).toBe(true);
  });

  test('a retry raises the alarm of a queued SMS', async () => {
    await harness.receiveSms();
    harness.phone.setConditions({ isDatabaseOpenFailing: false });
    await harness.services.start();
    expect(await harness.getAlarms()).toMatchObject([{ state: 'sounding' }]);
  });
});

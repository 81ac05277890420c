import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const HOUR_MS = 3_600_000;

const getState = async () => (await harness.getAlarms())[0].state;

test('an alarm sounds for its whole duration', async () => {
  await harness.addSource();
  await harness.receiveSms();
  await harness.clock.advance(29_999);
  expect(await getState()).toBe('sounding');
});

test('an alarm becomes not_acknowledged at its deadline', async () => {
  await harness.addSource();
  await harness.receiveSms();
  await harness.clock.advance(30_000);
  expect(await harness.getAlarms()).toMatchObject([
    { state: 'not_acknowledged', stoppedAt: START_TIME + 30_000 },
  ]);
});

test('a timeout needs no exact alarm', async () => {
  await harness.addSource();
  harness.failCalls('backgroundRunner.scheduleTask');
  await harness.receiveSms();
  await harness.clock.advance(30_000);
  expect(await getState()).toBe('not_acknowledged');
});

test('no timer or task remains once idle', async () => {
  await harness.addSource();
  await harness.receiveSms();
  await harness.clock.advance(31_000);
  expect([harness.clock.getTimerCount(), harness.getPhoneState().activeTaskCount]).toEqual([0, 0]);
});

test('setting the clock back does not lengthen an alarm', async () => {
  await harness.addSource();
  await harness.receiveSms();
  await harness.clock.advance(10_000);
  harness.clock.setTime(START_TIME - HOUR_MS);
  await harness.clock.advance(20_000);
  expect(await getState()).toBe('not_acknowledged');
});

test('setting the clock forward does not shorten an alarm', async () => {
  await harness.addSource();
  await harness.receiveSms();
  harness.clock.setTime(START_TIME + HOUR_MS);
  await harness.clock.advance(29_000);
  expect(await getState()).toBe('sounding');
});

describe('an alarm with two repeats at 60 s', () => {
  let alarmId: string;

  beforeEach(async () => {
    await harness.addSource({ repeatIntervalSec: 60, maxRepeatCount: 2 });
    alarmId = await harness.receiveSms();
    await harness.clock.advance(30_000);
  });

  test('sounds again as the same alarm', async () => {
    await harness.clock.advance(60_000);
    expect(await harness.getAlarms()).toMatchObject([{ state: 'sounding', repeatCount: 1 }]);
  });

  test('opens the alarm screen again', async () => {
    await harness.phone.device.alarmPresenter.closeAlarmScreen();
    await harness.clock.advance(60_000);
    expect(harness.getPhoneState().isAlarmScreenVisible).toBe(true);
  });

  test('stops after the last repeat', async () => {
    await harness.clock.advance(HOUR_MS);
    expect(await harness.getAlarms()).toMatchObject([{ repeatCount: 2, nextRepeatAt: null }]);
  });

  test('does not sound again once acknowledged', async () => {
    await harness.acknowledgeAlarm(alarmId, 'list');
    await harness.clock.advance(60_000);
    expect(harness.getPhoneState().playback).toBeNull();
  });

  test('sounds again with the app killed', async () => {
    harness.killProcess();
    await harness.clock.advance(60_000);
    expect(harness.getPhoneState().playback).not.toBeNull();
  });

  test('sounds again after a reboot', async () => {
    await harness.reboot();
    await harness.clock.advance(60_000);
    expect(harness.getPhoneState().playback).not.toBeNull();
  });
});

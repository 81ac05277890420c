import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const getSoundUri = () => harness.getPhoneState().playback?.soundUri;

test("the player gets the source's sound, options and deadline", async () => {
  await harness.addSource({ soundId: 'pager', vibrate: false });
  await harness.receiveSms();
  expect(harness.getPhoneState().playback).toEqual({
    soundUri: 'bundled:pager',
    vibrate: false,
    overrideSilent: true,
    stopAfterMs: 30_000,
  });
});

test.each([
  ['silent', true, true, { soundUri: 'bundled:siren', vibrate: true }],
  ['normal', false, true, { soundUri: 'bundled:siren', vibrate: true }],
  ['vibrate', false, true, { soundUri: null, vibrate: true }],
  ['vibrate', false, false, null],
  ['silent', false, true, null],
] as const)(
  'ringer %s, overrideSilent %s and vibrate %s give %j',
  async (ringerMode, overrideSilent, vibrate, expected) => {
    await harness.addSource({ overrideSilent, vibrate });
    harness.phone.setConditions({ ringerMode });
    await harness.receiveSms();
    expect(harness.getPhoneState().playback).toEqual(expected && expect.objectContaining(expected));
  },
);

test('a muted alarm starts to sound when the ringer is turned on', async () => {
  await harness.addSource({ overrideSilent: false });
  harness.phone.setConditions({ ringerMode: 'silent' });
  await harness.receiveSms();
  await harness.settleAfter(harness.phone.setConditions({ ringerMode: 'normal' }));
  expect(getSoundUri()).toBe('bundled:siren');
});

describe('with two alarms', () => {
  let newerAlarmId: string;

  beforeEach(async () => {
    await harness.addSource();
    await harness.addSource({
      label: 'Cold store',
      phoneNumber: 'PLANT-A',
      soundId: 'bell',
      durationSec: 10,
      overrideSilent: false,
    });
    await harness.receiveSms();
    newerAlarmId = await harness.receiveSms('Door open', 'PLANT-A');
  });

  test('the newer one plays', () => {
    expect(getSoundUri()).toBe('bundled:bell');
  });

  test('the older one takes over after an acknowledgement', async () => {
    await harness.acknowledgeAlarm(newerAlarmId);
    expect(getSoundUri()).toBe('bundled:siren');
  });

  test('the older one takes over after a timeout, for its remaining time', async () => {
    await harness.clock.advance(10_000);
    expect(harness.getPhoneState().playback).toMatchObject({
      soundUri: 'bundled:siren',
      stopAfterMs: 20_000,
    });
  });

  test('a muted newer one does not take the sound', async () => {
    await harness.settleAfter(harness.phone.setConditions({ ringerMode: 'silent' }));
    expect(getSoundUri()).toBe('bundled:siren');
  });
});

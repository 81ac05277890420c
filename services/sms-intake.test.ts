import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

test('a matching SMS creates a sounding alarm', async () => {
  await harness.addSource();
  await harness.receiveSms('Pump 3 fault');
  expect(await harness.getAlarms()).toMatchObject([
    { state: 'sounding', body: 'Pump 3 fault', sourceLabel: 'Plant', receivedAt: START_TIME },
  ]);
});

test('an SMS that passes the native filter but matches no source is discarded', async () => {
  await harness.addSource();
  await harness.receiveSms('Hello', '+33701234567');
  expect(await harness.getAlarms()).toEqual([]);
  expect(harness.getPhoneState().pendingSms).toEqual([]);
});

test('only the insert precedes the sound', async () => {
  await harness.addSource();
  harness.callLog.length = 0;
  await harness.receiveSms();
  const calls = harness.callLog.filter((name) => /^(sql|alarmPlayer)/.test(name));
  expect(calls.slice(0, 2)).toEqual(['sql.insert', 'alarmPlayer.play']);
});

test.each([
  ['an empty body', ''],
  ['2,000 characters', 'x'.repeat(2000)],
  ['emoji', '🔥 Pump 👩‍🔧'],
  ['right-to-left text', 'عطل في المضخة 3'],
  ['quotes', `'); DROP TABLE alarms; -- "quoted"`],
])('stores %s unchanged', async (_description, body) => {
  await harness.addSource();
  await harness.receiveSms(body);
  expect(await harness.getAlarms()).toMatchObject([{ body }]);
});

test('an empty sender does not block the next alarm', async () => {
  await harness.addSource();
  harness.phone.store.setState({ senderFilterEntries: null });
  await harness.receiveSms('No sender', '');
  await harness.receiveSms('Pump 3 fault');
  expect(await harness.getAlarms()).toMatchObject([{ body: 'Pump 3 fault' }]);
});

test('a replayed SMS does not reopen its acknowledged alarm', async () => {
  await harness.addSource();
  harness.failCalls('alarmTrigger.confirmSms');
  await harness.acknowledgeAlarm(await harness.receiveSms());
  await harness.reboot();
  expect(await harness.getAlarms()).toMatchObject([{ state: 'ack_phone' }]);
});

test('a stalled insert does not shorten the alarm', async () => {
  await harness.addSource();
  harness.delayCalls('sql.insert', 5000);
  await harness.receiveSms();
  await harness.clock.advance(5000);
  expect(harness.getPhoneState().playback).toMatchObject({ stopAfterMs: 30_000 });
});

test('the watchdog rings when the player fails', async () => {
  await harness.addSource({ durationSec: 10 });
  harness.failCalls('alarmPlayer.play');
  await harness.receiveSms();
  await harness.clock.advance(11_000);
  expect(harness.getPhoneState().isWatchdogSounding).toBe(true);
});

test('acknowledging an alarm whose player failed silences the watchdog', async () => {
  await harness.addSource();
  harness.failCalls('alarmPlayer.play');
  const alarmId = await harness.receiveSms();
  await harness.clock.advance(11_000);
  await harness.acknowledgeAlarm(alarmId);
  expect(harness.getPhoneState().isWatchdogSounding).toBe(false);
});

describe('with an ignored phrase', () => {
  const bodyFilter = { requiredPhrases: [], ignoredPhrases: ['already confirmed'] };

  test('an SMS with the phrase raises no alarm', async () => {
    await harness.addSource({ bodyFilter });
    await harness.receiveSms('Alarm 12 already confirmed');
    expect(await harness.getAlarms()).toEqual([]);
  });

  test('the latest 20 ignored SMS are kept, newest first', async () => {
    const source = await harness.addSource({ bodyFilter });
    for (let index = 1; index <= 22; index++)
      await harness.receiveSms(`${index} already confirmed`);
    const ignoredSms = await harness.services.history.getIgnoredSms(source.id);
    expect(ignoredSms.map(({ body }) => parseInt(body))).toEqual(
      Array.from({ length: 20 }, (_, index) => 22 - index),
    );
  });
});

import { ACK_NUMBER } from '@/test/support/plant-source';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const HOUR_MS = 3_600_000;

let source: Awaited<ReturnType<ServiceHarness['addSource']>>;

beforeEach(async () => {
  source = await harness.addSource({
    heartbeatTimeoutSec: 3600,
    ackNumber: ACK_NUMBER,
    bodyFilter: { requiredPhrases: [], ignoredPhrases: ['alive'] },
  });
});

test('a source without an SMS for the period raises an alarm', async () => {
  await harness.clock.advance(HOUR_MS);
  expect(await harness.getAlarms()).toMatchObject([
    { kind: 'heartbeat', state: 'sounding', body: 'No text for 1 hour' },
  ]);
});

test('the alarm fires once per outage', async () => {
  await harness.clock.advance(5 * HOUR_MS);
  await harness.reboot();
  expect(await harness.getAlarms()).toHaveLength(1);
});

test('an SMS after an outage rearms the heartbeat', async () => {
  await harness.clock.advance(2 * HOUR_MS);
  await harness.receiveSms('alive');
  await harness.clock.advance(HOUR_MS);
  expect(await harness.getAlarms()).toHaveLength(2);
});

test('an ignored SMS counts as a heartbeat', async () => {
  await harness.clock.advance(HOUR_MS - 1000);
  await harness.receiveSms('alive');
  await harness.clock.advance(HOUR_MS - 1000);
  expect(await harness.getAlarms()).toEqual([]);
});

test('an SMS that waits in the pending queue counts as a heartbeat', async () => {
  await harness.reboot(async () => {
    await harness.clock.advance(HOUR_MS - 1000);
    await harness.receiveSms('alive');
    await harness.clock.advance(2000);
  });
  expect(await harness.getAlarms()).toEqual([]);
});

test('acknowledging the alarm sends no reply', async () => {
  await harness.clock.advance(HOUR_MS);
  await harness.acknowledgeAlarm((await harness.getAlarms())[0].id);
  expect(harness.getPhoneState().attemptedSms).toEqual([]);
});

test('a disabled source raises no alarm', async () => {
  await harness.services.sources.setSourceEnabled(source.id, false);
  await harness.clock.advance(2 * HOUR_MS);
  expect(await harness.getAlarms()).toEqual([]);
});

test('an unrelated edit does not restart the period', async () => {
  await harness.clock.advance(HOUR_MS - 1000);
  await harness.services.sources.saveSource(source.id, { ...source, label: 'Renamed' });
  await harness.clock.advance(1000);
  expect(await harness.getAlarms()).toHaveLength(1);
});

test('the alarm sounds with the app killed', async () => {
  harness.killProcess();
  await harness.clock.advance(HOUR_MS);
  expect(harness.getPhoneState().playback).not.toBeNull();
});

test('the alarm sounds after a reboot', async () => {
  await harness.reboot();
  await harness.clock.advance(HOUR_MS);
  expect(harness.getPhoneState().playback).not.toBeNull();
});

test('setting the clock forward with the app killed raises no alarm', async () => {
  harness.killProcess();
  await harness.settleAfter(harness.clock.setTime(harness.clock.getTime() + 2 * HOUR_MS));
  expect(await harness.getAlarms()).toEqual([]);
});

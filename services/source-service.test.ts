import { PLANT_SOURCE } from '@/test/support/plant-source';
import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const getSources = () => harness.services.store.getState().sources;

test('saving normalizes the number and keeps it as entered', async () => {
  expect(await harness.addSource({ phoneNumber: '+46 70 123 4567' })).toMatchObject({
    phoneNumber: '+46 70 123 4567',
    normalizedNumber: '+46701234567',
  });
});

test('every field survives a restart', async () => {
  const source = await harness.addSource({
    replyTemplate: { template: 'ok {code}', codePosition: 'first_word', codeMarker: '' },
    bodyFilter: { requiredPhrases: ['"fault"'], ignoredPhrases: ['test'] },
    senderPatterns: ['38*'],
    repeatIntervalSec: 60,
    heartbeatTimeoutSec: 3600,
  });
  await harness.reboot();
  expect(getSources()).toEqual([source]);
});

test('saving rejects a duplicate number', async () => {
  await harness.addSource();
  await expect(harness.addSource({ label: 'Other' })).rejects.toMatchObject({
    inner: [{ path: 'phoneNumber' }],
  });
});

test('a source is not its own duplicate', async () => {
  const { id } = await harness.addSource();
  await harness.services.sources.saveSource(id, { ...PLANT_SOURCE, durationSec: 60 });
  expect(getSources()).toMatchObject([{ id, durationSec: 60 }]);
});

test.each(['senderFilter.setEntries', 'sql.insert'])('a failed %s fails the save', async (name) => {
  harness.failCalls(name);
  await expect(harness.addSource()).rejects.toThrow();
  expect(getSources()).toEqual([]);
});

test('disabling a source removes it from the sender filter', async () => {
  const { id } = await harness.addSource();
  await harness.services.sources.setSourceEnabled(id, false);
  expect(harness.getPhoneState().senderFilterEntries).toEqual([]);
});

test('the latest edit wins a match after the clock is set back', async () => {
  await harness.addSource({ label: 'First' });
  harness.clock.setTime(START_TIME - 3_600_000);
  await harness.addSource({ label: 'Second', phoneNumber: '0701234567' });
  await harness.receiveSms();
  expect(await harness.getAlarms()).toMatchObject([{ sourceLabel: 'Second' }]);
});

test('deleting a source keeps its alarms under their label', async () => {
  const { id } = await harness.addSource();
  await harness.acknowledgeAlarm(await harness.receiveSms());
  await harness.services.sources.deleteSource(id);
  expect(await harness.getAlarms()).toMatchObject([{ sourceId: null, sourceLabel: 'Plant' }]);
});

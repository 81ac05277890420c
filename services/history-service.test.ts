import { insertGeneratedAlarms } from '@/test/support/generated-alarms';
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

const getBodies = async (query?: Parameters<ServiceHarness['getAlarms']>[0]) =>
  (await harness.getAlarms(query)).map(({ body }) => body);

describe('with an acknowledged, a timed-out and a sounding alarm', () => {
  beforeEach(async () => {
    await harness.addSource({ ackNumber: ACK_NUMBER });
    await harness.acknowledgeAlarm(await harness.receiveSms('acknowledged'));
    await harness.receiveSms('timed out');
    await harness.clock.advance(30_000);
    await harness.receiveSms('sounding');
  });

  test.each([
    ['all', ['sounding', 'timed out', 'acknowledged']],
    ['open', ['sounding', 'timed out']],
    ['acknowledged', ['acknowledged']],
  ] as const)('the filter %s lists %j', async (filter, expectedBodies) => {
    expect(await getBodies({ filter })).toEqual(expectedBodies);
  });

  test('two alarms count as open', async () => {
    expect(await harness.services.history.countOpenAlarms()).toBe(2);
  });

  test('the open summary counts the replies of the searched alarms', async () => {
    expect(await harness.services.history.getOpenAlarmSummary('timed')).toEqual({
      alarmIds: [expect.any(String)],
      replyCount: 1,
    });
  });

  test('clearing the history keeps the sounding alarm', async () => {
    await harness.services.history.clearHistory();
    expect(await getBodies()).toEqual(['sounding']);
  });
});

test('clearing the history deletes ignored SMS', async () => {
  const { id } = await harness.addSource({
    bodyFilter: { requiredPhrases: ['fault'], ignoredPhrases: [] },
  });
  await harness.receiveSms('All well');
  await harness.services.history.clearHistory();
  expect(await harness.services.history.getIgnoredSms(id)).toEqual([]);
});

test('a new alarm is first after the clock is set back', async () => {
  await harness.addSource();
  await harness.receiveSms('older');
  harness.clock.setTime(START_TIME - 3_600_000);
  await harness.receiveSms('newer');
  expect(await getBodies()).toEqual(['newer', 'older']);
});

describe('search', () => {
  const BODY = 'Överhettning i pump [3]: 92% *high*\nKontrollera';

  beforeEach(async () => {
    await harness.addSource({ label: 'Norra verket' });
    await harness.addSource({ label: 'Cold store', phoneNumber: 'PLANT-A' });
    await harness.receiveSms(BODY);
    await harness.receiveSms('Door open', 'PLANT-A');
  });

  test.each([
    'överhettning',
    'O\u0308VERHETTNING',
    '  pump   kontrollera ',
    '\u200Epump\u200F',
    'norra pump',
    '[3]',
    '92%',
    '*high*',
    '070-123 45',
    '+46 70 123 4567',
  ])('finds the alarm by %j', async (searchText) => {
    expect(await getBodies({ searchText })).toEqual([BODY]);
  });

  test.each(['?', '_', "' OR 1=1 --", 'pump door', '[a-z]'])('treats %j as text', async (text) => {
    expect(await getBodies({ searchText: text })).toEqual([]);
  });

  test('accepts a pasted text of 2,000 distinct words', async () => {
    const searchText = Array.from({ length: 2000 }, (_, index) => `w${index}`).join(' ');
    expect(await getBodies({ searchText })).toEqual([]);
  });
});

test('an alarm that arrives while the history is being cleared is kept', async () => {
  await harness.addSource();
  await insertGeneratedAlarms(harness.driver, 1200);
  harness.delayCalls('sql.delete', 1000);
  const deletion = harness.services.history.clearHistory();
  await harness.clock.advance(2500);
  await harness.receiveSms('new');
  await Promise.all([deletion, harness.clock.advance(5000)]);
  expect(await getBodies()).toEqual(['new']);
});

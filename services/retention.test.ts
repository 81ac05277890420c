import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const DAY_MS = 86_400_000;

let sourceId: string;

/** Leaves an acknowledged alarm, an open alarm and an ignored SMS that are all 31 days old. */
beforeEach(async () => {
  const bodyFilter = { requiredPhrases: [], ignoredPhrases: ['ignored'] };
  sourceId = (await harness.addSource({ bodyFilter })).id;
  await harness.acknowledgeAlarm(await harness.receiveSms('acknowledged'));
  await harness.receiveSms('open');
  await harness.receiveSms('ignored');
  await harness.clock.advance(31 * DAY_MS);
});

const getBodies = async () => (await harness.getAlarms()).map(({ body }) => body);

test('the default keeps everything', async () => {
  await harness.receiveSms('new');
  expect(await getBodies()).toEqual(['new', 'open', 'acknowledged']);
});

test.each([
  [30, 1],
  [90, 0],
])('a period of %i days would delete %i alarms', async (retentionDays, expectedCount) => {
  expect(await harness.services.settings.countExpiredAlarms(retentionDays)).toBe(expectedCount);
});

test('a shorter period deletes only acknowledged alarms', async () => {
  await harness.services.settings.setRetentionDays(30);
  expect(await getBodies()).toEqual(['open']);
});

test('a shorter period deletes ignored SMS', async () => {
  await harness.services.settings.setRetentionDays(30);
  expect(await harness.services.history.getIgnoredSms(sourceId)).toEqual([]);
});

describe('once the alarms have outlived a stored period', () => {
  beforeEach(async () => {
    await harness.services.settings.setRetentionDays(90);
    await harness.clock.advance(60 * DAY_MS);
  });

  test('opening the app sweeps them', async () => {
    await harness.settleAfter(harness.services.settings.requestDailySweep());
    expect(await getBodies()).toEqual(['open']);
  });

  test('a boot does not sweep them, because its clock may be wrong', async () => {
    await harness.reboot();
    expect(await getBodies()).toEqual(['open', 'acknowledged']);
  });

  test('a new alarm sweeps them', async () => {
    await harness.receiveSms('new');
    expect(await getBodies()).toEqual(['new', 'open']);
  });

  test('on a cold start the sweep runs after the sound', async () => {
    harness.killProcess();
    harness.callLog.length = 0;
    await harness.receiveSms('new');
    const calls = harness.callLog.filter((name) => /sql.delete|alarmPlayer.play/.test(name));
    expect(calls.slice(0, 2)).toEqual(['alarmPlayer.play', 'sql.delete']);
  });
});

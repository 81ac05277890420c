import { insertGeneratedAlarms } from '@/test/support/generated-alarms';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

import { createAlarmListStore } from './alarm-list-store';

let harness: ServiceHarness;
let getState: ReturnType<typeof createAlarmListStore>['getState'];

beforeEach(async () => {
  harness = await createServiceHarness();
  await harness.addSource();
  await insertGeneratedAlarms(harness.driver, 70);
  getState = createAlarmListStore(harness.services, harness.phone.device.logger).getState;
  await getState().reloadAlarms();
});

test('the first read loads one page', () => {
  expect(getState().alarms).toHaveLength(30);
});

test('paging yields every alarm once, newest first', async () => {
  while (getState().hasMore) await getState().loadNextPage();
  expect(getState().alarms.map(({ id }) => id)).toEqual(
    Array.from({ length: 70 }, (_, index) => `generated-${69 - index}`),
  );
});

test('a reload keeps the loaded range', async () => {
  await getState().loadNextPage();
  await getState().reloadAlarms();
  expect(getState().alarms).toHaveLength(60);
});

test('a reload keeps the identity of an unchanged alarm', async () => {
  const [newestAlarm] = getState().alarms;
  await harness.receiveSms();
  await getState().reloadAlarms();
  expect(getState().alarms[1]).toBe(newestAlarm);
});

test('reloads during a read merge into one', async () => {
  harness.callLog.length = 0;
  await Promise.all(Array.from({ length: 50 }, () => getState().reloadAlarms()));
  expect(harness.callLog).toEqual(['sql.select', 'sql.select']);
});

test('the result of a superseded query is discarded', async () => {
  void getState().reloadAlarms();
  await getState().setQuery({ filter: 'all', searchText: 'no such text' });
  expect(getState()).toMatchObject({ alarms: [], status: 'ready' });
});

test('a failed read gives the status failed', async () => {
  harness.failCalls('sql.select');
  await getState().reloadAlarms();
  expect(getState().status).toBe('failed');
});

import { insertGeneratedAlarms } from '@/test/support/generated-alarms';
import { createSqlJsDriver } from '@/test/support/sql-js-driver';
import type { SqlDriver } from '@/types/sql-driver';

import { createDatabase, type Database } from '.';

const ALARM_COUNT = 4500;

let driver: SqlDriver;
let database: Database;

beforeAll(async () => {
  driver = await createSqlJsDriver();
  await insertGeneratedAlarms(driver, ALARM_COUNT);
  database = createDatabase(async () => driver);
  await database.open();
});

test('a search pages through every match across its scan windows', async () => {
  const query = { filter: 'all' as const, searchText: 'boiler' };
  const foundIds: string[] = [];
  let cursor: number | null = null;
  do {
    const page = await database.alarmHistory.findPage(query, cursor, 700);
    foundIds.push(...page.alarms.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);

  const expectedRows = await driver.execute(
    "SELECT id FROM alarms WHERE instr(body, 'boiler') ORDER BY sequence DESC",
    [],
  );
  expect(foundIds).toEqual(expectedRows.flat());
});

test('a page that ends at the oldest alarm has no next cursor', async () => {
  const page = await database.alarmHistory.findPage({ filter: 'all', searchText: '' }, 31, 30);
  expect([page.alarms.length, page.nextCursor]).toEqual([30, null]);
});

test('the open count stops at its limit', async () => {
  expect(await database.alarmHistory.countOpenAlarms([], 100)).toBe(100);
});

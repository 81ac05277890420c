/** A scan or a sort of the alarms table would make a screen slower as the history grows. */

import { createSqlJsDriver } from '@/test/support/sql-js-driver';

import { createDatabase, type Database } from '.';

/** Returns SQLite's plan for the last statement that `runQuery` executes. */
async function explainQuery(runQuery: (database: Database) => Promise<unknown>): Promise<string> {
  const driver = await createSqlJsDriver();
  const execute = jest.fn(driver.execute);
  const database = createDatabase(async () => ({ execute }));
  await database.open();
  await runQuery(database);
  const [sql, parameters] = execute.mock.lastCall!;
  const rows = await driver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return rows.map((row) => row.at(-1)).join('\n');
}

const findPage = (filter: 'all' | 'open' | 'acknowledged') => (database: Database) =>
  database.alarmHistory.findPage({ filter, searchText: '' }, 1000, 30);

test.each<[string, (database: Database) => Promise<unknown>, string]>([
  ['a page', findPage('all'), 'INTEGER PRIMARY KEY'],
  ['a page of open alarms', findPage('open'), 'alarms_open'],
  ['a page of acknowledged alarms', findPage('acknowledged'), 'alarms_acknowledged'],
  ['the open count', ({ alarmHistory }) => alarmHistory.countOpenAlarms([], 100), 'alarms_open'],
  ['recovery', ({ alarms }) => alarms.findActiveAlarms(), 'alarms_active'],
  [
    'a notification',
    ({ alarmHistory }) => alarmHistory.findByState('ack_sms_failed', 1),
    'alarms_state',
  ],
  [
    'recent alarms',
    ({ alarmHistory }) => alarmHistory.findSmsAlarmsBySource('id', 20),
    'alarms_source',
  ],
  ['the sweep', ({ alarmHistory }) => alarmHistory.deleteExpiredAlarms(0), 'alarms_retention'],
])('the query for %s reads an index in order', async (_name, runQuery, expectedIndex) => {
  const plan = await explainQuery(runQuery);
  expect(plan).toContain(expectedIndex);
  expect(plan).not.toContain('TEMP B-TREE');
});

import { readFileSync } from 'node:fs';

import expectedFormat1 from '@/test/fixtures/database-format-1.json';
import { createSqlJsDriver } from '@/test/support/sql-js-driver';

import { createDatabase } from '.';
import migrationBundle from './migrations/bundle.json';
import journal from './migrations/meta/_journal.json';

test('a database of format 1 opens with all of its data', async () => {
  const driver = await createSqlJsDriver();
  const dump = readFileSync('test/fixtures/database-format-1.sql', 'utf8');
  for (const statement of dump.trimEnd().split('\n')) await driver.execute(statement, []);

  const database = createDatabase(async () => driver);
  await database.open();
  const page = await database.alarmHistory.findPage({ filter: 'all', searchText: '' }, null, 30);
  expect({
    sources: await database.sources.findSources(),
    alarms: page.alarms,
    ignoredSms: await database.ignoredSms.findBySource(expectedFormat1.sources[0].id),
    settings: await database.settings.findSettings(),
  }).toMatchObject(expectedFormat1);
});

test('the bundle holds every generated migration', () => {
  expect(Object.values(migrationBundle.migrations)).toEqual(
    journal.entries.map(({ tag }) => readFileSync(`database/migrations/${tag}.sql`, 'utf8')),
  );
});

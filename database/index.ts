import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver, SqlValue } from '@/types/sql-driver';

import { createAlarmHistoryRepository } from './alarm-history-repository';
import { createAlarmRepository } from './alarm-repository';
import { createIgnoredSmsRepository } from './ignored-sms-repository';
import migrationBundle from './migrations/bundle.json';
import { createSettingsRepository } from './settings-repository';
import { createSourceRepository } from './source-repository';

const PRAGMAS = [
  // Without the shared-memory file, a database on a full disk still opens.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA journal_mode = WAL',
  // A commit must survive power loss, because the pending queue entry is deleted after it.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
];

export type Database = ReturnType<typeof createDatabase>;

/** Every write is a single statement, so no transaction can overlap another. */
export function createDatabase(openSqlDriver: () => Promise<SqlDriver>) {
  let driver: SqlDriver | null = null;

  const orm = drizzle(
    async (statement, parameters: SqlValue[]) => {
      if (driver === null) throw new Error('Database.open must resolve before the first query');
      return { rows: await driver.execute(statement, parameters) };
    },
    // The proxy driver reads `casing` only from its third argument; the second is for batches.
    undefined,
    { casing: 'snake_case' },
  );

  /** Opens the driver and applies pending migrations. Can be called again after a rejection. */
  async function open(): Promise<void> {
    driver ??= await openSqlDriver();
    for (const pragma of PRAGMAS) await orm.run(pragma);
    // The migrator is typed for the synchronous Expo driver, but only delegates to the dialect.
    await migrate(orm as unknown as Parameters<typeof migrate>[0], migrationBundle);
  }

  return {
    open,
    alarms: createAlarmRepository(orm),
    alarmHistory: createAlarmHistoryRepository(orm),
    ignoredSms: createIgnoredSmsRepository(orm),
    settings: createSettingsRepository(orm),
    sources: createSourceRepository(orm),
  };
}

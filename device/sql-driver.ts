import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/types/sql-driver';

export function createSqlDriver(database: Pick<SQLiteDatabase, 'prepareAsync'>): SqlDriver {
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      let rows: SqlValue[][];
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        rows = await result.getAllAsync();
      } catch (error) {
        // sqlite3_finalize frees a failed statement but fails again, which would replace `error`.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      await statement.finalizeAsync();
      return rows;
    },
  };
}

export async function openSqlDriver(databaseName: string): Promise<SqlDriver> {
  return createSqlDriver(await openDatabaseAsync(databaseName));
}

import { deleteDatabaseAsync } from 'expo-sqlite';

import { openSqlDriver } from '@/device/sql-driver';
import type { SqlDriver } from '@/types/sql-driver';

const DATABASE_NAME = 'rousebell-preview.db';

export type Database = Awaited<ReturnType<typeof openDatabase>>;

/** Opens the one connection that every simulated process of this page load shares. */
export async function openDatabase({ isErased }: { isErased: boolean }) {
  if (isErased) await deleteDatabaseAsync(DATABASE_NAME);
  const connection = await openSqlDriver(DATABASE_NAME);
  let activeStatementCount = 0;

  const driver: SqlDriver = {
    execute(sql, parameters) {
      activeStatementCount += 1;
      return connection.execute(sql, parameters).finally(() => (activeStatementCount -= 1));
    },
  };
  return { driver, isBusy: () => activeStatementCount > 0 };
}

import initSqlJs from 'sql.js';

import type { SqlDriver, SqlValue } from '@/types/sql-driver';

/** Opens an empty in-memory SQLite database. */
export async function createSqlJsDriver(): Promise<SqlDriver & { close(): void }> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execute(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}

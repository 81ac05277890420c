export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement and resolves with its rows, each an array of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

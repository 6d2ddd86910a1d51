export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. Each call runs a single statement. */
export interface SqlDriver {
  queryRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  /** Resolves to the number of changed rows. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<number>;
  close(): Promise<void>;
}

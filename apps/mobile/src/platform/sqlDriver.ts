import type { SqlDriver, SqlRow, SqlValue } from '@yardbook/core/database/sqlDriver';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteExecuteAsyncResult } from 'expo-sqlite';

const DATABASE_NAME = 'yardbook.db';

/**
 * Replaces `runAsync` and `getAllAsync`. They finalize in a `finally` block, and finalizing a failed
 * statement throws a second error that masks the first one, such as a constraint violation.
 */
async function executeStatement<T>(
  connection: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
  readResult: (result: SQLiteExecuteAsyncResult<SqlRow>) => T | Promise<T>,
): Promise<T> {
  const statement = await connection.prepareAsync(sql);
  let value: T;
  try {
    value = await readResult(await statement.executeAsync<SqlRow>(parameters));
  } catch (error) {
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return value;
}

export async function openSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    queryRows: (sql, parameters) =>
      executeStatement(connection, sql, parameters, (result) => result.getAllAsync()),
    runStatement: (sql, parameters) =>
      executeStatement(connection, sql, parameters, (result) => result.changes),
    close: () => connection.closeAsync(),
  };
}

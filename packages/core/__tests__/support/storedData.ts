import { sql } from 'kysely';
import type { CoreContext } from '../../src/context';
import type { Database } from '../../src/database/tables';
import { listMediaPaths } from '../../src/files/cleanup';

export interface StoredData {
  /** Every column of every row, by table name. */
  tables: Record<string, unknown[]>;
  /** The base64 contents of every photo and PDF, by path. */
  files: Record<string, string>;
}

/** Asks SQLite rather than the app's own list, so that a table which the app forgets is noticed. */
export async function listDatabaseTables(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' order by name
  `.execute(database);
  return rows.map(({ name }) => name);
}

export async function readStoredData(context: CoreContext): Promise<StoredData> {
  const data: StoredData = { tables: {}, files: {} };
  for (const tableName of await listDatabaseTables(context.database)) {
    const query = sql`select * from ${sql.table(tableName)}`;
    data.tables[tableName] = (await query.execute(context.database)).rows;
  }
  for (const path of await listMediaPaths(context))
    data.files[path] = Buffer.from(await context.files.readBytes(path)).toString('base64');
  return data;
}

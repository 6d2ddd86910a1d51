import { sql } from 'kysely';
import {
  listRecordColumns,
  RECORD_SCHEMAS,
  type Database,
  type Records,
  type TableName,
} from '../database/tables';

/** Referenced tables come first. */
export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

export type RecordCounts = Record<TableName, number>;

const PAGE_SIZE = 1000;

export function mapTables<T>(getValue: (tableName: TableName) => T): Record<TableName, T> {
  const entries = TABLE_NAMES.map((tableName) => [tableName, getValue(tableName)]);
  return Object.fromEntries(entries) as Record<TableName, T>;
}

export async function countRecords(database: Database): Promise<RecordCounts> {
  const countColumns = TABLE_NAMES.map(
    (tableName) => sql`(select count(*) from ${sql.table(tableName)}) as ${sql.id(tableName)}`,
  );
  const { rows } = await sql<RecordCounts>`select ${sql.join(countColumns)}`.execute(database);
  return mapTables((tableName) => rows[0]?.[tableName] ?? 0);
}

export function sumRecordCounts(recordCounts: RecordCounts): number {
  return Object.values(recordCounts).reduce((sum, count) => sum + count, 0);
}

/** Reads in storage order, which a restore then reproduces. Call it inside a transaction. */
export async function readTablePages<T extends TableName>(
  transaction: Database,
  tableName: T,
  consumePage: (records: Records[T][], offset: number) => Promise<void>,
): Promise<void> {
  const columns = sql.join(listRecordColumns(tableName).map((column) => sql.ref(column)));
  // FunctionKey is a WITHOUT ROWID table.
  const order = tableName === 'FunctionKey' ? sql`locomotiveId, "key"` : sql`rowid`;
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const { rows } = await sql<Records[T]>`
      select ${columns} from ${sql.table(tableName)}
      order by ${order} limit ${sql.lit(PAGE_SIZE)} offset ${sql.lit(offset)}
    `.execute(transaction);
    if (rows.length > 0) await consumePage(rows, offset);
    if (rows.length < PAGE_SIZE) return;
  }
}

export async function deleteAllRecords(transaction: Database): Promise<void> {
  for (const tableName of [...TABLE_NAMES].reverse())
    await transaction.deleteFrom(tableName).execute();
}

/** The number of rows written since the connection opened, including writes that rolled back. */
export async function readChangeCount(database: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(database);
  return rows[0]?.count ?? 0;
}

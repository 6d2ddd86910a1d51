import { CompiledQuery } from 'kysely';
import { splitIntoChunks } from '../arrays';
import { deriveColumns } from './derivedColumns';
import { listRecordColumns, type Database, type Records, type TableName } from './tables';

// Records are written only through this module, which keeps their derived columns current.
// `updateTable` is safe for columns that `deriveColumns` does not read, such as a status.

/** Well below SQLite's limit of 32,766, to keep each native call short. */
const MAX_PARAMETER_COUNT = 8000;

/** Built as a string because Kysely's per-value syntax nodes dominate the time of a bulk insert. */
function buildInsertSql(tableName: TableName, columns: string[], rowCount: number): string {
  const columnList = columns.map((column) => `"${column}"`).join(',');
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  return `INSERT INTO "${tableName}" (${columnList}) VALUES ${Array(rowCount).fill(placeholders).join(',')}`;
}

function listAllColumns<T extends TableName>(tableName: T, record: Records[T]): string[] {
  return [...listRecordColumns(tableName), ...Object.keys(deriveColumns(tableName, record))];
}

function listParameters<T extends TableName>(
  tableName: T,
  records: readonly Records[T][],
): unknown[] {
  const recordColumns = listRecordColumns(tableName);
  const parameters: unknown[] = [];
  for (const record of records) {
    for (const column of recordColumns) parameters.push(record[column]);
    parameters.push(...(Object.values(deriveColumns(tableName, record)) as unknown[]));
  }
  return parameters;
}

/** Inserts with multi-row statements. Call it inside a transaction. */
export async function insertRecords<T extends TableName>(
  database: Database,
  tableName: T,
  records: readonly Records[T][],
): Promise<void> {
  const firstRecord = records[0];
  if (!firstRecord) return;
  const columns = listAllColumns(tableName, firstRecord);
  for (const chunk of splitIntoChunks(records, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    const insertSql = buildInsertSql(tableName, columns, chunk.length);
    await database.executeQuery(CompiledQuery.raw(insertSql, listParameters(tableName, chunk)));
  }
}

/** Inserts the record, or updates the row that has its id. */
export async function upsertRecord<T extends Exclude<TableName, 'JobLoco' | 'ColumnPref'>>(
  database: Database,
  tableName: T,
  record: Records[T],
): Promise<void> {
  const columns = listAllColumns(tableName, record);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  const upsertSql = `${buildInsertSql(tableName, columns, 1)} ON CONFLICT (id) DO UPDATE SET ${assignments.join(',')}`;
  await database.executeQuery(CompiledQuery.raw(upsertSql, listParameters(tableName, [record])));
}

import { sql, type SqlBool } from 'kysely';
import { RecordNotFoundError } from '../errors';
import { splitSearchTerms } from '../text/normalization';
import { listRecordColumns, type Database, type Records, type TableName } from './tables';

export interface PageRange {
  offset: number;
  limit: number;
}

export async function getRecord<T extends Exclude<TableName, 'JobLoco' | 'ColumnPref'>>(
  database: Database,
  tableName: T,
  id: string,
): Promise<Records[T]> {
  const columns = sql.join(listRecordColumns(tableName).map((column) => sql.ref(column)));
  const { rows } = await sql<
    Records[T]
  >`select ${columns} from ${sql.table(tableName)} where id = ${id}`.execute(database);
  const record = rows[0];
  if (!record) throw new RecordNotFoundError(tableName, id);
  return record;
}

/**
 * True when each word of `search` occurs in one of the `searchText` columns named in `columns`.
 * Uses instr rather than LIKE, so that % and _ are ordinary characters.
 */
export function matchSearch(search: string, ...columns: string[]) {
  const conditions = splitSearchTerms(search).map((term) => {
    const alternatives = columns.map((column) => sql`instr(${sql.ref(column)}, ${term}) > 0`);
    return sql`(${sql.join(alternatives, sql` or `)})`;
  });
  return conditions.length === 0
    ? sql<SqlBool>`true`
    : sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}

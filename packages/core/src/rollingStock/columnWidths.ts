import type { CoreContext } from '../context';
import type { Database } from '../database/tables';
import { columnPrefSchema, type ColumnPref } from './schema';

/** Returns the stored widths by column key. */
export async function getColumnWidths(
  database: Database,
  tableKey: string,
): Promise<Record<string, number>> {
  const rows = await database
    .selectFrom('ColumnPref')
    .select(['columnKey', 'width'])
    .where('tableKey', '=', tableKey)
    .execute();
  return Object.fromEntries(rows.map(({ columnKey, width }) => [columnKey, width]));
}

export async function saveColumnWidth(
  { database }: CoreContext,
  columnPref: ColumnPref,
): Promise<void> {
  await database.replaceInto('ColumnPref').values(columnPrefSchema.parse(columnPref)).execute();
}

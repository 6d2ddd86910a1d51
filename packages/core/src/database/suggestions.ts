import { sql } from 'kysely';
import type { Database } from './tables';

/** The `table.column` names whose stored values each kind of field suggests. */
const SUGGESTION_COLUMNS = {
  roadName: ['Locomotive.roadName'],
  locomotiveModel: ['Locomotive.model'],
  manufacturer: ['Locomotive.manufacturer'],
  decoder: ['Locomotive.decoder'],
  storageLocation: [
    'Locomotive.storageLocation',
    'RollingStock.storageLocation',
    'InventoryItem.storageLocation',
  ],
  reportingMark: ['RollingStock.reportingMark'],
  carType: ['RollingStock.carType'],
  carModel: ['RollingStock.model'],
  capacityUnit: ['RollingStock.capacityUnit'],
} as const;

export type SuggestionSource = keyof typeof SUGGESTION_COLUMNS;

const MAX_SUGGESTION_COUNT = 500;

/** Lists values already in use, most frequent first. */
export async function listSuggestions(
  database: Database,
  source: SuggestionSource,
): Promise<string[]> {
  const selects = SUGGESTION_COLUMNS[source].map((column) => {
    const tableName = column.slice(0, column.indexOf('.'));
    return sql`select ${sql.ref(column)} as value from ${sql.table(tableName)}`;
  });
  const { rows } = await sql<{ value: string }>`
    select value from (${sql.join(selects, sql` union all `)})
    where value <> '' group by value order by count(*) desc, value limit ${MAX_SUGGESTION_COUNT}
  `.execute(database);
  return rows.map((row) => row.value);
}

import type { Database } from '../database/tables';
import { formatCarName, formatLocomotiveName } from '../text/labels';
import { normalizeText } from '../text/normalization';
import { formatRecordName, type ImportRecord } from './importRecord';
import type { ImportTarget } from './schema';

function createKey(name: string): string {
  return normalizeText(name).replace(/\s+/g, '');
}

/** Equal for two rows of one file that probably describe the same thing. */
export function createRowKey(record: ImportRecord): string {
  return createKey(formatRecordName(record));
}

/** Comparable with the keys that `loadStoredKeys` returns. */
export function createStoredKey(record: ImportRecord): string {
  return record.target === 'locations' ? createKey(record.input.name) : createRowKey(record);
}

async function listStoredNames(database: Database, target: ImportTarget): Promise<string[]> {
  if (target === 'locomotives') {
    const rows = await database
      .selectFrom('Locomotive')
      .select(['roadName', 'roadNumber'])
      .execute();
    return rows.map(formatLocomotiveName);
  }
  if (target === 'cars') {
    const rows = await database
      .selectFrom('RollingStock')
      .select(['reportingMark', 'number'])
      .execute();
    return rows.map(formatCarName);
  }
  const tableName = target === 'inventory' ? 'InventoryItem' : 'Location';
  const rows = await database.selectFrom(tableName).select('name').execute();
  return rows.map(({ name }) => name);
}

export async function loadStoredKeys(database: Database, target: ImportTarget) {
  return new Set((await listStoredNames(database, target)).map(createKey));
}

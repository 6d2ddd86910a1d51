import type { SqlRow, SqlValue } from './sqlDriver';

// SQLite has no boolean or array type. Result columns are converted by name, so an aliased or
// computed column is returned as stored.

const BOOLEAN_COLUMNS = new Set([
  'isLongAddress',
  'hasSound',
  'couplerOk',
  'f0Latching',
  'latching',
  'forSale',
  'undone',
]);
const JSON_COLUMNS = new Set(['loads']);

export function encodeParameter(value: unknown, index: number): SqlValue {
  if (typeof value === 'string' || value === null) return value;
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  if (typeof value === 'boolean') return value ? 1 : 0;
  if (Array.isArray(value)) return JSON.stringify(value);
  // expo-sqlite would bind undefined and NaN as NULL.
  throw new TypeError(`SQL parameter ${index} is an unsupported ${typeof value} value`);
}

/** Converts the rows in place. */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (BOOLEAN_COLUMNS.has(column)) {
      for (const row of rows) row[column] = row[column] === 1;
    } else if (JSON_COLUMNS.has(column)) {
      for (const row of rows) row[column] = JSON.parse(row[column] as string);
    }
  }
  return rows;
}

import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { preferencesSchema, type Preferences } from '../preferences/schema';

// Preferences are stored outside the database, so a restore cannot commit them with the rows. It
// commits them to this table instead, which exists only until they have been saved.

const TABLE_NAME = 'PendingPreferences';
const TABLE = sql.table(TABLE_NAME);

export interface PreferenceStore {
  preferences: Preferences;
  savePreferences: (preferences: Preferences) => Promise<void>;
}

export async function writePendingPreferences(
  transaction: Database,
  preferences: Preferences,
): Promise<void> {
  await sql`create table if not exists ${TABLE} (id integer primary key, json text not null)`.execute(
    transaction,
  );
  await sql`replace into ${TABLE} values (1, ${JSON.stringify(preferences)})`.execute(transaction);
}

/** Saves the preferences of a committed restore, if any are pending. Call it at each launch. */
export async function applyPendingPreferences(
  database: Database,
  savePreferences: PreferenceStore['savePreferences'],
): Promise<void> {
  const tables = await sql`select name from sqlite_schema where name = ${TABLE_NAME}`.execute(
    database,
  );
  if (tables.rows.length === 0) return;
  const { rows } = await sql<{ json: string }>`select json from ${TABLE}`.execute(database);
  for (const { json } of rows) await savePreferences(preferencesSchema.parse(JSON.parse(json)));
  await sql`drop table ${TABLE}`.execute(database);
}

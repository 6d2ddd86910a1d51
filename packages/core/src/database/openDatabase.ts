import { Kysely, sql } from 'kysely';
import { DatabaseVersionError } from '../errors';
import { createDialect } from './dialect';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import type { SqlDriver } from './sqlDriver';
import type { Database } from './tables';

/** Index 0 migrates to version 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA busy_timeout = 5000',
  'PRAGMA journal_mode = WAL',
  // 32 MiB, so that a search of a large collection reads from memory.
  'PRAGMA cache_size = -32768',
];

async function executeStatements(database: Database, statements: readonly string[]) {
  for (const statement of statements) await sql.raw(statement).execute(database);
}

async function readSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

async function migrateDatabase(database: Database, storedVersion: number): Promise<void> {
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database
      .transaction()
      .execute((transaction) =>
        executeStatements(transaction, [...statements, `PRAGMA user_version = ${index + 1}`]),
      );
  }
}

/** Opens and migrates. On failure the connection is closed and no data has changed. */
export async function openDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database: Database = new Kysely({ dialect: createDialect(sqlDriver) });
  try {
    const storedVersion = await readSchemaVersion(database);
    if (storedVersion > MIGRATIONS.length)
      throw new DatabaseVersionError(storedVersion, MIGRATIONS.length);
    await executeStatements(database, CONNECTION_PRAGMAS);
    await migrateDatabase(database, storedVersion);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

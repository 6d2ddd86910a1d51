import { sql } from 'kysely';
import type { Database, Records, TableName } from '../database/tables';
import { insertRecords } from '../database/writeRecords';
import { listReferencedPaths } from '../files/cleanup';
import { FUNCTION_KEY_COUNT } from '../locomotives/schema';
import type { ProgressReporter } from '../progress';
import { CorruptBackupError } from './errors';
import type { Manifest } from './manifest';
import { countRecords, deleteAllRecords, sumRecordCounts, TABLE_NAMES } from './tableData';

/** Maps a path in the backup to the path that its file has on this device, where they differ. */
type RenamedPaths = ReadonlyMap<string, string>;

const PATH_COLUMNS = ['fileUri', 'thumbnailUri', 'originalFileUri'];

function renamePaths<T extends TableName>(record: Records[T], renamedPaths: RenamedPaths) {
  const fields = Object.entries(record).map(([column, value]: [string, unknown]) => [
    column,
    PATH_COLUMNS.includes(column) ? (renamedPaths.get(value as string) ?? value) : value,
  ]);
  return Object.fromEntries(fields) as Records[T];
}

export async function replaceRecords(
  transaction: Database,
  manifest: Manifest,
  renamedPaths: RenamedPaths,
  reportProgress: ProgressReporter,
): Promise<void> {
  await deleteAllRecords(transaction);
  const recordCount = sumRecordCounts(manifest.recordCounts);
  let insertedCount = 0;
  for (const tableName of TABLE_NAMES) {
    await manifest.readPages(tableName, async (records) => {
      await insertRecords(
        transaction,
        tableName,
        renamedPaths.size === 0
          ? records
          : records.map((record) => renamePaths(record, renamedPaths)),
      );
      insertedCount += records.length;
      await reportProgress(insertedCount / recordCount);
    });
  }
}

/** Each query selects the ids of rows that break a rule which no SQL constraint expresses. */
const VIOLATION_QUERIES = {
  'has an owner that does not exist': sql<{ id: string }>`
    select id from (
      select id, ownerType, ownerId from Photo
      union all select id, ownerType, ownerId from ServiceEntry
    )
    where case ownerType
      when 'loco' then ownerId not in (select id from Locomotive)
      when 'car' then ownerId not in (select id from RollingStock)
      else ownerId not in (select id from InventoryItem)
    end`,
  [`does not have ${FUNCTION_KEY_COUNT} function keys`]: sql<{ id: string }>`
    select id from Locomotive
    where (select count(*) from FunctionKey where locomotiveId = Locomotive.id)
      <> ${FUNCTION_KEY_COUNT}`,
};

async function assertRelations(transaction: Database, manifest: Manifest): Promise<void> {
  for (const [violation, query] of Object.entries(VIOLATION_QUERIES)) {
    const [row] = (await query.execute(transaction)).rows;
    if (row) throw new CorruptBackupError(`Record ${row.id} ${violation}`);
  }

  const expectedCount = sumRecordCounts(manifest.recordCounts);
  const actualCount = sumRecordCounts(await countRecords(transaction));
  if (actualCount !== expectedCount)
    throw new CorruptBackupError(`Expected ${expectedCount} records, got ${actualCount}`);

  const listedPaths = [...manifest.files.map(({ path }) => path), ...manifest.missingFiles];
  const unlistedPaths = await listReferencedPaths(transaction);
  for (const path of listedPaths) {
    if (!unlistedPaths.delete(path))
      throw new CorruptBackupError(`${path} is listed twice, or no record references it`);
  }
  const [unlistedPath] = unlistedPaths;
  if (unlistedPath !== undefined)
    throw new CorruptBackupError(`${unlistedPath} is in neither files nor missingFiles`);
}

/**
 * Inserts the records in a transaction that is always rolled back. SQLite thereby checks every key
 * and constraint of the schema, and none of them needs a second definition here.
 */
export async function validateRecords(
  database: Database,
  manifest: Manifest,
  reportProgress: ProgressReporter,
): Promise<void> {
  const rollbackSignal = new Error('Validation passed; rolling back');
  try {
    await database.transaction().execute(async (transaction) => {
      await replaceRecords(transaction, manifest, new Map(), reportProgress);
      await assertRelations(transaction, manifest);
      throw rollbackSignal;
    });
  } catch (cause) {
    if (String(cause).includes('constraint failed'))
      throw new CorruptBackupError('Records violate a database constraint', { cause });
    if (cause !== rollbackSignal) throw cause;
  }
}

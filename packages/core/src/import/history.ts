import { sql } from 'kysely';
import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import type { Database } from '../database/tables';
import { ReferencedByJobsError } from '../errors';
import { deleteReleasedFiles } from '../files/cleanup';
import { listPhotoPaths, PHOTO_PATH_COLUMNS } from '../photos/photoPaths';
import type { ImportBatch } from './schema';
import { PHOTO_OWNER_TYPES, TARGET_TABLES } from './targets/targetTables';

/** Newest first. */
export function listImportBatches(database: Database): Promise<ImportBatch[]> {
  return database
    .selectFrom('ImportBatch')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
}

function selectRecordIds(database: Database, { id, target }: ImportBatch) {
  return database.selectFrom(TARGET_TABLES[target]).select('id').where('importBatchId', '=', id);
}

async function assertUnreferenced(database: Database, batch: ImportBatch): Promise<void> {
  if (batch.target !== 'locomotives' && batch.target !== 'locations') return;
  const recordIds = selectRecordIds(database, batch);
  const assignedJobIds = database
    .selectFrom('JobLoco')
    .select('jobId')
    .where('locomotiveId', 'in', recordIds);
  const jobs = await database
    .selectFrom('Job')
    .select('name')
    .where((where) =>
      batch.target === 'locomotives'
        ? where('id', 'in', assignedJobIds)
        : where('startLocationId', 'in', recordIds).or('endLocationId', 'in', recordIds),
    )
    .orderBy('sortOrder')
    .execute();
  if (jobs.length > 0) throw new ReferencedByJobsError(jobs.map(({ name }) => name));
}

/**
 * Counts the records that `undoImport` would delete now, including those edited since the import.
 * Rejects with ReferencedByJobsError when the undo would.
 */
export async function countUndoRecords(database: Database, batchId: string): Promise<number> {
  const batch = await getRecord(database, 'ImportBatch', batchId);
  await assertUnreferenced(database, batch);
  const { recordCount } = await database
    .selectFrom(TARGET_TABLES[batch.target])
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .where('importBatchId', '=', batchId)
    .executeTakeFirstOrThrow();
  return recordCount;
}

async function listBatchPhotoPaths(database: Database, batch: ImportBatch): Promise<string[]> {
  if (batch.target === 'locations') return [];
  const photos = await database
    .selectFrom('Photo')
    .select(PHOTO_PATH_COLUMNS)
    .where('ownerType', '=', PHOTO_OWNER_TYPES[batch.target])
    .where('ownerId', 'in', selectRecordIds(database, batch))
    .execute();
  return listPhotoPaths(photos);
}

/** Deletes the batch's records with their photos. Categories and roster copies remain. */
export async function undoImport(context: CoreContext, batchId: string): Promise<void> {
  const photoPaths = await context.database.transaction().execute(async (transaction) => {
    const batch = await getRecord(transaction, 'ImportBatch', batchId);
    await assertUnreferenced(transaction, batch);
    const paths = await listBatchPhotoPaths(transaction, batch);
    await transaction
      .deleteFrom(TARGET_TABLES[batch.target])
      .where('importBatchId', '=', batchId)
      .execute();
    await transaction
      .updateTable('ImportBatch')
      .set({ undone: true })
      .where('id', '=', batchId)
      .execute();
    return paths;
  });
  await deleteReleasedFiles(context, photoPaths);
}

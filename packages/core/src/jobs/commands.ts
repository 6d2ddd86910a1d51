import { sql } from 'kysely';
import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import type { Database } from '../database/tables';
import { insertRecords, upsertRecord } from '../database/writeRecords';
import { formatLocomotiveName } from '../text/labels';
import { listAssignedLocomotiveIds, listUnavailableLocomotives } from './assignments';
import { IncompleteActiveJobError, UnavailableLocomotivesError } from './errors';
import { listJobSteps } from './queries';
import { jobInputSchema, type JobInput } from './schema';
import { calculateReadiness, calculateSavedStatus } from './status';

async function createNewJobFields(database: Database) {
  const { sortOrder } = await database
    .selectFrom('Job')
    .select(sql<number>`coalesce(max(sortOrder) + 1, 0)`.as('sortOrder'))
    .executeTakeFirstOrThrow();
  return { status: 'Draft', sortOrder, startedAt: null, finishedAt: null } as const;
}

async function replaceLocomotives(transaction: Database, jobId: string, locomotiveIds: string[]) {
  const storedIds = new Set(await listAssignedLocomotiveIds(transaction, jobId));
  const addedIds = locomotiveIds.filter((id) => !storedIds.has(id));
  const unavailableLocomotives = await listUnavailableLocomotives(transaction, addedIds);
  if (unavailableLocomotives.length > 0)
    throw new UnavailableLocomotivesError(unavailableLocomotives.map(formatLocomotiveName));

  await transaction.deleteFrom('JobLoco').where('jobId', '=', jobId).execute();
  await insertRecords(
    transaction,
    'JobLoco',
    locomotiveIds.map((locomotiveId) => ({ jobId, locomotiveId })),
  );
}

async function replaceSteps(transaction: Database, jobId: string, steps: JobInput['steps']) {
  const storedSteps = await listJobSteps(transaction, [jobId]);
  const completedAtById = new Map(storedSteps.map((step) => [step.id, step.completedAt]));

  await transaction.deleteFrom('JobStep').where('jobId', '=', jobId).execute();
  await insertRecords(
    transaction,
    'JobStep',
    steps.map((step, order) => ({
      ...step,
      jobId,
      order,
      completedAt: completedAtById.get(step.id) ?? null,
    })),
  );
}

/** Creates a job at the end of the list, or updates the one with `existingId`. Returns its id. */
export async function saveJob(
  { database, createId }: CoreContext,
  input: JobInput,
  existingId?: string,
): Promise<string> {
  const { locomotiveIds, steps, ...fields } = jobInputSchema.parse(input);
  const contents = { stepCount: steps.length, locomotiveCount: locomotiveIds.length };
  const id = existingId ?? createId();

  await database.transaction().execute(async (transaction) => {
    const base = existingId
      ? await getRecord(transaction, 'Job', id)
      : await createNewJobFields(transaction);
    if (base.status === 'Active' && calculateReadiness(contents) === 'Draft')
      throw new IncompleteActiveJobError();

    const status = calculateSavedStatus(base.status, contents);
    await upsertRecord(transaction, 'Job', { ...base, ...fields, id, status });
    await replaceLocomotives(transaction, id, locomotiveIds);
    await replaceSteps(transaction, id, steps);
  });
  return id;
}

/** Foreign keys cascade the delete to the job's steps and assignments. */
export async function deleteJob({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('Job').where('id', '=', id).execute();
}

/** Sets each job's `sortOrder` to its index in `orderedIds`, which lists every job. */
export async function saveJobOrder(
  { database }: CoreContext,
  orderedIds: readonly string[],
): Promise<void> {
  await sql`update Job set sortOrder = entry.key
    from json_each(${JSON.stringify(orderedIds)}) as entry
    where Job.id = entry.value and Job.sortOrder <> entry.key`.execute(database);
}

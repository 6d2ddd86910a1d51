import { sql } from 'kysely';
import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { selectIds } from '../database/selectIds';
import type { Database } from '../database/tables';
import { JobStatusError } from './errors';
import type { JobStatus } from './schema';

function assertStatus({ status }: { status: JobStatus }, ...expectedStatuses: JobStatus[]): void {
  if (!expectedStatuses.includes(status)) throw new JobStatusError(status, expectedStatuses);
}

export async function startJob({ database, getNow }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    assertStatus(await getRecord(transaction, 'Job', id), 'Ready');
    await transaction
      .updateTable('Job')
      .set({ status: 'Active', startedAt: getNow().toISOString() })
      .where('id', '=', id)
      .execute();
  });
}

export async function setStepCompleted(
  { database, getNow }: CoreContext,
  { stepId, isCompleted }: { stepId: string; isCompleted: boolean },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { jobId } = await getRecord(transaction, 'JobStep', stepId);
    assertStatus(await getRecord(transaction, 'Job', jobId), 'Active');
    await transaction
      .updateTable('JobStep')
      .set({ completedAt: isCompleted ? getNow().toISOString() : null })
      .where('id', '=', stepId)
      .execute();
  });
}

export async function completeJob({ database, getNow }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    assertStatus(await getRecord(transaction, 'Job', id), 'Active');
    await transaction
      .updateTable('Job')
      .set({ status: 'Done', finishedAt: getNow().toISOString() })
      .where('id', '=', id)
      .execute();
  });
}

/** `calculateReadiness` in SQL. A Done job can have lost its steps or locomotives in the editor. */
const READINESS = sql<JobStatus>`case
  when exists (select 1 from JobStep where jobId = Job.id)
    and exists (select 1 from JobLoco where jobId = Job.id)
  then 'Ready' else 'Draft' end`;

async function clearSessions(transaction: Database, jobIds: readonly string[]): Promise<void> {
  await transaction
    .updateTable('Job')
    .set({ status: READINESS, startedAt: null, finishedAt: null })
    .where('id', 'in', selectIds(jobIds))
    .execute();
  await transaction
    .updateTable('JobStep')
    .set({ completedAt: null })
    .where('jobId', 'in', selectIds(jobIds))
    .execute();
}

/** Stops an Active job or resets a Done one, and clears its completed steps and times. */
export async function resetJob({ database }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    assertStatus(await getRecord(transaction, 'Job', id), 'Active', 'Done');
    await clearSessions(transaction, [id]);
  });
}

/** Returns the number of jobs that were reset. */
export function resetDoneJobs({ database }: CoreContext): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const jobs = await transaction
      .selectFrom('Job')
      .select('id')
      .where('status', '=', 'Done')
      .execute();
    await clearSessions(
      transaction,
      jobs.map((job) => job.id),
    );
    return jobs.length;
  });
}

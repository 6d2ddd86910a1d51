import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import type { Database } from '../database/tables';
import { JobStatusError } from './errors';
import { getJobDetail, listJobs, selectIds, type JobListRow } from './queries';
import type { JobStatus } from './schema';
import { calculateReadiness } from './status';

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

/** A Done job can have lost its steps or locomotives in the editor, and then resets to Draft. */
async function clearSessions(transaction: Database, jobs: JobListRow[]): Promise<void> {
  for (const status of ['Draft', 'Ready'] as const) {
    const jobIds = jobs
      .filter(
        ({ stepCount, locomotives }) =>
          calculateReadiness({ stepCount, locomotiveCount: locomotives.length }) === status,
      )
      .map((job) => job.id);
    await transaction
      .updateTable('Job')
      .set({ status, startedAt: null, finishedAt: null })
      .where('id', 'in', selectIds(jobIds))
      .execute();
  }
  await transaction
    .updateTable('JobStep')
    .set({ completedAt: null })
    .where('jobId', 'in', selectIds(jobs.map((job) => job.id)))
    .execute();
}

/** Stops an Active job or resets a Done one, and clears its completed steps and times. */
export async function resetJob({ database }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const job = await getJobDetail(transaction, id);
    assertStatus(job, 'Active', 'Done');
    await clearSessions(transaction, [job]);
  });
}

/** Returns the number of jobs that were reset. */
export function resetDoneJobs({ database }: CoreContext): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const jobs = await listJobs(transaction, { status: 'Done' });
    await clearSessions(transaction, jobs);
    return jobs.length;
  });
}

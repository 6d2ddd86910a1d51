import { sql } from 'kysely';
import { groupByKey } from '../arrays';
import { getRecord, matchSearch, type PageRange } from '../database/readRecords';
import { selectIds } from '../database/selectIds';
import type { Database } from '../database/tables';
import { RecordNotFoundError } from '../errors';
import { getLabeledKeysByLocomotive } from '../locomotives/functionMaps';
import type { JobInput, JobStatus } from './schema';

export interface JobFilter {
  /** Matches the name, the description and the start and end locations. */
  search?: string;
  status?: JobStatus;
}

export const ASSIGNED_LOCOMOTIVE_COLUMNS = [
  'id',
  'roadName',
  'roadNumber',
  'model',
  'availability',
  'dccAddress',
  'isLongAddress',
] as const;

function selectJobs(database: Database) {
  const steps = sql`from JobStep where jobId = Job.id`;
  return database
    .selectFrom('Job')
    .innerJoin('Location as startLocation', 'startLocation.id', 'Job.startLocationId')
    .innerJoin('Location as endLocation', 'endLocation.id', 'Job.endLocationId')
    .leftJoin('Track as startTrack', 'startTrack.id', 'Job.startTrackId')
    .leftJoin('Track as endTrack', 'endTrack.id', 'Job.endTrackId')
    .select([
      'Job.id',
      'Job.name',
      'Job.description',
      'Job.status',
      'Job.startedAt',
      'Job.finishedAt',
      'startLocation.name as startLocationName',
      'startTrack.name as startTrackName',
      'endLocation.name as endLocationName',
      'endTrack.name as endTrackName',
      sql<number>`(select count(*) ${steps})`.as('stepCount'),
      sql<number>`(select count(completedAt) ${steps})`.as('completedStepCount'),
    ]);
}

function listJobLocomotives(database: Database, jobIds: readonly string[]) {
  return database
    .selectFrom('JobLoco')
    .innerJoin('Locomotive', 'Locomotive.id', 'JobLoco.locomotiveId')
    .select(['jobId', ...ASSIGNED_LOCOMOTIVE_COLUMNS])
    .where('jobId', 'in', selectIds(jobIds))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

/** Sorted by job, then by step order. */
export function listJobSteps(database: Database, jobIds: readonly string[]) {
  return database
    .selectFrom('JobStep')
    .select(['id', 'jobId', 'text', 'completedAt'])
    .where('jobId', 'in', selectIds(jobIds))
    .orderBy('jobId')
    .orderBy('order')
    .execute();
}

export type JobListRow = Awaited<ReturnType<typeof listJobs>>[number];

/** In the user's manual order. Lists every match when `page` is omitted. */
export async function listJobs(database: Database, filter: JobFilter, page?: PageRange) {
  let query = selectJobs(database)
    .where(
      matchSearch(
        filter.search ?? '',
        'Job.searchText',
        'startLocation.searchText',
        'endLocation.searchText',
      ),
    )
    .orderBy('Job.sortOrder')
    .orderBy('Job.id');
  if (filter.status) query = query.where('Job.status', '=', filter.status);
  if (page) query = query.limit(page.limit).offset(page.offset);
  const jobs = await query.execute();
  const locomotives = await listJobLocomotives(
    database,
    jobs.map((job) => job.id),
  );
  const locomotivesByJobId = groupByKey(locomotives, (locomotive) => locomotive.jobId);
  return jobs.map((job) => ({ ...job, locomotives: locomotivesByJobId.get(job.id) ?? [] }));
}

export function getJobCounts(database: Database) {
  const countJobs = database.fn.countAll<number>();
  return database
    .selectFrom('Job')
    .select([
      countJobs.as('totalCount'),
      countJobs.filterWhere('status', '=', 'Active').as('activeCount'),
      countJobs.filterWhere('status', '=', 'Ready').as('readyCount'),
      countJobs.filterWhere('status', '=', 'Done').as('doneCount'),
    ])
    .executeTakeFirstOrThrow();
}

export type JobDetail = Awaited<ReturnType<typeof getJobDetail>>;

/** A list row with the job's steps and each locomotive's labeled function keys. */
export async function getJobDetail(database: Database, id: string) {
  const job = await selectJobs(database).where('Job.id', '=', id).executeTakeFirst();
  if (!job) throw new RecordNotFoundError('Job', id);
  const locomotives = await listJobLocomotives(database, [id]);
  const keysByLocomotiveId = await getLabeledKeysByLocomotive(
    database,
    locomotives.map((locomotive) => locomotive.id),
  );
  return {
    ...job,
    steps: await listJobSteps(database, [id]),
    locomotives: locomotives.map((locomotive) => ({
      ...locomotive,
      labeledKeys: keysByLocomotiveId.get(locomotive.id) ?? [],
    })),
  };
}

export async function getJobInput(database: Database, id: string): Promise<JobInput> {
  const {
    id: _id,
    status,
    sortOrder,
    startedAt,
    finishedAt,
    ...fields
  } = await getRecord(database, 'Job', id);
  const locomotives = await listJobLocomotives(database, [id]);
  const steps = await listJobSteps(database, [id]);
  return {
    ...fields,
    locomotiveIds: locomotives.map((locomotive) => locomotive.id),
    steps: steps.map((step) => ({ id: step.id, text: step.text })),
  };
}

export type JobOrderRow = Awaited<ReturnType<typeof listJobOrder>>[number];

/** Every job in the user's manual order, with only the columns that reordering shows. */
export function listJobOrder(database: Database) {
  return database
    .selectFrom('Job')
    .select(['id', 'name', 'status'])
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

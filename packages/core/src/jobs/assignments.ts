import { selectIds } from '../database/selectIds';
import type { Database } from '../database/tables';
import { ASSIGNED_LOCOMOTIVE_COLUMNS } from './queries';

export type AssignedLocomotive = Awaited<ReturnType<typeof listLocomotivesByIds>>[number];

export function listLocomotivesByIds(database: Database, ids: readonly string[]) {
  return database
    .selectFrom('Locomotive')
    .select(ASSIGNED_LOCOMOTIVE_COLUMNS)
    .where('id', 'in', selectIds(ids))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

export async function listUnavailableLocomotives(database: Database, ids: readonly string[]) {
  const locomotives = await listLocomotivesByIds(database, ids);
  return locomotives.filter((locomotive) => locomotive.availability !== 'Available');
}

export async function listAssignedLocomotiveIds(database: Database, jobId: string) {
  const rows = await database
    .selectFrom('JobLoco')
    .select('locomotiveId')
    .where('jobId', '=', jobId)
    .execute();
  return rows.map((row) => row.locomotiveId);
}

/** Conditions that the user confirms before a job starts. Neither blocks `startJob`. */
export async function getStartWarnings(database: Database, jobId: string) {
  const locomotiveIds = await listAssignedLocomotiveIds(database, jobId);
  return {
    unavailableLocomotives: await listUnavailableLocomotives(database, locomotiveIds),
    activeAssignments: await database
      .selectFrom('JobLoco')
      .innerJoin('Job', 'Job.id', 'JobLoco.jobId')
      .innerJoin('Locomotive', 'Locomotive.id', 'JobLoco.locomotiveId')
      .select(['roadName', 'roadNumber', 'Job.name as jobName'])
      .where('locomotiveId', 'in', selectIds(locomotiveIds))
      .where('Job.id', '<>', jobId)
      .where('Job.status', '=', 'Active')
      .orderBy('Locomotive.sortKey')
      .orderBy('Job.sortOrder')
      .execute(),
  };
}

import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { RecordNotFoundError } from '../errors';
import { createBlankLayout, type LayoutInput } from './schema';

/** Returns blank values until the layout has been saved. */
export async function getLayout(database: Database): Promise<LayoutInput> {
  const layout = await database
    .selectFrom('Layout')
    .select(['name', 'scale', 'gauge', 'widthCm', 'lengthCm', 'era', 'notes'])
    .executeTakeFirst();
  return layout ?? createBlankLayout();
}

/** The only definition of the counts that the Layout tab and the reports show. */
function selectLocationSummaries(database: Database) {
  const tracks = sql`from Track where locationId = Location.id`;
  const fixtures = sql`from Fixture where locationId = Location.id`;
  return database
    .selectFrom('Location')
    .select([
      'id',
      'name',
      'notes',
      sql<number>`(select count(*) ${tracks})`.as('trackCount'),
      sql<number>`(select coalesce(sum(turnouts), 0) ${tracks})`.as('turnoutCount'),
      sql<number>`(select count(*) ${fixtures} and kind = 'Structure')`.as('structureCount'),
      sql<number>`(select count(*) ${fixtures} and kind = 'Device')`.as('deviceCount'),
    ]);
}

export type LocationSummary = Awaited<ReturnType<typeof listLocationSummaries>>[number];

/** Sorted by name. */
export function listLocationSummaries(database: Database) {
  return selectLocationSummaries(database).orderBy('sortKey').orderBy('id').execute();
}

export type LayoutTotals = Awaited<ReturnType<typeof getLayoutTotals>>;

export function getLayoutTotals(database: Database) {
  const sumColumn = <Name extends string>(name: Name) =>
    sql<number>`coalesce(sum(${sql.ref(name)}), 0)`.as(name);
  return database
    .selectFrom(selectLocationSummaries(database).as('summary'))
    .select([
      database.fn.countAll<number>().as('locationCount'),
      sumColumn('trackCount'),
      sumColumn('turnoutCount'),
      sumColumn('structureCount'),
      sumColumn('deviceCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Sorted by name. Lists the tracks of every location when `locationId` is omitted. */
export function listTracks(database: Database, locationId?: string) {
  const query = database
    .selectFrom('Track')
    .select(['id', 'locationId', 'name', 'type', 'lengthCm', 'turnouts'])
    .orderBy('sortKey')
    .orderBy('id');
  return (locationId === undefined ? query : query.where('locationId', '=', locationId)).execute();
}

/** Sorted by name. Lists the fixtures of every location when `locationId` is omitted. */
export function listFixtures(database: Database, locationId?: string) {
  const query = database
    .selectFrom('Fixture')
    .select(['id', 'locationId', 'kind', 'name', 'notes'])
    .orderBy('sortKey')
    .orderBy('id');
  return (locationId === undefined ? query : query.where('locationId', '=', locationId)).execute();
}

export type LocationDetail = Awaited<ReturnType<typeof getLocationDetail>>;

export async function getLocationDetail(database: Database, id: string) {
  const summary = await selectLocationSummaries(database).where('id', '=', id).executeTakeFirst();
  if (!summary) throw new RecordNotFoundError('Location', id);
  return {
    ...summary,
    tracks: await listTracks(database, id),
    fixtures: await listFixtures(database, id),
  };
}

async function listReferencingJobNames(
  database: Database,
  referenceColumn: 'LocationId' | 'TrackId',
  id: string,
): Promise<string[]> {
  const jobs = await database
    .selectFrom('Job')
    .select('name')
    .where((builder) =>
      builder(`start${referenceColumn}`, '=', id).or(`end${referenceColumn}`, '=', id),
    )
    .orderBy('sortOrder')
    .execute();
  return jobs.map((job) => job.name);
}

export function listJobNamesByLocation(database: Database, locationId: string) {
  return listReferencingJobNames(database, 'LocationId', locationId);
}

export function listJobNamesByTrack(database: Database, trackId: string) {
  return listReferencingJobNames(database, 'TrackId', trackId);
}

export function listLocationNames(database: Database) {
  return database
    .selectFrom('Location')
    .select(['id', 'name'])
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

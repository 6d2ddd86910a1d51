import { sql, type SqlBool } from 'kysely';
import { getRecord, matchSearch, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { listPhotos, selectCoverThumbnail } from '../photos/ownedPhotos';
import { matchDueService } from '../serviceLog/dueService';
import { HAS_SHARED_ADDRESS } from './addresses';
import { requiresLongAddress, type Availability, type LocomotiveInput } from './schema';

export const LOCOMOTIVE_SORTS = ['road', 'number', 'model', 'address', 'newest'] as const;
export type LocomotiveSort = (typeof LOCOMOTIVE_SORTS)[number];

export interface LocomotiveFilter {
  search?: string;
  availability?: Availability;
  hasSharedAddress?: boolean;
  sort?: LocomotiveSort;
  /** The calendar date for `hasDueService`, which is false without it. */
  today?: string;
}

const SORT_ORDERS = {
  road: ['sortKey', 'asc'],
  number: ['numberSortKey', 'asc'],
  model: ['modelSortKey', 'asc'],
  address: ['dccAddress', 'asc'],
  newest: ['createdAt', 'desc'],
} as const;

export type LocomotiveListRow = Awaited<ReturnType<typeof listLocomotives>>[number];

export function listLocomotives(database: Database, filter: LocomotiveFilter, page: PageRange) {
  const [sortColumn, sortDirection] = SORT_ORDERS[filter.sort ?? 'road'];
  const hasDueService = filter.today
    ? matchDueService('loco', 'Locomotive.id', filter.today)
    : sql<SqlBool>`false`;
  let query = database
    .selectFrom('Locomotive')
    .select([
      'id',
      'roadName',
      'roadNumber',
      'model',
      'manufacturer',
      'dccAddress',
      'isLongAddress',
      'hasSound',
      'availability',
      selectCoverThumbnail('loco', 'Locomotive.id'),
      hasDueService.as('hasDueService'),
    ])
    .where(matchSearch(filter.search ?? '', 'searchText'));
  if (filter.availability) query = query.where('availability', '=', filter.availability);
  if (filter.hasSharedAddress) query = query.where(HAS_SHARED_ADDRESS);
  if (sortColumn !== 'sortKey')
    query = query.orderBy(sortColumn, (order) => order[sortDirection]().nullsLast());
  return query.orderBy('sortKey').orderBy('id').limit(page.limit).offset(page.offset).execute();
}

export function getLocomotiveCounts(database: Database) {
  return database
    .selectFrom('Locomotive')
    .select(({ fn }) => [
      fn.countAll<number>().as('totalCount'),
      fn.countAll<number>().filterWhere('availability', '=', 'Available').as('availableCount'),
      fn.countAll<number>().filterWhere(HAS_SHARED_ADDRESS).as('sharedAddressCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getLocomotiveInput(database: Database, id: string): Promise<LocomotiveInput> {
  const {
    id: _id,
    importBatchId,
    createdAt,
    updatedAt,
    ...fields
  } = await getRecord(database, 'Locomotive', id);
  const functionKeys = await database
    .selectFrom('FunctionKey')
    .select(['label', 'latching'])
    .where('locomotiveId', '=', id)
    .orderBy('key')
    .execute();
  // Stored as true for every address above 127; in the editor it is only the user's own choice.
  const isLongAddress = fields.isLongAddress && !requiresLongAddress(fields.dccAddress);
  return {
    ...fields,
    isLongAddress,
    functionKeys,
    photos: await listPhotos(database, { ownerType: 'loco', ownerId: id }),
  };
}

export async function listAssignedJobNames(
  database: Database,
  locomotiveId: string,
): Promise<string[]> {
  const jobs = await database
    .selectFrom('JobLoco')
    .innerJoin('Job', 'Job.id', 'JobLoco.jobId')
    .select('Job.name')
    .where('locomotiveId', '=', locomotiveId)
    .orderBy('Job.sortOrder')
    .execute();
  return jobs.map((job) => job.name);
}

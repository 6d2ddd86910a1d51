import { sql, type Expression } from 'kysely';
import { getRecord, matchSearch, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { listPhotos } from '../photos/ownedPhotos';
import { matchDueService } from '../serviceLog/dueService';
import { createNameKey, createSortKey } from '../text/normalization';
import {
  buildExcessOunces,
  buildWeightInOunces,
  getWeightStandard,
  matchUnderweight,
  type WeightStandard,
} from './recommendedWeight';
import type { Car, CarInput } from './schema';

export const CAR_COLUMN_KEYS = [
  'car',
  'type',
  'emptyWeight',
  'loadedWeight',
  'excessWeight',
  'length',
  'buildYear',
  'capacity',
  'loads',
  'model',
  'storage',
] as const;
export type CarColumnKey = (typeof CAR_COLUMN_KEYS)[number];

export interface CarFlags {
  isUnderweight?: boolean;
  hasDueService?: boolean;
}

export interface CarFilter extends CarFlags {
  /** The calendar date against which service is due. */
  today: string;
  search?: string;
  sort?: { columnKey: CarColumnKey; direction: 'asc' | 'desc' };
}

/** Each is null for a blank cell. The `car` column has none, because it sorts by `sortKey` alone. */
function listSortExpressions(columnKey: CarColumnKey, standard: WeightStandard | null) {
  const expressions: Record<CarColumnKey, Expression<unknown>[]> = {
    car: [],
    type: [sql`nullif(carType, '') collate nocase`],
    emptyWeight: [buildWeightInOunces('emptyWeight')],
    loadedWeight: [buildWeightInOunces('loadedWeight')],
    excessWeight: [buildExcessOunces(standard)],
    length: [sql`lengthScaleFeet`],
    buildYear: [sql`buildYear`],
    // Units are free text, so amounts compare only within one unit.
    capacity: [
      sql`iif(capacity is null, null, ifnull(capacityUnit, '')) collate nocase`,
      sql`capacity`,
    ],
    loads: [sql`nullif(loads, '[]') collate nocase`],
    model: [sql`model collate nocase`],
    storage: [sql`storageLocation collate nocase`],
  };
  return expressions[columnKey];
}

export type CarListRow = Awaited<ReturnType<typeof listCars>>[number];

export async function listCars(database: Database, filter: CarFilter, page: PageRange) {
  const standard = await getWeightStandard(database);
  const { columnKey, direction } = filter.sort ?? { columnKey: 'car', direction: 'asc' };
  const hasDueService = matchDueService('car', 'RollingStock.id', filter.today);
  let query = database
    .selectFrom('RollingStock')
    .select([
      'id',
      'reportingMark',
      'number',
      'carType',
      'model',
      'emptyWeight',
      'loadedWeight',
      'weightUnit',
      'lengthScaleFeet',
      'buildYear',
      'capacity',
      'capacityUnit',
      'loads',
      'storageLocation',
      buildExcessOunces(standard).as('excessOunces'),
      hasDueService.as('hasDueService'),
    ])
    .where(matchSearch(filter.search ?? '', 'searchText'));
  if (filter.isUnderweight) query = query.where(matchUnderweight(standard));
  if (filter.hasDueService) query = query.where(hasDueService);
  for (const expression of listSortExpressions(columnKey, standard))
    query = query.orderBy(expression, (order) => order[direction]().nullsLast());
  const nameDirection = columnKey === 'car' ? direction : 'asc';
  return query
    .orderBy('sortKey', nameDirection)
    .orderBy('id', nameDirection)
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export type CarCounts = Awaited<ReturnType<typeof getCarCounts>>;

export async function getCarCounts(database: Database, today: string) {
  const standard = await getWeightStandard(database);
  const counts = await database
    .selectFrom('RollingStock')
    .select(({ fn }) => [
      fn.countAll<number>().as('totalCount'),
      fn.countAll<number>().filterWhere(matchUnderweight(standard)).as('underweightCount'),
    ])
    .executeTakeFirstOrThrow();
  const { dueServiceCount } = await database
    .selectFrom('RollingStock')
    .select(({ fn }) => fn.countAll<number>().as('dueServiceCount'))
    .where(matchDueService('car', 'RollingStock.id', today))
    .executeTakeFirstOrThrow();
  return { ...counts, dueServiceCount, hasWeightStandard: standard !== null };
}

export async function getCarInput(database: Database, id: string): Promise<CarInput> {
  const { id: _id, importBatchId, ...fields } = await getRecord(database, 'RollingStock', id);
  return { ...fields, photos: await listPhotos(database, { ownerType: 'car', ownerId: id }) };
}

/** Counts the other cars that have this mark and number, ignoring letter case. */
export async function countCarsWithName(
  database: Database,
  { reportingMark, number }: Pick<Car, 'reportingMark' | 'number'>,
  excludedId?: string,
): Promise<number> {
  const candidates = await database
    .selectFrom('RollingStock')
    .select('number')
    .where('sortKey', '=', createSortKey(reportingMark.trim(), number.trim()))
    .where('id', 'is not', excludedId ?? null)
    .execute();
  // The sort key drops leading zeros, but 0042 and 42 are different numbers.
  return candidates.filter((car) => createNameKey(car.number) === createNameKey(number)).length;
}

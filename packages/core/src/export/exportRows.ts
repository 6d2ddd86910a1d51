import { groupByKey } from '../arrays';
import type { Database } from '../database/tables';
import type { ImportTarget } from '../import/schema';
import { formatFunctionKey } from '../import/values/functionKeyText';
import { joinList } from '../import/values/lists';
import {
  AVAILABILITY_LABELS,
  formatCarName,
  formatLocomotiveName,
  ITEM_KIND_LABELS,
} from '../text/labels';

export type ExportValue = string | number | boolean | null;

export interface ExportRow {
  /** The owner of the row's photos. */
  id: string;
  name: string;
  /** By import field key, so that the importer recognizes every column. */
  values: Partial<Record<string, ExportValue>>;
}

async function listItemRows(database: Database): Promise<ExportRow[]> {
  const items = await database
    .selectFrom('InventoryItem')
    .leftJoin('Category', 'Category.id', 'InventoryItem.categoryId')
    .selectAll('InventoryItem')
    .select('Category.name as category')
    .orderBy('InventoryItem.sortKey')
    .execute();
  return items.map((item) => ({
    id: item.id,
    name: item.name,
    values: { ...item, kind: ITEM_KIND_LABELS[item.kind] },
  }));
}

async function listLocomotiveRows(database: Database): Promise<ExportRow[]> {
  const locomotives = await database
    .selectFrom('Locomotive')
    .selectAll()
    .orderBy('sortKey')
    .execute();
  const usedKeys = await database
    .selectFrom('FunctionKey')
    .select(['locomotiveId', 'key', 'label', 'latching'])
    .where((where) => where('label', '<>', '').or('latching', '=', true))
    .execute();
  const keysByLocomotive = groupByKey(usedKeys, ({ locomotiveId }) => locomotiveId);
  return locomotives.map((locomotive) => {
    const values: ExportRow['values'] = {
      ...locomotive,
      availability: AVAILABILITY_LABELS[locomotive.availability],
      f0: formatFunctionKey({ label: locomotive.f0Label, latching: locomotive.f0Latching }, true),
    };
    for (const functionKey of keysByLocomotive.get(locomotive.id) ?? [])
      values[`f${functionKey.key}`] = formatFunctionKey(functionKey, false);
    return { id: locomotive.id, name: formatLocomotiveName(locomotive), values };
  });
}

async function listCarRows(database: Database): Promise<ExportRow[]> {
  const cars = await database.selectFrom('RollingStock').selectAll().orderBy('sortKey').execute();
  return cars.map((car) => ({
    id: car.id,
    name: formatCarName(car),
    values: { ...car, loads: joinList(car.loads) },
  }));
}

/** Each location has a row of its own, followed by one row for each track and fixture. */
async function listLocationRows(database: Database): Promise<ExportRow[]> {
  const locations = await database.selectFrom('Location').selectAll().orderBy('sortKey').execute();
  const tracks = await database
    .selectFrom('Track')
    .select(['locationId', 'name as trackName', 'type as trackType', 'lengthCm', 'turnouts'])
    .orderBy('sortKey')
    .execute();
  const fixtures = await database
    .selectFrom('Fixture')
    .select(['locationId', 'name as fixtureName', 'kind as fixtureKind', 'notes as fixtureNotes'])
    .orderBy('sortKey')
    .execute();
  const partsByLocation = groupByKey([...tracks, ...fixtures], ({ locationId }) => locationId);
  return locations.flatMap(({ id, name, notes }) =>
    [{ notes }, ...(partsByLocation.get(id) ?? [])].map((part) => ({
      id,
      name,
      values: { ...part, name },
    })),
  );
}

export const EXPORT_ROW_QUERIES: Record<
  ImportTarget,
  (database: Database) => Promise<ExportRow[]>
> = {
  inventory: listItemRows,
  locomotives: listLocomotiveRows,
  cars: listCarRows,
  locations: listLocationRows,
};

import type { Database } from '../database/tables';
import { listPhotoPaths } from '../photos/photoPaths';
import type { Photo } from '../photos/schema';
import { formatCarName, formatLocomotiveName } from '../text/labels';

/** A record whose photo or PDF does not exist or cannot be read. */
export interface MissingFileOwner {
  id: string;
  ownerType: Photo['ownerType'] | 'reference';
  name: string;
}

async function listPhotoOwners(database: Database): Promise<MissingFileOwner[]> {
  const locomotives = await database
    .selectFrom('Locomotive')
    .select(['id', 'roadName', 'roadNumber'])
    .execute();
  const cars = await database
    .selectFrom('RollingStock')
    .select(['id', 'reportingMark', 'number'])
    .execute();
  const items = await database.selectFrom('InventoryItem').select(['id', 'name']).execute();
  return [
    ...locomotives.map(
      (row) => ({ id: row.id, ownerType: 'loco', name: formatLocomotiveName(row) }) as const,
    ),
    ...cars.map((row) => ({ id: row.id, ownerType: 'car', name: formatCarName(row) }) as const),
    ...items.map((row) => ({ ...row, ownerType: 'item' }) as const),
  ];
}

export async function listMissingFileOwners(
  database: Database,
  missingPaths: ReadonlySet<string>,
): Promise<MissingFileOwner[]> {
  if (missingPaths.size === 0) return [];
  const photos = await database.selectFrom('Photo').selectAll().execute();
  const ownerIds = new Set(
    photos
      .filter((photo) => listPhotoPaths([photo]).some((path) => missingPaths.has(path)))
      .map(({ ownerId }) => ownerId),
  );
  const references = await database
    .selectFrom('Reference')
    .select(['id', 'title', 'fileUri'])
    .execute();
  return [
    ...(await listPhotoOwners(database)).filter(({ id }) => ownerIds.has(id)),
    ...references
      .filter(({ fileUri }) => fileUri !== null && missingPaths.has(fileUri))
      .map(({ id, title }) => ({ id, ownerType: 'reference', name: title }) as const),
  ];
}

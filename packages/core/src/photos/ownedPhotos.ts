import { sql } from 'kysely';
import type { CoreContext } from '../context';
import type { Database } from '../database/tables';
import { insertRecords } from '../database/writeRecords';
import { deleteReleasedFiles } from '../files/cleanup';
import { listPhotoPaths } from './photoPaths';
import type { Photo, PhotoDraft, PhotoOwner } from './schema';

export function listPhotos(
  database: Database,
  { ownerType, ownerId }: PhotoOwner,
): Promise<PhotoDraft[]> {
  return database
    .selectFrom('Photo')
    .select(['id', 'fileUri', 'thumbnailUri', 'originalFileUri', 'rotation', 'straightenDeg'])
    .where('ownerType', '=', ownerType)
    .where('ownerId', '=', ownerId)
    .orderBy('sortOrder')
    .execute();
}

/** A subquery for the first photo's thumbnail. `ownerIdColumn` is qualified, as in `Locomotive.id`. */
export function selectCoverThumbnail(
  ownerType: Photo['ownerType'],
  ownerIdColumn: `${string}.${string}`,
) {
  return sql<string | null>`(
    select thumbnailUri from Photo
    where ownerType = ${sql.lit(ownerType)} and ownerId = ${sql.ref(ownerIdColumn)}
    order by sortOrder limit 1
  )`.as('thumbnailUri');
}

export function createPhotoRecords(owner: PhotoOwner, photos: readonly PhotoDraft[]): Photo[] {
  return photos.map((photo, sortOrder) => ({ ...photo, ...owner, sortOrder }));
}

/**
 * Runs `writeOwner` and replaces the owner's photos in one transaction, then deletes the files
 * that are no longer used. To delete an owner, pass no photos.
 */
export async function writeWithPhotos(
  context: CoreContext,
  owner: PhotoOwner,
  photos: readonly PhotoDraft[],
  writeOwner: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  const previousPhotos = await context.database.transaction().execute(async (transaction) => {
    const storedPhotos = await listPhotos(transaction, owner);
    await writeOwner(transaction);
    await transaction
      .deleteFrom('Photo')
      .where('ownerType', '=', owner.ownerType)
      .where('ownerId', '=', owner.ownerId)
      .execute();
    await insertRecords(transaction, 'Photo', createPhotoRecords(owner, photos));
    return storedPhotos;
  });
  const retainedPaths = new Set(listPhotoPaths(photos));
  await deleteReleasedFiles(
    context,
    listPhotoPaths(previousPhotos).filter((path) => !retainedPaths.has(path)),
  );
}

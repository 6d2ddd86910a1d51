import type { CoreContext } from '../context';
import { deleteReleasedFiles } from '../files/cleanup';
import { listPhotoPaths, PHOTO_PATH_COLUMNS } from './photoPaths';
import type { PhotoDraft } from './schema';

/** Returns `photos` with the one that has `photoId` at `targetIndex`. Index 0 is the cover. */
export function movePhoto(
  photos: readonly PhotoDraft[],
  photoId: string,
  targetIndex: number,
): PhotoDraft[] {
  const otherPhotos = photos.filter(({ id }) => id !== photoId);
  return [
    ...otherPhotos.slice(0, targetIndex),
    ...photos.filter(({ id }) => id === photoId),
    ...otherPhotos.slice(targetIndex),
  ];
}

/** Deletes those of an editor's `paths` that no Photo row references. */
export async function deleteUnsavedPhotoFiles(
  context: CoreContext,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  const savedPhotos = await context.database
    .selectFrom('Photo')
    .select(PHOTO_PATH_COLUMNS)
    .where((where) => where.or(PHOTO_PATH_COLUMNS.map((column) => where(column, 'in', paths))))
    .execute();
  const savedPaths = new Set(listPhotoPaths(savedPhotos));
  await deleteReleasedFiles(
    context,
    paths.filter((path) => !savedPaths.has(path)),
  );
}

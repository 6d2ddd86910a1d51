import type { CoreContext } from '../context';
import { deleteReleasedFiles } from '../files/cleanup';
import { createPhotoPath } from './photoFiles';
import type { PhotoDraft } from './schema';

/**
 * Copies photos to new ids and new files, so that deleting either set leaves the other intact.
 * A file that is missing is also missing in the copy. A failure leaves no new file.
 */
export async function duplicatePhotos(
  context: CoreContext,
  photos: readonly PhotoDraft[],
): Promise<PhotoDraft[]> {
  const { files } = context;
  const targetPaths: string[] = [];

  async function duplicateFile(sourcePath: string): Promise<string> {
    const targetPath = createPhotoPath(context);
    targetPaths.push(targetPath);
    if ((await files.getFileSize(sourcePath)) !== null)
      await files.copyFile(sourcePath, targetPath);
    return targetPath;
  }

  try {
    const copies: PhotoDraft[] = [];
    for (const { fileUri, thumbnailUri, originalFileUri, rotation, straightenDeg } of photos) {
      copies.push({
        id: context.createId(),
        fileUri: await duplicateFile(fileUri),
        thumbnailUri: await duplicateFile(thumbnailUri),
        originalFileUri: originalFileUri === null ? null : await duplicateFile(originalFileUri),
        rotation,
        straightenDeg,
      });
    }
    return copies;
  } catch (error) {
    await deleteReleasedFiles(context, targetPaths);
    throw error;
  }
}

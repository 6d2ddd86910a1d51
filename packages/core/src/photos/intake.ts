import type { CoreContext } from '../context';
import { checkMediaSize } from '../files/checkMediaSize';
import { deleteReleasedFiles } from '../files/cleanup';
import { createProgressReporter, type OperationOptions } from '../progress';
import { decodePhoto, savePhotoFiles } from './photoFiles';
import { listPhotoPaths } from './photoPaths';
import type { PhotoDraft } from './schema';

interface ImageSource {
  uri: string;
  /** Null when the picker does not report it. */
  byteCount: number | null;
}

interface IntakeResult {
  photos: PhotoDraft[];
  /** One for each source that could not be stored. */
  errors: unknown[];
}

/** Stores any image as an upright JPEG without metadata, plus a thumbnail. */
export async function ingestPhoto(context: CoreContext, sourceUri: string): Promise<PhotoDraft> {
  const image = await decodePhoto(context, sourceUri);
  try {
    const paths = await savePhotoFiles(context, image);
    return {
      id: context.createId(),
      ...paths,
      originalFileUri: null,
      rotation: 0,
      straightenDeg: 0,
    };
  } finally {
    image.release();
  }
}

/**
 * Ingests one image at a time, to bound memory use. A source that fails does not stop the others.
 * Cancellation deletes the files written so far.
 */
export async function ingestPhotos(
  context: CoreContext,
  sources: readonly ImageSource[],
  options: OperationOptions = {},
): Promise<IntakeResult> {
  const reportProgress = createProgressReporter(options);
  const photos: PhotoDraft[] = [];
  const errors: unknown[] = [];
  try {
    for (const [index, { uri, byteCount }] of sources.entries()) {
      try {
        checkMediaSize(byteCount);
        photos.push(await ingestPhoto(context, uri));
      } catch (error) {
        errors.push(error);
      }
      await reportProgress((index + 1) / sources.length);
    }
  } catch (cancellation) {
    await deleteReleasedFiles(context, listPhotoPaths(photos));
    throw cancellation;
  }
  return { photos, errors };
}

import { ArchiveError } from '../archive/errors';
import type { ArchiveEntry } from '../archive/zipFormat';
import type { CoreContext } from '../context';
import { FileTooLargeError } from '../errors';
import { deleteReleasedFiles } from '../files/cleanup';
import { TEMPORARY_DIRECTORY } from '../files/paths';
import { MAX_MEDIA_FILE_BYTES } from '../limits';
import { UnreadableImageError } from '../photos/errors';
import { decodePhoto } from '../photos/photoFiles';
import type { ProgressReporter } from '../progress';
import type { ImportSource } from './importSource';

/** Decoding at a small size is enough to prove that the image is readable. */
const CHECK_DIMENSION = 64;

/** Extracts `entry` to a temporary file that exists while `consumeUri` runs. */
export async function withExtractedPhoto<T>(
  context: CoreContext,
  { archive }: ImportSource,
  { entry, reportProgress }: { entry: ArchiveEntry; reportProgress: ProgressReporter },
  consumeUri: (uri: string) => Promise<T>,
): Promise<T> {
  if (!archive) throw new Error(`Cannot extract ${entry.name}: the source has no archive`);
  // Decoders identify the format by the contents; the entry name never becomes part of a path.
  const path = `${TEMPORARY_DIRECTORY}/${context.createId()}.jpg`;
  try {
    await archive.extractEntry(entry, path, { maxByteCount: MAX_MEDIA_FILE_BYTES, reportProgress });
    return await consumeUri(context.files.resolveUri(path));
  } finally {
    await deleteReleasedFiles(context, [path]);
  }
}

/** Distinguishes a bad photo from a failure of the device, such as a full disk. */
export function isUnreadablePhotoError(error: unknown): boolean {
  return (
    error instanceof ArchiveError ||
    error instanceof FileTooLargeError ||
    error instanceof UnreadableImageError
  );
}

/** Records in `source.photoReadability` whether each entry can be extracted and decoded. */
export async function checkPhotos(
  context: CoreContext,
  source: ImportSource,
  entries: readonly ArchiveEntry[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const decodeImage = async (uri: string) => {
    const image = await decodePhoto(context, uri, CHECK_DIMENSION);
    image.release();
  };
  for (const [index, entry] of entries.entries()) {
    if (source.photoReadability.has(entry.name)) continue;
    const extraction = { entry, reportProgress: () => reportProgress(index / entries.length) };
    try {
      await withExtractedPhoto(context, source, extraction, decodeImage);
      source.photoReadability.set(entry.name, true);
    } catch (error) {
      if (!isUnreadablePhotoError(error)) throw error;
      source.photoReadability.set(entry.name, false);
    }
  }
}

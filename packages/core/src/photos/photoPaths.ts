import type { PhotoDraft } from './schema';

export const PHOTO_PATH_COLUMNS = ['fileUri', 'thumbnailUri', 'originalFileUri'] as const;

type PhotoFiles = Pick<PhotoDraft, (typeof PHOTO_PATH_COLUMNS)[number]>;

export function listPhotoPaths(photos: readonly PhotoFiles[]): string[] {
  return photos.flatMap(({ fileUri, thumbnailUri, originalFileUri }) =>
    originalFileUri === null ? [fileUri, thumbnailUri] : [fileUri, thumbnailUri, originalFileUri],
  );
}

/** The unedited image, from which every edit starts. */
export function getOriginalPath({ fileUri, originalFileUri }: PhotoFiles): string {
  return originalFileUri ?? fileUri;
}

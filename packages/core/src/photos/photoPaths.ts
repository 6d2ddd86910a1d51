import type { PhotoDraft } from './schema';

type PhotoFiles = Pick<PhotoDraft, 'fileUri' | 'thumbnailUri' | 'originalFileUri'>;

export function listPhotoPaths(photos: readonly PhotoFiles[]): string[] {
  return photos.flatMap(({ fileUri, thumbnailUri, originalFileUri }) =>
    originalFileUri === null ? [fileUri, thumbnailUri] : [fileUri, thumbnailUri, originalFileUri],
  );
}

/** The unedited image, from which every edit starts. */
export function getOriginalPath({ fileUri, originalFileUri }: PhotoFiles): string {
  return originalFileUri ?? fileUri;
}

import type { CoreContext } from '../context';
import { deleteReleasedFiles } from '../files/cleanup';
import { PHOTO_DIRECTORY } from '../files/paths';
import { UnreadableImageError } from './errors';
import type { DecodedImage } from './imageProcessor';

const MAX_PHOTO_DIMENSION = 2560;
const MAX_THUMBNAIL_DIMENSION = 384;
const PHOTO_QUALITY = 0.85;
const THUMBNAIL_QUALITY = 0.75;

export function createPhotoPath({ createId }: CoreContext): string {
  return `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}

async function saveScaledJpeg(
  image: DecodedImage,
  path: string,
  maxDimension: number,
  quality: number,
) {
  const scale = maxDimension / Math.max(image.width, image.height);
  if (scale >= 1) return image.saveJpeg(path, quality);
  const scaledImage = await image.resize({
    width: Math.max(1, Math.round(image.width * scale)),
    height: Math.max(1, Math.round(image.height * scale)),
  });
  try {
    await scaledImage.saveJpeg(path, quality);
  } finally {
    scaledImage.release();
  }
}

/** Writes a new photo file and its thumbnail, or neither. */
export async function savePhotoFiles(context: CoreContext, image: DecodedImage) {
  const fileUri = createPhotoPath(context);
  const thumbnailUri = createPhotoPath(context);
  try {
    await saveScaledJpeg(image, fileUri, MAX_PHOTO_DIMENSION, PHOTO_QUALITY);
    await saveScaledJpeg(image, thumbnailUri, MAX_THUMBNAIL_DIMENSION, THUMBNAIL_QUALITY);
    return { fileUri, thumbnailUri };
  } catch (error) {
    await deleteReleasedFiles(context, [fileUri, thumbnailUri]);
    throw error;
  }
}

export function decodePhoto({ images }: CoreContext, uri: string): Promise<DecodedImage> {
  return images.decodeImage(uri, MAX_PHOTO_DIMENSION).catch((error: unknown) => {
    throw new UnreadableImageError(uri, error);
  });
}

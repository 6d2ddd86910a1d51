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

/** Returns the path of a new file. A failure leaves no partial file. */
async function createJpegFile(
  context: CoreContext,
  image: DecodedImage,
  maxDimension: number,
  quality: number,
): Promise<string> {
  const path = createPhotoPath(context);
  try {
    await saveScaledJpeg(image, path, maxDimension, quality);
    return path;
  } catch (error) {
    await deleteReleasedFiles(context, [path]);
    throw error;
  }
}

export function saveThumbnail(context: CoreContext, image: DecodedImage): Promise<string> {
  return createJpegFile(context, image, MAX_THUMBNAIL_DIMENSION, THUMBNAIL_QUALITY);
}

/** Writes a new photo file and its thumbnail, or neither. */
export async function savePhotoFiles(context: CoreContext, image: DecodedImage) {
  const fileUri = await createJpegFile(context, image, MAX_PHOTO_DIMENSION, PHOTO_QUALITY);
  try {
    return { fileUri, thumbnailUri: await saveThumbnail(context, image) };
  } catch (error) {
    await deleteReleasedFiles(context, [fileUri]);
    throw error;
  }
}

export function decodePhoto(
  { images }: CoreContext,
  uri: string,
  maxDimension = MAX_PHOTO_DIMENSION,
): Promise<DecodedImage> {
  return images.decodeImage(uri, maxDimension).catch((error: unknown) => {
    throw new UnreadableImageError(uri, error);
  });
}

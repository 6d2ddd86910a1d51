import type { DecodedImage, ImageProcessor } from '@yardbook/core/photos/imageProcessor';
import { File, FileMode } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { moveIntoStorage } from './fileStore';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const JPEG_END_MARKER = [0xff, 0xd9];

function hasJpegEndMarker(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, file.size - JPEG_END_MARKER.length);
    const lastBytes = handle.readBytes(JPEG_END_MARKER.length);
    return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
  } finally {
    handle.close();
  }
}

async function saveJpeg(image: ImageRef, path: string, quality: number): Promise<void> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const cachedFile = new File(uri);
  // The Android module ignores the result of Bitmap.compress, so a full disk truncates silently.
  if (!hasJpegEndMarker(cachedFile)) {
    cachedFile.delete();
    throw new Error(`Truncated JPEG for ${path}: no space left on device`);
  }
  await moveIntoStorage(uri, path);
}

/** Uses a new context for each edit, because `reset()` drops the orientation correction on iOS. */
async function renderImage(
  source: ImageSource,
  applyEdit?: (context: ImageManipulatorContext) => void,
): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(source);
  try {
    applyEdit?.(context);
    return createDecodedImage(await context.renderAsync());
  } finally {
    context.release();
  }
}

function createDecodedImage(image: ImageRef): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    rotate: (degrees) => renderImage(image, (context) => context.rotate(degrees)),
    crop: (rectangle) => renderImage(image, (context) => context.crop(rectangle)),
    resize: (size) => renderImage(image, (context) => context.resize(size)),
    saveJpeg: (path, quality) => saveJpeg(image, path, quality),
    release: () => image.release(),
  };
}

export const imageProcessor: ImageProcessor = {
  async decodeImage(uri, maxDimension) {
    // The manipulator decodes a URI at full size, about 190 MB for 48 megapixels; this subsamples.
    const loadedImage = await Image.loadAsync(
      { uri },
      { maxWidth: maxDimension, maxHeight: maxDimension },
    );
    try {
      // On Android an animation is not a bitmap, and the manipulator accepts it only by URI.
      return await renderImage(loadedImage.isAnimated ? uri : loadedImage);
    } finally {
      loadedImage.release();
    }
  },
};

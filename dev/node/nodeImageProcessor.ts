import type { FileStore } from '@yardbook/core/files/fileStore';
import type { DecodedImage, ImageProcessor } from '@yardbook/core/photos/imageProcessor';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

// The cache would keep decoded files in memory and distort the benchmark's peak.
sharp.cache(false);

async function renderImage(files: FileStore, pipeline: Sharp): Promise<DecodedImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const openPixels = () => sharp(data, { raw: { width, height, channels } });
  return {
    width,
    height,
    rotate: (degrees) => renderImage(files, openPixels().rotate(degrees)),
    crop: ({ originX, originY, ...size }) =>
      renderImage(files, openPixels().extract({ left: originX, top: originY, ...size })),
    resize: (size) => renderImage(files, openPixels().resize({ ...size, fit: 'fill' })),
    saveJpeg: async (path, quality) =>
      files.writeBytes(
        path,
        await openPixels()
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer(),
      ),
    release: () => undefined,
  };
}

export function createNodeImageProcessor(files: FileStore): ImageProcessor {
  return { decodeImage: (uri) => renderImage(files, sharp(fileURLToPath(uri)).autoOrient()) };
}

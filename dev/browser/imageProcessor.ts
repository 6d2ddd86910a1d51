import type { FileStore } from '@yardbook/core/files/fileStore';
import type { DecodedImage, ImageProcessor, ImageSize } from '@yardbook/core/photos/imageProcessor';

type DrawCallback = (context: OffscreenCanvasRenderingContext2D) => void;

function drawCanvas({ width, height }: ImageSize, draw: DrawCallback): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` keeps the pixels off the GPU, from which encoding would read them back.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels`);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas;
}

function rotateCanvas(source: OffscreenCanvas, degrees: number): OffscreenCanvas {
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(radians));
  const sine = Math.abs(Math.sin(radians));
  const width = Math.round(source.width * cosine + source.height * sine);
  const height = Math.round(source.width * sine + source.height * cosine);
  return drawCanvas({ width, height }, (context) => {
    context.translate(width / 2, height / 2);
    context.rotate(radians);
    context.drawImage(source, -source.width / 2, -source.height / 2);
  });
}

function wrapCanvas(files: FileStore, canvas: OffscreenCanvas): DecodedImage {
  const wrapResult = (result: OffscreenCanvas) => Promise.resolve(wrapCanvas(files, result));
  return {
    width: canvas.width,
    height: canvas.height,
    rotate: (degrees) => wrapResult(rotateCanvas(canvas, degrees)),
    crop: ({ originX, originY, ...size }) =>
      wrapResult(drawCanvas(size, (context) => context.drawImage(canvas, -originX, -originY))),
    resize: (size) =>
      wrapResult(
        drawCanvas(size, (context) => context.drawImage(canvas, 0, 0, size.width, size.height)),
      ),
    async saveJpeg(path, quality) {
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    },
    release: () => undefined,
  };
}

export function createBrowserImageProcessor(files: FileStore): ImageProcessor {
  return {
    async decodeImage(uri) {
      const image = new Image();
      image.src = uri;
      await image.decode();
      return wrapCanvas(
        files,
        drawCanvas(image, (context) => context.drawImage(image, 0, 0)),
      );
    },
  };
}

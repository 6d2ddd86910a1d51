import { createQuadrantImage } from '@yardbook/dev/data/quadrantImage';
import sharp from 'sharp';
import { FileTooLargeError, OperationCancelledError } from '../../src/errors';
import { listMediaPaths } from '../../src/files/cleanup';
import { UnreadableImageError } from '../../src/photos/errors';
import { ingestPhoto, ingestPhotos } from '../../src/photos/intake';
import { createPickedFile, createPickedImage, readStoredCornerColors } from '../support/images';
import { createTestContext } from '../support/testContext';

async function ingestBytes(bytes: Uint8Array) {
  const context = await createTestContext();
  const photo = await ingestPhoto(context, (await createPickedFile(bytes)).uri);
  const readMetadata = async (path: string) =>
    sharp(await context.files.readBytes(path)).metadata();
  return { context, photo, readMetadata };
}

test('scales a large photo to 2,560 pixels and its thumbnail to 384', async () => {
  const { photo, readMetadata } = await ingestBytes(await createQuadrantImage(3000, 1500));

  expect(await readMetadata(photo.fileUri)).toMatchObject({ width: 2560, height: 1280 });
  expect(await readMetadata(photo.thumbnailUri)).toMatchObject({ width: 384, height: 192 });
});

test('converts a small PNG to JPEG without enlarging it', async () => {
  const png = await sharp(await createQuadrantImage(200, 100))
    .png()
    .toBuffer();

  const { photo, readMetadata } = await ingestBytes(png);

  expect(await readMetadata(photo.fileUri)).toMatchObject({ format: 'jpeg', width: 200 });
});

test('applies the EXIF orientation to the pixels', async () => {
  const jpeg = await sharp(await createQuadrantImage())
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const { context, photo } = await ingestBytes(jpeg);

  const cornerColors = await readStoredCornerColors(context, photo.fileUri);
  expect(cornerColors).toEqual(['yellow', 'red', 'green', 'blue']);
});

test('removes the location metadata', async () => {
  const jpeg = await sharp(await createQuadrantImage())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 8/1 0/1' } })
    .toBuffer();

  const { photo, readMetadata } = await ingestBytes(jpeg);

  expect((await readMetadata(photo.fileUri)).exif).toBeUndefined();
});

test('continues past an oversized and an unreadable source', async () => {
  const context = await createTestContext();
  const image = await createPickedImage();
  const textFile = await createPickedFile(Buffer.from('text'));

  const { photos, errors } = await ingestPhotos(context, [
    { ...image, byteCount: 150_000_001 },
    textFile,
    image,
  ]);

  expect(errors).toEqual([expect.any(FileTooLargeError), expect.any(UnreadableImageError)]);
  expect(photos).toHaveLength(1);
});

test('cancellation leaves no file', async () => {
  const context = await createTestContext();
  const image = await createPickedImage();

  await expect(
    ingestPhotos(context, [image, image], { signal: AbortSignal.abort() }),
  ).rejects.toThrow(OperationCancelledError);
  expect(await listMediaPaths(context)).toEqual([]);
});

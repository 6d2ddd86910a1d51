import sharp from 'sharp';
import type { CoreContext } from '../../src/context';
import { commitImport } from '../../src/import/commit';
import { ImportPhotoError, InvalidImportRowsError } from '../../src/import/errors';
import {
  countUnreferencedPhotos,
  flagUnreadablePhotos,
  removeMissingPhotos,
} from '../../src/import/review';
import { createJpegBytes, createZipBytes, importFile, reviewFile } from '../support/imports';
import { createTestContext } from '../support/testContext';
import { readRows, summarizeRows } from './support';

async function listPhotoWidths({ database, files }: CoreContext): Promise<number[]> {
  const photos = await database
    .selectFrom('Photo')
    .select('fileUri')
    .orderBy('sortOrder')
    .execute();
  return Promise.all(
    photos.map(
      async ({ fileUri }) => (await sharp(await files.readBytes(fileUri)).metadata()).width,
    ),
  );
}

async function createArchive(photoCell: string) {
  return createZipBytes({
    '__MACOSX/Trains/._items.csv': 'metadata',
    '__MACOSX/Trains/Images/._Front.JPG': 'metadata',
    'Trains/.DS_Store': 'metadata',
    'Trains/Images/Front.JPG': await createJpegBytes(41),
    'Trains/Images/left, close.jpg': await createJpegBytes(42),
    'Trains/old/roof.jpg': await createJpegBytes(43),
    'Trains/new/roof.jpg': await createJpegBytes(44),
    'Trains/broken.jpg': 'not an image',
    'Trains/items.csv': `Name,Photo\nDepot,"${photoCell}"`,
  });
}

test.each([
  ['front.jpg', [41]],
  ['C:\\Users\\Pictures\\FRONT.jpg', [41]],
  ['front', [41]],
  ['left, close.jpg', [42]],
  ['file:///Users/me/My%20Trains/left%2C%20close.jpg', [42]],
  ['https://example.com/new/roof.jpg?raw=1', [44]],
  ['new/roof.jpg; front.jpg', [44, 41]],
  ['front.jpg,old/roof.jpg', [41, 43]],
  ['front.jpg old/roof.jpg', [41, 43]],
])('stores the photos that the cell %s names, in order', async (photoCell, expectedWidths) => {
  const context = await createTestContext();

  await importFile(context, await createArchive(photoCell));

  expect(await listPhotoWidths(context)).toEqual(expectedWidths);
});

test.each([
  ['tower.jpg', 'Photo “tower.jpg” is not in the ZIP.'],
  ['100%.jpg', 'Photo “100%.jpg” is not in the ZIP.'],
  ['broken.jpg', 'Photo “broken.jpg” is damaged or too large.'],
  ['roof.jpg', 'Photo “roof.jpg” could be Trains/old/roof.jpg or Trains/new/roof.jpg.'],
])('flags %s on its row', async (photoCell, expectedError) => {
  expect(await readRows(await createArchive(photoCell))).toMatchObject([
    { errors: [expectedError] },
  ]);
});

test('flags a photo that a bare CSV names', async () => {
  expect(await readRows('Name,Image\nDepot,front.jpg')).toMatchObject([
    { errors: [expect.stringContaining('is missing')] },
  ]);
});

test('refuses to commit a row with a missing photo', async () => {
  await expect(
    importFile(await createTestContext(), await createArchive('tower.jpg')),
  ).rejects.toBeInstanceOf(InvalidImportRowsError);
});

test('imports the other photos once the user gives up the missing one', async () => {
  const context = await createTestContext();
  const review = await reviewFile(context, await createArchive('tower.jpg; front.jpg'));

  await commitImport(context, removeMissingPhotos(review));
  await review.source.close();

  expect(await listPhotoWidths(context)).toEqual([41]);
});

test('counts the images that no row names', async () => {
  const review = await reviewFile(await createTestContext(), await createArchive('front.jpg'));
  await review.source.close();

  expect(countUnreferencedPhotos(review)).toBe(4);
});

test('gives each row its own files when two rows name one photo', async () => {
  const context = await createTestContext();

  await importFile(
    context,
    await createZipBytes({
      'a.csv': 'Name,Photo\nA,p.jpg\nB,p.jpg',
      'p.jpg': await createJpegBytes(),
    }),
  );

  expect(await context.files.listFiles('photos')).toHaveLength(4);
});

test('flags the row of a photo that fails only during the commit', async () => {
  const context = await createTestContext();
  const review = await reviewFile(context, await createArchive('front.jpg'));
  const images = { decodeImage: () => Promise.reject(new Error('Out of memory')) };

  await expect(commitImport({ ...context, images }, review)).rejects.toBeInstanceOf(
    ImportPhotoError,
  );
  await review.source.close();

  expect(summarizeRows(flagUnreadablePhotos(review))).toMatchObject([
    { errors: ['Photo “front.jpg” is damaged or too large.'] },
  ]);
});

test('prefers the literal name of a photo to its percent-decoded name', async () => {
  const context = await createTestContext();

  await importFile(
    context,
    await createZipBytes({
      'a.csv': 'Name,Photo\nDepot,a%20b.jpg',
      'a%20b.jpg': await createJpegBytes(41),
      'a b.jpg': await createJpegBytes(42),
    }),
  );

  expect(await listPhotoWidths(context)).toEqual([41]);
});

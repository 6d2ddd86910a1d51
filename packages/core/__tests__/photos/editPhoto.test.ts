import { listMediaPaths } from '../../src/files/cleanup';
import { IDENTITY_EDIT } from '../../src/photos/editGeometry';
import { editPhoto } from '../../src/photos/editPhoto';
import { writeWithPhotos } from '../../src/photos/ownedPhotos';
import { listPhotoPaths } from '../../src/photos/photoPaths';
import { ingestQuadrantPhoto, readStoredCornerColors } from '../support/images';
import { insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

const RIGHT_TURN = { rotation: 90, straightenDeg: 0 } as const;

async function createEditFixture() {
  const context = await createTestContext();
  return { context, photo: await ingestQuadrantPhoto(context) };
}

test('a rotation of 90° turns the photo clockwise', async () => {
  const { context, photo } = await createEditFixture();

  const { fileUri } = await editPhoto(context, photo, RIGHT_TURN);

  expect(await readStoredCornerColors(context, fileUri)).toEqual([
    'yellow',
    'red',
    'green',
    'blue',
  ]);
});

test.each([-10, -0.25, 4.5, 10])('straightening by %d° leaves no empty corner', async (degrees) => {
  const { context, photo } = await createEditFixture();

  const { fileUri } = await editPhoto(context, photo, { rotation: 270, straightenDeg: degrees });

  expect(await readStoredCornerColors(context, fileUri)).toEqual([
    'green',
    'blue',
    'yellow',
    'red',
  ]);
});

test('keeps the original file unchanged', async () => {
  const { context, photo } = await createEditFixture();
  const expectedMd5 = await context.files.calculateMd5(photo.fileUri);

  const { originalFileUri } = await editPhoto(context, photo, RIGHT_TURN);

  expect(originalFileUri).toBe(photo.fileUri);
  expect(await context.files.calculateMd5(photo.fileUri)).toBe(expectedMd5);
});

test('a second edit starts from the original', async () => {
  const { context, photo } = await createEditFixture();
  const directResult = await editPhoto(context, photo, RIGHT_TURN);
  const straightenedPhoto = await editPhoto(context, photo, { rotation: 180, straightenDeg: 8 });

  const { fileUri } = await editPhoto(context, straightenedPhoto, RIGHT_TURN);

  expect(await context.files.calculateMd5(fileUri)).toBe(
    await context.files.calculateMd5(directResult.fileUri),
  );
});

test('a saved reset restores the original file and deletes the edited ones', async () => {
  const { context, photo } = await createEditFixture();
  const ownerId = await insertLocomotive(context, { photos: [photo] });
  const owner = { ownerType: 'loco', ownerId } as const;
  const turnedPhoto = await editPhoto(context, photo, RIGHT_TURN);
  await writeWithPhotos(context, owner, [turnedPhoto], () => Promise.resolve());

  const resetPhoto = await editPhoto(context, turnedPhoto, IDENTITY_EDIT);
  await writeWithPhotos(context, owner, [resetPhoto], () => Promise.resolve());

  expect(resetPhoto).toMatchObject({ fileUri: photo.fileUri, originalFileUri: null, rotation: 0 });
  expect((await listMediaPaths(context)).sort()).toEqual(listPhotoPaths([resetPhoto]).sort());
});

test('a disk that fills at the thumbnail leaves only the previous files', async () => {
  const { context, photo } = await createEditFixture();
  const expectedPaths = await listMediaPaths(context);
  const writeBytes = context.files.writeBytes.bind(context.files);
  jest
    .spyOn(context.files, 'writeBytes')
    .mockImplementationOnce(writeBytes)
    .mockImplementationOnce(async (path, bytes) => {
      await writeBytes(path, bytes.subarray(0, 10));
      throw new Error('ENOSPC');
    });

  await expect(editPhoto(context, photo, RIGHT_TURN)).rejects.toThrow('ENOSPC');
  expect(await listMediaPaths(context)).toEqual(expectedPaths);
});

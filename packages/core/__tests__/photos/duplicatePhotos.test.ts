import { listMediaPaths } from '../../src/files/cleanup';
import { deleteLocomotive } from '../../src/locomotives/commands';
import { duplicatePhotos } from '../../src/photos/duplicatePhotos';
import { editPhoto } from '../../src/photos/editPhoto';
import { listPhotoPaths } from '../../src/photos/photoPaths';
import { ingestQuadrantPhoto } from '../support/images';
import { createPhotoDraft, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

test('the copy of an edited photo keeps all three files when the source is deleted', async () => {
  const context = await createTestContext();
  const edit = { rotation: 90, straightenDeg: 0 } as const;
  const photo = await editPhoto(context, await ingestQuadrantPhoto(context), edit);
  const locomotiveId = await insertLocomotive(context, { photos: [photo] });
  const calculateMd5s = (paths: string[]) =>
    Promise.all(paths.map((path) => context.files.calculateMd5(path)));
  const expectedMd5s = await calculateMd5s(listPhotoPaths([photo]));

  const copies = await duplicatePhotos(context, [photo]);
  await deleteLocomotive(context, locomotiveId);

  expect(await calculateMd5s(listPhotoPaths(copies))).toEqual(expectedMd5s);
});

test('a missing file does not stop the other photos from being copied', async () => {
  const context = await createTestContext();
  const missingPhoto = await createPhotoDraft(context);
  await context.files.deleteFile(missingPhoto.fileUri);

  const copies = await duplicatePhotos(context, [missingPhoto, await createPhotoDraft(context)]);

  const sizes = await Promise.all(copies.map(({ fileUri }) => context.files.getFileSize(fileUri)));
  expect(sizes).toEqual([null, expect.any(Number)]);
});

test('a disk that fills midway leaves no copy', async () => {
  const context = await createTestContext();
  const photo = await createPhotoDraft(context);
  const expectedPaths = await listMediaPaths(context);
  const copyFile = context.files.copyFile.bind(context.files);
  jest
    .spyOn(context.files, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(duplicatePhotos(context, [photo])).rejects.toThrow('ENOSPC');
  expect(await listMediaPaths(context)).toEqual(expectedPaths);
});

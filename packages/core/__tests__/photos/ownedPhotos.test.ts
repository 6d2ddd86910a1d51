import { listMediaPaths } from '../../src/files/cleanup';
import { writeWithPhotos } from '../../src/photos/ownedPhotos';
import { listPhotoPaths } from '../../src/photos/photoPaths';
import { createPhotoDraft, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

async function createOwnerWithTwoPhotos() {
  const context = await createTestContext();
  const photos = [await createPhotoDraft(context), await createPhotoDraft(context)];
  const ownerId = await insertLocomotive(context, { photos });
  return { context, photos, owner: { ownerType: 'loco', ownerId } as const };
}

test('deletes only the files of a removed photo', async () => {
  const { context, photos, owner } = await createOwnerWithTwoPhotos();
  const retainedPhotos = photos.slice(1);

  await writeWithPhotos(context, owner, retainedPhotos, () => Promise.resolve());

  expect((await listMediaPaths(context)).sort()).toEqual(listPhotoPaths(retainedPhotos).sort());
});

test('deletes no file when the transaction fails', async () => {
  const { context, photos, owner } = await createOwnerWithTwoPhotos();

  await expect(
    writeWithPhotos(context, owner, [], () => Promise.reject(new Error('SQLITE_FULL'))),
  ).rejects.toThrow('SQLITE_FULL');

  expect((await listMediaPaths(context)).sort()).toEqual(listPhotoPaths(photos).sort());
});

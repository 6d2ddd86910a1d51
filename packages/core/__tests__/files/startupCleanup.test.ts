import { listMediaPaths } from '../../src/files/cleanup';
import { deferFileWrites } from '../../src/files/deferFileWrites';
import { cleanUpStorage } from '../../src/files/startupCleanup';
import { ingestPhoto } from '../../src/photos/intake';
import { listPhotoPaths } from '../../src/photos/photoPaths';
import { createPickedImage } from '../support/images';
import { createPhotoDraft, insertLocomotive, insertRecord } from '../support/records';
import { createTestContext } from '../support/testContext';

async function createContextWithFiles(paths: string[]) {
  const context = await createTestContext();
  for (const path of paths) await context.files.writeBytes(path, Buffer.from(path));
  return context;
}

test('deletes unreferenced media and keeps every referenced file', async () => {
  const context = await createContextWithFiles([
    'photos/orphan.jpg',
    'photos/original.jpg',
    'pdfs/orphan.pdf',
    'pdfs/guide.pdf',
  ]);
  const photo = { ...(await createPhotoDraft(context)), originalFileUri: 'photos/original.jpg' };
  await insertLocomotive(context, { photos: [photo] });
  const reference = { title: 'Guide', type: 'Manual', url: null } as const;
  await insertRecord(context, 'Reference', { ...reference, fileUri: 'pdfs/guide.pdf' });

  await cleanUpStorage(context);

  const expectedPaths = [...listPhotoPaths([photo]), 'pdfs/guide.pdf'];
  expect((await listMediaPaths(context)).sort()).toEqual(expectedPaths.sort());
});

test('empties the temporary directory', async () => {
  const context = await createContextWithFiles(['temporary/share/report.pdf']);

  await cleanUpStorage(context);

  expect(await context.files.getFileSize('temporary/share/report.pdf')).toBeNull();
});

test('keeps the retained paths', async () => {
  const context = await createContextWithFiles(['photos/draft.jpg']);

  await cleanUpStorage(context, ['photos/draft.jpg']);

  expect(await listMediaPaths(context)).toEqual(['photos/draft.jpg']);
});

test('deletes nothing when the database is unreadable', async () => {
  const context = await createContextWithFiles(['photos/orphan.jpg', 'temporary/report.pdf']);
  await context.database.schema.dropTable('Reference').execute();

  await expect(cleanUpStorage(context)).rejects.toThrow('no such table');
  expect(await listMediaPaths(context)).toEqual(['photos/orphan.jpg']);
  expect(await context.files.listFiles('temporary')).toHaveLength(1);
});

test('deferred writes that start before the cleanup survive it', async () => {
  const context = await createTestContext();
  const { uri } = await createPickedImage();
  let cleanup: Promise<void> | undefined;
  const runCleanup = () => (cleanup ??= cleanUpStorage(context));
  const deferredContext = deferFileWrites(context, runCleanup);

  await Promise.all([
    ingestPhoto(deferredContext, uri),
    deferredContext.files.copyExternalFile(uri, 'temporary/picked'),
  ]);
  await runCleanup();

  expect(await listMediaPaths(context)).toHaveLength(2);
  expect(await context.files.listFiles('temporary')).toHaveLength(1);
});

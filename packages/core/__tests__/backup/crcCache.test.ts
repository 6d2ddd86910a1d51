import { openArchive } from '../../src/archive/openArchive';
import { CRC_CACHE_PATH, readCrcCache, writeCrcCache } from '../../src/backup/crcCache';
import { createBackup } from '../../src/backup/createBackup';
import { runUnzipTest } from '../support/archives';
import { TEST_PREFERENCES } from '../support/fullCollection';
import { createBackedUpDevice } from './support';

type Device = Awaited<ReturnType<typeof createBackedUpDevice>>;

test('a backup caches the CRC-32 of each file by its MD5', async () => {
  const { context, pdfPath } = await createBackedUpDevice();
  await context.files.writeBytes(pdfPath, Buffer.from('A'));

  await createBackup(context, TEST_PREFERENCES);

  expect(await readCrcCache(context.files)).toMatchObject({
    '7fc56270e7a70fa81a5935b72eacbe29': 0xd3d99e8b,
  });
});

test('a backup uses a cached CRC-32 without calculating it', async () => {
  const { context, pdfPath } = await createBackedUpDevice();
  await writeCrcCache(context.files, { [await context.files.calculateMd5(pdfPath)]: 1234 });

  const { path } = await createBackup(context, TEST_PREFERENCES);

  const archive = await openArchive(context.files, path);
  await archive.close();
  expect(archive.entries.find(({ name }) => name === pdfPath)?.crc32).toBe(1234);
});

test.each<[string, (device: Device) => Promise<void>]>([
  ['nothing changed', () => Promise.resolve()],
  [
    'a file changed but kept its size',
    async ({ context: { files }, pdfPath }) =>
      files.writeBytes(pdfPath, (await files.readBytes(pdfPath)).fill(0)),
  ],
  [
    'the cache was truncated',
    async ({ context: { files } }) =>
      files.writeBytes(CRC_CACHE_PATH, (await files.readBytes(CRC_CACHE_PATH)).subarray(0, 60)),
  ],
])('unzip accepts a second backup after %s', async (_, alterDevice) => {
  const device = await createBackedUpDevice();
  await alterDevice(device);

  const { path } = await createBackup(device.context, TEST_PREFERENCES);

  expect(runUnzipTest(device.context.files, path)).toMatch(/^No errors detected/);
});

import { File, Paths } from 'expo-file-system';
import { fileStore } from '../../src/platform/fileStore';
import { clearFileSystem, createFile, DISK_FULL_MESSAGE } from './nativeFixtures';

const MEBIBYTE = 1024 * 1024;

function stubFileHandle() {
  const handle = createFile(Paths.cache, 'stub.bin', []).open();
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  return { writeBytes: jest.spyOn(handle, 'writeBytes'), close: jest.spyOn(handle, 'close') };
}

async function readByteValues(path: string): Promise<number[]> {
  return Array.from(await fileStore.readBytes(path));
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('resolves a path against the document directory', () => {
  expect(fileStore.resolveUri('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
});

test('creates missing parent directories for a write', async () => {
  await fileStore.writeBytes('temporary/import/a.bin', Uint8Array.of(1, 2));

  expect(await readByteValues('temporary/import/a.bin')).toEqual([1, 2]);
});

test('replaces a longer file completely', async () => {
  createFile(Paths.document, 'a.bin', [1, 2, 3]);

  await fileStore.writeBytes('a.bin', Uint8Array.of(9));

  expect(await readByteValues('a.bin')).toEqual([9]);
});

test('writes a large buffer in chunks of one mebibyte', async () => {
  const handle = stubFileHandle();

  await fileStore.writeBytes('a.bin', new Uint8Array(2 * MEBIBYTE + 5));

  const chunkLengths = handle.writeBytes.mock.calls.map(([chunk]) => chunk.length);
  expect(chunkLengths).toEqual([MEBIBYTE, MEBIBYTE, 5]);
});

test('rejects and closes the handle when the disk is full', async () => {
  const handle = stubFileHandle();
  handle.writeBytes.mockImplementation(() => {
    throw new Error(DISK_FULL_MESSAGE);
  });

  await expect(fileStore.writeBytes('a.bin', Uint8Array.of(1))).rejects.toThrow(DISK_FULL_MESSAGE);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('appends in call order', async () => {
  const writer = await fileStore.openWriter('a.bin');
  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3));
  await writer.close();

  expect(await readByteValues('a.bin')).toEqual([1, 2, 3]);
});

test('reads a range that passes the end of the file', async () => {
  createFile(Paths.document, 'a.bin', [1, 2, 3, 4]);
  const reader = await fileStore.openReader('a.bin');

  expect(Array.from(await reader.readRange(2, 10))).toEqual([3, 4]);
});

test.each(['readBytes', 'openReader', 'calculateMd5'] as const)(
  '%s rejects for a missing file',
  async (methodName) => {
    await expect(fileStore[methodName]('missing.bin')).rejects.toThrow();
  },
);

test('returns a null size for a missing file', async () => {
  expect(await fileStore.getFileSize('missing.bin')).toBeNull();
});

test('lists files with their sizes and omits subdirectories', async () => {
  createFile(Paths.document, 'photos/a.jpg', [1, 2]);
  createFile(Paths.document, 'photos/nested/b.jpg', [1]);

  expect(await fileStore.listFiles('photos')).toEqual([{ name: 'a.jpg', byteCount: 2 }]);
});

test('lists every file of a directory that exceeds one chunk', async () => {
  for (let index = 0; index < 201; index += 1) createFile(Paths.document, `photos/${index}`, []);

  expect(await fileStore.listFiles('photos')).toHaveLength(201);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileStore.listFiles('photos')).toEqual([]);
});

test('copies a content URI into app storage', async () => {
  const source = new File('content://com.android.providers.downloads/document/msf%3A42');
  source.create({ intermediates: true });
  source.write(Uint8Array.of(7));

  await fileStore.copyExternalFile(source.uri, 'pdfs/a.pdf');

  expect(await readByteValues('pdfs/a.pdf')).toEqual([7]);
});

test('keeps the source of a copy', async () => {
  createFile(Paths.document, 'a.bin', [1]);

  await fileStore.copyFile('a.bin', 'photos/b.bin');

  expect([await readByteValues('a.bin'), await readByteValues('photos/b.bin')]).toEqual([[1], [1]]);
});

test('moves a file over an existing target', async () => {
  createFile(Paths.document, 'a.bin', [1]);
  createFile(Paths.document, 'b.bin', [2]);

  await fileStore.moveFile('a.bin', 'b.bin');

  expect(await readByteValues('b.bin')).toEqual([1]);
  expect(await fileStore.getFileSize('a.bin')).toBeNull();
});

test('deletes a directory with its contents', async () => {
  createFile(Paths.document, 'temporary/import/a.bin', [1]);

  await fileStore.deleteDirectory('temporary');

  expect(await fileStore.getFileSize('temporary/import/a.bin')).toBeNull();
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s ignores a missing path',
  async (methodName) => {
    await expect(fileStore[methodName]('missing')).resolves.toBeUndefined();
  },
);

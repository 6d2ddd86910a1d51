import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { open } from 'node:fs/promises';
import { writeArchive } from '../../src/archive/archiveWriter';
import { DOS_EPOCH, encodeDirectory, encodeLocalHeader } from '../../src/archive/encodeRecords';
import { openArchive } from '../../src/archive/openArchive';
import type { ArchiveEntry } from '../../src/archive/zipFormat';
import type { FileStore } from '../../src/files/fileStore';
import { getSystemPath, runUnzipTest } from '../support/archives';
import { ARCHIVE_PATH, createTestFileStore, READ_OPTIONS, readEntryTexts } from './support';

async function readEntryContents(files: FileStore): Promise<string[]> {
  const archive = await openArchive(files, ARCHIVE_PATH);
  const contents: string[] = [];
  for (const entry of archive.entries)
    contents.push(Buffer.from(await archive.readEntry(entry, READ_OPTIONS)).toString('base64'));
  await archive.close();
  return contents;
}

/** Writes `bytes` as a deflated entry and again as a stored one. */
async function writeWithBothMethods(files: FileStore, bytes: Uint8Array): Promise<void> {
  await files.writeBytes('source', bytes);
  await writeArchive(files, ARCHIVE_PATH, async (archive) => {
    await archive.addBytes('Güterwagen.csv', bytes);
    await archive.addFile('images/貨車.jpg', 'source');
  });
}

function buildEmptyEntry(name: string, localHeaderOffset: number): ArchiveEntry {
  const sizes = { byteCount: 0, compressedByteCount: 0 };
  return { name, localHeaderOffset, ...sizes, compressionMethod: 0, crc32: 0, isEncrypted: false };
}

test('round-trips any bytes through both methods', async () => {
  const files = createTestFileStore();
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 50_000, size: 'max' }), async (bytes) => {
      await writeWithBothMethods(files, bytes);

      const expectedContent = Buffer.from(bytes).toString('base64');
      expect(await readEntryContents(files)).toEqual([expectedContent, expectedContent]);
    }),
    { seed: 1, numRuns: 20, examples: [[new Uint8Array()]] },
  );
});

test('round-trips entries that span several chunks', async () => {
  const files = createTestFileStore();
  const bytes = Buffer.concat([randomBytes(1_200_000), Buffer.alloc(1_200_000)]);

  await writeWithBothMethods(files, bytes);

  const expectedContent = bytes.toString('base64');
  expect(await readEntryContents(files)).toEqual([expectedContent, expectedContent]);
});

test('keeps entry names that are not ASCII', async () => {
  const files = createTestFileStore();

  await writeWithBothMethods(files, Buffer.from('€5'));

  expect(await readEntryTexts(files)).toEqual({ 'Güterwagen.csv': '€5', 'images/貨車.jpg': '€5' });
});

test('writes an archive that unzip accepts', async () => {
  const files = createTestFileStore();

  await writeWithBothMethods(files, Buffer.from('Boxcar'.repeat(1000)));

  expect(runUnzipTest(files, ARCHIVE_PATH)).toMatch(/^No errors detected/);
});

test('deletes the incomplete file when an entry fails', async () => {
  const files = createTestFileStore();

  const write = writeArchive(files, ARCHIVE_PATH, (archive) => archive.addFile('a.jpg', 'absent'));

  await expect(write).rejects.toThrow('ENOENT');
  expect(await files.getFileSize(ARCHIVE_PATH)).toBeNull();
});

test('encodes offsets past 4 GiB as ZIP64', async () => {
  const files = createTestFileStore();
  const firstEntry = buildEmptyEntry('first', 0);
  const lastEntry = buildEmptyEntry('last', 5_000_000_000);
  const lastHeader = encodeLocalHeader(lastEntry, DOS_EPOCH);
  const directoryOffset = lastEntry.localHeaderOffset + lastHeader.length;
  const directory = encodeDirectory([firstEntry, lastEntry], directoryOffset, DOS_EPOCH);
  // The gap between the entries makes a sparse file, which takes no disk space.
  const handle = await open(getSystemPath(files, ARCHIVE_PATH), 'w');
  await handle.writev([encodeLocalHeader(firstEntry, DOS_EPOCH)], 0);
  await handle.writev([lastHeader, directory], lastEntry.localHeaderOffset);
  await handle.close();

  expect(runUnzipTest(files, ARCHIVE_PATH)).toMatch(/^No errors detected/);
  expect(await readEntryTexts(files)).toEqual({ first: '', last: '' });
});

test('encodes more than 65,535 entries as ZIP64', async () => {
  const files = createTestFileStore();
  const entries = Array.from({ length: 66_000 }, (_, index) => buildEmptyEntry(`${index}`, 0));
  await files.writeBytes(ARCHIVE_PATH, encodeDirectory(entries, 0, DOS_EPOCH));

  const archive = await openArchive(files, ARCHIVE_PATH);
  await archive.close();

  expect(archive.entries).toHaveLength(66_000);
});

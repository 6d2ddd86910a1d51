import fc from 'fast-check';
import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import { ArchiveError, CorruptArchiveError, NotAnArchiveError } from '../../src/archive/errors';
import { openArchive } from '../../src/archive/openArchive';
import { METHOD_DEFLATE } from '../../src/archive/zipFormat';
import { FileTooLargeError, OperationCancelledError } from '../../src/errors';
import { createProgressReporter } from '../../src/progress';
import { flipBit, getSystemPath } from '../support/archives';
import { ARCHIVE_PATH, createTestFileStore, READ_OPTIONS, readEntryTexts } from './support';

const CSV_TEXT = 'Name,Quantity\nBoxcar,4\n'.repeat(20);
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

function generateZip(name: string, text: string, options: JSZip.JSZipGeneratorOptions = {}) {
  return new JSZip().file(name, text).generateAsync({ ...options, type: 'nodebuffer' });
}

async function storeArchive(bytes: Uint8Array) {
  const files = createTestFileStore();
  await files.writeBytes(ARCHIVE_PATH, bytes);
  return files;
}

async function openFirstEntry(bytes: Uint8Array) {
  const files = await storeArchive(bytes);
  const archive = await openArchive(files, ARCHIVE_PATH);
  const [entry] = archive.entries;
  if (!entry) throw new Error('Test archive has no entry');
  return { files, archive, entry };
}

/** Archives a deflated and a stored file with Info-ZIP. */
async function runZip(...options: string[]) {
  const files = createTestFileStore();
  await files.writeBytes('items.csv', Buffer.from(CSV_TEXT));
  await files.writeBytes('images/a.jpg', Buffer.from('JPEG'));
  execFileSync('zip', ['-qr', ...options, ARCHIVE_PATH, 'items.csv', 'images'], {
    cwd: getSystemPath(files, '.'),
  });
  return files;
}

describe('archives of other tools', () => {
  test.each([
    ['default options', []],
    ['forced ZIP64', ['-fz']],
    ['data descriptors', ['-fd']],
  ])('reads Info-ZIP output with %s, without its directory entries', async (_, options) => {
    expect(await readEntryTexts(await runZip(...options))).toEqual({
      'items.csv': CSV_TEXT,
      'images/a.jpg': 'JPEG',
    });
  });

  test('finds the directory before an archive comment', async () => {
    const files = await storeArchive(await generateZip('a', 'A', { comment: 'x'.repeat(60_000) }));

    expect(await readEntryTexts(files)).toEqual({ a: 'A' });
  });

  test.each([
    ['code page 437 from Windows', 'DOS', 'G\x81ter\xe1'],
    ['decomposed UTF-8 without the flag from macOS', 'UNIX', 'Gu\xcc\x88ter\xc3\x9f'],
  ] as const)('decodes a name in %s', async (_, platform, nameBytes) => {
    const bytes = await generateZip('a', 'A', { platform, encodeFileName: () => nameBytes });

    expect(await readEntryTexts(await storeArchive(bytes))).toEqual({ Güterß: 'A' });
  });

  test('prefers the Unicode Path field to a name in another code page', async () => {
    const bytes = await generateZip('Вагон', 'A', { encodeFileName: () => '\x82\xa0\xa3\xae\xad' });

    expect(await readEntryTexts(await storeArchive(bytes))).toEqual({ Вагон: 'A' });
  });

  test('converts backslashes in names', async () => {
    const files = await storeArchive(await generateZip('images\\a.jpg', 'A'));

    expect(await readEntryTexts(files)).toEqual({ 'images/a.jpg': 'A' });
  });

  test('rejects an encrypted entry', async () => {
    await expect(readEntryTexts(await runZip('-P', 'password'))).rejects.toMatchObject({
      feature: 'encryption',
    });
  });

  test('rejects a compression method other than store and deflate', async () => {
    const bytes = await generateZip('a', 'A');
    bytes.writeUInt16LE(14, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + 10);

    await expect(readEntryTexts(await storeArchive(bytes))).rejects.toMatchObject({
      feature: 'compressionMethod',
    });
  });

  test.each(['', CSV_TEXT])('rejects a file that is not a ZIP (%#)', async (text) => {
    const files = await storeArchive(Buffer.from(text));

    await expect(openArchive(files, ARCHIVE_PATH)).rejects.toThrow(NotAnArchiveError);
  });
});

describe('extractEntry', () => {
  test('writes to the target path, whatever the entry name', async () => {
    const { files, archive, entry } = await openFirstEntry(await generateZip('../escape', 'A'));

    await archive.extractEntry(entry, 'staging/0', READ_OPTIONS);
    await archive.close();

    expect(await files.listFiles('staging')).toEqual([{ name: '0', byteCount: 1 }]);
    expect(await files.getFileSize('../escape')).toBeNull();
  });

  test.each([
    ['CRC', {}],
    ['MD5', { expectedMd5: '7fc56270e7a70fa81a5935b72eacbe29' }],
  ])('leaves no file after a %s mismatch', async (_, options) => {
    const bytes = await generateZip('a', 'A');
    bytes.write('B', bytes.indexOf(CENTRAL_HEADER_SIGNATURE) - 1);
    const { files, archive, entry } = await openFirstEntry(bytes);

    await expect(
      archive.extractEntry(entry, 'target', { ...READ_OPTIONS, ...options }),
    ).rejects.toThrow(/Checksum mismatch/);
    await archive.close();

    expect(await files.getFileSize('target')).toBeNull();
  });

  test('stops inflating when cancelled', async () => {
    const bytes = await generateZip('a', CSV_TEXT, { compression: 'DEFLATE' });
    const { archive, entry } = await openFirstEntry(bytes);
    const reportProgress = createProgressReporter({ signal: AbortSignal.abort() });

    await expect(
      archive.extractEntry(entry, 'target', { ...READ_OPTIONS, reportProgress }),
    ).rejects.toThrow(OperationCancelledError);
    await archive.close();
  });
});

test('rejects a deflated entry that inflates to other bytes of the declared size', async () => {
  const original = await generateZip('a', CSV_TEXT, { compression: 'DEFLATE' });
  const altered = await generateZip('a', CSV_TEXT.replace('4', '5'), { compression: 'DEFLATE' });
  const originalCrc32 = original.readUInt32LE(original.indexOf(CENTRAL_HEADER_SIGNATURE) + 16);
  altered.writeUInt32LE(originalCrc32, altered.indexOf(CENTRAL_HEADER_SIGNATURE) + 16);
  const { archive, entry } = await openFirstEntry(altered);
  expect(entry.compressionMethod).toBe(METHOD_DEFLATE);

  await expect(archive.readEntry(entry, READ_OPTIONS)).rejects.toThrow(/Checksum mismatch/);
  await archive.close();
});

describe('limits', () => {
  test('rejects an entry that declares more than maxByteCount', async () => {
    const { archive, entry } = await openFirstEntry(await generateZip('a', 'ABCD'));

    await expect(archive.readEntry(entry, { maxByteCount: 3 })).rejects.toThrow(FileTooLargeError);
    await archive.close();
  });

  test('stops at the first chunk past the declared size', async () => {
    const bytes = await generateZip('a', '0'.repeat(2_000_000), { compression: 'DEFLATE' });
    bytes.writeUInt32LE(20_000, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + 24);

    await expect(readEntryTexts(await storeArchive(bytes))).rejects.toThrow(
      'Size mismatch in a: expected 20000, got 32768',
    );
  });

  test('rejects more than 200,000 entries', async () => {
    const bytes = Buffer.from(await (await runZip('-fz')).readBytes(ARCHIVE_PATH));
    bytes.writeUInt32LE(200_001, bytes.indexOf('PK\x06\x06') + 32);

    await expect(openArchive(await storeArchive(bytes), ARCHIVE_PATH)).rejects.toMatchObject({
      entryCount: 200_001,
      maxEntryCount: 200_000,
    });
  });
});

describe.each([
  ['ZIP', []],
  ['ZIP64', ['-fz']],
])('a damaged %s archive', (_, options) => {
  test('is rejected as corrupt when truncated', async () => {
    const files = await runZip(...options);
    const bytes = await files.readBytes(ARCHIVE_PATH);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: bytes.length - 1 }), async (length) => {
        await files.writeBytes(ARCHIVE_PATH, bytes.subarray(0, length));

        await expect(readEntryTexts(files)).rejects.toThrow(CorruptArchiveError);
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  test('gives a typed error or unaltered contents after a bit flip', async () => {
    const files = await runZip(...options);
    const bytes = await files.readBytes(ARCHIVE_PATH);
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length * 8 - 1), async (bitIndex) => {
        await files.writeBytes(ARCHIVE_PATH, flipBit(bytes, bitIndex));

        const texts = await readEntryTexts(files).then(Object.values, (error: unknown) => {
          if (error instanceof ArchiveError || error instanceof FileTooLargeError) return [];
          throw error;
        });

        // No checksum covers names, so a directory entry can turn into an empty file.
        expect([CSV_TEXT, 'JPEG', '']).toEqual(expect.arrayContaining(texts));
      }),
      { seed: 3, numRuns: 1000, plugins: [fc.unbiased()] },
    );
  });
});

import fc from 'fast-check';
import { ArchiveError } from '../../src/archive/errors';
import {
  FileTooLargeError,
  InsufficientStorageError,
  OperationCancelledError,
} from '../../src/errors';
import { ImportFileError } from '../../src/import/errors';
import { openImportSource } from '../../src/import/importSource';
import { createJpegBytes, createPickedFile, createZipBytes, reviewFile } from '../support/imports';
import { createTestContext } from '../support/testContext';
import { summarizeRows } from './support';

const EXTERNAL_ENTITY_XML = `<!DOCTYPE roster-config [<!ENTITY other SYSTEM "other.txt">]>
<roster-config><roster><locomotive id="&other;" /></roster></roster-config>`;

test.each([
  ['an empty file', 'noRows', () => ''],
  ['a header without rows', 'noRows', () => 'Name,Qty\n'],
  [
    'an .xlsx workbook',
    'workbook',
    () => createZipBytes({ '[Content_Types].xml': '<a/>', 'xl/workbook.xml': '<a/>' }),
  ],
  ['an .ods workbook', 'workbook', () => createZipBytes({ mimetype: 'x', 'content.xml': '<a/>' })],
  ['an .xls workbook', 'workbook', () => Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex')],
  ['a photo', 'unsupportedFile', () => createJpegBytes()],
  ['a PDF', 'unsupportedFile', () => '%PDF-1.7\n1 0 obj'],
  ['other XML', 'unsupportedXml', () => '<layout-config />'],
  ['XML that declares an entity', 'unsupportedXml', () => EXTERNAL_ENTITY_XML],
  ['truncated XML', 'malformedXml', () => '<roster-config><roster><locomotive id="1" />'],
  ['a ZIP without a table', 'noTableInArchive', () => createZipBytes({ 'a.jpg': 'x' })],
  [
    'a ZIP with two tables',
    'multipleTablesInArchive',
    () => createZipBytes({ 'a.csv': 'x', 'b.csv': 'x' }),
  ],
  ['100,001 rows', 'tooManyRows', () => `Name\n${'Kit\n'.repeat(100_001)}`],
  ['501 columns', 'tooManyColumns', () => `${'a,'.repeat(500)}a\n1`],
  [
    'a misplaced quote in every row',
    'malformedQuotes',
    () => `Name,Qty\n${'"Big" Boy,1\n'.repeat(300)}`,
  ],
])('refuses %s and keeps no copy', async (_description, reason, createContents) => {
  const context = await createTestContext();

  await expect(reviewFile(context, await createContents())).rejects.toMatchObject({ reason });
  expect(await context.files.listFiles('temporary')).toEqual([]);
});

test('refuses a backup by its name', async () => {
  await expect(
    openImportSource(await createTestContext(), createPickedFile('', 'june.mrrbak')),
  ).rejects.toMatchObject({ reason: 'backup' });
});

test('refuses a text file over 50 MB before copying it', async () => {
  const file = { uri: 'file:///absent.csv', name: 'large.csv', byteCount: 50_000_001 };

  await expect(openImportSource(await createTestContext(), file)).rejects.toBeInstanceOf(
    FileTooLargeError,
  );
});

test('refuses a file that is larger than the free space', async () => {
  const context = await createTestContext();
  const files = { ...context.files, getAvailableBytes: () => Promise.resolve(4) };

  const opening = openImportSource({ ...context, files }, createPickedFile('Name\nKit'));

  await expect(opening).rejects.toBeInstanceOf(InsufficientStorageError);
});

test('keeps no copy when reading is cancelled', async () => {
  const context = await createTestContext();

  const opening = openImportSource(context, createPickedFile('Name\nKit'), {
    signal: AbortSignal.abort(),
  });

  await expect(opening).rejects.toBeInstanceOf(OperationCancelledError);
  expect(await context.files.listFiles('temporary')).toEqual([]);
});

describe('a damaged archive', () => {
  async function checkDamagedArchives(
    damageBytes: (bytes: Uint8Array, index: number, mask: number) => Uint8Array,
  ) {
    const context = await createTestContext();
    const zip = await createZipBytes({
      'items.csv': 'Name,Qty,Photo\nKit,4,kit.jpg',
      'kit.jpg': await createJpegBytes(),
    });
    // The first four bytes identify the file as a ZIP.
    const indexes = fc.integer({ min: 4, max: zip.length - 1 });
    const property = fc.asyncProperty(
      indexes,
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        try {
          const review = await reviewFile(context, damageBytes(Uint8Array.from(zip), index, mask));
          await review.source.close();
          return summarizeRows(review).every((row) => 'quantity' in row && row.quantity === 4);
        } catch (error) {
          return [ArchiveError, ImportFileError, FileTooLargeError].some(
            (errorClass) => error instanceof errorClass,
          );
        }
      },
    );
    return fc.check(property, { seed: 4014, numRuns: 150 });
  }

  test('gives a typed error wherever it is truncated', async () => {
    const result = await checkDamagedArchives((bytes, index) => bytes.subarray(0, index));

    expect(result.counterexample).toBeNull();
  });

  test('gives a typed error or the original values whichever byte is altered', async () => {
    const result = await checkDamagedArchives((bytes, index, mask) =>
      bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte)),
    );

    expect(result.counterexample).toBeNull();
  });
});

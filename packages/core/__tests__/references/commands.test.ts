import { FileTooLargeError, OperationCancelledError } from '../../src/errors';
import { listMediaPaths } from '../../src/files/cleanup';
import { addPdfReference, deleteReference, saveReference } from '../../src/references/commands';
import { InvalidPdfError } from '../../src/references/errors';
import { getPdfReference, listReferences } from '../../src/references/queries';
import { createBlankReference } from '../../src/references/schema';
import { createPickedFile } from '../support/images';
import { createTestContext } from '../support/testContext';

const FIRST_PAGE = { offset: 0, limit: 50 };

async function createPickedPdf(content = '%PDF-1.7 manual') {
  return { ...(await createPickedFile(Buffer.from(content))), name: 'GP38_manual.PDF' };
}

function buildLink(title: string, url = 'example.com') {
  return { ...createBlankReference(), title, url };
}

describe('addPdfReference', () => {
  test('copies the file into app storage under a title from its name', async () => {
    const context = await createTestContext();

    const id = await addPdfReference(context, await createPickedPdf());

    const { title, fileUri } = await getPdfReference(context.database, id);
    expect(title).toBe('GP38 manual');
    expect(Buffer.from(await context.files.readBytes(fileUri)).toString()).toBe('%PDF-1.7 manual');
  });

  test.each(['', '<html>Not found</html>'])('rejects %j and leaves no file', async (content) => {
    const context = await createTestContext();

    await expect(addPdfReference(context, await createPickedPdf(content))).rejects.toThrow(
      InvalidPdfError,
    );
    expect(await listMediaPaths(context)).toEqual([]);
  });

  test('rejects a file over 150 MB before copying it', async () => {
    const context = await createTestContext();
    const source = { uri: 'file:///absent.pdf', name: 'absent.pdf', byteCount: 150_000_001 };

    await expect(addPdfReference(context, source)).rejects.toThrow(FileTooLargeError);
  });

  test('checks the size of the copy when the picker reports none', async () => {
    const context = await createTestContext();
    jest.spyOn(context.files, 'getFileSize').mockResolvedValue(150_000_001);
    const source = { ...(await createPickedPdf()), byteCount: null };

    await expect(addPdfReference(context, source)).rejects.toThrow(FileTooLargeError);
  });

  test('leaves no partial file and no row when the disk fills', async () => {
    const context = await createTestContext();
    jest.spyOn(context.files, 'copyExternalFile').mockImplementation(async (_uri, targetPath) => {
      await context.files.writeBytes(targetPath, Buffer.from('%PDF-'));
      throw new Error('ENOSPC');
    });

    await expect(addPdfReference(context, await createPickedPdf())).rejects.toThrow('ENOSPC');
    expect(await listMediaPaths(context)).toEqual([]);
    expect(await listReferences(context.database, {}, FIRST_PAGE)).toEqual([]);
  });

  test('leaves no file when cancelled', async () => {
    const context = await createTestContext();

    await expect(
      addPdfReference(context, await createPickedPdf(), { signal: AbortSignal.abort() }),
    ).rejects.toThrow(OperationCancelledError);
    expect(await listMediaPaths(context)).toEqual([]);
  });
});

test('deleting a reference deletes its PDF', async () => {
  const context = await createTestContext();
  const id = await addPdfReference(context, await createPickedPdf());

  await deleteReference(context, id);

  expect(await listMediaPaths(context)).toEqual([]);
  expect(await listReferences(context.database, {}, FIRST_PAGE)).toEqual([]);
});

test('rejects a link without a web address', async () => {
  const context = await createTestContext();

  await expect(saveReference(context, buildLink('Club', ' '))).rejects.toMatchObject({
    issues: [{ path: ['url'], message: 'Enter a web address.' }],
  });
});

test('lists titles in natural order', async () => {
  const context = await createTestContext();
  for (const title of ['Block 10', 'block 9']) await saveReference(context, buildLink(title));

  const references = await listReferences(context.database, {}, FIRST_PAGE);

  expect(references.map(({ title }) => title)).toEqual(['block 9', 'Block 10']);
});

test('combines a search of the address with the type filter', async () => {
  const context = await createTestContext();
  await saveReference(context, { ...buildLink('Bus', 'nmra.org/bus'), type: 'Wiring' });
  await saveReference(context, { ...buildLink('Frogs'), type: 'Wiring' });
  await saveReference(context, buildLink('Standards', 'nmra.org'));

  const filter = { search: 'NMRA', type: 'Wiring' } as const;
  const references = await listReferences(context.database, filter, FIRST_PAGE);

  expect(references.map(({ title }) => title)).toEqual(['Bus']);
});

test.each([
  ['its scheme', `example.com/${'a'.repeat(19_985)}`],
  ['its encoded spaces', `https://example.com/${'a '.repeat(6000)}`],
])('rejects a link that exceeds the text limit with %s', async (_description, url) => {
  const context = await createTestContext();

  await expect(saveReference(context, buildLink('Long link', url))).rejects.toMatchObject({
    issues: [{ path: ['url'], message: 'Use at most 20,000 characters.' }],
  });
});

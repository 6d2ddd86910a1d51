import { loadReportPhotos } from '../../src/reports/photos';
import { createPhotoDraft, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';
import { renderExistingReport } from './support';

async function countOmittedPhotos(recordCount: number, bytesPerPhoto: number) {
  const { files } = await createTestContext();
  await files.writeBytes('photos/a.jpg', new Uint8Array(bytesPerPhoto));
  const records = Array.from({ length: recordCount }, () => ({ thumbnailUri: 'photos/a.jpg' }));
  return (await loadReportPhotos(files, records, () => Promise.resolve())).omittedCount;
}

async function createRosterWithPhoto() {
  const context = await createTestContext();
  const photo = await createPhotoDraft(context);
  await insertLocomotive(context, { photos: [photo] });
  return { context, photo };
}

test('embeds the thumbnail', async () => {
  const { context, photo } = await createRosterWithPhoto();
  const thumbnail = Buffer.from(await context.files.readBytes(photo.thumbnailUri));

  const { html } = await renderExistingReport(context, {
    type: 'locomotiveRoster',
    includesPhotos: true,
  });

  expect(html).toContain(`data:image/jpeg;base64,${thumbnail.toString('base64')}`);
});

test('embeds no photo unless requested', async () => {
  const { context } = await createRosterWithPhoto();

  const { html } = await renderExistingReport(context, { type: 'locomotiveRoster' });

  expect(html).not.toContain('<img');
});

test('states on the page that a missing photo was left out', async () => {
  const { context, photo } = await createRosterWithPhoto();
  await context.files.deleteFile(photo.thumbnailUri);

  const { text } = await renderExistingReport(context, {
    type: 'locomotiveRoster',
    includesPhotos: true,
  });

  expect(text).toContain('1 locomotive · 1 photo left out');
});

test('embeds at most 500 photos', async () => {
  expect(await countOmittedPhotos(503, 10)).toBe(3);
});

test('embeds at most 8 MB of photos', async () => {
  expect(await countOmittedPhotos(6, 2_000_000)).toBe(2);
});

import { clickButton, fillField, locateText } from '../support/actions';
import { injectFault } from '../support/faults';
import { deleteStoredDirectory } from '../support/files';
import { addAndOpenPdf, choosePdf, openReferences } from '../support/references';
import { createScene } from './createScene';
import type { Scene } from './scenes';

const PDF_TITLE = 'Sound decoder quick guide';
const LONG_TITLE =
  'Installing a sound decoder and two speakers in a narrow-hood diesel, second edition';

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add PDF', openReferences),
  createScene('list', 'sample', LONG_TITLE, async (page) => {
    await openReferences(page);
    await clickButton(page, 'Add link');
    await fillField(page, 'Title', LONG_TITLE);
    await fillField(page, 'Web address', 'example.com/clinics/sound-decoder-installation');
    await page.getByRole('radio', { name: 'Other' }).click();
    await clickButton(page, 'Save');
    await locateText(page, `${LONG_TITLE} saved`).waitFor();
    await locateText(page, `${LONG_TITLE} saved`).waitFor({ state: 'hidden' });
  }),
  createScene('no-matches', 'sample', 'Clear filters', async (page) => {
    await openReferences(page);
    await page.getByRole('searchbox').fill('zzz');
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openReferences(page);
    await locateText(page, PDF_TITLE).waitFor();
    await injectFault(page, 'sqlRead');
    await page.getByRole('radio', { name: 'Wiring' }).click();
  }),
  createScene('not-a-pdf', 'empty', 'PDF not added', async (page) => {
    await openReferences(page);
    await choosePdf(page, 'html');
  }),
  createScene('link-validation', 'empty', /Only http and https/, async (page) => {
    await openReferences(page);
    await clickButton(page, 'Add link');
    await fillField(page, 'Web address', 'ftp://example.com');
    await clickButton(page, 'Save');
  }),
  createScene('pdf-editor', 'sample', /keeps its own copy/, async (page) => {
    await openReferences(page);
    await clickButton(page, `Edit ${PDF_TITLE}`);
  }),
  createScene('pdf', 'sample', 'Page 1 of 3', async (page) => {
    await openReferences(page);
    await locateText(page, PDF_TITLE).click();
  }),
  createScene('pdf-missing', 'sample', 'File is missing or damaged', async (page) => {
    await openReferences(page);
    await deleteStoredDirectory(page, 'pdfs');
    await locateText(page, PDF_TITLE).click();
  }),
  createScene('pdf-password', 'empty', 'This PDF needs a password', (page) =>
    addAndOpenPdf(page, 'passwordProtected'),
  ),
];

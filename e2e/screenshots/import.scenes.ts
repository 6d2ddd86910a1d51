import type { Page } from '@playwright/test';
import { clickButton, locateText } from '../support/actions';
import { injectFault } from '../support/faults';
import { chooseImportFile, createItemsZip, openMoreItem } from '../support/importFiles';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME =
  'Chicago, Milwaukee, St. Paul and Pacific Railroad ribbed-side bay window caboose';
const LOCATIONS_XML = `<operations-config><locations><location name="Bellows Falls">
  <track name="Paper mill" locType="Siding" length="145" /><track name="B&amp;M" trackType="Interchange" length="410" />
</location><location name="Summit" /></locations></operations-config>`;
const ENGINES_XML = `<operations-config><engines>
  <engine roadName="NKP" roadNumber="765" model="Berkshire" hp="4500" built="8-44" />
</engines></operations-config>`;
const CARS_CSV = `Mark,Number,Type,Weight,Length,Photo
RDG,0418,Gondola,3.5,46,a.jpg\nWM,1830,Caboose,2.9,30,b.jpg\nMILW,01984,"${LONG_NAME}",3.1,32,\n,77,Flatcar,heavy,40,`;

async function openMapping(page: Page) {
  await chooseImportFile(page, 'my-trains.zip', await createItemsZip());
}

async function openReview(page: Page) {
  await openMapping(page);
  await clickButton(page, 'Review rows');
}

async function finishImport(page: Page) {
  await openReview(page);
  await clickButton(page, 'Leave both out');
  await clickButton(page, 'Import 5 items');
}

async function openUndoQuestion(page: Page) {
  await finishImport(page);
  await clickButton(page, 'Back to Import');
  await clickButton(page, 'Undo import of my-trains.zip');
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'No imports yet', (page) => openMoreItem(page, 'Import')),
  createScene('refused', 'empty', 'save your list as CSV', (page) =>
    chooseImportFile(page, 'list.pdf', '%PDF-1.7'),
  ),
  createScene('mapping', 'empty', 'Your columns', openMapping),
  createScene('mapping-field', 'empty', 'Reorder level', async (page) => {
    await openMapping(page);
    await clickButton(page, 'Bin: Storage location');
  }),
  createScrolledScene('mapping-separator', 'empty', 'what does 1.250 mean', (page) =>
    chooseImportFile(page, 'brass.csv', 'Brass;\nName;Price\nShay;1.250\nClimax;980'),
  ),
  createScene('mapping-locations', 'empty', 'Scale feet', (page) =>
    chooseImportFile(page, 'OperationsLocationRoster.xml', LOCATIONS_XML),
  ),
  createScene('mapping-engines', 'empty', 'no address column', (page) =>
    chooseImportFile(page, 'OperationsEngineRoster.xml', ENGINES_XML),
  ),
  createScene('review', 'empty', 'Leave both out', openReview),
  createScene('review-cars', 'empty', 'missing photos', async (page) => {
    await chooseImportFile(page, `${LONG_NAME}.csv`, CARS_CSV);
    await clickButton(page, 'Review rows');
  }),
  createScene('review-locations', 'empty', 'Import 2 locations', async (page) => {
    await chooseImportFile(page, 'OperationsLocationRoster.xml', LOCATIONS_XML);
    await clickButton(page, 'Review rows');
  }),
  createScene('review-no-errors', 'empty', 'No included row has an error', async (page) => {
    await openReview(page);
    await page.getByRole('tab', { name: 'Errors 2' }).click();
    await clickButton(page, 'Leave both out');
  }),
  createScene('review-menu', 'empty', 'Include all rows', async (page) => {
    await openReview(page);
    await clickButton(page, 'More actions');
  }),
  createScene('fix-row', 'empty', 'Import without the missing photos', async (page) => {
    await openReview(page);
    await locateText(page, 'Coaling tower', { exact: true }).click();
  }),
  createScene('progress', 'empty', 'Keep Yardbook open', async (page) => {
    await openReview(page);
    await clickButton(page, 'Leave both out');
    await injectFault(page, 'sqlWrite', 'stall');
    await clickButton(page, 'Import 5 items');
  }),
  createScene('result', 'empty', '5 items imported', finishImport),
  createScrolledScene('history', 'empty', 'Undo import', async (page) => {
    await finishImport(page);
    await clickButton(page, 'Back to Import');
  }),
  createScene('undo', 'empty', 'Delete 5 items', openUndoQuestion),
  createScrolledScene('undone', 'empty', /^Undone$/, async (page) => {
    await openUndoQuestion(page);
    await clickButton(page, 'Delete 5 items');
  }),
  createScene('export', 'sample', 'Kind of file', (page) => openMoreItem(page, 'Export')),
  createScene('export-progress', 'sample', 'Keep Yardbook open', async (page) => {
    await openMoreItem(page, 'Export');
    await injectFault(page, 'fileWrite', 'stall');
    await clickButton(page, 'Share CSV');
  }),
  createScene('export-empty', 'empty', 'Nothing to export yet', (page) =>
    openMoreItem(page, 'Export'),
  ),
];

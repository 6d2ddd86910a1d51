import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertItem, insertJob } from '../support/testApp';
import {
  chooseFile,
  commitReview,
  createZipBytes,
  importFile,
  listItems,
  openImport,
  openReview,
} from './support';

const CSV_WITH_ERROR = 'Name,Qty\nBallast,a few\nFlex track,25';

describe('choosing a file', () => {
  test('explains how to save a workbook as CSV', async () => {
    await chooseFile(
      await createTestApp(),
      await createZipBytes({ 'xl/workbook.xml': '<a/>' }),
      'trains.xlsx',
    );

    expect(
      await screen.findByText(/This is a spreadsheet workbook. Save it as CSV/),
    ).toBeOnTheScreen();
  });

  test('deletes its copy of the file when the user goes back', async () => {
    const app = await createTestApp();
    await chooseFile(app, CSV_WITH_ERROR);
    await screen.findByText(/^Step 2 of 4/);

    await pressButton('Back');

    await waitFor(async () => expect(await app.context.files.listFiles('temporary')).toEqual([]));
  });
});

describe('mapping', () => {
  test('imports a column into the field that the user picks', async () => {
    const app = await createTestApp();
    await chooseFile(app, 'Name,Kept in\nDepot,Attic');

    await pressButton('Kept in: Keep in notes');
    await pressControl('radio', 'Storage location');
    await pressButton('Review rows');
    await commitReview();

    expect(await listItems(app)).toMatchObject([{ storageLocation: 'Attic', notes: null }]);
  });

  test('waits for the meaning of an ambiguous number', async () => {
    await chooseFile(await createTestApp(), 'Name;Price\nBrass Shay;1.250');
    expect(await screen.findByRole('button', { name: 'Review rows' })).toBeDisabled();

    await pressControl('radio', '1250 (thousands)');
    await pressButton('Review rows');

    expect(await screen.findByText('$1,250.00 ea')).toBeOnTheScreen();
  });

  test('takes the first row as data when the user says that there is no header', async () => {
    await chooseFile(await createTestApp(), 'Depot,Attic\nTower,Attic');

    await pressButton('Column names are in: Row 1');
    await pressControl('radio', /^No row/);

    expect(await screen.findByText('Depot · Tower')).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('blocks the import until the row with an error is left out', async () => {
    const app = await createTestApp();
    await openReview(app, CSV_WITH_ERROR);
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();

    await pressButton('Leave it out');
    await commitReview();

    expect(await listItems(app)).toMatchObject([{ name: 'Flex track' }]);
  });

  test('imports a row that is fixed in place', async () => {
    const app = await createTestApp();
    await openReview(app, CSV_WITH_ERROR);

    await pressText('Fix');
    await fillField('Quantity', '3');
    await pressButton('Use these values');
    await screen.findByText('Errors 0');
    await commitReview();

    expect(await listItems(app)).toMatchObject([
      { name: 'Ballast', quantity: 3 },
      { quantity: 25 },
    ]);
  });

  test('imports a row without its missing photo only on request', async () => {
    await openReview(
      await createTestApp(),
      await createZipBytes({ 'a.csv': 'Name,Photo\nTower,tower.jpg' }),
    );

    await pressText('Row 2 · Photo “tower.jpg” is not in the ZIP.');
    await pressButton('Import without the missing photos');
    await pressButton('Use these values');

    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });

  test('imports only the row that is ticked after all were left out', async () => {
    const app = await createTestApp();
    await openReview(app, 'Name\nDepot\nTower');

    await pressMenuAction('Leave all rows out');
    await screen.findByText('Left out 2');
    await pressControl('checkbox', 'Include row 3');
    await commitReview();

    expect(await listItems(app)).toMatchObject([{ name: 'Tower' }]);
  });

  test('includes likely duplicates on request', async () => {
    const app = await createTestApp();
    await insertItem(app.context, { name: 'Depot' });
    await openReview(app, 'Name\nDepot\nTower');
    await screen.findByText('1 likely duplicate is left out.');

    await pressButton('Include');

    expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });

  test('asks before discarding changes to the rows', async () => {
    await openReview(await createTestApp(), CSV_WITH_ERROR);
    await pressButton('Leave it out');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes to the rows?')).toBeOnTheScreen();
  });

  test('imports once on a double tap', async () => {
    const app = await createTestApp();
    await openReview(app, 'Name\nDepot');

    await Promise.all([commitReview(), pressButton('Import 1 item')]);

    expect(await listItems(app)).toHaveLength(1);
  });

  test('shows a failed commit and keeps the review', async () => {
    const app = await createTestApp();
    await openReview(app, 'Name\nDepot');
    await app.sqlDriver.runStatement('PRAGMA query_only = ON', []);

    await pressButton('Import 1 item');
    await screen.findByText('Nothing was imported');
    await pressButton('OK');

    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });
});

test('names the jobs that block an undo', async () => {
  const app = await createTestApp();
  await importFile(app.context, 'Location,Track,Type\nMill,A,Spur');
  const { id } = await app.context.database
    .selectFrom('Location')
    .select('id')
    .executeTakeFirstOrThrow();
  await insertJob(app.context, { name: 'Night Local', startLocationId: id });
  await openImport(app);

  await pressButton('Undo import of trains.csv');

  expect(await screen.findByText(/Still in use by this job:\s+• Night Local/)).toBeOnTheScreen();
});

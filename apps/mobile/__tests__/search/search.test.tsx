import { screen } from '@testing-library/react-native';
import type { CoreContext } from '@yardbook/core/context';
import { fillField, openTab, pressButton, pressText } from '../support/actions';
import {
  createTestApp,
  insertCar,
  insertItem,
  insertJob,
  insertLocation,
  insertLocomotive,
  insertRecord,
} from '../support/testApp';

type InsertRecords = (context: CoreContext) => Promise<unknown>;

async function searchFor(text: string, insertRecords: InsertRecords) {
  const { context, launchApp } = await createTestApp();
  await insertRecords(context);
  await launchApp();
  await openTab('More');
  await pressButton('Search everything');
  await fillField('Search: Name, number, maker or storage', text);
}

test('shows where a match is stored', async () => {
  await searchFor('joiners', (context) => insertItem(context, { storageLocation: 'Drawer 2' }));

  expect(await screen.findByText('Drawer 2')).toBeOnTheScreen();
});

test.each<[string, InsertRecords]>([
  ['locomotive', (context) => insertLocomotive(context, { model: 'Zephyr' })],
  ['car', (context) => insertCar(context, { model: 'Zephyr' })],
  ['item', (context) => insertItem(context, { name: 'Zephyr' })],
  ['job', (context) => insertJob(context, { name: 'Zephyr' })],
  [
    'task',
    (context) =>
      insertRecord(context, 'Task', {
        title: 'Zephyr',
        categoryId: null,
        priority: 'Low',
        dueDate: null,
        startedAt: null,
        finishedAt: null,
        status: 'Open',
      }),
  ],
  [
    'link',
    (context) =>
      insertRecord(context, 'Reference', {
        title: 'Zephyr',
        type: 'Link',
        url: 'https://example.com/',
        fileUri: null,
      }),
  ],
])('opens the editor of a matching %s', async (_recordType, insertRecords) => {
  await searchFor('zephyr', insertRecords);

  await pressButton(/Zephyr/);

  expect(await screen.findByDisplayValue('Zephyr')).toBeOnTheScreen();
});

test('opens a matching location', async () => {
  await searchFor('easton', (context) => insertLocation(context));

  await pressText('Easton Yard');

  expect(await screen.findByRole('heading', { name: 'Easton Yard' })).toBeOnTheScreen();
});

test('lists the rest of a group on request', async () => {
  await searchFor('atsf', async (context) => {
    for (const number of ['1', '2', '3', '4']) await insertCar(context, { number });
  });

  await pressText('Show all 4 cars');

  expect(await screen.findByText('ATSF 4')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchFor('zephyr', (context) => insertCar(context));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

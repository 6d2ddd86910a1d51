import { screen } from '@testing-library/react-native';
import { insertServiceEntry } from '../../../../packages/core/__tests__/support/carRecords';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertCar, insertLocomotive } from '../support/testApp';

const OVERDUE_ENTRY = { text: 'Greased gears', date: '2025-12-01', nextDueDate: '2026-06-01' };

async function launchWithLocomotive(overdueEntryCount: number) {
  const { context, launchApp } = await createTestApp();
  const ownerId = await insertLocomotive(context);
  for (let index = 0; index < overdueEntryCount; index++)
    await insertServiceEntry(context, { ownerType: 'loco', ownerId, ...OVERDUE_ENTRY });
  await launchApp();
}

async function openLog() {
  await pressText('BN 2085');
  await pressMenuAction('Service log');
}

async function openTasks() {
  await openTab('More');
  await pressText('Tasks');
}

test('logs work with a next due date', async () => {
  await launchWithLocomotive(0);
  await openLog();

  await pressButton('Add entry');
  await fillField('Work done', 'Replaced motor');
  await pressControl('radio', '6 months');
  await pressButton('Save');

  expect(await screen.findByText('Next due Dec 15, 2026')).toBeOnTheScreen();
  expect(screen.getByText('Replaced motor')).toBeOnTheScreen();
});

test('"Log as done" replaces the due date with the next one', async () => {
  await launchWithLocomotive(1);
  await openLog();

  await pressButton('Log as done');
  await screen.findByLabelText('Work done');
  await pressButton('Save');

  expect(await screen.findByText('Next due Dec 15, 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Due Jun 1, 2026')).toBeNull();
});

test('deletes an entry after confirmation', async () => {
  await launchWithLocomotive(1);
  await openLog();
  await pressText('Greased gears');
  await screen.findByLabelText('Work done');

  await pressMenuAction('Delete');
  await screen.findByText('Delete Dec 1, 2025 entry?');
  await pressButton('Delete');

  expect(await screen.findByText('No work logged yet')).toBeOnTheScreen();
});

test('marks a locomotive that has due work', async () => {
  await launchWithLocomotive(1);

  expect(await screen.findByText('Service due')).toBeOnTheScreen();
});

test('marks a car that has due work', async () => {
  const { context, launchApp } = await createTestApp();
  const ownerId = await insertCar(context);
  await insertServiceEntry(context, { ownerType: 'car', ownerId, ...OVERDUE_ENTRY });
  await launchApp();

  await pressControl('tab', 'Rolling Stock');

  expect(await screen.findByRole('button', { name: /^ATSF 49212, Service due/ })).toBeOnTheScreen();
});

test('opens the log from the due work under Tasks', async () => {
  await launchWithLocomotive(1);
  await openTasks();

  await pressText('Due Jun 1, 2026');

  expect(await screen.findByText('Log as done')).toBeOnTheScreen();
});

test('shows three due entries under Tasks, and the rest on request', async () => {
  await launchWithLocomotive(5);
  await openTasks();
  expect(await screen.findAllByText('Greased gears')).toHaveLength(3);

  await pressText('Show all 5');

  await screen.findByText('5 due, oldest first');
  expect(await screen.findAllByText('Greased gears')).toHaveLength(5);
});

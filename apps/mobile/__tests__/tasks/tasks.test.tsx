import { act, screen } from '@testing-library/react-native';
import { selectTasks } from '@yardbook/core/tasks/queries';
import type { Task } from '@yardbook/core/tasks/schema';
import { insertTask } from '../../../../packages/core/__tests__/support/workbenchRecords';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertLocomotive, insertRecord } from '../support/testApp';

const STARTED_TASK = {
  status: 'InProgress',
  startedAt: new Date(2026, 5, 15, 10, 30).toISOString(),
} as const;

async function openTasks(...tasks: Partial<Task>[]) {
  const app = await createTestApp();
  for (const task of tasks) await insertTask(app.context, { title: 'Ballast', ...task });
  await app.launchApp();
  await openTab('More');
  await pressText('Tasks');
  return app;
}

test('creates a task with a priority and a due date', async () => {
  const { context, services } = await openTasks();
  await pressButton('Add task');
  await fillField('Title', 'Clean track');
  await pressControl('radio', 'High');
  await pressButton('Due date: No date');
  act(() => services.DatePicker.mock.lastCall?.[0].onConfirm(new Date(2026, 6, 4)));

  await pressButton('Save');

  await screen.findByText('Due Jul 4, 2026');
  expect(await selectTasks(context.database).execute()).toMatchObject([
    { title: 'Clean track', priority: 'High', dueDate: '2026-07-04', status: 'Open' },
  ]);
});

test('marks a task that was due yesterday, but not one that is due today', async () => {
  await openTasks({ dueDate: '2026-06-14' }, { dueDate: '2026-06-15' });

  await screen.findByText('Due today');

  expect(screen.getAllByText('Overdue')).toHaveLength(1);
});

test('shows the start time after Start', async () => {
  await openTasks({});

  await pressButton('Start Ballast');

  expect(await screen.findByText(/Started Jun 15, 2026, 12:00\sPM/)).toBeOnTheScreen();
});

test('moves a finished task to Done with its duration', async () => {
  await openTasks(STARTED_TASK);

  await pressButton('Finish Ballast');
  await screen.findByText('Every task is done');
  await pressControl('tab', 'Done');

  expect(await screen.findByText(/Took 1 h 30 min/)).toBeOnTheScreen();
});

test('moves a reopened task to Open', async () => {
  await openTasks({ status: 'Done' });
  await pressControl('tab', 'Done');

  await pressButton('Reopen Ballast');

  expect(await screen.findByText('1 open · 0 done')).toBeOnTheScreen();
});

test('keeps a status change made in the editor when the form is saved', async () => {
  const { context } = await openTasks({});
  await pressText('Ballast');
  await fillField('Title', 'Ballast the yard');
  await pressButton('Start Ballast');
  await screen.findByText('In progress');

  await pressButton('Save');

  await screen.findByText('Ballast the yard saved');
  expect(await selectTasks(context.database).execute()).toMatchObject([{ status: 'InProgress' }]);
});

test.each([0, 1])('shows due service work with %i open tasks', async (taskCount) => {
  const { context, launchApp } = await createTestApp();
  if (taskCount > 0) await insertTask(context);
  await insertRecord(context, 'ServiceEntry', {
    ownerType: 'loco',
    ownerId: await insertLocomotive(context),
    date: '2026-01-01',
    text: 'Oil bearings',
    nextDueDate: '2026-06-01',
  });
  await launchApp();
  await openTab('More');

  await pressText('Tasks');

  expect(await screen.findByText(/Oil bearings/)).toBeOnTheScreen();
});

test('clears the times after asking', async () => {
  await openTasks(STARTED_TASK);
  await pressText('Ballast');

  await pressMenuAction('Clear times');
  await screen.findByText('Clear the start and finish times?');
  await pressButton('Clear times');

  expect(await screen.findByRole('button', { name: 'Start Ballast' })).toBeOnTheScreen();
});

test('deletes a task after asking', async () => {
  await openTasks({});
  await pressText('Ballast');

  await pressMenuAction('Delete');
  await screen.findByText('Delete Ballast?');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first task')).toBeOnTheScreen();
});

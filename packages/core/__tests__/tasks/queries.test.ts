import type { CoreContext } from '../../src/context';
import { getTaskCounts, listTasks, type TaskFilter } from '../../src/tasks/queries';
import { calculateTaskDuration, isTaskOverdue } from '../../src/tasks/rules';
import { TASK_STATUSES } from '../../src/tasks/schema';
import { createTestContext } from '../support/testContext';
import { insertTask } from '../support/workbenchRecords';

async function listTitles({ database }: CoreContext, filter: TaskFilter) {
  return (await listTasks(database, filter, { offset: 0, limit: 10 })).map((task) => task.title);
}

async function createContextWithEachStatus() {
  const context = await createTestContext();
  for (const status of TASK_STATUSES) await insertTask(context, { title: status, status });
  return context;
}

test('sorts by priority, then by due date with undated tasks last', async () => {
  const context = await createTestContext();
  await insertTask(context, { title: 'A', priority: 'Low', dueDate: '2026-01-01' });
  await insertTask(context, { title: 'B', priority: 'Medium', dueDate: '2026-02-01' });
  await insertTask(context, { title: 'C', priority: 'High', dueDate: null });
  await insertTask(context, { title: 'D', priority: 'High', dueDate: '2026-12-01' });
  await insertTask(context, { title: 'E', priority: 'High', dueDate: '2026-07-01' });

  expect(await listTitles(context, {})).toEqual(['E', 'D', 'C', 'B', 'A']);
});

test.each([
  [false, ['InProgress', 'Open']],
  [true, ['Done']],
])('filters by isDone %s', async (isDone, expectedTitles) => {
  expect(await listTitles(await createContextWithEachStatus(), { isDone })).toEqual(expectedTitles);
});

test('counts an InProgress task as open', async () => {
  const { database } = await createContextWithEachStatus();

  expect(await getTaskCounts(database)).toEqual({ openCount: 2, doneCount: 1 });
});

test.each([
  ['2026-06-14', 'Open', true],
  ['2026-06-14', 'InProgress', true],
  ['2026-06-14', 'Done', false],
  ['2026-06-15', 'Open', false],
  [null, 'Open', false],
] as const)(
  'on 2026-06-15, dueDate %s with status %s is overdue: %s',
  (dueDate, status, expected) => {
    expect(isTaskOverdue({ dueDate, status }, '2026-06-15')).toBe(expected);
  },
);

test('measures the duration between the two timestamps', () => {
  expect(
    calculateTaskDuration({
      startedAt: '2026-06-15T10:00:00Z',
      finishedAt: '2026-06-15T11:30:00Z',
    }),
  ).toBe(5_400_000);
});

test('has no duration without startedAt', () => {
  expect(calculateTaskDuration({ startedAt: null, finishedAt: '2026-06-15T11:30:00Z' })).toBeNull();
});

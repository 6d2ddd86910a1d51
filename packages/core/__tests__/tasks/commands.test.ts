import { getRecord } from '../../src/database/readRecords';
import { RecordNotFoundError } from '../../src/errors';
import {
  deleteTask,
  finishTask,
  reopenTask,
  resetTask,
  saveTask,
  startTask,
} from '../../src/tasks/commands';
import { createBlankTask } from '../../src/tasks/schema';
import { createTestContext, TEST_NOW } from '../support/testContext';
import { insertTask } from '../support/workbenchRecords';

const NOW = TEST_NOW.toISOString();
const START = '2026-06-01T10:00:00.000Z';
const FINISH = '2026-06-01T11:00:00.000Z';

const OPEN = { status: 'Open', startedAt: null, finishedAt: null } as const;
const IN_PROGRESS = { status: 'InProgress', startedAt: START, finishedAt: null } as const;
const DONE = { status: 'Done', startedAt: START, finishedAt: FINISH } as const;

test('creates an Open task', async () => {
  const context = await createTestContext();
  const input = { ...createBlankTask(), title: 'Clean track', dueDate: '2026-07-04' };

  const id = await saveTask(context, input);

  expect(await getRecord(context.database, 'Task', id)).toEqual({ id, ...input, ...OPEN });
});

test('rejects a blank title', async () => {
  const context = await createTestContext();

  await expect(saveTask(context, createBlankTask())).rejects.toMatchObject({
    issues: [{ path: ['title'] }],
  });
});

test('keeps the status and timestamps of an edited task', async () => {
  const context = await createTestContext();
  const id = await insertTask(context, DONE);

  await saveTask(context, { ...createBlankTask(), title: 'Renamed' }, id);

  expect(await getRecord(context.database, 'Task', id)).toMatchObject({
    title: 'Renamed',
    ...DONE,
  });
});

test.each([
  ['startTask stamps an Open task', startTask, OPEN, { ...IN_PROGRESS, startedAt: NOW }],
  ['startTask keeps an existing startedAt', startTask, IN_PROGRESS, IN_PROGRESS],
  ['finishTask stamps a started task', finishTask, IN_PROGRESS, { ...DONE, finishedAt: NOW }],
  [
    'finishTask invents no startedAt',
    finishTask,
    OPEN,
    { ...OPEN, status: 'Done', finishedAt: NOW },
  ],
  ['finishTask keeps an existing finishedAt', finishTask, DONE, DONE],
  ['reopenTask resumes a started task', reopenTask, DONE, IN_PROGRESS],
  [
    'reopenTask opens a task that was never started',
    reopenTask,
    { ...DONE, startedAt: null },
    OPEN,
  ],
  ['resetTask clears both timestamps', resetTask, DONE, OPEN],
])('%s', async (_name, changeStatus, initialState, expectedState) => {
  const context = await createTestContext();
  const id = await insertTask(context, initialState);

  await changeStatus(context, id);

  expect(await getRecord(context.database, 'Task', id)).toMatchObject(expectedState);
});

test('deletes a task', async () => {
  const context = await createTestContext();
  const id = await insertTask(context);

  await deleteTask(context, id);

  await expect(getRecord(context.database, 'Task', id)).rejects.toThrow(RecordNotFoundError);
});

import type { CoreContext } from '../../src/context';
import { getStartWarnings } from '../../src/jobs/assignments';
import { JobStatusError } from '../../src/jobs/errors';
import { getJobDetail, listJobs } from '../../src/jobs/queries';
import type { JobStatus } from '../../src/jobs/schema';
import {
  completeJob,
  resetDoneJobs,
  resetJob,
  setStepCompleted,
  startJob,
} from '../../src/jobs/sessions';
import { insertJob, insertLocomotive, insertRecord } from '../support/records';
import { createTestContext, TEST_NOW } from '../support/testContext';

const EARLIER_TIMESTAMP = '2026-06-15T08:00:00.000Z';

/** An Active or Done job has a start time and one completed step. */
async function insertJobWithStatus(context: CoreContext, status: JobStatus, sortOrder = 0) {
  const startedAt = status === 'Active' || status === 'Done' ? EARLIER_TIMESTAMP : null;
  const locomotiveIds = [await insertLocomotive(context)];
  const id = await insertJob(context, { status, startedAt, sortOrder, locomotiveIds });
  const step = { jobId: id, order: 0, text: 'Couple', completedAt: startedAt };
  return { id, stepId: await insertRecord(context, 'JobStep', step) };
}

test('starting a Ready job makes it Active and records the time', async () => {
  const context = await createTestContext();
  const { id } = await insertJobWithStatus(context, 'Ready');

  await startJob(context, id);

  expect(await getJobDetail(context.database, id)).toMatchObject({
    status: 'Active',
    startedAt: TEST_NOW.toISOString(),
  });
});

test('completing an Active job makes it Done and records the time', async () => {
  const context = await createTestContext();
  const { id } = await insertJobWithStatus(context, 'Active');

  await completeJob(context, id);

  expect(await getJobDetail(context.database, id)).toMatchObject({
    status: 'Done',
    finishedAt: TEST_NOW.toISOString(),
  });
});

const COMMANDS = { startJob, completeJob, resetJob };

test.each([
  ['startJob', 'Draft'],
  ['startJob', 'Active'],
  ['startJob', 'Done'],
  ['completeJob', 'Ready'],
  ['completeJob', 'Done'],
  ['resetJob', 'Ready'],
] as const)('%s rejects a job that is %s', async (commandName, status) => {
  const context = await createTestContext();
  const { id } = await insertJobWithStatus(context, status);

  await expect(COMMANDS[commandName](context, id)).rejects.toThrow(JobStatusError);
});

test.each([
  [true, TEST_NOW.toISOString()],
  [false, null],
])('isCompleted %p stores completedAt %p', async (isCompleted, expectedCompletedAt) => {
  const context = await createTestContext();
  const { id, stepId } = await insertJobWithStatus(context, 'Active');

  await setStepCompleted(context, { stepId, isCompleted });

  expect(await getJobDetail(context.database, id)).toMatchObject({
    steps: [{ completedAt: expectedCompletedAt }],
  });
});

test('rejects completing a step of a job that is not Active', async () => {
  const context = await createTestContext();
  const { stepId } = await insertJobWithStatus(context, 'Ready');

  await expect(setStepCompleted(context, { stepId, isCompleted: true })).rejects.toThrow(
    JobStatusError,
  );
});

test.each(['Active', 'Done'] as const)('resets a job from %s to Ready', async (status) => {
  const context = await createTestContext();
  const { id } = await insertJobWithStatus(context, status);

  await resetJob(context, id);

  expect(await getJobDetail(context.database, id)).toMatchObject({
    status: 'Ready',
    startedAt: null,
    finishedAt: null,
    completedStepCount: 0,
  });
});

test('resets a Done job that has no locomotive to Draft', async () => {
  const context = await createTestContext();
  const id = await insertJob(context, { status: 'Done', stepTexts: ['Couple'] });

  await resetJob(context, id);

  expect(await getJobDetail(context.database, id)).toMatchObject({ status: 'Draft' });
});

test('resets a Done job that has no step to Draft', async () => {
  const context = await createTestContext();
  const locomotiveIds = [await insertLocomotive(context)];
  const id = await insertJob(context, { status: 'Done', locomotiveIds });

  await resetJob(context, id);

  expect(await getJobDetail(context.database, id)).toMatchObject({ status: 'Draft' });
});

test('resets every Done job and no Active job', async () => {
  const context = await createTestContext();
  await insertJobWithStatus(context, 'Done', 0);
  await insertJobWithStatus(context, 'Active', 1);
  await insertJobWithStatus(context, 'Done', 2);

  expect(await resetDoneJobs(context)).toBe(2);
  expect(await listJobs(context.database, {})).toMatchObject([
    { status: 'Ready', completedStepCount: 0 },
    { status: 'Active', completedStepCount: 1 },
    { status: 'Ready', completedStepCount: 0 },
  ]);
});

test('warns of a locomotive on another Active job, but not on a Ready one', async () => {
  const context = await createTestContext();
  const locomotiveIds = [await insertLocomotive(context)];
  await insertJob(context, { name: 'Coal Drag', status: 'Active', locomotiveIds });
  await insertJob(context, { name: 'Night Mail', status: 'Ready', locomotiveIds });
  const id = await insertJob(context, { locomotiveIds });

  expect(await getStartWarnings(context.database, id)).toEqual({
    unavailableLocomotives: [],
    activeAssignments: [{ roadName: 'BN', roadNumber: '2085', jobName: 'Coal Drag' }],
  });
});

test('warns of an assigned locomotive that is not Available', async () => {
  const context = await createTestContext();
  const id = await insertJob(context, {
    locomotiveIds: [
      await insertLocomotive(context),
      await insertLocomotive(context, { roadNumber: '156', availability: 'InShop' }),
    ],
  });

  expect(await getStartWarnings(context.database, id)).toMatchObject({
    unavailableLocomotives: [{ roadNumber: '156' }],
  });
});

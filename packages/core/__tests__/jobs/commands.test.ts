import { ZodError } from 'zod';
import type { CoreContext } from '../../src/context';
import { deleteJob, saveJob, saveJobOrder } from '../../src/jobs/commands';
import { createDuplicateJobDraft } from '../../src/jobs/drafts';
import { IncompleteActiveJobError } from '../../src/jobs/errors';
import { getJobDetail, getJobInput, listJobOrder, listJobSteps } from '../../src/jobs/queries';
import { createBlankJob, type JobInput } from '../../src/jobs/schema';
import { completeJob, setStepCompleted, startJob } from '../../src/jobs/sessions';
import { insertJob, insertLocation, insertLocomotive, insertTrack } from '../support/records';
import { createTestContext } from '../support/testContext';

const COUPLE_STEP = { id: 'couple', text: 'Couple' };
const DEPART_STEP = { id: 'depart', text: 'Depart' };

async function createReadyInput(context: CoreContext): Promise<JobInput> {
  const startLocationId = await insertLocation(context);
  return {
    ...createBlankJob(),
    name: 'Coal Drag',
    startLocationId,
    startTrackId: await insertTrack(context, startLocationId),
    endLocationId: await insertLocation(context),
    locomotiveIds: [await insertLocomotive(context)],
    steps: [COUPLE_STEP, DEPART_STEP],
  };
}

async function createJobContext() {
  const context = await createTestContext();
  const input = await createReadyInput(context);
  return { context, database: context.database, input, id: await saveJob(context, input) };
}

test('reads back every saved field', async () => {
  const { database, input, id } = await createJobContext();

  expect(await getJobInput(database, id)).toEqual(input);
});

test('omits blank steps', async () => {
  const { context, database, input, id } = await createJobContext();

  await saveJob(context, { ...input, steps: [{ id: 'blank', text: ' ' }, DEPART_STEP] }, id);

  expect(await listJobSteps(database, [id])).toMatchObject([DEPART_STEP]);
});

test('a job with a step and a locomotive is Ready', async () => {
  const { database, id } = await createJobContext();

  expect(await getJobDetail(database, id)).toMatchObject({ status: 'Ready' });
});

test.each(['steps', 'locomotiveIds'])('a Ready job saved without %s is a Draft', async (field) => {
  const { context, database, input, id } = await createJobContext();

  await saveJob(context, { ...input, [field]: [] }, id);

  expect(await getJobDetail(database, id)).toMatchObject({ status: 'Draft' });
});

test.each(['steps', 'locomotiveIds'])('rejects an Active job without %s', async (field) => {
  const { context, input, id } = await createJobContext();
  await startJob(context, id);

  await expect(saveJob(context, { ...input, [field]: [] }, id)).rejects.toThrow(
    IncompleteActiveJobError,
  );
});

test.each(['name', 'startLocationId', 'endLocationId'])('rejects a blank %s', async (field) => {
  const { context, input, id } = await createJobContext();

  await expect(saveJob(context, { ...input, [field]: '' }, id)).rejects.toThrow(ZodError);
});

test('a Done job stays Done when it is edited', async () => {
  const { context, database, input, id } = await createJobContext();
  await startJob(context, id);
  await completeJob(context, id);

  await saveJob(context, { ...input, name: 'Ore Drag' }, id);

  expect(await getJobDetail(database, id)).toMatchObject({ status: 'Done' });
});

test('rejects a track of another location', async () => {
  const { context, input, id } = await createJobContext();

  await expect(saveJob(context, { ...input, endTrackId: input.startTrackId }, id)).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('reordering the steps of an Active job keeps its status and completed steps', async () => {
  const { context, database, input, id } = await createJobContext();
  await startJob(context, id);
  await setStepCompleted(context, { stepId: COUPLE_STEP.id, isCompleted: true });

  await saveJob(context, { ...input, steps: [DEPART_STEP, COUPLE_STEP] }, id);

  expect(await getJobDetail(database, id)).toMatchObject({
    status: 'Active',
    completedStepCount: 1,
    steps: [{ text: 'Depart', completedAt: null }, { text: 'Couple' }],
  });
});

test('rejects newly assigning an unavailable locomotive, and rolls back', async () => {
  const { context, database, input, id } = await createJobContext();
  const locomotiveIds = [await insertLocomotive(context, { availability: 'InShop' })];

  await expect(
    saveJob(context, { ...input, name: 'Renamed', locomotiveIds }, id),
  ).rejects.toMatchObject({ locomotiveNames: ['BN 2085'] });
  expect(await getJobInput(database, id)).toEqual(input);
});

test('keeps an assigned locomotive that has become unavailable', async () => {
  const { context, database, input, id } = await createJobContext();
  await database.updateTable('Locomotive').set({ availability: 'Retired' }).execute();

  await saveJob(context, input, id);

  expect(await getJobInput(database, id)).toMatchObject({ locomotiveIds: input.locomotiveIds });
});

test('deleting a job deletes its steps', async () => {
  const { context, database, id } = await createJobContext();

  await deleteJob(context, id);

  expect(await listJobSteps(database, [id])).toEqual([]);
});

test('appends a new job to the manual order', async () => {
  const context = await createTestContext();
  await insertJob(context, { name: 'Transfer', sortOrder: 7 });

  await saveJob(context, await createReadyInput(context));

  expect(await listJobOrder(context.database)).toMatchObject([
    { name: 'Transfer' },
    { name: 'Coal Drag' },
  ]);
});

test('stores a new manual order', async () => {
  const context = await createTestContext();
  const firstId = await insertJob(context, { name: 'A', sortOrder: 0 });
  const secondId = await insertJob(context, { name: 'B', sortOrder: 1 });
  const thirdId = await insertJob(context, { name: 'C', sortOrder: 2 });

  await saveJobOrder(context, [thirdId, firstId, secondId]);

  expect((await listJobOrder(context.database)).map((job) => job.name)).toEqual(['C', 'A', 'B']);
});

test('a duplicate of an Active job is Ready, with no completed steps', async () => {
  const { context, database, input, id } = await createJobContext();
  await startJob(context, id);
  await setStepCompleted(context, { stepId: COUPLE_STEP.id, isCompleted: true });

  const { draft } = await createDuplicateJobDraft(context, input);

  expect(await getJobDetail(database, await saveJob(context, draft))).toMatchObject({
    name: 'Coal Drag (copy)',
    status: 'Ready',
    stepCount: 2,
    completedStepCount: 0,
  });
});

test('a duplicate omits unavailable locomotives and reports them', async () => {
  const { context, database, input } = await createJobContext();
  await database.updateTable('Locomotive').set({ availability: 'Stored' }).execute();

  expect(await createDuplicateJobDraft(context, input)).toMatchObject({
    draft: { locomotiveIds: [] },
    omittedLocomotives: [{ roadNumber: '2085' }],
  });
});

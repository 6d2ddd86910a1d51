import { RecordNotFoundError } from '../../src/errors';
import { getJobCounts, getJobDetail, listJobs } from '../../src/jobs/queries';
import { insertJob, insertLocation, insertLocomotive, insertTrack } from '../support/records';
import { createTestContext } from '../support/testContext';

test('lists a job with its route, locomotives and step count', async () => {
  const context = await createTestContext();
  const startLocationId = await insertLocation(context, { name: 'Easton Yard' });
  await insertJob(context, {
    startLocationId,
    startTrackId: await insertTrack(context, startLocationId, { name: 'Track 2' }),
    endLocationId: await insertLocation(context, { name: 'Mill Creek' }),
    locomotiveIds: [
      await insertLocomotive(context, { roadName: 'UP' }),
      await insertLocomotive(context, { roadName: 'BN' }),
    ],
    stepTexts: ['Couple', 'Depart', 'Tie down'],
  });

  expect(await listJobs(context.database, {})).toMatchObject([
    {
      startLocationName: 'Easton Yard',
      startTrackName: 'Track 2',
      endLocationName: 'Mill Creek',
      endTrackName: null,
      locomotives: [{ roadName: 'BN' }, { roadName: 'UP' }],
      stepCount: 3,
      completedStepCount: 0,
    },
  ]);
});

describe('with three jobs', () => {
  async function createJobsContext() {
    const context = await createTestContext();
    const endLocationId = await insertLocation(context, { name: 'Montréal' });
    await insertJob(context, { name: 'Coal Drag', status: 'Done', sortOrder: 2 });
    await insertJob(context, { name: 'Night Mail', status: 'Active', sortOrder: 0 });
    await insertJob(context, { name: 'Transfer', status: 'Done', sortOrder: 1, endLocationId });
    return context;
  }

  test.each([
    [{}, ['Night Mail', 'Transfer', 'Coal Drag']],
    [{ status: 'Done' as const }, ['Transfer', 'Coal Drag']],
    [{ search: 'coal' }, ['Coal Drag']],
    [{ search: 'montreal' }, ['Transfer']],
  ])('the filter %j lists %j', async (filter, expectedNames) => {
    const { database } = await createJobsContext();

    const jobs = await listJobs(database, filter);

    expect(jobs.map((job) => job.name)).toEqual(expectedNames);
  });

  test('returns the requested page', async () => {
    const { database } = await createJobsContext();

    expect(await listJobs(database, {}, { offset: 1, limit: 1 })).toMatchObject([
      { name: 'Transfer' },
    ]);
  });

  test('counts jobs by status', async () => {
    const { database } = await createJobsContext();

    expect(await getJobCounts(database)).toEqual({
      totalCount: 3,
      activeCount: 1,
      readyCount: 0,
      doneCount: 2,
    });
  });
});

test("returns a job's steps in order and its locomotives' labeled keys", async () => {
  const context = await createTestContext();
  const locomotiveId = await insertLocomotive(context, { f0Label: 'Headlight' });
  const id = await insertJob(context, {
    locomotiveIds: [locomotiveId],
    stepTexts: ['Couple', 'Depart'],
  });

  expect(await getJobDetail(context.database, id)).toMatchObject({
    steps: [{ text: 'Couple' }, { text: 'Depart' }],
    locomotives: [{ id: locomotiveId, labeledKeys: [{ key: 0, label: 'Headlight' }] }],
  });
});

test('rejects reading a job that does not exist', async () => {
  const { database } = await createTestContext();

  await expect(getJobDetail(database, 'missing')).rejects.toThrow(RecordNotFoundError);
});

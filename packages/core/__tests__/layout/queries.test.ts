import { RecordNotFoundError } from '../../src/errors';
import {
  getLayout,
  getLayoutTotals,
  getLocationDetail,
  listJobNamesByLocation,
  listLocationSummaries,
} from '../../src/layout/queries';
import { insertJob, insertLocation, insertRecord, insertTrack } from '../support/records';
import { createTestContext } from '../support/testContext';

async function createLayoutContext() {
  const context = await createTestContext();
  const yardId = await insertLocation(context, { name: 'Easton Yard' });
  await insertTrack(context, yardId, { name: 'Track 10', turnouts: 2 });
  await insertTrack(context, yardId, { name: 'Track 9', turnouts: 1 });
  const fixture = { locationId: yardId, notes: null };
  await insertRecord(context, 'Fixture', { ...fixture, kind: 'Structure', name: 'Depot' });
  await insertRecord(context, 'Fixture', { ...fixture, kind: 'Structure', name: 'Tower' });
  await insertRecord(context, 'Fixture', { ...fixture, kind: 'Device', name: 'Booster' });
  await insertTrack(context, await insertLocation(context, { name: 'Black Rock' }), {
    turnouts: 4,
  });
  await insertLocation(context, { name: 'Summit' });
  return { context, yardId };
}

test('returns a blank layout before one is saved', async () => {
  const { database } = await createTestContext();

  expect(await getLayout(database)).toMatchObject({ name: '', scale: '', widthCm: null });
});

test('counts the tracks, turnouts, structures and devices of each location', async () => {
  const { context } = await createLayoutContext();

  expect(await listLocationSummaries(context.database)).toMatchObject([
    { name: 'Black Rock', trackCount: 1, turnoutCount: 4, structureCount: 0, deviceCount: 0 },
    { name: 'Easton Yard', trackCount: 2, turnoutCount: 3, structureCount: 2, deviceCount: 1 },
    { name: 'Summit', trackCount: 0, turnoutCount: 0, structureCount: 0, deviceCount: 0 },
  ]);
});

test('totals the counts across locations', async () => {
  const { context } = await createLayoutContext();

  expect(await getLayoutTotals(context.database)).toEqual({
    locationCount: 3,
    trackCount: 3,
    turnoutCount: 7,
    structureCount: 2,
    deviceCount: 1,
  });
});

test('totals an empty layout as zero', async () => {
  const { database } = await createTestContext();

  expect(await getLayoutTotals(database)).toMatchObject({ locationCount: 0, turnoutCount: 0 });
});

test("lists only the location's own tracks, in natural order", async () => {
  const { context, yardId } = await createLayoutContext();

  const { tracks } = await getLocationDetail(context.database, yardId);

  expect(tracks.map((track) => track.name)).toEqual(['Track 9', 'Track 10']);
});

test('rejects reading a location that does not exist', async () => {
  const { database } = await createTestContext();

  await expect(getLocationDetail(database, 'missing')).rejects.toThrow(RecordNotFoundError);
});

test('names each job that starts or ends at a location once', async () => {
  const { context, yardId } = await createLayoutContext();
  await insertJob(context, { name: 'Switcher', startLocationId: yardId, sortOrder: 0 });
  await insertJob(context, { name: 'Transfer', endLocationId: yardId, sortOrder: 1 });
  await insertJob(context, { name: 'Elsewhere' });

  expect(await listJobNamesByLocation(context.database, yardId)).toEqual(['Switcher', 'Transfer']);
});

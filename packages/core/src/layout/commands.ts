import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { ReferencedByJobsError } from '../errors';
import { listJobNamesByLocation } from './queries';
import {
  fixtureInputSchema,
  LAYOUT_ID,
  layoutInputSchema,
  locationInputSchema,
  trackInputSchema,
  type FixtureInput,
  type LayoutInput,
  type LocationInput,
  type TrackInput,
} from './schema';

/** Without `id` a record is created at the location. A stored record keeps its location. */
interface LocationChildKey {
  locationId: string;
  id?: string;
}

export async function saveLayout({ database }: CoreContext, input: LayoutInput): Promise<void> {
  await upsertRecord(database, 'Layout', { id: LAYOUT_ID, ...layoutInputSchema.parse(input) });
}

/** Creates a location, or updates the one with `existingId`. Returns its id. */
export async function saveLocation(
  { database, createId }: CoreContext,
  input: LocationInput,
  existingId?: string,
): Promise<string> {
  const fields = locationInputSchema.parse(input);
  const base = existingId
    ? await getRecord(database, 'Location', existingId)
    : { id: createId(), importBatchId: null };
  await upsertRecord(database, 'Location', { ...base, ...fields });
  return base.id;
}

/** Foreign keys cascade the delete to the location's tracks and fixtures. */
export async function deleteLocation({ database }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const jobNames = await listJobNamesByLocation(transaction, id);
    if (jobNames.length > 0) throw new ReferencedByJobsError(jobNames);
    await transaction.deleteFrom('Location').where('id', '=', id).execute();
  });
}

export async function saveTrack(
  { database, createId }: CoreContext,
  input: TrackInput,
  { locationId, id }: LocationChildKey,
): Promise<string> {
  const fields = trackInputSchema.parse(input);
  const base = id ? await getRecord(database, 'Track', id) : { id: createId(), locationId };
  await upsertRecord(database, 'Track', { ...base, ...fields });
  return base.id;
}

/** Jobs that reference the track keep their location and lose only the track. */
export async function deleteTrack({ database }: CoreContext, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const column of ['startTrackId', 'endTrackId'] as const)
      await transaction.updateTable('Job').set(column, null).where(column, '=', id).execute();
    await transaction.deleteFrom('Track').where('id', '=', id).execute();
  });
}

export async function saveFixture(
  { database, createId }: CoreContext,
  input: FixtureInput,
  { locationId, id }: LocationChildKey,
): Promise<string> {
  const fields = fixtureInputSchema.parse(input);
  const base = id ? await getRecord(database, 'Fixture', id) : { id: createId(), locationId };
  await upsertRecord(database, 'Fixture', { ...base, ...fields });
  return base.id;
}

export async function deleteFixture({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('Fixture').where('id', '=', id).execute();
}

import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { writeWithPhotos } from '../photos/ownedPhotos';
import { createCarInputSchema, type CarInput } from './schema';

/** Creates a car, or updates the one with `existingId`. Returns its id. */
export async function saveCar(
  context: CoreContext,
  input: CarInput,
  existingId?: string,
): Promise<string> {
  const { photos, ...fields } = createCarInputSchema(context.getNow().getFullYear()).parse(input);
  const id = existingId ?? context.createId();
  await writeWithPhotos(context, { ownerType: 'car', ownerId: id }, photos, async (transaction) => {
    const base = existingId
      ? await getRecord(transaction, 'RollingStock', id)
      : { id, importBatchId: null };
    await upsertRecord(transaction, 'RollingStock', { ...base, ...fields });
  });
  return id;
}

export async function deleteCar(context: CoreContext, id: string): Promise<void> {
  await writeWithPhotos(context, { ownerType: 'car', ownerId: id }, [], (transaction) =>
    transaction.deleteFrom('RollingStock').where('id', '=', id).execute(),
  );
}

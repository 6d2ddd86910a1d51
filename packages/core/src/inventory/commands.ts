import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { writeWithPhotos } from '../photos/ownedPhotos';
import { itemInputSchema, type ItemInput } from './schema';

/** Creates an item, or updates the one with `existingId`. Returns its id. */
export async function saveItem(
  context: CoreContext,
  input: ItemInput,
  existingId?: string,
): Promise<string> {
  const { photos, ...fields } = itemInputSchema.parse(input);
  const id = existingId ?? context.createId();
  await writeWithPhotos(
    context,
    { ownerType: 'item', ownerId: id },
    photos,
    async (transaction) => {
      const base = existingId
        ? await getRecord(transaction, 'InventoryItem', id)
        : { id, importBatchId: null };
      await upsertRecord(transaction, 'InventoryItem', { ...base, ...fields });
    },
  );
  return id;
}

export async function deleteItem(context: CoreContext, id: string): Promise<void> {
  await writeWithPhotos(context, { ownerType: 'item', ownerId: id }, [], (transaction) =>
    transaction.deleteFrom('InventoryItem').where('id', '=', id).execute(),
  );
}

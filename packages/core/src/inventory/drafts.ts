import type { CoreContext } from '../context';
import { duplicatePhotos } from '../photos/duplicatePhotos';
import { createBlankItem, type ItemInput } from './schema';

/** Starting values after "Save and add another". */
export function createNextItemEntry({ kind, categoryId, storageLocation }: ItemInput): ItemInput {
  return { ...createBlankItem(), kind, categoryId, storageLocation };
}

/** Starting values for a locomotive or a car. Writes copies of the photo files, but no row. */
export async function createRosterDraft(
  context: CoreContext,
  { name, notes, storageLocation, photos }: ItemInput,
) {
  return { model: name, notes, storageLocation, photos: await duplicatePhotos(context, photos) };
}

import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { createNameKey } from '../text/normalization';
import { DuplicateCategoryError } from './errors';
import { categorySchema, type Category } from './schema';

/** Creates a category, or renames the one with `existingId`. Names are unique ignoring case. */
export async function saveCategory(
  context: CoreContext,
  name: string,
  existingId?: string,
): Promise<Category> {
  const category = categorySchema.parse({ id: existingId ?? context.createId(), name });
  await context.database.transaction().execute(async (transaction) => {
    if (existingId) await getRecord(transaction, 'Category', existingId);
    const duplicate = await transaction
      .selectFrom('Category')
      .select('name')
      .where('nameKey', '=', createNameKey(category.name))
      .where('id', '<>', category.id)
      .executeTakeFirst();
    if (duplicate) throw new DuplicateCategoryError(duplicate.name);
    await upsertRecord(transaction, 'Category', category);
  });
  return category;
}

/** The foreign keys set `categoryId` to null on the category's items and tasks. */
export async function deleteCategory({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('Category').where('id', '=', id).execute();
}

import type { Database } from '../database/tables';
import type { Category } from './schema';

export function listCategories(database: Database): Promise<Category[]> {
  return database.selectFrom('Category').select(['id', 'name']).orderBy('sortKey').execute();
}

export type CategoryUsage = Awaited<ReturnType<typeof listCategoryUsage>>[number];

/** Lists every category with the number of items and tasks that reference it. */
export function listCategoryUsage(database: Database) {
  const count = database.fn.countAll<number>().as('count');
  return database
    .selectFrom('Category')
    .select((builder) => [
      'id',
      'name',
      builder
        .selectFrom('InventoryItem')
        .select(count)
        .whereRef('categoryId', '=', 'Category.id')
        .$asScalar()
        .$notNull()
        .as('itemCount'),
      builder
        .selectFrom('Task')
        .select(count)
        .whereRef('categoryId', '=', 'Category.id')
        .$asScalar()
        .$notNull()
        .as('taskCount'),
    ])
    .orderBy('sortKey')
    .execute();
}

import { sql, type SqlBool } from 'kysely';
import { getRecord, matchSearch, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { listPhotos, selectCoverThumbnail } from '../photos/ownedPhotos';
import { splitSearchTerms } from '../text/normalization';
import { ITEM_VALUE, NEEDS_REORDER, TOTAL_VALUE } from './rules';
import type { ItemInput } from './schema';

export const ITEM_SORTS = ['name', 'value', 'quantity', 'category', 'storage'] as const;

export interface ItemFilter {
  search?: string;
  /** Null selects the items without a category. */
  categoryId?: string | null;
  forSale?: boolean;
  needsReorder?: boolean;
  sort?: (typeof ITEM_SORTS)[number];
}

/** Ties, and the name sort itself, use the natural order of the names. */
const SORT_ORDERS = {
  value: sql`${ITEM_VALUE} desc nulls last`,
  quantity: sql`InventoryItem.quantity`,
  category: sql`${selectCategoryColumn('sortKey')} nulls last, categoryId`,
  storage: sql`InventoryItem.storageLocation collate nocase nulls last`,
};

// Category is read through subqueries, because a join would look it up for every scanned item.

function selectCategoryColumn(column: 'name' | 'sortKey') {
  return sql<string | null>`(select ${sql.ref(column)} from Category where id = categoryId)`;
}

function matchItemOrCategory(term: string) {
  const categoryIds = sql`select id from Category where ${matchSearch(term, 'Category.searchText')}`;
  return sql<SqlBool>`(${matchSearch(term, 'InventoryItem.searchText')} or categoryId in (${categoryIds}))`;
}

function selectMatchingItems(database: Database, filter: ItemFilter) {
  const { search = '', categoryId, forSale, needsReorder } = filter;
  let query = database.selectFrom('InventoryItem');
  for (const term of splitSearchTerms(search)) query = query.where(matchItemOrCategory(term));
  if (categoryId !== undefined) query = query.where('categoryId', 'is', categoryId);
  if (forSale) query = query.where('forSale', '=', true);
  if (needsReorder) query = query.where(NEEDS_REORDER);
  return query;
}

/** The sorted, unpaged query behind `listItems`. Callers can select further columns. */
export function selectItems(database: Database, filter: ItemFilter) {
  const { sort = 'name' } = filter;
  let query = selectMatchingItems(database, filter).select([
    'InventoryItem.id',
    'InventoryItem.name',
    'categoryId',
    selectCategoryColumn('name').as('categoryName'),
    'kind',
    'quantity',
    'unitValue',
    'storageLocation',
    'reorderLevel',
    'forSale',
    'askingPrice',
    ITEM_VALUE.as('value'),
    NEEDS_REORDER.as('needsReorder'),
  ]);
  if (sort !== 'name') query = query.orderBy(SORT_ORDERS[sort]);
  return query.orderBy('InventoryItem.sortKey').orderBy('InventoryItem.id');
}

export type ItemListRow = Awaited<ReturnType<typeof listItems>>[number];

export function listItems(database: Database, filter: ItemFilter, page: PageRange) {
  return selectItems(database, filter)
    .select(selectCoverThumbnail('item', 'InventoryItem.id'))
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export function getInventoryTotals(database: Database, filter: ItemFilter = {}) {
  return selectMatchingItems(database, filter)
    .select(({ fn }) => [
      fn.countAll<number>().as('itemCount'),
      fn.countAll<number>().filterWhere(NEEDS_REORDER).as('reorderCount'),
      TOTAL_VALUE.as('totalValue'),
    ])
    .executeTakeFirstOrThrow();
}

/** One row for each category with a matching item, in name order, then the uncategorized items. */
export function listCategorySubtotals(database: Database, filter: ItemFilter = {}) {
  return selectMatchingItems(database, filter)
    .select(({ fn }) => [
      'categoryId',
      selectCategoryColumn('name').as('categoryName'),
      fn.countAll<number>().as('itemCount'),
      TOTAL_VALUE.as('totalValue'),
    ])
    .groupBy('categoryId')
    .orderBy(SORT_ORDERS.category)
    .execute();
}

export async function getItemInput(database: Database, id: string): Promise<ItemInput> {
  const { id: _id, importBatchId, ...fields } = await getRecord(database, 'InventoryItem', id);
  return { ...fields, photos: await listPhotos(database, { ownerType: 'item', ownerId: id }) };
}

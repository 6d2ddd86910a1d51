import { groupByKey } from '../../arrays';
import { getRecord } from '../../database/readRecords';
import {
  getInventoryTotals,
  listCategorySubtotals,
  selectItems,
  type ItemFilter,
} from '../../inventory/queries';
import { selectCoverThumbnail } from '../../photos/ownedPhotos';
import { joinParts } from '../../text/joinParts';
import { ITEM_KIND_LABELS } from '../../text/labels';
import { formatFilter, formatOptional, type ReportContent, type ReportSource } from '../content';
import { BLANK_LINE, CHECKBOX_LINE } from '../engine/lines';
import { defineTable, type Column, type Group } from '../engine/table';

const NO_CATEGORY_LABEL = 'No category';

type ItemRow = Awaited<ReturnType<typeof listMatchingItems>>[number];
type AmountKey = 'quantity' | 'reorderLevel' | 'unitValue' | 'value' | 'askingPrice';

function listMatchingItems({ database, filters }: ReportSource, itemFilter: ItemFilter = {}) {
  return selectItems(database, { ...itemFilter, categoryId: filters.categoryId, sort: 'category' })
    .select(['notes', selectCoverThumbnail('item', 'InventoryItem.id')])
    .execute();
}

async function formatCategoryFilter({ database, filters: { categoryId } }: ReportSource) {
  if (categoryId === undefined) return formatFilter('Category', undefined);
  if (categoryId === null) return formatFilter('Category', NO_CATEGORY_LABEL);
  return formatFilter('Category', (await getRecord(database, 'Category', categoryId)).name);
}

function groupByCategory(items: readonly ItemRow[]): Group<ItemRow>[] {
  return Array.from(
    groupByKey(items, (item) => item.categoryName),
    ([categoryName, records]) => ({
      heading: categoryName ?? NO_CATEGORY_LABEL,
      records,
    }),
  );
}

const NAME_COLUMN: Column<ItemRow> = {
  heading: 'Item',
  style: 'strong',
  getText: (item) => item.name,
};

const KIND_COLUMN: Column<ItemRow> = {
  heading: 'Kind',
  width: 88,
  getText: (item) => ITEM_KIND_LABELS[item.kind],
};

const STORAGE_COLUMN: Column<ItemRow> = {
  heading: 'Storage',
  width: 110,
  getText: (item) => item.storageLocation,
};

function createAmountColumn(
  heading: string,
  width: number,
  key: AmountKey,
  formatAmount: (amount: number) => string,
): Column<ItemRow> {
  return {
    heading,
    width,
    align: 'right',
    getText: (item) => formatOptional(item[key], formatAmount),
  };
}

export async function loadInventoryReport(source: ReportSource): Promise<ReportContent> {
  const { formatCount, formatCurrency, formatNumber } = source.formatter;
  const itemFilter = { categoryId: source.filters.categoryId };
  const items = await listMatchingItems(source);
  const itemsByCategoryId = groupByKey(items, (item) => item.categoryId);
  const subtotals = await listCategorySubtotals(source.database, itemFilter);
  const { itemCount, totalValue } = await getInventoryTotals(source.database, itemFilter);
  const photos = await source.loadPhotos(items);

  const table = defineTable<ItemRow>({
    columns: [
      ...photos.columns,
      // Beside a photo there is spare height but no spare width.
      ...(photos.columns.length > 0
        ? [{ ...NAME_COLUMN, getDetail: KIND_COLUMN.getText }]
        : [NAME_COLUMN, KIND_COLUMN]),
      STORAGE_COLUMN,
      createAmountColumn('Qty', 52, 'quantity', formatNumber),
      createAmountColumn('Each', 84, 'unitValue', formatCurrency),
      createAmountColumn('Value', 116, 'value', formatCurrency),
    ],
    groups: subtotals.map((subtotal) => ({
      heading: subtotal.categoryName ?? NO_CATEGORY_LABEL,
      records: itemsByCategoryId.get(subtotal.categoryId) ?? [],
      subtotal: {
        label: `Subtotal, ${formatCount(subtotal.itemCount, 'item')}`,
        values: [formatCurrency(subtotal.totalValue)],
      },
    })),
    getNote: (item) => item.notes,
    total: {
      label: `Total, ${formatCount(itemCount, 'item')}`,
      values: [formatCurrency(totalValue)],
    },
  });
  return {
    recordCount: itemCount,
    summary: joinParts([formatCount(itemCount, 'item'), formatCurrency(totalValue)]),
    sections: [{ subtitle: await formatCategoryFilter(source), tables: [table] }],
    omittedPhotoCount: photos.omittedCount,
  };
}

/** Goes to buyers, so it omits values, storage locations and notes, which can mention either. */
export async function loadForSaleReport(source: ReportSource): Promise<ReportContent> {
  const { formatCount, formatCurrency, formatNumber } = source.formatter;
  const items = await listMatchingItems(source, { forSale: true });
  const photos = await source.loadPhotos(items);
  const table = defineTable<ItemRow>({
    columns: [
      ...photos.columns,
      NAME_COLUMN,
      KIND_COLUMN,
      createAmountColumn('Qty', 52, 'quantity', formatNumber),
      {
        ...createAmountColumn('Asking, each', 130, 'askingPrice', formatCurrency),
        style: 'subheading',
      },
    ],
    groups: groupByCategory(items),
  });
  return {
    recordCount: items.length,
    summary: formatCount(items.length, 'item'),
    sections: [{ subtitle: await formatCategoryFilter(source), tables: [table] }],
    omittedPhotoCount: photos.omittedCount,
  };
}

export async function loadShoppingList(source: ReportSource): Promise<ReportContent> {
  const { formatCount, formatCurrency, formatNumber } = source.formatter;
  const items = await listMatchingItems(source, { needsReorder: true });
  const table = defineTable<ItemRow>({
    columns: [
      { heading: '', width: 28, getGraphic: () => CHECKBOX_LINE },
      NAME_COLUMN,
      createAmountColumn('On hand', 70, 'quantity', formatNumber),
      createAmountColumn('Reorder at', 84, 'reorderLevel', formatNumber),
      createAmountColumn('Value, each', 96, 'unitValue', formatCurrency),
      { heading: 'Buy', width: 80, align: 'right', getGraphic: () => BLANK_LINE },
    ],
    groups: groupByCategory(items),
    getNote: (item) => item.notes,
  });
  const subtitle = joinParts(['Needs reorder', await formatCategoryFilter(source)]);
  return {
    recordCount: items.length,
    summary: formatCount(items.length, 'item'),
    sections: [{ subtitle, tables: [table] }],
  };
}

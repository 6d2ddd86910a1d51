import { getInventoryTotals, listItems, type ItemFilter } from '@yardbook/core/inventory/queries';
import { useDatabaseQuery, usePagedQuery } from '../../data/queries';

export function useItemsQuery(filter: ItemFilter) {
  return usePagedQuery(['items', filter], (database, page) => listItems(database, filter, page));
}

export function useInventoryTotalsQuery(filter: ItemFilter = {}) {
  return useDatabaseQuery(['inventoryTotals', filter], (database) =>
    getInventoryTotals(database, filter),
  );
}

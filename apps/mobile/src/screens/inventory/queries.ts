import { getInventoryTotals, type ItemFilter } from '@yardbook/core/inventory/queries';
import { useDatabaseQuery } from '../../data/queries';

export function useInventoryTotalsQuery(filter: ItemFilter = {}) {
  return useDatabaseQuery(['inventoryTotals', filter], (database) =>
    getInventoryTotals(database, filter),
  );
}

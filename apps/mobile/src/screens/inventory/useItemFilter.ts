import type { ItemFilter } from '@yardbook/core/inventory/queries';
import { useState } from 'react';
import { useCategoryOptions } from '../../components/useCategoryOptions';

/** The search and filter state of the list. A filter that is off is undefined. */
export function useItemFilter() {
  const [storedFilter, setStoredFilter] = useState<ItemFilter>({});
  const { categoryOptions } = useCategoryOptions();
  const { categoryId } = storedFilter;
  const isCategoryDeleted =
    typeof categoryId === 'string' && !categoryOptions.some(({ value }) => value === categoryId);
  const filter = isCategoryDeleted ? { ...storedFilter, categoryId: undefined } : storedFilter;
  return {
    filter,
    isFiltered: Object.values(filter).some((value) => value !== undefined),
    setFilter: setStoredFilter,
    updateFilter: (changes: ItemFilter) => setStoredFilter({ ...filter, ...changes }),
  };
}

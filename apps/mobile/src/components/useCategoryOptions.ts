import { listCategories } from '@yardbook/core/categories/queries';
import { useDatabaseQuery } from '../data/queries';
import { describeError } from '../errors/describeError';
import type { Option } from '../ui/options';

/** Stands for a null `categoryId` in an OptionSheet, whose values are strings. */
export const NO_CATEGORY_OPTION: Option<string> = { value: 'none', label: 'No category' };

/** Each option's value is a category id. */
export function useCategoryOptions() {
  const { data: categories = [], error } = useDatabaseQuery(['categories'], listCategories);
  return {
    categoryOptions: categories.map(({ id, name }) => ({ value: id, label: name })),
    errorMessage: error ? describeError(error) : undefined,
  };
}

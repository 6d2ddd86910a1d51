import { getColumnWidths, saveColumnWidth } from '@yardbook/core/rollingStock/columnWidths';
import { getCarCounts, listCars, type CarFilter } from '@yardbook/core/rollingStock/queries';
import { useCoreMutation } from '../../data/mutations';
import { useDatabaseQuery, usePagedQuery, type QueryState } from '../../data/queries';

const TABLE_KEY = 'rollingStock';

export function useCarsQuery(filter: CarFilter) {
  return usePagedQuery(['cars', filter], (database, page) => listCars(database, filter, page));
}

/** The counts and column widths in one result, so that the table is laid out once. */
export function useCarOverviewQuery(today: string) {
  return useDatabaseQuery(['carOverview', today], async (database) => ({
    counts: await getCarCounts(database, today),
    columnWidths: await getColumnWidths(database, TABLE_KEY),
  }));
}

export function useColumnWidthMutation() {
  return useCoreMutation(
    'Column width not saved',
    (context, column: { columnKey: string; width: number }) =>
      saveColumnWidth(context, { tableKey: TABLE_KEY, ...column }),
  );
}

/** Has data once both queries do, and fails when either does. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

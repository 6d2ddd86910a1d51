import { getColumnWidths, saveColumnWidth } from '@yardbook/core/rollingStock/columnWidths';
import { getCarCounts } from '@yardbook/core/rollingStock/queries';
import { useCoreMutation } from '../../data/mutations';
import { useDatabaseQuery } from '../../data/queries';

const TABLE_KEY = 'rollingStock';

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

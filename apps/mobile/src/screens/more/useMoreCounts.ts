import { getOverviewCounts } from '@yardbook/core/overviewCounts';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';

/** The figures beside the rows of More. A row with nothing to count shows none. */
export function useMoreCounts() {
  const { formatNumber } = useFormatter();
  const { data } = useDatabaseQuery(['overviewCounts'], getOverviewCounts);
  return {
    tasks: data?.openTaskCount ? `${formatNumber(data.openTaskCount)} open` : undefined,
    references: data?.referenceCount ? formatNumber(data.referenceCount) : undefined,
    categories: data?.categoryCount ? formatNumber(data.categoryCount) : undefined,
  };
}

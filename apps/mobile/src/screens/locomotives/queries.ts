import {
  getLocomotiveCounts,
  listLocomotives,
  type LocomotiveFilter,
} from '@yardbook/core/locomotives/queries';
import { useDatabaseQuery, usePagedQuery } from '../../data/queries';
import { useToday } from '../../data/useToday';

export function useLocomotivesQuery(filter: LocomotiveFilter) {
  const today = useToday();
  return usePagedQuery(['locomotives', filter, today], (database, page) =>
    listLocomotives(database, { ...filter, today }, page),
  );
}

export function useLocomotiveCountsQuery() {
  return useDatabaseQuery(['locomotiveCounts'], getLocomotiveCounts);
}

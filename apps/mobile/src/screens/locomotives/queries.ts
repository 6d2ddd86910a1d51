import {
  getLocomotiveCounts,
  listLocomotives,
  type LocomotiveFilter,
} from '@yardbook/core/locomotives/queries';
import { useDatabaseQuery, usePagedQuery } from '../../data/queries';

export function useLocomotivesQuery(filter: LocomotiveFilter) {
  return usePagedQuery(['locomotives', filter], (database, page) =>
    listLocomotives(database, filter, page),
  );
}

export function useLocomotiveCountsQuery() {
  return useDatabaseQuery(['locomotiveCounts'], getLocomotiveCounts);
}

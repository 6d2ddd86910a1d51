import { getServiceOwnerName } from '@yardbook/core/serviceLog/queries';
import type { ServiceOwner } from '@yardbook/core/serviceLog/schema';
import { useDatabaseQuery } from '../../data/queries';

export function useOwnerName(owner: ServiceOwner): string | undefined {
  return useDatabaseQuery(['serviceOwnerName', owner], (database) =>
    getServiceOwnerName(database, owner),
  ).data;
}

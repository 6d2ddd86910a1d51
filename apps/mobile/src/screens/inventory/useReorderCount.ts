import { useInventoryTotalsQuery } from './queries';

export function useReorderCount(): number {
  return useInventoryTotalsQuery().data?.reorderCount ?? 0;
}

import { useQueryClient } from '@tanstack/react-query';
import { readChangeCount } from '@yardbook/core/backup/tableData';
import { useEffect } from 'react';
import { useCoreContext } from '../../data/coreContext';
import { useLastBackup } from './useLastBackup';

/** Marks the last backup as out of date when a mutation has written a row. Renders nothing. */
export function ChangeTracker() {
  const { database } = useCoreContext();
  const queryClient = useQueryClient();
  const [lastBackup, setLastBackup] = useLastBackup();

  useEffect(() => {
    if (lastBackup === null || lastBackup.hasChanges) return;
    // Sharing and printing are mutations too, so SQLite is asked whether anything was written.
    const initialCount = readChangeCount(database).catch(() => null);
    let isSubscribed = true;
    const detectChanges = async () => {
      const hasChanges = (await readChangeCount(database)) !== (await initialCount);
      if (hasChanges && isSubscribed) setLastBackup({ ...lastBackup, hasChanges });
    };
    const unsubscribe = queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success')
        detectChanges().catch(console.warn);
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [database, queryClient, lastBackup, setLastBackup]);

  return null;
}

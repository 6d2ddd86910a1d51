import { applyPendingPreferences } from '@yardbook/core/backup/pendingPreferences';
import { useEffect, useEffectEvent } from 'react';
import { useCoreContext } from '../../data/coreContext';
import { usePreferences } from '../../data/preferences';

/** At launch, saves the preferences of a restore that was interrupted after its commit. */
export function RestoreRecovery() {
  const { database } = useCoreContext();
  const { savePreferences } = usePreferences();
  const applyPreferences = useEffectEvent(() => applyPendingPreferences(database, savePreferences));
  useEffect(() => void applyPreferences().catch(console.warn), []);
  return null;
}

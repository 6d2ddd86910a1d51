import { restoreBackup } from '@yardbook/core/backup/restoreBackup';
import { usePreferences } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useLastBackup } from './useLastBackup';
import { useReplacementMutation } from './useReplacementMutation';

const LABELS = {
  progressTitle: 'Restoring',
  errorTitle: 'Not restored',
  retryLabel: 'Restore anyway',
};

interface RestoreSource {
  path: string;
  createdAt: string;
  /** True when `path` is a temporary copy of a file that exists elsewhere. */
  isPicked: boolean;
}

export function useRestoreMutation(
  { path, createdAt, isPicked }: RestoreSource,
  onRestored: () => void,
) {
  const { playHaptic } = useServices();
  const preferenceStore = usePreferences();
  const [lastBackup, setLastBackup] = useLastBackup();
  const showDialog = useShowDialog();

  return useReplacementMutation(
    LABELS,
    async (context, options) => {
      const safetyCopy = await restoreBackup(context, path, preferenceStore, options);
      if (lastBackup === null || Date.parse(createdAt) >= Date.parse(lastBackup.createdAt))
        setLastBackup({ createdAt, hasChanges: false, onlyCopyPath: isPicked ? undefined : path });
      playHaptic('success');
      showDialog({
        title: 'Backup restored',
        message: safetyCopy
          ? 'Your records now match the backup. What you had before is under Safety copies.'
          : 'Your records now match the backup.',
      });
    },
    onRestored,
  );
}

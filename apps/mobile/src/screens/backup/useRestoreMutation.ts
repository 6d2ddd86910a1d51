import type { BackupSummary } from '@yardbook/core/backup/backupSummary';
import { restoreBackup } from '@yardbook/core/backup/restoreBackup';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useOperationMutation } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useLastBackup } from './useLastBackup';

export function useRestoreMutation({ path, createdAt }: BackupSummary) {
  const { playHaptic } = useServices();
  const { preferences, savePreferences } = usePreferences();
  const [lastBackup, setLastBackup] = useLastBackup();
  const showDialog = useShowDialog();

  return useOperationMutation(
    { progressTitle: 'Restoring', errorTitle: 'Not restored' },
    async (context, _variables: undefined, options) => {
      const result = await restoreBackup(context, path, preferences, options);
      // The records are replaced by now, so this failure must not read as a failed restore.
      const [preferencesWrite] = await Promise.allSettled([savePreferences(result.preferences)]);
      if (lastBackup === null || Date.parse(createdAt) >= Date.parse(lastBackup.createdAt))
        setLastBackup({ createdAt, hasChanges: false });
      playHaptic('success');
      showDialog({
        title: 'Backup restored',
        message: joinParts(
          [
            'Your records now match the backup.',
            result.safetyCopy && 'What you had before is under Safety copies.',
            preferencesWrite.status === 'rejected' &&
              'Its units, currency and paper size couldn’t be saved, so check them in Settings.',
          ],
          ' ',
        ),
      });
    },
  );
}

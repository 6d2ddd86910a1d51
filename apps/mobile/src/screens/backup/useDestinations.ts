import { BACKUP_MIME_TYPE } from '@yardbook/core/backup/storedBackups';
import { useCoreMutation } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useShowToast } from '../../ui/Toast';
import { useUpdateLastBackup } from './useLastBackup';

export type Destinations = ReturnType<typeof useDestinations>;

/** The two ways to copy a stored backup off the device. The stored file stays in either case. */
export function useDestinations() {
  const { sharing, documentPicker, keepScreenAwake } = useServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const updateLastBackup = useUpdateLastBackup();

  const markAsCopied = (path: string) =>
    updateLastBackup((lastBackup) =>
      lastBackup?.onlyCopyPath === path ? { ...lastBackup, onlyCopyPath: undefined } : lastBackup,
    );

  // The share sheet closes the same way when it is cancelled, so no confirmation follows it.
  const shareMutation = useCoreMutation('Not shared', async (_context, path: string) => {
    if (await sharing.isAvailable()) return sharing.shareFile(path, BACKUP_MIME_TYPE);
    showDialog({
      title: 'Sharing isn’t available',
      message:
        'Your backup is saved on this device. To copy it, tap ⋯ beside it and choose Save to a folder.',
    });
  });

  const saveMutation = useCoreMutation(
    'Not saved to the folder',
    async (_context, path: string) => {
      const allowScreenSleep = keepScreenAwake();
      const outcome = await documentPicker.saveToDirectory(path).finally(allowScreenSleep);
      if (outcome === 'cancelled') return;
      markAsCopied(path);
      showToast('Backup saved to the folder');
    },
  );

  return {
    shareBackup: (path: string) => shareMutation.mutate(path),
    saveToDirectory: (path: string) => saveMutation.mutate(path),
    isSavingToDirectory: saveMutation.isPending,
  };
}

import { useNavigation } from '@react-navigation/native';
import { summarizeBackup, summarizePickedBackup } from '@yardbook/core/backup/backupSummary';
import type { PickedFile } from '@yardbook/core/files/fileStore';
import { useCoreMutation, useOperationMutation } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';

const TITLES = { progressTitle: 'Reading the backup', errorTitle: 'Can’t restore this file' };

/** Reads a stored or a picked backup, then opens its summary. */
export function useOpenRestore() {
  const navigation = useNavigation();
  const { documentPicker } = useServices();

  const storedMutation = useOperationMutation(TITLES, async ({ files }, path: string, options) => {
    navigation.navigate('RestoreBackup', { summary: await summarizeBackup(files, path, options) });
  });

  const pickedMutation = useOperationMutation(
    TITLES,
    async (context, pickedFile: PickedFile, options) => {
      const summary = await summarizePickedBackup(context, pickedFile, options);
      navigation.navigate('RestoreBackup', { summary, pickedFileName: pickedFile.name });
    },
  );

  const pickMutation = useCoreMutation('Can’t open the file', async () => {
    const pickedFile = await documentPicker.pickDocument('any');
    if (pickedFile) pickedMutation.mutate(pickedFile);
  });

  return {
    openStoredBackup: (path: string) => storedMutation.mutate(path),
    pickBackup: () => pickMutation.mutate(),
    isPicking: pickMutation.isPending,
  };
}

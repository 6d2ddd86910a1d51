import { resolveLastBackupAfterDeletion } from '@yardbook/core/backup/reminder';
import {
  listStoredBackups,
  type BackupKind,
  type StoredBackup,
} from '@yardbook/core/backup/storedBackups';
import { joinParts } from '@yardbook/core/text/joinParts';
import { StyleSheet, View } from 'react-native';
import { useCoreMutation } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { ActionSheet } from '../../ui/ActionSheet';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { ListItem } from '../../ui/ListItem';
import { RoundButton } from '../../ui/RoundButton';
import { Fill } from '../../ui/Stack';
import { useShowToast } from '../../ui/Toast';
import { useSheet } from '../../ui/useSheet';
import type { Destinations } from './useDestinations';
import { useUpdateLastBackup } from './useLastBackup';

const KIND_LABELS: Record<BackupKind, string | null> = {
  manual: null,
  'before-restore': 'Before a restore',
  'before-erase': 'Before erasing',
};

interface StoredBackupItemProps {
  backup: StoredBackup;
  destinations: Destinations;
  onRestore: (path: string) => void;
}

export function StoredBackupItem({ backup, destinations, onRestore }: StoredBackupItemProps) {
  const { path, kind, createdAt, byteCount } = backup;
  const { formatTimestamp, formatFileSize } = useFormatter();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const updateLastBackup = useUpdateLastBackup();
  const { openSheet, sheetProps } = useSheet();
  const title = formatTimestamp(createdAt);

  const deleteMutation = useCoreMutation('Not deleted', async ({ files }) => {
    const remainingBackups = (await listStoredBackups(files)).filter(
      (stored) => stored.path !== path,
    );
    await files.deleteFile(path);
    updateLastBackup((lastBackup) =>
      resolveLastBackupAfterDeletion(lastBackup, path, remainingBackups),
    );
    showToast('Backup deleted');
  });
  const confirmDelete = () =>
    showDialog({
      title: `Delete the ${kind === 'manual' ? 'backup' : 'safety copy'} from ${title}?`,
      message: 'This can’t be undone. Your records, and any copies saved elsewhere, stay.',
      confirm: { label: 'Delete', isDestructive: true, onPress: () => deleteMutation.mutate() },
    });

  return (
    <>
      <View style={styles.row}>
        <Fill>
          <ListItem
            icon={kind === 'manual' ? 'archive-outline' : 'lifebuoy'}
            title={title}
            detail={joinParts([KIND_LABELS[kind], formatFileSize(byteCount)])}
            trailing={null}
            onPress={() => onRestore(path)}
          />
        </Fill>
        <RoundButton
          icon="dots-horizontal"
          label={`More actions for ${title}`}
          variant="plain"
          onPress={openSheet}
        />
      </View>
      <ActionSheet
        {...sheetProps}
        title={title}
        actions={[
          { label: 'Restore', icon: 'backup-restore', onPress: () => onRestore(path) },
          {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: () => destinations.shareBackup(path),
          },
          {
            label: 'Save to a folder',
            icon: 'folder-outline',
            onPress: () => destinations.saveToDirectory(path),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});

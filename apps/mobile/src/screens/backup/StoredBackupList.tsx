import type { StoredBackup } from '@yardbook/core/backup/storedBackups';
import { AppText } from '../../ui/AppText';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Column } from '../../ui/Stack';
import { StoredBackupItem } from './StoredBackupItem';
import type { Destinations } from './useDestinations';

interface StoredBackupListProps {
  backups: readonly StoredBackup[];
  destinations: Destinations;
  onRestore: (path: string) => void;
}

export function StoredBackupList({ backups, ...itemProps }: StoredBackupListProps) {
  const manualBackups = backups.filter(({ kind }) => kind === 'manual');
  const safetyCopies = backups.filter(({ kind }) => kind !== 'manual');
  const renderBackup = (backup: StoredBackup) => (
    <StoredBackupItem key={backup.path} backup={backup} {...itemProps} />
  );
  return (
    <>
      <Column gap="sm">
        <ListGroup title="Saved on this device">
          {manualBackups.length > 0 ? (
            manualBackups.map(renderBackup)
          ) : (
            <ListItem
              icon="archive-off-outline"
              title="No backups here yet"
              detail="Tap On this device to make one."
            />
          )}
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          These go if you remove Yardbook or lose the phone. Keep a copy somewhere else too.
        </AppText>
      </Column>
      {safetyCopies.length > 0 && (
        <Column gap="sm">
          <ListGroup title="Safety copies">{safetyCopies.map(renderBackup)}</ListGroup>
          <AppText variant="caption" color="textSecondary">
            Restore one to undo a restore or an erase. They stay until you delete them.
          </AppText>
        </Column>
      )}
    </>
  );
}

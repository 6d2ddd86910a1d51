import { createBackup } from '@yardbook/core/backup/createBackup';
import type { MissingFileOwner } from '@yardbook/core/backup/missingFiles';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useOperationMutation } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { BackupCard } from './BackupCard';
import { MissingFilesBanner } from './MissingFilesBanner';
import { useStoredBackupsQuery } from './queries';
import { StoredBackupList } from './StoredBackupList';
import { useDestinations } from './useDestinations';
import { useLastBackup } from './useLastBackup';
import { useOpenRestore } from './useOpenRestore';

function useBackupMutation(onMissingFiles: (owners: MissingFileOwner[]) => void) {
  const { playHaptic } = useServices();
  const { preferences } = usePreferences();
  const showToast = useShowToast();
  const [, setLastBackup] = useLastBackup();
  return useOperationMutation(
    { progressTitle: 'Backing up', errorTitle: 'Not backed up' },
    async (context, copyBackup: ((path: string) => void) | undefined, options) => {
      const backup = await createBackup(context, preferences, options);
      setLastBackup({ createdAt: backup.createdAt, hasChanges: false, onlyCopyPath: backup.path });
      playHaptic('success');
      showToast('Backup saved on this device');
      onMissingFiles(backup.missingFileOwners);
      copyBackup?.(backup.path);
    },
  );
}

export function BackupScreen() {
  const backupsQuery = useStoredBackupsQuery();
  const [missingFileOwners, setMissingFileOwners] = useState<MissingFileOwner[]>([]);
  const backupMutation = useBackupMutation(setMissingFileOwners);
  const destinations = useDestinations();
  const { openStoredBackup, pickBackup, isPicking } = useOpenRestore();
  return (
    <Screen title="Backup & Restore">
      <ScrollContent>
        <BackupCard destinations={destinations} onBackUp={backupMutation.mutate} />
        {destinations.isSavingToDirectory && (
          <Banner tone="informative" message="Saving to the folder. Keep Yardbook open." />
        )}
        <MissingFilesBanner owners={missingFileOwners} />
        <ListGroup>
          <ListItem
            icon="file-restore-outline"
            title="Restore from a file"
            detail="Kept elsewhere, or from another phone"
            disabled={isPicking}
            onPress={pickBackup}
          />
        </ListGroup>
        <QueryView query={backupsQuery}>
          {(backups) => (
            <StoredBackupList
              backups={backups}
              destinations={destinations}
              onRestore={openStoredBackup}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

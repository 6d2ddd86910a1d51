import { useNavigation } from '@react-navigation/native';
import { isBackupDue } from '@yardbook/core/backup/reminder';
import { sumRecordCounts } from '@yardbook/core/backup/tableData';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { useRecordCountsQuery } from './queries';
import { useLastBackup, useLastBackupAge } from './useLastBackup';

export function BackupReminder() {
  const navigation = useNavigation();
  const { getNow } = useServices();
  const [lastBackup] = useLastBackup();
  const age = useLastBackupAge();
  const isDue = isBackupDue(lastBackup, getNow());
  const { data: recordCounts } = useRecordCountsQuery({ enabled: isDue });
  if (!isDue || !recordCounts || sumRecordCounts(recordCounts) === 0) return null;
  return (
    <Banner
      tone="caution"
      icon="shield-alert-outline"
      message={age === null ? 'You haven’t backed up yet.' : `Last backup was ${age}.`}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
    />
  );
}

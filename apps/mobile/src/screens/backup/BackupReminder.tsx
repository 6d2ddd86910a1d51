import { useNavigation } from '@react-navigation/native';
import { sumRecordCounts } from '@yardbook/core/backup/tableData';
import { Banner } from '../../ui/Banner';
import { useRecordCountsQuery } from './queries';
import { useIsBackupDue, useLastBackupAge } from './useLastBackup';

export function BackupReminder() {
  const navigation = useNavigation();
  const age = useLastBackupAge();
  const isDue = useIsBackupDue();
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

import { listStoredBackups } from '@yardbook/core/backup/storedBackups';
import { countRecords } from '@yardbook/core/backup/tableData';
import { useCoreContext } from '../../data/coreContext';
import { useDatabaseQuery } from '../../data/queries';

export function useStoredBackupsQuery() {
  const { files } = useCoreContext();
  return useDatabaseQuery(['storedBackups'], () => listStoredBackups(files));
}

export function useRecordCountsQuery({ enabled = true } = {}) {
  return useDatabaseQuery(['recordCounts'], countRecords, { enabled });
}

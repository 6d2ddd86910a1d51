import { calculateBackupAgeDays, lastBackupSchema } from '@yardbook/core/backup/reminder';
import { useFormatter } from '../../data/preferences';
import { useSetting } from '../../data/settingsCache';
import { useServices } from '../../services/ServicesContext';

const storedLastBackupSchema = lastBackupSchema.nullable();

export function useLastBackup() {
  return useSetting('lastBackup', storedLastBackupSchema, null);
}

/** Returns "today", "yesterday" or "34 days ago"; null when there has been no backup. */
export function useLastBackupAge(): string | null {
  const [lastBackup] = useLastBackup();
  const { getNow } = useServices();
  const { formatNumber } = useFormatter();
  if (lastBackup === null) return null;
  const dayCount = calculateBackupAgeDays(lastBackup.createdAt, getNow());
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatNumber(dayCount)} days ago`;
}

export function useLastBackupStatus(): string {
  const age = useLastBackupAge();
  return age === null ? 'No backup yet' : `Backed up ${age}`;
}

import {
  calculateBackupAgeDays,
  lastBackupSchema,
  type LastBackup,
} from '@yardbook/core/backup/reminder';
import { useFormatter } from '../../data/preferences';
import { parseSetting, useSetting, useSettingsCache } from '../../data/settingsCache';
import { useServices } from '../../services/ServicesContext';

const SETTING_KEY = 'lastBackup';
const storedLastBackupSchema = lastBackupSchema.nullable();

export function useLastBackup() {
  return useSetting(SETTING_KEY, storedLastBackupSchema, null);
}

/** The returned function reads the value when it is called, so it is safe after an await. */
export function useUpdateLastBackup() {
  const cache = useSettingsCache();
  const [, setLastBackup] = useLastBackup();
  return (updateValue: (lastBackup: LastBackup | null) => LastBackup | null) =>
    setLastBackup(
      updateValue(parseSetting(cache.getText(SETTING_KEY), storedLastBackupSchema) ?? null),
    );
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

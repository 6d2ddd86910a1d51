import {
  calculateBackupAgeDays,
  isBackupDue,
  lastBackupSchema,
  type LastBackup,
} from '@yardbook/core/backup/reminder';
import { parseCalendarDate } from '@yardbook/core/calendarDate';
import { useFormatter } from '../../data/preferences';
import { parseSetting, useSetting, useSettingsCache } from '../../data/settingsCache';
import { useToday } from '../../data/useToday';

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

export function useIsBackupDue(): boolean {
  const [lastBackup] = useLastBackup();
  return isBackupDue(lastBackup, parseCalendarDate(useToday()));
}

/** Returns "today", "yesterday" or "34 days ago"; null when there has been no backup. */
export function useLastBackupAge(): string | null {
  const [lastBackup] = useLastBackup();
  const today = useToday();
  const { formatNumber } = useFormatter();
  if (lastBackup === null) return null;
  const dayCount = calculateBackupAgeDays(lastBackup.createdAt, parseCalendarDate(today));
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatNumber(dayCount)} days ago`;
}

export function useLastBackupStatus(): string {
  const age = useLastBackupAge();
  return age === null ? 'No backup yet' : `Backed up ${age}`;
}

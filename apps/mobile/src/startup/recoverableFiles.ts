import { archiveDatabaseFiles, listDatabaseFiles } from '@yardbook/core/backup/databaseArchive';
import { BACKUP_MIME_TYPE, listStoredBackups } from '@yardbook/core/backup/storedBackups';
import { getDefaultPreferences } from '@yardbook/core/preferences/schema';
import { createFormatter } from '@yardbook/core/text/formatter';
import { joinParts } from '@yardbook/core/text/joinParts';
import type { Services } from '../services/types';
import type { SheetAction } from '../ui/ActionSheet';

export interface RecoverableFile extends Omit<SheetAction, 'onPress'> {
  mimeType: string;
  /** Resolves to the FileStore path of the file to copy. */
  prepareFile: () => Promise<string>;
}

/** Lists the stored backups, newest first, then the database. Opens neither it nor the settings. */
export async function listRecoverableFiles({
  files,
  getLocale,
}: Services): Promise<RecoverableFile[]> {
  const locale = getLocale();
  const formatter = createFormatter(locale.languageTag, getDefaultPreferences(locale));
  const backups = (await listStoredBackups(files)).map(
    ({ path, createdAt, byteCount }): RecoverableFile => ({
      label: formatter.formatTimestamp(createdAt),
      detail: joinParts(['Backup', formatter.formatFileSize(byteCount)]),
      icon: 'archive-outline',
      mimeType: BACKUP_MIME_TYPE,
      prepareFile: () => Promise.resolve(path),
    }),
  );
  if ((await listDatabaseFiles(files)).length === 0) return backups;
  return [
    ...backups,
    {
      label: 'Records file',
      detail: 'For an expert to repair. It has no photos, and Restore can’t read it.',
      icon: 'database-outline',
      mimeType: 'application/zip',
      prepareFile: () => archiveDatabaseFiles(files),
    },
  ];
}

import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { FileStore } from '../files/fileStore';

// The directory is the only index of backups, so that a crash cannot leave the list out of step.

const BACKUP_DIRECTORY = 'backups';

/** .mrrbak has no registered type. */
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Every kind but `manual` is a safety copy. */
export type BackupKind = 'manual' | 'before-restore' | 'before-erase';

export interface StoredBackup {
  path: string;
  kind: BackupKind;
  createdAt: string;
  byteCount: number;
}

/** Local date and time, a counter for backups within one second, and the kind of safety copy. */
const FILE_NAME_PATTERN =
  /^Yardbook-(\d{4}-\d\d-\d\d)-(\d{6})(?:-(\d+))?(?:-(before-restore|before-erase))?\.mrrbak$/;

function parseFileName(fileName: string) {
  const [, date = '', time = '', counter = '1', kind = 'manual'] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  const createdAt = parseISO(`${date}T${time}`);
  return isValid(createdAt)
    ? { kind: kind as BackupKind, createdAt: createdAt.toISOString(), counter: Number(counter) }
    : null;
}

/** Lists the backups in app storage, newest first. */
export async function listStoredBackups(files: FileStore): Promise<StoredBackup[]> {
  return (await files.listFiles(BACKUP_DIRECTORY))
    .flatMap(({ name, byteCount }) => {
      const fields = parseFileName(name);
      return fields ? { ...fields, path: `${BACKUP_DIRECTORY}/${name}`, byteCount } : [];
    })
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
        second.counter - first.counter,
    )
    .map(({ counter, ...backup }) => backup);
}

/** Returns a path that no stored backup has. */
export async function createBackupPath(
  files: FileStore,
  kind: BackupKind,
  createdAt: Date,
): Promise<string> {
  const stem = `Yardbook-${lightFormat(createdAt, 'yyyy-MM-dd-HHmmss')}`;
  const lastCounter = (await files.listFiles(BACKUP_DIRECTORY))
    .filter(({ name }) => name.startsWith(stem))
    .reduce((last, { name }) => Math.max(last, parseFileName(name)?.counter ?? 0), 0);
  const counterSuffix = lastCounter === 0 ? '' : `-${lastCounter + 1}`;
  const kindSuffix = kind === 'manual' ? '' : `-${kind}`;
  return `${BACKUP_DIRECTORY}/${stem}${counterSuffix}${kindSuffix}.mrrbak`;
}

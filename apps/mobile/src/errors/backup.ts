import {
  BackupVerificationError,
  CorruptBackupError,
  NewerBackupError,
  NotABackupError,
  UnreadableFilesError,
  UnsupportedBackupError,
} from '@yardbook/core/backup/errors';

export function describeBackupError(error: unknown): string | undefined {
  if (error instanceof NotABackupError)
    return 'This file isn’t a Yardbook backup. Choose a file whose name ends in .mrrbak. Your records have not changed.';
  if (error instanceof CorruptBackupError)
    return 'This backup is damaged. Try another copy of it, or an earlier backup. Your records have not changed.';
  if (error instanceof NewerBackupError)
    return 'This backup was made by a newer version of Yardbook. Update the app, then try again. Your records have not changed.';
  if (error instanceof UnsupportedBackupError)
    return 'This file was zipped in a way Yardbook can’t open, such as with a password. Use the original backup. Your records have not changed.';
  if (error instanceof BackupVerificationError)
    return 'The new backup didn’t pass its check, so it wasn’t kept. Try again. Your records have not changed.';
  if (error instanceof UnreadableFilesError)
    return 'A photo or PDF on this phone can’t be read. Make a backup first: it saves everything else, and tells you what it left out.';
  return undefined;
}

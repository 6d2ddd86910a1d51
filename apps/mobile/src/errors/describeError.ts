import {
  DatabaseVersionError,
  FileTooLargeError,
  InsufficientStorageError,
  RecordNotFoundError,
  ReferencedByJobsError,
} from '@yardbook/core/errors';
import { BYTES_PER_MEGABYTE } from '@yardbook/core/limits';
import { ZodError } from 'zod';
import { describeBackupError } from './backup';
import { describeImportError } from './import';
import { describeInventoryError } from './inventory';
import { formatNameList } from './nameList';
import { describeOperationsError } from './operations';
import { describePhotosError } from './photos';
import { describeReportsError } from './reports';

/** The messages of SQLite, iOS, Android and the browser for a full disk. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

function describeCommonError(error: unknown): string | undefined {
  if (error instanceof ReferencedByJobsError) {
    const jobs = error.jobNames.length === 1 ? 'this job' : 'these jobs';
    return `Still in use by ${jobs}:\n\n${formatNameList(error.jobNames)}\n\nChange or delete ${jobs} first.`;
  }
  if (error instanceof RecordNotFoundError) return 'This record is no longer in Yardbook.';
  if (error instanceof DatabaseVersionError) {
    return 'Your records were saved by a newer version of Yardbook. Update the app to open them. They have not been changed.';
  }
  if (error instanceof FileTooLargeError)
    return `This file is too large. The limit is ${formatMegabytes(error.maxByteCount)}.`;
  if (error instanceof InsufficientStorageError) {
    return `There isn’t enough room on this phone. Free up ${formatMegabytes(error.requiredBytes - error.availableBytes)} and try again.`;
  }
  if (error instanceof ZodError) return error.issues[0]?.message;
  if (DISK_FULL_PATTERN.test(String(error))) {
    return 'This phone is out of storage. Free up some space and try again. Your saved records have not changed.';
  }
  return undefined;
}

/** The one mapping from a thrown error to a sentence in the user's words. */
export function describeError(error: unknown): string {
  return (
    describeBackupError(error) ??
    describeImportError(error) ??
    describePhotosError(error) ??
    describeOperationsError(error) ??
    describeInventoryError(error) ??
    describeReportsError(error) ??
    describeCommonError(error) ??
    'Something went wrong. If it keeps happening, close and reopen Yardbook.'
  );
}

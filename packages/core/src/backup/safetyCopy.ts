import type { CoreContext } from '../context';
import { OperationCancelledError } from '../errors';
import { assertFreeSpace } from '../files/freeSpace';
import type { Preferences } from '../preferences/schema';
import type { OperationOptions, ProgressReporter } from '../progress';
import { writeBackup, type CreatedBackup } from './createBackup';
import { SafetyCopyError } from './errors';
import type { BackupKind } from './storedBackups';
import { countRecords, sumRecordCounts } from './tableData';
import { estimateBackupBytes } from './writeManifest';

/** The options of an operation that replaces all data. */
export interface ReplacementOptions extends OperationOptions {
  /** Makes the operation irreversible. For a confirmed retry after a SafetyCopyError. */
  skipsSafetyCopy?: boolean;
}

function throwSafetyCopyError(cause: unknown): never {
  throw cause instanceof OperationCancelledError ? cause : new SafetyCopyError(cause);
}

export async function needsSafetyCopy(
  { database }: CoreContext,
  { skipsSafetyCopy }: ReplacementOptions,
): Promise<boolean> {
  return !skipsSafetyCopy && sumRecordCounts(await countRecords(database)) > 0;
}

/** Rejects with SafetyCopyError unless a safety copy fits in addition to `reservedBytes`. */
export async function assertSafetyCopySpace(
  context: CoreContext,
  reservedBytes: number,
): Promise<void> {
  const requiredBytes = reservedBytes + (await estimateBackupBytes(context));
  await assertFreeSpace(context.files, requiredBytes).catch(throwSafetyCopyError);
}

/** Backs up data that is about to be replaced. Any failure but cancellation is a SafetyCopyError. */
export function createSafetyCopy(
  context: CoreContext,
  kind: Exclude<BackupKind, 'manual'>,
  preferences: Preferences,
  reportProgress: ProgressReporter,
): Promise<CreatedBackup> {
  return writeBackup(context, kind, preferences, reportProgress).catch(throwSafetyCopyError);
}

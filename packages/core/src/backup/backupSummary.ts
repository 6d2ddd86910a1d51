import type { CoreContext } from '../context';
import { deleteReleasedFiles } from '../files/cleanup';
import type { FileStore } from '../files/fileStore';
import { assertFreeSpace } from '../files/freeSpace';
import { TEMPORARY_DIRECTORY } from '../files/paths';
import { createProgressReporter, type OperationOptions } from '../progress';
import { readBackup } from './backupReader';
import type { RecordCounts } from './tableData';

export interface BackupSummary {
  /** The FileStore path to pass to `restoreBackup`. */
  path: string;
  createdAt: string;
  recordCounts: RecordCounts;
  missingFileCount: number;
}

/** Reads only the manifest; `restoreBackup` validates the records and the files. */
export async function summarizeBackup(
  files: FileStore,
  path: string,
  options: OperationOptions = {},
): Promise<BackupSummary> {
  const { createdAt, recordCounts, missingFiles } = await readBackup(files, path, (reader) =>
    reader.readManifest(createProgressReporter(options)),
  );
  return { path, createdAt, recordCounts, missingFileCount: missingFiles.length };
}

/** Copies a picked file into temporary storage first, because a picker's URI may not be seekable. */
export async function summarizePickedBackup(
  context: CoreContext,
  { uri, byteCount }: { uri: string; byteCount: number | null },
  options: OperationOptions = {},
): Promise<BackupSummary> {
  await assertFreeSpace(context.files, byteCount ?? 0);
  const path = `${TEMPORARY_DIRECTORY}/${context.createId()}`;
  try {
    await context.files.copyExternalFile(uri, path);
    return await summarizeBackup(context.files, path, options);
  } catch (error) {
    await deleteReleasedFiles(context, [path]);
    throw error;
  }
}

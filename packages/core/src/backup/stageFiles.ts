import type { CoreContext } from '../context';
import { listReferencedPaths } from '../files/cleanup';
import { PDF_DIRECTORY, PHOTO_DIRECTORY } from '../files/paths';
import type { ProgressReporter } from '../progress';
import type { BackupReader } from './backupReader';
import type { Manifest } from './manifest';
import {
  calculateMd5IfReadable,
  findLargestFileBytes,
  processFiles,
  sumFileBytes,
} from './mediaFiles';
import type { BackupFile } from './schema';
import { sumRecordCounts } from './tableData';

/** A generous average for a row with its indexes, in the database and in its write-ahead log. */
const ESTIMATED_BYTES_PER_ROW = 1000;

export interface StagedFile extends BackupFile {
  stagingPath: string;
  /** No file of the current data has this path, so moving there cannot alter it. */
  targetPath: string;
}

/** Resolves to null when the device has the very same file already. */
async function chooseTargetPath(
  { files, createId }: CoreContext,
  { path, byteCount, md5 }: BackupFile,
): Promise<string | null> {
  const localByteCount = await files.getFileSize(path);
  if (localByteCount === null) return path;
  if (localByteCount === byteCount && (await calculateMd5IfReadable(files, path)) === md5)
    return null;
  // The local file is damaged, but it belongs to the current data until the restore commits.
  return path.startsWith(PDF_DIRECTORY)
    ? `${PDF_DIRECTORY}/${createId()}.pdf`
    : `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}

/** Lists the files that the device lacks, each with a staging path in `directory`. */
export async function listFilesToStage(
  context: CoreContext,
  manifest: Manifest,
  directory: string,
  reportProgress: ProgressReporter,
): Promise<StagedFile[]> {
  const referencedPaths = await listReferencedPaths(context.database);
  const stagedFiles: StagedFile[] = [];
  await processFiles(manifest.files, reportProgress, async (file) => {
    // An unreferenced file is never reused, because the startup cleanup may yet delete it.
    const targetPath = referencedPaths.has(file.path)
      ? await chooseTargetPath(context, file)
      : file.path;
    const stagingPath = `${directory}/${stagedFiles.length}`;
    if (targetPath !== null) stagedFiles.push({ ...file, stagingPath, targetPath });
  });
  return stagedFiles;
}

/** Returns the free space that a restore requires, without its safety copy. */
export function estimateRestoreBytes(manifest: Manifest, stagedFiles: StagedFile[]): number {
  return (
    sumFileBytes(stagedFiles) +
    findLargestFileBytes(manifest.files) +
    sumRecordCounts(manifest.recordCounts) * ESTIMATED_BYTES_PER_ROW
  );
}

/** Extracts and verifies every file of the backup, and keeps those in `stagedFiles`. */
export function stageFiles(
  reader: BackupReader,
  manifest: Manifest,
  stagedFiles: StagedFile[],
  verificationPath: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const stagingPaths = new Map(stagedFiles.map(({ path, stagingPath }) => [path, stagingPath]));
  return processFiles(manifest.files, reportProgress, (file, report) => {
    const stagingPath = stagingPaths.get(file.path);
    return stagingPath === undefined
      ? reader.verifyFile(file, verificationPath, report)
      : reader.extractFile(file, stagingPath, report);
  });
}

import type { CoreContext } from '../context';
import { listReferencedPaths } from '../files/cleanup';
import { assertFreeSpace } from '../files/freeSpace';
import { PDF_DIRECTORY, PHOTO_DIRECTORY } from '../files/paths';
import { scaleProgress, type ProgressReporter } from '../progress';
import type { BackupReader } from './backupReader';
import type { Manifest } from './manifest';
import { findLargestFileBytes, processFiles, sumFileBytes } from './mediaFiles';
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
  if (localByteCount === byteCount && (await files.calculateMd5(path)) === md5) return null;
  // The local file is damaged, but it belongs to the current data until the restore commits.
  return path.startsWith(PDF_DIRECTORY)
    ? `${PDF_DIRECTORY}/${createId()}.pdf`
    : `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}

/** Extracts and verifies every file, and keeps in `directory` those that the device lacks. */
export async function stageFiles(
  context: CoreContext,
  reader: BackupReader,
  manifest: Manifest,
  directory: string,
  reportProgress: ProgressReporter,
): Promise<StagedFile[]> {
  const referencedPaths = await listReferencedPaths(context.database);
  const stagedFiles = new Map<string, StagedFile>();
  await processFiles(manifest.files, scaleProgress(reportProgress, 0, 0.2), async (file) => {
    // An unreferenced file is never reused, because the launch's clean-up may yet delete it.
    const targetPath = referencedPaths.has(file.path)
      ? await chooseTargetPath(context, file)
      : file.path;
    const stagingPath = `${directory}/${stagedFiles.size}`;
    if (targetPath !== null) stagedFiles.set(file.path, { ...file, stagingPath, targetPath });
  });
  await assertFreeSpace(
    context.files,
    sumFileBytes([...stagedFiles.values()]) +
      findLargestFileBytes(manifest.files) +
      sumRecordCounts(manifest.recordCounts) * ESTIMATED_BYTES_PER_ROW,
  );

  const verificationPath = `${directory}/verification`;
  await processFiles(manifest.files, scaleProgress(reportProgress, 0.2, 1), (file, report) => {
    const stagedFile = stagedFiles.get(file.path);
    return stagedFile
      ? reader.extractFile(file, stagedFile.stagingPath, report)
      : reader.verifyFile(file, verificationPath, report);
  });
  return [...stagedFiles.values()];
}

import { writeArchive, type ArchiveWriter } from '../archive/archiveWriter';
import type { CoreContext } from '../context';
import type { FileStore } from '../files/fileStore';
import type { Preferences } from '../preferences/schema';
import {
  createProgressReporter,
  scaleProgress,
  type OperationOptions,
  type ProgressReporter,
} from '../progress';
import { readBackup } from './backupReader';
import { readCrcCache, writeCrcCache, type Crc32ByMd5 } from './crcCache';
import {
  BackupVerificationError,
  CorruptBackupError,
  NotABackupError,
  UnreadableFilesError,
} from './errors';
import { processFiles } from './mediaFiles';
import type { MissingFileOwner } from './missingFiles';
import { MANIFEST_NAME, type BackupFile } from './schema';
import { createBackupPath, type BackupKind } from './storedBackups';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { writeManifest } from './writeManifest';

export interface CreatedBackup {
  path: string;
  createdAt: string;
  missingFileOwners: MissingFileOwner[];
}

interface PendingBackup {
  manifestPath: string;
  archivePath: string;
  verificationPath: string;
  createdAt: Date;
  backupFiles: BackupFile[];
}

/** Resolves to the CRC-32 of each file in `backupFiles`. */
async function writeBackupArchive(
  files: FileStore,
  { manifestPath, archivePath, createdAt, backupFiles }: PendingBackup,
  reportProgress: ProgressReporter,
): Promise<Crc32ByMd5> {
  const cachedCrc32ByMd5 = await readCrcCache(files).catch((): Crc32ByMd5 => ({}));
  const crc32ByMd5: Crc32ByMd5 = {};
  const addEntries = async (archive: ArchiveWriter) => {
    await archive.addBytes(
      MANIFEST_NAME,
      await files.readBytes(manifestPath),
      scaleProgress(reportProgress, 0, 0.1),
    );
    await processFiles(
      backupFiles,
      scaleProgress(reportProgress, 0.1, 1),
      async ({ path, md5 }, report) => {
        crc32ByMd5[md5] = await archive.addFile(path, path, report, cachedCrc32ByMd5[md5]);
      },
    );
  };
  await writeArchive(files, archivePath, addEntries, createdAt);
  return crc32ByMd5;
}

/** Reads every entry back from storage, the way a restore will. */
async function verifyArchive(
  files: FileStore,
  { archivePath, verificationPath, backupFiles }: PendingBackup,
  reportProgress: ProgressReporter,
): Promise<void> {
  try {
    await readBackup(files, archivePath, async (reader) => {
      await reader.verifyManifest(scaleProgress(reportProgress, 0, 0.1));
      await processFiles(backupFiles, scaleProgress(reportProgress, 0.1, 1), (file, report) =>
        reader.verifyFile(file, verificationPath, report),
      );
    });
  } catch (cause) {
    if (cause instanceof CorruptBackupError || cause instanceof NotABackupError)
      throw new BackupVerificationError(`${archivePath} failed verification`, { cause });
    throw cause;
  }
}

/** Writes under a temporary name, verifies, then renames, so that every stored backup is whole. */
export function writeBackup(
  context: CoreContext,
  kind: BackupKind,
  preferences: Preferences,
  reportProgress: ProgressReporter,
): Promise<CreatedBackup> {
  const { files } = context;
  const createdAt = context.getNow();
  return runInTemporaryDirectory(context, async (directory) => {
    const manifestPath = `${directory}/${MANIFEST_NAME}`;
    const { backupFiles, unreadablePaths, missingFileOwners } = await writeManifest(
      context,
      manifestPath,
      { createdAt: createdAt.toISOString(), preferences },
      scaleProgress(reportProgress, 0, 0.1),
    );
    // The operation that follows a safety copy deletes the files, which may become readable again.
    if (kind !== 'manual' && unreadablePaths.length > 0)
      throw new UnreadableFilesError(unreadablePaths);
    const pendingBackup = {
      manifestPath,
      archivePath: `${directory}/archive`,
      verificationPath: `${directory}/verification`,
      createdAt,
      backupFiles,
    };
    const crc32ByMd5 = await writeBackupArchive(
      files,
      pendingBackup,
      scaleProgress(reportProgress, 0.1, 0.85),
    );
    await verifyArchive(files, pendingBackup, scaleProgress(reportProgress, 0.85, 1));
    // A failed cache write only makes the next backup slower.
    await Promise.allSettled([writeCrcCache(files, crc32ByMd5)]);
    const path = await createBackupPath(files, kind, createdAt);
    await files.moveFile(pendingBackup.archivePath, path);
    return { path, createdAt: createdAt.toISOString(), missingFileOwners };
  });
}

export function createBackup(
  context: CoreContext,
  preferences: Preferences,
  options: OperationOptions = {},
): Promise<CreatedBackup> {
  return writeBackup(context, 'manual', preferences, createProgressReporter(options));
}

import { encodeUtf8 } from '../archive/utf8';
import type { CoreContext } from '../context';
import type { Database } from '../database/tables';
import { listReferencedPaths } from '../files/cleanup';
import type { FileStore } from '../files/fileStore';
import { assertFreeSpace } from '../files/freeSpace';
import { PDF_DIRECTORY, PHOTO_DIRECTORY } from '../files/paths';
import { scaleProgress, type ProgressReporter } from '../progress';
import {
  calculateMd5IfReadable,
  findLargestFileBytes,
  processFiles,
  sumFileBytes,
} from './mediaFiles';
import { listMissingFileOwners, type MissingFileOwner } from './missingFiles';
import { FORMAT_VERSION, TABLE_KEYS, type BackupFile, type BackupHeader } from './schema';
import { countRecords, readTablePages, sumRecordCounts, TABLE_NAMES } from './tableData';

/** A generous average for a record's JSON, written once plain and once deflated. */
const ESTIMATED_BYTES_PER_RECORD = 600;

type AppendText = (text: string) => Promise<void>;

interface Snapshot {
  backupFiles: BackupFile[];
  /** Files that exist but cannot be read. The manifest lists them as missing. */
  unreadablePaths: string[];
  missingFileOwners: MissingFileOwner[];
}

async function listReferencedFiles(transaction: Database, files: FileStore) {
  const missingPaths = await listReferencedPaths(transaction);
  const presentFiles: Omit<BackupFile, 'md5'>[] = [];
  for (const directory of [PHOTO_DIRECTORY, PDF_DIRECTORY]) {
    for (const { name, byteCount } of await files.listFiles(directory)) {
      const path = `${directory}/${name}`;
      if (missingPaths.delete(path)) presentFiles.push({ path, byteCount });
    }
  }
  return { presentFiles, missingPaths };
}

function calculateRequiredBytes(mediaFiles: readonly { byteCount: number }[], recordCount: number) {
  // Verification extracts one file at a time.
  const verificationBytes = findLargestFileBytes(mediaFiles);
  return sumFileBytes(mediaFiles) + verificationBytes + recordCount * ESTIMATED_BYTES_PER_RECORD;
}

/** Returns the free space that a backup of the current data requires. */
export async function estimateBackupBytes({ database, files }: CoreContext): Promise<number> {
  const { presentFiles } = await listReferencedFiles(database, files);
  return calculateRequiredBytes(presentFiles, sumRecordCounts(await countRecords(database)));
}

/** Writes a page at a time and one record a line, so that memory does not grow with the tables. */
async function writeTables(
  transaction: Database,
  recordCount: number,
  appendText: AppendText,
  reportProgress: ProgressReporter,
): Promise<void> {
  let writtenCount = 0;
  for (const [index, tableName] of TABLE_NAMES.entries()) {
    await appendText(`${index === 0 ? '' : ','}\n"${TABLE_KEYS[tableName]}":[`);
    await readTablePages(transaction, tableName, async (records, offset) => {
      const lines = records.map((record) => JSON.stringify(record));
      await appendText(`${offset === 0 ? '' : ','}\n${lines.join(',\n')}`);
      writtenCount += records.length;
      await reportProgress(writtenCount / recordCount);
    });
    await appendText(']');
  }
}

async function writeSnapshot(
  transaction: Database,
  files: FileStore,
  fields: Pick<BackupHeader, 'createdAt' | 'preferences'>,
  appendText: AppendText,
  reportProgress: ProgressReporter,
): Promise<Snapshot> {
  const recordCount = sumRecordCounts(await countRecords(transaction));
  const { presentFiles, missingPaths } = await listReferencedFiles(transaction, files);
  await assertFreeSpace(files, calculateRequiredBytes(presentFiles, recordCount));

  const backupFiles: BackupFile[] = [];
  const unreadablePaths: string[] = [];
  await processFiles(presentFiles, scaleProgress(reportProgress, 0, 0.7), async (file) => {
    const md5 = await calculateMd5IfReadable(files, file.path);
    if (md5 === null) unreadablePaths.push(file.path);
    else backupFiles.push({ ...file, md5 });
  });
  const missingFiles = [...missingPaths, ...unreadablePaths];
  const header: BackupHeader = {
    formatVersion: FORMAT_VERSION,
    ...fields,
    files: backupFiles,
    missingFiles,
  };
  // The header's closing brace is dropped, so that `tables` can follow in the same object.
  await appendText(`${JSON.stringify(header).slice(0, -1)},\n"tables":{`);
  await writeTables(transaction, recordCount, appendText, scaleProgress(reportProgress, 0.7, 1));
  await appendText('\n}}\n');
  const missingFileOwners = await listMissingFileOwners(transaction, new Set(missingFiles));
  return { backupFiles, unreadablePaths, missingFileOwners };
}

/** Writes the manifest's JSON to `path` from one transaction, so that it is a consistent snapshot. */
export async function writeManifest(
  { database, files }: CoreContext,
  path: string,
  fields: Pick<BackupHeader, 'createdAt' | 'preferences'>,
  reportProgress: ProgressReporter,
): Promise<Snapshot> {
  const writer = await files.openWriter(path);
  const appendText = (text: string) => writer.appendBytes(encodeUtf8(text));
  try {
    return await database
      .transaction()
      .execute((transaction) =>
        writeSnapshot(transaction, files, fields, appendText, reportProgress),
      );
  } finally {
    await writer.close();
  }
}

import { writeArchive } from '../archive/archiveWriter';
import type { FileStore } from '../files/fileStore';
import { TEMPORARY_DIRECTORY } from '../files/paths';

/** Where expo-sqlite keeps a database and its write-ahead log, on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';
const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/Yardbook-records.zip`;

export function listDatabaseFiles(files: FileStore) {
  return files.listFiles(DATABASE_DIRECTORY);
}

/**
 * Copies the database files into a ZIP without opening them in SQLite, and resolves to its path.
 * No write to the database may run meanwhile.
 */
export async function archiveDatabaseFiles(files: FileStore): Promise<string> {
  await writeArchive(files, ARCHIVE_PATH, async (archive) => {
    for (const { name } of await listDatabaseFiles(files))
      await archive.addFile(name, `${DATABASE_DIRECTORY}/${name}`);
  });
  return ARCHIVE_PATH;
}

import { openArchive, type Archive } from '../archive/openArchive';
import type { CoreContext } from '../context';
import { FileTooLargeError } from '../errors';
import { deleteReleasedFiles } from '../files/cleanup';
import type { FileStore, PickedFile } from '../files/fileStore';
import { assertFreeSpace } from '../files/freeSpace';
import { TEMPORARY_DIRECTORY } from '../files/paths';
import { createProgressReporter, type OperationOptions } from '../progress';
import { ImportFileError } from './errors';
import { MAX_IMPORT_TEXT_BYTES } from './limits';
import { createPhotoIndex, type PhotoIndex } from './photoIndex';
import { listContentEntries, readArchiveTable } from './readers/archiveTable';
import { readTable } from './readers/readTable';
import type { SourceTable } from './sourceTable';

/** A picked file, kept open from the mapping step until the commit. */
export interface ImportSource {
  fileName: string;
  /** The app's copy of the file. */
  path: string;
  table: SourceTable;
  /** Null for a file that is not a ZIP. */
  archive: Archive | null;
  photoIndex: PhotoIndex;
  /** Whether each entry checked so far can be decoded, by entry name. */
  photoReadability: Map<string, boolean>;
  /** Deletes the app's copy of the file. Never rejects. */
  close: () => Promise<void>;
}

const TEXT_FILE_NAME = /\.(csv|tsv|txt|xml)$/i;

async function assertCopyable(files: FileStore, { name, byteCount }: PickedFile): Promise<void> {
  if (/\.mrrbak$/i.test(name)) throw new ImportFileError('backup');
  if (byteCount === null) return;
  if (TEXT_FILE_NAME.test(name) && byteCount > MAX_IMPORT_TEXT_BYTES)
    throw new FileTooLargeError(byteCount, MAX_IMPORT_TEXT_BYTES);
  await assertFreeSpace(files, byteCount);
}

/** Resolves to null for a ZIP file. */
async function readUnlessArchive(files: FileStore, path: string): Promise<Uint8Array | null> {
  const reader = await files.openReader(path);
  try {
    const [first, second, third = Infinity] = await reader.readRange(0, 3);
    // "PK" and a control character, which excludes a CSV whose first header is "PKP class".
    if (first === 0x50 && second === 0x4b && third <= 0x07) return null;
    if (reader.byteCount > MAX_IMPORT_TEXT_BYTES)
      throw new FileTooLargeError(reader.byteCount, MAX_IMPORT_TEXT_BYTES);
  } finally {
    await reader.close();
  }
  return files.readBytes(path);
}

/** Copies the file into app storage and reads its table. Leaves no file when it rejects. */
export async function openImportSource(
  context: CoreContext,
  pickedFile: PickedFile,
  options: OperationOptions = {},
): Promise<ImportSource> {
  const { files } = context;
  const reportProgress = createProgressReporter(options);
  await assertCopyable(files, pickedFile);
  const path = `${TEMPORARY_DIRECTORY}/${context.createId()}`;
  let archive: Archive | null = null;
  const close = async () => {
    await Promise.allSettled([archive?.close()]);
    await deleteReleasedFiles(context, [path]);
  };
  try {
    await files.copyExternalFile(pickedFile.uri, path);
    await reportProgress(0);
    const bytes = await readUnlessArchive(files, path);
    let table: SourceTable;
    if (bytes) {
      table = await readTable(bytes, reportProgress);
    } else {
      archive = await openArchive(files, path);
      table = await readArchiveTable(archive, reportProgress);
    }
    const photoIndex = createPhotoIndex(archive ? listContentEntries(archive) : []);
    const fileName = pickedFile.name;
    return { fileName, path, table, archive, photoIndex, photoReadability: new Map(), close };
  } catch (error) {
    await close();
    throw error;
  }
}

import { splitIntoChunks } from '@yardbook/core/arrays';
import type { FileEntry, FileReader, FileStore, FileWriter } from '@yardbook/core/files/fileStore';
import { runAsync, yieldToEventLoop } from '@yardbook/core/promises';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Writes and size queries block the JavaScript thread, so they run in chunks of these sizes.
const WRITE_CHUNK_BYTES = 1024 * 1024;
const LIST_CHUNK_FILE_COUNT = 200;

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareTarget(path: string): File {
  const target = resolveFile(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
}

/** Moves a file that a native module wrote to the evictable cache into app storage. */
export async function moveIntoStorage(sourceUri: string, targetPath: string): Promise<void> {
  await new File(sourceUri).move(prepareTarget(targetPath), { overwrite: true });
}

async function copyIntoStorage(sourceUri: string, targetPath: string): Promise<void> {
  await new File(sourceUri).copy(prepareTarget(targetPath), { overwrite: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listNames(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  // `info()` returns plain names; `list()` would construct every File in one blocking call.
  return directory.exists ? (directory.info().files ?? []) : [];
}

async function listFiles(directoryPath: string): Promise<FileEntry[]> {
  const directory = new Directory(Paths.document, directoryPath);
  const entries: FileEntry[] = [];
  const nameChunks = splitIntoChunks(listNames(directoryPath), LIST_CHUNK_FILE_COUNT);
  for (const [chunkIndex, names] of nameChunks.entries()) {
    if (chunkIndex > 0) await yieldToEventLoop();
    for (const name of names) {
      const file = new File(directory, name);
      // `File.exists` is false for a subdirectory.
      if (file.exists) entries.push({ name, byteCount: file.size });
    }
  }
  return entries;
}

function openReader(path: string): FileReader {
  const file = resolveFile(path);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    readRange: (offset, length) =>
      runAsync(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => runAsync(() => handle.close()),
  };
}

function openWriter(path: string): FileWriter {
  const file = resolveFile(path);
  // iOS opens only an existing file.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.Truncate);
  return {
    async appendBytes(bytes) {
      for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
        if (offset > 0) await yieldToEventLoop();
        handle.writeBytes(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES));
      }
    },
    close: () => runAsync(() => handle.close()),
  };
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const writer = openWriter(path);
  try {
    await writer.appendBytes(bytes);
  } finally {
    await writer.close();
  }
}

function calculateMd5(path: string): string {
  // The native getter returns null for every read error.
  const { md5 } = resolveFile(path);
  if (md5 === null) throw new Error(`Cannot read ${path} to calculate its MD5`);
  return md5;
}

export const fileStore: FileStore = {
  resolveUri: (path) => resolveFile(path).uri,
  getFileSize: (path) =>
    runAsync(() => {
      const file = resolveFile(path);
      return file.exists ? file.size : null;
    }),
  listFiles,
  listNames: (directory) => runAsync(() => listNames(directory)),
  readBytes: async (path) => resolveFile(path).bytes(),
  writeBytes,
  openReader: (path) => runAsync(() => openReader(path)),
  openWriter: (path) => runAsync(() => openWriter(path)),
  copyFile: (sourcePath, targetPath) => copyIntoStorage(resolveFile(sourcePath).uri, targetPath),
  moveFile: (sourcePath, targetPath) => moveIntoStorage(resolveFile(sourcePath).uri, targetPath),
  copyExternalFile: copyIntoStorage,
  deleteFile: (path) => runAsync(() => deleteIfPresent(resolveFile(path))),
  deleteDirectory: (path) => runAsync(() => deleteIfPresent(new Directory(Paths.document, path))),
  calculateMd5: (path) => runAsync(() => calculateMd5(path)),
  getAvailableBytes: () => runAsync(() => Paths.availableDiskSpace),
};

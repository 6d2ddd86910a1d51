import type { FileEntry, FileStore } from '@yardbook/core/files/fileStore';
import SparkMD5 from 'spark-md5';

/** Also the URL prefix that public/fileServiceWorker.js serves. */
const DOCUMENT_DIRECTORY = 'documents';

/** Resolves once the URLs from `resolveUri` can be fetched. */
export async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  // A first visit and a hard reload both leave the page uncontrolled until the worker claims it.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claimClients');
  });
}

async function openDirectory(path: string, create: boolean) {
  let directory = await navigator.storage.getDirectory();
  for (const name of [DOCUMENT_DIRECTORY, ...path.split('/').filter(Boolean)])
    directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

function splitPath(path: string) {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { parentPath: path.slice(0, nameIndex), name: path.slice(nameIndex) };
}

async function openFileHandle(path: string, create: boolean) {
  const { parentPath, name } = splitPath(path);
  return (await openDirectory(parentPath, create)).getFileHandle(name, { create });
}

export async function readFile(path: string): Promise<File> {
  return (await openFileHandle(path, false)).getFile();
}

async function openWritableStream(path: string) {
  return (await openFileHandle(path, true)).createWritable();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  const stream = await openWritableStream(path);
  await stream.write(content);
  await stream.close();
}

/** Resolves to null when `operation` rejects because a file or directory does not exist. */
async function catchNotFound<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

async function removeEntry(path: string): Promise<void> {
  const { parentPath, name } = splitPath(path);
  const directory = await catchNotFound(openDirectory(parentPath, false));
  if (directory) await catchNotFound(directory.removeEntry(name, { recursive: true }));
}

async function listFiles(path: string): Promise<FileEntry[]> {
  const directory = await catchNotFound(openDirectory(path, false));
  const entries: FileEntry[] = [];
  for await (const handle of directory?.values() ?? []) {
    if (handle instanceof FileSystemFileHandle)
      entries.push({ name: handle.name, byteCount: (await handle.getFile()).size });
  }
  return entries;
}

async function listNames(path: string): Promise<string[]> {
  const directory = await catchNotFound(openDirectory(path, false));
  const names: string[] = [];
  for await (const name of directory?.keys() ?? []) names.push(name);
  return names;
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await writeFile(targetPath, await readFile(sourcePath));
}

/** App storage in the origin private file system. */
export const browserFileStore: FileStore = {
  resolveUri: (path) =>
    `${location.origin}/${DOCUMENT_DIRECTORY}/${path.split('/').map(encodeURIComponent).join('/')}`,
  getFileSize: async (path) => (await catchNotFound(readFile(path)))?.size ?? null,
  listFiles,
  listNames,
  readBytes: async (path) => readBlobBytes(await readFile(path)),
  writeBytes: (path, bytes) => writeFile(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  async openReader(path) {
    const file = await readFile(path);
    return {
      byteCount: file.size,
      readRange: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
      close: () => Promise.resolve(),
    };
  },
  async openWriter(path) {
    const stream = await openWritableStream(path);
    return {
      appendBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  copyFile,
  async moveFile(sourcePath, targetPath) {
    await copyFile(sourcePath, targetPath);
    await removeEntry(sourcePath);
  },
  async copyExternalFile(sourceUri, targetPath) {
    const response = await fetch(sourceUri);
    await writeFile(targetPath, await response.blob());
  },
  deleteFile: removeEntry,
  deleteDirectory: removeEntry,
  calculateMd5: async (path) =>
    SparkMD5.ArrayBuffer.hash(await (await readFile(path)).arrayBuffer()),
  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

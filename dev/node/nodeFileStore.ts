import type { FileStore } from '@yardbook/core/files/fileStore';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function prepareTarget(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    resolveUri: (path) => pathToFileURL(resolvePath(path)).href,
    getFileSize: async (path) =>
      existsSync(resolvePath(path)) ? (await fs.stat(resolvePath(path))).size : null,
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = await fs.readdir(resolvePath(directory), { withFileTypes: true });
      return Promise.all(
        entries
          .filter((entry) => entry.isFile())
          .map(async ({ name }) => ({
            name,
            byteCount: (await fs.stat(resolvePath(join(directory, name)))).size,
          })),
      );
    },
    listNames: async (directory) =>
      existsSync(resolvePath(directory)) ? fs.readdir(resolvePath(directory)) : [],
    async readBytes(path) {
      const buffer = await fs.readFile(resolvePath(path));
      return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
    },
    writeBytes: async (path, bytes) => fs.writeFile(await prepareTarget(path), bytes),
    async openReader(path) {
      const handle = await fs.open(resolvePath(path), 'r');
      return {
        byteCount: (await handle.stat()).size,
        async readRange(offset, length) {
          const bytes = new Uint8Array(length);
          const { bytesRead } = await handle.read(bytes, 0, length, offset);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await fs.open(await prepareTarget(path), 'w');
      return { appendBytes: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareTarget(targetPath)),
    moveFile: async (sourcePath, targetPath) =>
      fs.rename(resolvePath(sourcePath), await prepareTarget(targetPath)),
    copyExternalFile: async (sourceUri, targetPath) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareTarget(targetPath)),
    deleteFile: (path) => fs.rm(resolvePath(path), { force: true }),
    deleteDirectory: (directory) => fs.rm(resolvePath(directory), { recursive: true, force: true }),
    async calculateMd5(path) {
      const hash = createHash('md5');
      await pipeline(createReadStream(resolvePath(path)), hash);
      return hash.digest('hex');
    },
    async getAvailableBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}

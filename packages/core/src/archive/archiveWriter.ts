import { FileTooLargeError } from '../errors';
import { deleteReleasedFiles } from '../files/cleanup';
import type { FileStore } from '../files/fileStore';
import { MAX_MEDIA_FILE_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';
import { ignoreProgress, streamRange, type RangeReader } from './byteRanges';
import { deflateBytes } from './compression';
import { updateCrc32 } from './crc32';
import { encodeDirectory, encodeLocalHeader } from './encodeRecords';
import { TooManyEntriesError } from './errors';
import { MAX_ARCHIVE_ENTRY_COUNT, METHOD_STORE, type ArchiveEntry } from './zipFormat';

/** Await each call before the next. End with `finish`, or with `abort` after any error. */
interface ArchiveWriter {
  /** Adds a deflated entry. */
  addBytes(name: string, bytes: Uint8Array, reportProgress?: ProgressReporter): Promise<void>;
  /** Adds a FileStore file uncompressed, in chunks. Photos and PDFs are compressed already. */
  addFile(name: string, sourcePath: string, reportProgress?: ProgressReporter): Promise<void>;
  /** Writes the directory, as ZIP64 past 4 GiB or 65,534 entries, and closes the file. */
  finish(): Promise<void>;
  /** Closes and deletes the incomplete file. Never rejects. */
  abort(): Promise<void>;
}

async function calculateCrc32(reader: RangeReader, reportProgress: ProgressReporter) {
  let crc32 = 0;
  let readByteCount = 0;
  await streamRange(reader, { offset: 0, length: reader.byteCount }, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
    readByteCount += chunk.length;
    return reportProgress(readByteCount / reader.byteCount);
  });
  return crc32;
}

export async function createArchiveWriter(
  files: FileStore,
  path: string,
  modifiedAt = new Date(),
): Promise<ArchiveWriter> {
  const writer = await files.openWriter(path);
  const entries: ArchiveEntry[] = [];
  let offset = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await writer.appendBytes(bytes);
    offset += bytes.length;
  }

  async function startEntry(fields: Omit<ArchiveEntry, 'localHeaderOffset'>): Promise<void> {
    if (entries.length === MAX_ARCHIVE_ENTRY_COUNT)
      throw new TooManyEntriesError(entries.length + 1, MAX_ARCHIVE_ENTRY_COUNT);
    const entry = { ...fields, localHeaderOffset: offset };
    entries.push(entry);
    await appendBytes(encodeLocalHeader(entry, modifiedAt));
  }

  return {
    async addBytes(name, bytes, reportProgress = ignoreProgress) {
      const { entry, data } = await deflateBytes(bytes, reportProgress);
      await startEntry({ ...entry, name });
      await appendBytes(data);
    },
    async addFile(name, sourcePath, reportProgress = ignoreProgress) {
      const reader = await files.openReader(sourcePath);
      try {
        const { byteCount } = reader;
        if (byteCount > MAX_MEDIA_FILE_BYTES)
          throw new FileTooLargeError(byteCount, MAX_MEDIA_FILE_BYTES);
        // The CRC precedes the data, and a FileWriter cannot seek, so the file is read twice.
        await startEntry({
          name,
          byteCount,
          compressedByteCount: byteCount,
          compressionMethod: METHOD_STORE,
          crc32: await calculateCrc32(reader, reportProgress),
          isEncrypted: false,
        });
        await streamRange(reader, { offset: 0, length: byteCount }, appendBytes);
      } finally {
        await reader.close();
      }
    },
    async finish() {
      await appendBytes(encodeDirectory(entries, offset, modifiedAt));
      await writer.close();
    },
    async abort() {
      await Promise.allSettled([writer.close()]);
      await deleteReleasedFiles({ files }, [path]);
    },
  };
}

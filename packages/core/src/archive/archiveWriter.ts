import { checkMediaSize } from '../files/checkMediaSize';
import { deleteReleasedFiles } from '../files/cleanup';
import type { FileStore } from '../files/fileStore';
import { scaleProgress, type ProgressReporter } from '../progress';
import { ignoreProgress, streamRange, type ChunkConsumer, type RangeReader } from './byteRanges';
import { deflateBytes } from './compression';
import { updateCrc32 } from './crc32';
import { encodeDirectory, encodeLocalHeader } from './encodeRecords';
import { TooManyEntriesError } from './errors';
import { MAX_ARCHIVE_ENTRY_COUNT, METHOD_STORE, type ArchiveEntry } from './zipFormat';

/** Await each call before the next. */
export interface ArchiveWriter {
  /** Adds a deflated entry. */
  addBytes(name: string, bytes: Uint8Array, reportProgress?: ProgressReporter): Promise<void>;
  /**
   * Adds a FileStore file uncompressed, in chunks: photos and PDFs are compressed already. Resolves
   * to its CRC-32, which is calculated unless `knownCrc32` is given.
   */
  addFile(
    name: string,
    sourcePath: string,
    reportProgress?: ProgressReporter,
    knownCrc32?: number,
  ): Promise<number>;
}

function streamFile(
  reader: RangeReader,
  reportProgress: ProgressReporter,
  consumeChunk: ChunkConsumer,
) {
  let readByteCount = 0;
  return streamRange(reader, { offset: 0, length: reader.byteCount }, async (chunk) => {
    await consumeChunk(chunk);
    readByteCount += chunk.length;
    await reportProgress(readByteCount / reader.byteCount);
  });
}

async function calculateCrc32(reader: RangeReader, reportProgress: ProgressReporter) {
  let crc32 = 0;
  await streamFile(reader, reportProgress, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
  });
  return crc32;
}

/**
 * Writes the entries that `addEntries` adds, as ZIP64 past 4 GiB or 65,534 entries. Leaves no file
 * when it rejects.
 */
export async function writeArchive(
  files: FileStore,
  path: string,
  addEntries: (archive: ArchiveWriter) => Promise<unknown>,
  modifiedAt = new Date(),
): Promise<void> {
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

  const archive: ArchiveWriter = {
    async addBytes(name, bytes, reportProgress = ignoreProgress) {
      const { entry, data } = await deflateBytes(bytes, reportProgress);
      await startEntry({ ...entry, name });
      await appendBytes(data);
    },
    async addFile(name, sourcePath, reportProgress = ignoreProgress, knownCrc32) {
      const reader = await files.openReader(sourcePath);
      try {
        const { byteCount } = reader;
        checkMediaSize(byteCount);
        // The CRC precedes the data, and a FileWriter cannot seek, so the file is read twice.
        const crc32 =
          knownCrc32 ?? (await calculateCrc32(reader, scaleProgress(reportProgress, 0, 0.8)));
        await startEntry({
          name,
          byteCount,
          compressedByteCount: byteCount,
          compressionMethod: METHOD_STORE,
          crc32,
          isEncrypted: false,
        });
        await streamFile(reader, scaleProgress(reportProgress, 0.8, 1), appendBytes);
        return crc32;
      } finally {
        await reader.close();
      }
    },
  };

  try {
    await addEntries(archive);
    await appendBytes(encodeDirectory(entries, offset, modifiedAt));
    await writer.close();
  } catch (error) {
    await Promise.allSettled([writer.close()]);
    await deleteReleasedFiles({ files }, [path]);
    throw error;
  }
}

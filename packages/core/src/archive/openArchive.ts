import { FileTooLargeError } from '../errors';
import { deleteReleasedFiles } from '../files/cleanup';
import type { FileStore } from '../files/fileStore';
import type { ProgressReporter } from '../progress';
import {
  concatenateBytes,
  ignoreProgress,
  streamRange,
  type ChunkConsumer,
  type RangeReader,
} from './byteRanges';
import { inflateEntry } from './compression';
import { updateCrc32 } from './crc32';
import { CorruptArchiveError, UnsupportedArchiveError } from './errors';
import { locateEntryData, readDirectory } from './readDirectory';
import { METHOD_DEFLATE, METHOD_STORE, type ArchiveEntry } from './zipFormat';

/** Deflate enlarges incompressible data by far less than this. Bounds the memory of a false size. */
const MAX_DEFLATE_EXPANSION = { factor: 1.2, byteCount: 1024 };

interface ReadOptions {
  /** An entry that declares more is rejected with FileTooLargeError before it is read. */
  maxByteCount: number;
  reportProgress?: ProgressReporter;
}

interface ExtractOptions extends ReadOptions {
  /** Replaces the CRC check with the FileStore's native checksum, which is much faster. */
  expectedMd5?: string;
}

/** Each read checks the entry's size and checksum, and throws an ArchiveError on a mismatch. */
export interface Archive {
  entries: readonly ArchiveEntry[];
  readEntry(entry: ArchiveEntry, options: ReadOptions): Promise<Uint8Array>;
  /** The checksum is known only at the end, so trust no chunk until this resolves. */
  streamEntry(
    entry: ArchiveEntry,
    options: ReadOptions,
    consumeChunk: ChunkConsumer,
  ): Promise<void>;
  /** Leaves no file at `targetPath` when it rejects. */
  extractEntry(entry: ArchiveEntry, targetPath: string, options: ExtractOptions): Promise<void>;
  close(): Promise<void>;
}

function assertReadable(entry: ArchiveEntry, maxByteCount: number): void {
  const { name, byteCount, compressedByteCount, compressionMethod } = entry;
  if (entry.isEncrypted) throw new UnsupportedArchiveError('encryption');
  if (compressionMethod !== METHOD_STORE && compressionMethod !== METHOD_DEFLATE)
    throw new UnsupportedArchiveError('compressionMethod');
  if (byteCount > maxByteCount) throw new FileTooLargeError(byteCount, maxByteCount);
  if (
    compressedByteCount >
    byteCount * MAX_DEFLATE_EXPANSION.factor + MAX_DEFLATE_EXPANSION.byteCount
  )
    throw new CorruptArchiveError(
      `${name} declares ${compressedByteCount} compressed bytes for ${byteCount} bytes`,
    );
}

/** Stops at the first chunk that exceeds the declared size. */
async function streamEntry(
  reader: RangeReader,
  entry: ArchiveEntry,
  { maxByteCount, reportProgress = ignoreProgress }: ReadOptions,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  assertReadable(entry, maxByteCount);
  const dataRange = await locateEntryData(reader, entry);
  let byteCount = 0;
  const createSizeError = () =>
    new CorruptArchiveError(
      `Size mismatch in ${entry.name}: expected ${entry.byteCount}, got ${byteCount}`,
    );
  const consumeWithinSize = async (chunk: Uint8Array) => {
    if (chunk.length === 0) return;
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw createSizeError();
    await consumeChunk(chunk);
    await reportProgress(byteCount / entry.byteCount);
  };
  if (entry.compressionMethod === METHOD_STORE)
    await streamRange(reader, dataRange, consumeWithinSize);
  else await inflateEntry(reader, entry, dataRange, consumeWithinSize);
  if (byteCount !== entry.byteCount) throw createSizeError();
}

function assertChecksum<T extends string | number>(entry: ArchiveEntry, expected: T, actual: T) {
  if (actual !== expected)
    throw new CorruptArchiveError(
      `Checksum mismatch in ${entry.name}: expected ${expected}, got ${actual}`,
    );
}

const streamEntryWithCrc: typeof streamEntry = async (reader, entry, options, consumeChunk) => {
  let crc32 = 0;
  await streamEntry(reader, entry, options, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
    return consumeChunk(chunk);
  });
  assertChecksum(entry, entry.crc32, crc32);
};

async function extractEntry(
  files: FileStore,
  reader: RangeReader,
  entry: ArchiveEntry,
  targetPath: string,
  { expectedMd5, ...options }: ExtractOptions,
): Promise<void> {
  const streamChunks = expectedMd5 === undefined ? streamEntryWithCrc : streamEntry;
  try {
    const writer = await files.openWriter(targetPath);
    try {
      await streamChunks(reader, entry, options, (chunk) => writer.appendBytes(chunk));
    } finally {
      await writer.close();
    }
    if (expectedMd5 !== undefined)
      assertChecksum(entry, expectedMd5, await files.calculateMd5(targetPath));
  } catch (error) {
    await deleteReleasedFiles({ files }, [targetPath]);
    throw error;
  }
}

/** Opens a ZIP file by random access. Memory use is bounded by one entry, not by the archive. */
export async function openArchive(files: FileStore, path: string): Promise<Archive> {
  const reader = await files.openReader(path);
  const entries = await readDirectory(reader).catch(async (error: unknown) => {
    await reader.close();
    throw error;
  });
  return {
    entries,
    async readEntry(entry, options) {
      const chunks: Uint8Array[] = [];
      await streamEntryWithCrc(reader, entry, options, (chunk) => void chunks.push(chunk));
      return concatenateBytes(chunks);
    },
    streamEntry: (entry, options, consumeChunk) =>
      streamEntryWithCrc(reader, entry, options, consumeChunk),
    extractEntry: (entry, targetPath, options) =>
      extractEntry(files, reader, entry, targetPath, options),
    close: () => reader.close(),
  };
}

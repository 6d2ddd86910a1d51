import type JSZip from 'jszip';
import type { ProgressReporter } from '../progress';
import {
  concatenateBytes,
  readExactRange,
  streamRange,
  type ByteRange,
  type ChunkConsumer,
  type RangeReader,
} from './byteRanges';
import { DOS_EPOCH, encodeDirectory, encodeLocalHeader } from './encodeRecords';
import { CorruptArchiveError } from './errors';
import { locateEntryData, readDirectory } from './readDirectory';
import type { ArchiveEntry } from './zipFormat';

// jszip holds a whole archive in memory, so it only ever gets an archive with a single entry.

const SINGLE_ENTRY_NAME = 'entry';

/** The fastest level. Higher ones take several times as long in an interpreter. */
const DEFLATE_LEVEL = 1;

type ByteStream = JSZip.JSZipStreamHelper<Uint8Array>;

/** jszip documents this method but omits it from its type declarations. */
interface StreamableFile extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): ByteStream;
}

async function createJsZip(): Promise<JSZip> {
  const { default: JSZipClass } = await import('jszip');
  return new JSZipClass();
}

/** Pauses jszip until each chunk is consumed, and leaves it paused when `consumeChunk` throws. */
function consumeStream(
  stream: ByteStream,
  consumeChunk: (chunk: Uint8Array, fraction: number) => Promise<void> | void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let lastConsumption = Promise.resolve();
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        // One input block can produce several chunks before the pause takes effect.
        const consumption = lastConsumption.then(() => consumeChunk(chunk, percent / 100));
        lastConsumption = consumption;
        consumption.then(() => {
          if (consumption === lastConsumption) stream.resume();
        }, reject);
      })
      .on('error', (cause) => {
        const error = new CorruptArchiveError(`jszip failed: ${cause.message}`, { cause });
        lastConsumption.then(() => reject(error), reject);
      })
      .on('end', () => void lastConsumption.then(resolve, reject))
      .resume();
  });
}

async function readAsSingleEntryArchive(
  reader: RangeReader,
  entry: ArchiveEntry,
  dataRange: ByteRange,
): Promise<Uint8Array> {
  const singleEntry = { ...entry, name: SINGLE_ENTRY_NAME, localHeaderOffset: 0 };
  const header = encodeLocalHeader(singleEntry, DOS_EPOCH);
  const directoryOffset = header.length + dataRange.length;
  const directory = encodeDirectory([singleEntry], directoryOffset, DOS_EPOCH);

  const archiveBytes = new Uint8Array(directoryOffset + directory.length);
  let offset = 0;
  const appendChunk = (chunk: Uint8Array) => {
    archiveBytes.set(chunk, offset);
    offset += chunk.length;
  };
  appendChunk(header);
  await streamRange(reader, dataRange, appendChunk);
  appendChunk(directory);
  return archiveBytes;
}

/**
 * The caller checks size and CRC on the chunks. jszip's own `checkCRC32` would first inflate the
 * whole entry, whatever size it declares, with no way to cancel.
 */
export async function inflateEntry(
  reader: RangeReader,
  entry: ArchiveEntry,
  dataRange: ByteRange,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  const zip = await createJsZip();
  await zip.loadAsync(await readAsSingleEntryArchive(reader, entry, dataRange));
  const file = zip.file(SINGLE_ENTRY_NAME) as StreamableFile;
  await consumeStream(file.internalStream('uint8array'), consumeChunk);
}

/** Returns the entry that jszip built from `bytes`, and its compressed data. */
export async function deflateBytes(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<{ entry: ArchiveEntry; data: Uint8Array }> {
  const zip = await createJsZip();
  const stream = zip.file(SINGLE_ENTRY_NAME, bytes).generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: DEFLATE_LEVEL },
    // Emits chunks while compressing, so that the UI can run between them.
    streamFiles: true,
  });
  const chunks: Uint8Array[] = [];
  await consumeStream(stream, (chunk, fraction) => {
    chunks.push(chunk);
    return reportProgress(fraction);
  });

  const archiveBytes = concatenateBytes(chunks);
  const reader: RangeReader = {
    byteCount: archiveBytes.length,
    readRange: (offset, length) => Promise.resolve(archiveBytes.subarray(offset, offset + length)),
  };
  const [entry] = await readDirectory(reader);
  if (!entry) throw new CorruptArchiveError('jszip generated an archive without an entry');
  return { entry, data: await readExactRange(reader, await locateEntryData(reader, entry)) };
}

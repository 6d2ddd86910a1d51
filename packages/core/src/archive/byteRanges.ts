import type { FileReader } from '../files/fileStore';
import type { ProgressReporter } from '../progress';
import { CorruptArchiveError } from './errors';

export type RangeReader = Pick<FileReader, 'byteCount' | 'readRange'>;
export type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;

export interface ByteRange {
  offset: number;
  length: number;
}

/** Small enough that an interpreted CRC of one chunk does not block the UI. */
const CHUNK_LENGTH = 1024 * 1024;

export const ignoreProgress: ProgressReporter = () => Promise.resolve();

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function assertRangeInFile(reader: RangeReader, { offset, length }: ByteRange): void {
  if (offset < 0 || offset + length > reader.byteCount)
    throw new CorruptArchiveError(
      `Range of ${length} bytes at offset ${offset} exceeds the file size ${reader.byteCount}`,
    );
}

export async function readExactRange(reader: RangeReader, range: ByteRange): Promise<Uint8Array> {
  assertRangeInFile(reader, range);
  const bytes = await reader.readRange(range.offset, range.length);
  if (bytes.length !== range.length)
    throw new CorruptArchiveError(
      `Read ${bytes.length} of ${range.length} bytes at offset ${range.offset}`,
    );
  return bytes;
}

export async function streamRange(
  reader: RangeReader,
  { offset, length }: ByteRange,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  for (let start = 0; start < length; start += CHUNK_LENGTH) {
    const chunkRange = { offset: offset + start, length: Math.min(CHUNK_LENGTH, length - start) };
    await consumeChunk(await readExactRange(reader, chunkRange));
  }
}

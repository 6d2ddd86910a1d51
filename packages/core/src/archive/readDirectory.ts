import {
  assertRangeInFile,
  createDataView,
  getUint64,
  readExactRange,
  type ByteRange,
  type RangeReader,
} from './byteRanges';
import { decodeEntryName } from './entryNames';
import {
  CorruptArchiveError,
  NotAnArchiveError,
  TooManyEntriesError,
  UnsupportedArchiveError,
} from './errors';
import {
  FLAG_ENCRYPTED,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_LENGTHS,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
  type ArchiveEntry,
} from './zipFormat';

const UNICODE_PATH_EXTRA_FIELD_ID = 0x7075;

/** Over 300 bytes for each entry of the largest archive. Bounds the memory of a false size. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

interface DirectoryLocation extends ByteRange {
  entryCount: number;
  diskNumber: number;
}

async function readRecord(
  reader: RangeReader,
  recordName: keyof typeof SIGNATURES,
  offset: number,
) {
  const length = RECORD_LENGTHS[recordName];
  const view = createDataView(await readExactRange(reader, { offset, length }));
  if (view.getUint32(0, true) !== SIGNATURES[recordName])
    throw new CorruptArchiveError(`No ${recordName} signature at offset ${offset}`);
  return view;
}

async function startsWithLocalHeader(reader: RangeReader): Promise<boolean> {
  const bytes = await reader.readRange(0, 4);
  return bytes.length === 4 && createDataView(bytes).getUint32(0, true) === SIGNATURES.localHeader;
}

/** Reads the ZIP64 end of central directory record (4.3.14). */
async function readZip64Location(reader: RangeReader, offset: number): Promise<DirectoryLocation> {
  const record = await readRecord(reader, 'zip64EndRecord', offset);
  return {
    diskNumber: record.getUint32(16, true),
    entryCount: getUint64(record, 32),
    length: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

/** Searches backward for the end record (4.3.16), which a comment of up to 64 KiB can follow. */
async function locateDirectory(reader: RangeReader): Promise<DirectoryLocation> {
  const maxTailLength = RECORD_LENGTHS.zip64Locator + RECORD_LENGTHS.endRecord + MAX_UINT16;
  const length = Math.min(reader.byteCount, maxTailLength);
  const tail = createDataView(
    await readExactRange(reader, { offset: reader.byteCount - length, length }),
  );
  for (let start = length - RECORD_LENGTHS.endRecord; start >= 0; start--) {
    if (tail.getUint32(start, true) !== SIGNATURES.endRecord) continue;
    const locatorStart = start - RECORD_LENGTHS.zip64Locator;
    if (locatorStart >= 0 && tail.getUint32(locatorStart, true) === SIGNATURES.zip64Locator)
      return readZip64Location(reader, getUint64(tail, locatorStart + 8));
    return {
      diskNumber: tail.getUint16(start + 4, true),
      entryCount: tail.getUint16(start + 10, true),
      length: tail.getUint32(start + 12, true),
      offset: tail.getUint32(start + 16, true),
    };
  }
  if (await startsWithLocalHeader(reader))
    throw new CorruptArchiveError('No end of central directory record; the file is truncated');
  throw new NotAnArchiveError();
}

function findExtraField(extraBytes: Uint8Array, fieldId: number): Uint8Array | undefined {
  const view = createDataView(extraBytes);
  for (let start = 0; start + 4 <= extraBytes.length;) {
    const end = start + 4 + view.getUint16(start + 2, true);
    if (view.getUint16(start, true) === fieldId) return extraBytes.subarray(start + 4, end);
    start = end;
  }
  return undefined;
}

/** The ZIP64 field (4.5.3) holds, in order, only the values whose 32-bit field is at its maximum. */
function createZip64Resolver(extraBytes: Uint8Array): (value: number) => number {
  let fieldOffset = 0;
  return (value) => {
    if (value !== MAX_UINT32) return value;
    const field = findExtraField(extraBytes, ZIP64_EXTRA_FIELD_ID);
    if (!field || fieldOffset + 8 > field.length)
      throw new CorruptArchiveError(`ZIP64 extra field has no value at offset ${fieldOffset}`);
    fieldOffset += 8;
    return getUint64(createDataView(field), fieldOffset - 8);
  };
}

/** Parses the central directory header (4.3.12) at the start of `bytes`. */
function parseCentralHeader(bytes: Uint8Array): { entry: ArchiveEntry; headerLength: number } {
  const view = createDataView(bytes);
  const nameStart = RECORD_LENGTHS.centralHeader;
  if (bytes.length < nameStart || view.getUint32(0, true) !== SIGNATURES.centralHeader)
    throw new CorruptArchiveError(`No central header ${bytes.length} bytes before directory end`);
  const extraStart = nameStart + view.getUint16(28, true);
  const commentStart = extraStart + view.getUint16(30, true);
  const extraBytes = bytes.subarray(extraStart, commentStart);
  const flags = view.getUint16(8, true);
  const resolveZip64Value = createZip64Resolver(extraBytes);
  const entry = {
    name: decodeEntryName({
      nameBytes: bytes.subarray(nameStart, extraStart),
      flags,
      hostSystem: view.getUint8(5),
      unicodePathField: findExtraField(extraBytes, UNICODE_PATH_EXTRA_FIELD_ID),
    }),
    compressionMethod: view.getUint16(10, true),
    crc32: view.getUint32(16, true),
    isEncrypted: (flags & FLAG_ENCRYPTED) !== 0,
    byteCount: resolveZip64Value(view.getUint32(24, true)),
    compressedByteCount: resolveZip64Value(view.getUint32(20, true)),
    localHeaderOffset: resolveZip64Value(view.getUint32(42, true)),
  };
  return { entry, headerLength: commentStart + view.getUint16(32, true) };
}

/** Lists the file entries, without directories. Reads only the end of the archive. */
export async function readDirectory(reader: RangeReader): Promise<ArchiveEntry[]> {
  const location = await locateDirectory(reader);
  if (location.diskNumber !== 0) throw new UnsupportedArchiveError('multipleDisks');
  assertRangeInFile(reader, location);
  if (location.entryCount > MAX_ARCHIVE_ENTRY_COUNT)
    throw new TooManyEntriesError(location.entryCount, MAX_ARCHIVE_ENTRY_COUNT);
  if (location.length > MAX_DIRECTORY_BYTES)
    throw new CorruptArchiveError(`Directory size ${location.length} is implausible`);

  const directoryBytes = await readExactRange(reader, location);
  const entries: ArchiveEntry[] = [];
  let parsedLength = 0;
  for (let index = 0; index < location.entryCount; index++) {
    const { entry, headerLength } = parseCentralHeader(directoryBytes.subarray(parsedLength));
    if (!entry.name.endsWith('/')) entries.push(entry);
    parsedLength += headerLength;
  }
  if (parsedLength !== location.length)
    throw new CorruptArchiveError(
      `Directory size mismatch: expected ${location.length}, got ${parsedLength}`,
    );
  return entries;
}

/** Finds the entry's stored or deflated bytes, which follow its local header (4.3.7). */
export async function locateEntryData(
  reader: RangeReader,
  { localHeaderOffset, compressedByteCount }: ArchiveEntry,
): Promise<ByteRange> {
  const header = await readRecord(reader, 'localHeader', localHeaderOffset);
  const headerLength =
    RECORD_LENGTHS.localHeader + header.getUint16(26, true) + header.getUint16(28, true);
  const range = { offset: localHeaderOffset + headerLength, length: compressedByteCount };
  assertRangeInFile(reader, range);
  return range;
}

import { concatenateBytes, createDataView } from './byteRanges';
import { encodeUtf8 } from './utf8';
import {
  FLAG_UTF8_NAME,
  HOST_UNIX,
  MAX_UINT16,
  MAX_UINT32,
  RECORD_LENGTHS,
  SIGNATURES,
  ZIP64_EXTRA_FIELD_ID,
  type ArchiveEntry,
} from './zipFormat';

// Entries are far smaller than 4 GiB, so only offsets and the entry count can need ZIP64.

const VERSION_DEFLATE = 20;
const VERSION_ZIP64 = 45;
const VERSION_MADE_BY = (HOST_UNIX << 8) | VERSION_ZIP64;
const UNIX_FILE_ATTRIBUTES = 0o100644 * 0x10000;
const DOS_EPOCH_YEAR = 1980;

export const DOS_EPOCH = new Date(DOS_EPOCH_YEAR, 0, 1);

/** Unsigned little-endian integers of 2, 4 or 8 bytes, named after the fields that they fill. */
type Fields = Record<string, [length: 2 | 4 | 8, value: number]>;

function encodeFields(fields: Fields): Uint8Array {
  const fieldList = Object.values(fields);
  const bytes = new Uint8Array(fieldList.reduce((sum, [length]) => sum + length, 0));
  const view = createDataView(bytes);
  let offset = 0;
  for (const [length, value] of fieldList) {
    if (length === 2) view.setUint16(offset, value, true);
    else if (length === 4) view.setUint32(offset, value, true);
    else view.setBigUint64(offset, BigInt(value), true);
    offset += length;
  }
  return bytes;
}

/** The fields that the local and the central header share. */
function listSharedFields(entry: ArchiveEntry, nameLength: number, date: Date): Fields {
  const year = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return {
    versionNeeded: [2, entry.localHeaderOffset < MAX_UINT32 ? VERSION_DEFLATE : VERSION_ZIP64],
    flags: [2, FLAG_UTF8_NAME],
    compressionMethod: [2, entry.compressionMethod],
    time: [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    date: [2, (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
    crc32: [4, entry.crc32],
    compressedSize: [4, entry.compressedByteCount],
    uncompressedSize: [4, entry.byteCount],
    nameLength: [2, nameLength],
  };
}

export function encodeLocalHeader(entry: ArchiveEntry, modifiedAt: Date): Uint8Array {
  const nameBytes = encodeUtf8(entry.name);
  const header = encodeFields({
    signature: [4, SIGNATURES.localHeader],
    ...listSharedFields(entry, nameBytes.length, modifiedAt),
    extraLength: [2, 0],
  });
  return concatenateBytes([header, nameBytes]);
}

function encodeCentralHeader(entry: ArchiveEntry, modifiedAt: Date): Uint8Array {
  const nameBytes = encodeUtf8(entry.name);
  const extraBytes = encodeFields(
    entry.localHeaderOffset < MAX_UINT32
      ? {}
      : { id: [2, ZIP64_EXTRA_FIELD_ID], length: [2, 8], offset: [8, entry.localHeaderOffset] },
  );
  const header = encodeFields({
    signature: [4, SIGNATURES.centralHeader],
    versionMadeBy: [2, VERSION_MADE_BY],
    ...listSharedFields(entry, nameBytes.length, modifiedAt),
    extraLength: [2, extraBytes.length],
    commentLength: [2, 0],
    diskNumber: [2, 0],
    internalAttributes: [2, 0],
    externalAttributes: [4, UNIX_FILE_ATTRIBUTES],
    localHeaderOffset: [4, Math.min(entry.localHeaderOffset, MAX_UINT32)],
  });
  return concatenateBytes([header, nameBytes, extraBytes]);
}

function encodeZip64EndRecords(entryCount: number, offset: number, length: number): Uint8Array[] {
  return [
    encodeFields({
      signature: [4, SIGNATURES.zip64EndRecord],
      remainingRecordLength: [8, RECORD_LENGTHS.zip64EndRecord - 12],
      versionMadeBy: [2, VERSION_MADE_BY],
      versionNeeded: [2, VERSION_ZIP64],
      diskNumber: [4, 0],
      directoryDiskNumber: [4, 0],
      diskEntryCount: [8, entryCount],
      entryCount: [8, entryCount],
      directoryLength: [8, length],
      directoryOffset: [8, offset],
    }),
    encodeFields({
      signature: [4, SIGNATURES.zip64Locator],
      endRecordDiskNumber: [4, 0],
      endRecordOffset: [8, offset + length],
      diskCount: [4, 1],
    }),
  ];
}

/** Encodes the central directory that starts at `offset`, and the records that end the archive. */
export function encodeDirectory(
  entries: readonly ArchiveEntry[],
  offset: number,
  modifiedAt: Date,
): Uint8Array {
  const headers = concatenateBytes(entries.map((entry) => encodeCentralHeader(entry, modifiedAt)));
  const needsZip64 = entries.length >= MAX_UINT16 || offset + headers.length >= MAX_UINT32;
  return concatenateBytes([
    headers,
    ...(needsZip64 ? encodeZip64EndRecords(entries.length, offset, headers.length) : []),
    encodeFields({
      signature: [4, SIGNATURES.endRecord],
      diskNumber: [2, 0],
      directoryDiskNumber: [2, 0],
      diskEntryCount: [2, Math.min(entries.length, MAX_UINT16)],
      entryCount: [2, Math.min(entries.length, MAX_UINT16)],
      directoryLength: [4, headers.length],
      directoryOffset: [4, Math.min(offset, MAX_UINT32)],
      commentLength: [2, 0],
    }),
  ]);
}

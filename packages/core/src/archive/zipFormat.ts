// Constants of the ZIP format. Section numbers refer to PKWARE's APPNOTE.TXT.

export const MAX_ARCHIVE_ENTRY_COUNT = 200_000;

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};

/** The fixed part of each record, in bytes. */
export const RECORD_LENGTHS = {
  localHeader: 30,
  centralHeader: 46,
  endRecord: 22,
  zip64EndRecord: 56,
  zip64Locator: 20,
};

export const METHOD_STORE = 0;
export const METHOD_DEFLATE = 8;

export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_UTF8_NAME = 0x0800;

export const HOST_UNIX = 3;
export const ZIP64_EXTRA_FIELD_ID = 0x0001;

/** A field that holds its maximum has its real value in a ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export interface ArchiveEntry {
  /** Untrusted text with `/` separators, in Unicode NFC. Never use it as a file path. */
  name: string;
  /** The declared uncompressed size, which reading the entry enforces. */
  byteCount: number;
  compressedByteCount: number;
  compressionMethod: number;
  crc32: number;
  isEncrypted: boolean;
  localHeaderOffset: number;
}

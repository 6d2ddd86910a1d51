import type { FileStore } from '../files/fileStore';

const PDF_HEADER = '%PDF-';
/** PDF readers accept the header anywhere within this many leading bytes. */
const HEADER_SEARCH_BYTES = 1024;

/** Rejects when the file is missing or unreadable. */
export async function hasPdfHeader(files: FileStore, path: string): Promise<boolean> {
  const reader = await files.openReader(path);
  try {
    const leadingBytes = await reader.readRange(0, HEADER_SEARCH_BYTES);
    return String.fromCharCode(...leadingBytes).includes(PDF_HEADER);
  } finally {
    await reader.close();
  }
}

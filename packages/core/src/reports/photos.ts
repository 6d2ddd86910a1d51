import { toBase64 } from '@exodus/bytes/base64.js';
import type { FileStore } from '../files/fileStore';
import { BYTES_PER_MEGABYTE } from '../limits';
import type { ProgressReporter } from '../progress';
import { createPhotoLine, PHOTO_SIZE, type Line } from './engine/lines';
import { COLUMN_GAP, type Column } from './engine/table';

/** Bounds the memory of the WebView, which can hold every decoded thumbnail. */
export const MAX_REPORT_PHOTO_COUNT = 500;
/** A third larger as base64, which leaves room for the rows within MAX_REPORT_HTML_BYTES. */
export const MAX_REPORT_PHOTO_BYTES = 8 * BYTES_PER_MEGABYTE;

export interface PhotographedRecord {
  thumbnailUri: string | null;
}

export interface ReportPhotos {
  /** Empty when no photo is embedded, so that the other columns get the width. */
  columns: Column<PhotographedRecord>[];
  /** Photos that are past a limit or whose files are missing. */
  omittedCount: number;
}

function hasPhoto(record: PhotographedRecord): record is { thumbnailUri: string } {
  return record.thumbnailUri !== null;
}

/** Embeds the records' thumbnails in order, until a limit is reached. */
export async function loadReportPhotos(
  files: FileStore,
  records: readonly PhotographedRecord[],
  reportProgress: ProgressReporter,
): Promise<ReportPhotos> {
  const candidates = records.filter(hasPhoto);
  const linesByRecord = new Map<PhotographedRecord, Line>();
  let totalBytes = 0;
  for (const record of candidates) {
    const path = record.thumbnailUri;
    if (linesByRecord.size === MAX_REPORT_PHOTO_COUNT) break;
    await reportProgress(linesByRecord.size / Math.min(candidates.length, MAX_REPORT_PHOTO_COUNT));
    const byteCount = await files.getFileSize(path);
    if (byteCount === null) continue;
    totalBytes += byteCount;
    if (totalBytes > MAX_REPORT_PHOTO_BYTES) break;
    linesByRecord.set(record, createPhotoLine(toBase64(await files.readBytes(path))));
  }
  const photoColumn: Column<PhotographedRecord> = {
    heading: 'Photo',
    width: PHOTO_SIZE.width + COLUMN_GAP,
    getGraphic: (record) => linesByRecord.get(record),
  };
  return {
    columns: linesByRecord.size > 0 ? [photoColumn] : [],
    omittedCount: candidates.length - linesByRecord.size,
  };
}

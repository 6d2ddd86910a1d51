import type { CoreContext } from '../context';
import { insertRecords } from '../database/writeRecords';
import { deleteReleasedFiles } from '../files/cleanup';
import { ingestPhoto } from '../photos/intake';
import { listPhotoPaths } from '../photos/photoPaths';
import {
  createProgressReporter,
  scaleProgress,
  type OperationOptions,
  type ProgressReporter,
} from '../progress';
import { EmptyImportError, ImportPhotoError, InvalidImportRowsError } from './errors';
import { isUnreadablePhotoError, withExtractedPhoto } from './importPhotos';
import type { ImportSource } from './importSource';
import type { ImportReview } from './review';
import { isBlockingRow, isLocationRow, listPhotoEntries, type ReviewRow } from './reviewRow';
import type { ImportBatch } from './schema';
import { createIdSequence } from './sequentialIds';
import { groupLocationRows } from './targets/locations';
import { ROW_WRITERS, type StagedRow } from './writeRows';

/** The share of the progress bar that photo intake takes when there are photos. */
const PHOTO_PROGRESS_SHARE = 0.9;

/** Counts the records that a commit creates. Several rows can make one location. */
export function countIncludedRecords({ rows, mapping }: ImportReview): number {
  const includedRows = rows.filter(({ isIncluded }) => isIncluded);
  if (mapping.target !== 'locations') return includedRows.length;
  return groupLocationRows(includedRows.filter(isLocationRow)).length;
}

/** Adds each photo to its staged row as soon as its files exist, so that a failure finds them all. */
async function ingestPhotos(
  context: CoreContext,
  source: ImportSource,
  rows: readonly (StagedRow & { reviewRow: ReviewRow })[],
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const [index, { reviewRow, photos }] of rows.entries()) {
    for (const entry of listPhotoEntries([reviewRow])) {
      const extraction = { entry, reportProgress: () => reportProgress(index / rows.length) };
      try {
        const ingestUri = (uri: string) => ingestPhoto(context, uri);
        photos.push(await withExtractedPhoto(context, source, extraction, ingestUri));
      } catch (error) {
        if (!isUnreadablePhotoError(error)) throw error;
        source.photoReadability.set(entry.name, false);
        throw new ImportPhotoError(reviewRow.source.rowNumber, entry.name, error);
      }
    }
  }
}

/**
 * Stores the included rows and their photos in one transaction. When it rejects, including on
 * cancellation, no row and no photo file remains, and the same review can be committed again.
 */
export async function commitImport(
  context: CoreContext,
  review: ImportReview,
  options: OperationOptions = {},
): Promise<ImportBatch> {
  const blockingRows = review.rows.filter(isBlockingRow);
  if (blockingRows.length > 0)
    throw new InvalidImportRowsError(blockingRows.map(({ source }) => source.rowNumber));
  const { createId } = context;
  const getRowId = createIdSequence(createId());
  const rows = review.rows
    .filter(({ isIncluded }) => isIncluded)
    .map((reviewRow, index) => ({
      id: getRowId(index),
      record: reviewRow.record,
      photos: [],
      reviewRow,
    }));
  if (rows.length === 0) throw new EmptyImportError();

  const batch: ImportBatch = {
    id: createId(),
    fileName: review.source.fileName,
    target: review.mapping.target,
    createdAt: context.getNow().toISOString(),
    rowCount: countIncludedRecords(review),
    undone: false,
  };
  const reportProgress = createProgressReporter(options);
  const rowsWithPhotos = rows.filter(({ reviewRow }) => reviewRow.photos.length > 0);
  const photoShare = rowsWithPhotos.length > 0 ? PHOTO_PROGRESS_SHARE : 0;
  try {
    const reportPhotoProgress = scaleProgress(reportProgress, 0, photoShare);
    await ingestPhotos(context, review.source, rowsWithPhotos, reportPhotoProgress);
    await context.database.transaction().execute(async (transaction) => {
      await insertRecords(transaction, 'ImportBatch', [batch]);
      const reportWriteProgress = scaleProgress(reportProgress, photoShare, 1);
      const writeContext = { transaction, batch, createId, reportProgress: reportWriteProgress };
      await ROW_WRITERS[batch.target](writeContext, rows);
    });
  } catch (error) {
    const photos = rowsWithPhotos.flatMap((row) => row.photos);
    await deleteReleasedFiles(context, listPhotoPaths(photos));
    throw error;
  }
  return batch;
}

import type { CoreContext } from '../context';
import { createProgressReporter, scaleProgress, type OperationOptions } from '../progress';
import { createNameKey } from '../text/normalization';
import type { FieldTexts } from './cellReader';
import { checkAcrossRows, checkLocationNotes } from './crossRowChecks';
import { loadStoredKeys } from './duplicates';
import { createFieldTextCollector } from './fieldTexts';
import { checkPhotos } from './importPhotos';
import { createRecordParser } from './importRecord';
import type { ImportSource } from './importSource';
import type { ImportMapping } from './mapping';
import {
  evaluateRow,
  listPhotoEntries,
  type ReviewRow,
  type RowEvaluationContext,
} from './reviewRow';
import { joinList } from './values/lists';

/** Immutable: each function that changes a review returns a new one. */
export interface ImportReview extends RowEvaluationContext {
  mapping: ImportMapping;
  storedCategoryKeys: ReadonlySet<string>;
  rows: ReviewRow[];
}

const PROGRESS_INTERVAL_ROW_COUNT = 50;

/** Converts and validates every row, and checks that each referenced photo can be decoded. */
export async function createReview(
  context: CoreContext,
  source: ImportSource,
  mapping: ImportMapping,
  options: OperationOptions = {},
): Promise<ImportReview> {
  const reportProgress = createProgressReporter(options);
  const categories = await context.database.selectFrom('Category').select('nameKey').execute();
  const evaluationContext = {
    source,
    parseRecord: createRecordParser(mapping, context.getNow().getFullYear()),
    storedKeys: await loadStoredKeys(context.database, mapping.target),
  };
  const collectTexts = createFieldTextCollector(source.table, mapping);
  const rowShare = source.photoIndex.imageEntries.length > 0 ? 0.1 : 1;

  const rows: ReviewRow[] = [];
  for (const sourceRow of source.table.rows) {
    if (rows.length % PROGRESS_INTERVAL_ROW_COUNT === 0)
      await reportProgress((rows.length / source.table.rows.length) * rowShare);
    rows.push(evaluateRow(evaluationContext, sourceRow, collectTexts(sourceRow.cells)));
  }
  const reportPhotoProgress = scaleProgress(reportProgress, rowShare, 1);
  await checkPhotos(context, source, listPhotoEntries(rows), reportPhotoProgress);

  const review = {
    ...evaluationContext,
    mapping,
    storedCategoryKeys: new Set(categories.map(({ nameKey }) => nameKey)),
    rows: checkAcrossRows(rows),
  };
  return flagUnreadablePhotos(review);
}

function reevaluateRow(review: ImportReview, row: ReviewRow, texts: FieldTexts): ReviewRow {
  const { isIncluded, repeatedRowNumber } = row;
  return { ...evaluateRow(review, row.source, texts), isIncluded, repeatedRowNumber };
}

/** Adds an error to each row with a photo that has proved unreadable since it was evaluated. */
export function flagUnreadablePhotos(review: ImportReview): ImportReview {
  const { photoReadability } = review.source;
  const rows = review.rows.map((row) =>
    row.photos.some(({ entry }) => entry && photoReadability.get(entry.name) === false)
      ? reevaluateRow(review, row, row.texts)
      : row,
  );
  return { ...review, rows };
}

/** Evaluates texts that the user has checked, which resolves the row's parse error. */
export function evaluateEditedRow(review: ImportReview, row: ReviewRow, texts: FieldTexts) {
  const trimmedEntries = Object.entries(texts).map(([key, text]) => [key, text.trim()] as const);
  const { rowNumber, cells } = row.source;
  const editedRow = evaluateRow(review, { rowNumber, cells }, Object.fromEntries(trimmedEntries));
  return { ...editedRow, isIncluded: true };
}

export function replaceRow(review: ImportReview, editedRow: ReviewRow): ImportReview {
  const rows = review.rows.map((row) =>
    row.source.rowNumber === editedRow.source.rowNumber ? editedRow : row,
  );
  return { ...review, rows: checkAcrossRows(rows) };
}

export function setRowsIncluded(
  review: ImportReview,
  matchesRow: (row: ReviewRow) => boolean,
  isIncluded: boolean,
): ImportReview {
  const rows = review.rows.map((row) =>
    row.isIncluded !== isIncluded && matchesRow(row) ? { ...row, isIncluded } : row,
  );
  return { ...review, rows: checkLocationNotes(rows) };
}

export function hasMissingPhoto({ photos }: ReviewRow): boolean {
  return photos.some(({ entry }) => entry === null);
}

/** Returns the text of the photos field without the missing and unreadable photos. */
export function formatAvailablePhotos({ photos }: ReviewRow): string {
  return joinList(photos.filter(({ entry }) => entry).map(({ name }) => name));
}

/** Applies the user's choice to import the included rows without their missing photos. */
export function removeMissingPhotos(review: ImportReview): ImportReview {
  const rows = review.rows.map((row) =>
    row.isIncluded && hasMissingPhoto(row)
      ? reevaluateRow(review, row, { ...row.texts, photos: formatAvailablePhotos(row) })
      : row,
  );
  return { ...review, rows };
}

/** Lists the categories that the included rows name and the commit will create. */
export function listNewCategoryNames({ rows, storedCategoryKeys }: ImportReview): string[] {
  const names = new Set<string>();
  for (const { record, isIncluded } of rows)
    if (isIncluded && record.target === 'inventory' && record.categoryName)
      names.add(record.categoryName);
  const knownKeys = new Set(storedCategoryKeys);
  const newNames: string[] = [];
  for (const name of names) {
    if (!knownKeys.has(createNameKey(name))) newNames.push(name);
    knownKeys.add(createNameKey(name));
  }
  return newNames;
}

/** Counts the archive's images that no row names. */
export function countUnreferencedPhotos({ source, rows }: ImportReview): number {
  const { imageEntries, findEntries } = source.photoIndex;
  if (imageEntries.length === 0) return 0;
  const referencedEntries = new Set(
    rows.flatMap(({ photos }) => photos.flatMap(({ name }) => findEntries(name))),
  );
  return imageEntries.filter((entry) => !referencedEntries.has(entry)).length;
}

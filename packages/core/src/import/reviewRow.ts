import type { ArchiveEntry } from '../archive/zipFormat';
import { quoteText, type FieldTexts, type RowError } from './cellReader';
import { createRowKey, createStoredKey } from './duplicates';
import type { ImportRecord, RecordParser } from './importRecord';
import type { ImportSource } from './importSource';
import type { SourceRow } from './sourceTable';
import type { ImportedLocationRow } from './targets/locations';

export interface RowPhoto {
  name: string;
  /** Null when the photo is missing or unreadable; `error` then says which. */
  entry: ArchiveEntry | null;
  error: string | null;
}

export interface ReviewRow {
  source: SourceRow;
  texts: FieldTexts;
  record: ImportRecord;
  photos: RowPhoto[];
  errors: RowError[];
  warnings: string[];
  duplicateKey: string;
  /** A stored record has the same name, or the same mark and number. */
  isStoredAlready: boolean;
  /** The number of an earlier row of the file with the same name. */
  repeatedRowNumber: number | null;
  isIncluded: boolean;
}

export interface RowEvaluationContext {
  source: ImportSource;
  parseRecord: RecordParser;
  storedKeys: ReadonlySet<string>;
}

function resolvePhoto(
  { archive, photoIndex, photoReadability }: ImportSource,
  name: string,
): RowPhoto {
  const reject = (predicate: string) => ({
    name,
    entry: null,
    error: `Photo ${quoteText(name)} ${predicate}.`,
  });
  if (!archive) return reject('is missing; photos come only in a ZIP');
  const [entry, ...otherEntries] = photoIndex.findEntries(name);
  if (!entry) return reject('is not in the ZIP');
  if (otherEntries[0]) return reject(`could be ${entry.name} or ${otherEntries[0].name}`);
  if (photoReadability.get(entry.name) === false) return reject('is damaged or too large');
  return { name, entry, error: null };
}

/** A photo that `checkPhotos` has not seen counts as readable. */
export function evaluateRow(
  { source, parseRecord, storedKeys }: RowEvaluationContext,
  sourceRow: SourceRow,
  texts: FieldTexts,
): ReviewRow {
  const { record, errors, warnings } = parseRecord(texts);
  const photos = source.photoIndex
    .splitPhotoNames(texts.photos ?? '')
    .map((name) => resolvePhoto(source, name));
  if (sourceRow.error) errors.unshift({ fieldKey: null, message: sourceRow.error });
  for (const { error } of photos) if (error) errors.push({ fieldKey: 'photos', message: error });
  if (sourceRow.warnings) warnings.unshift(...sourceRow.warnings);
  if (sourceRow.exclusionReason) warnings.unshift(sourceRow.exclusionReason);
  const isStoredAlready = storedKeys.size > 0 && storedKeys.has(createStoredKey(record));
  return {
    source: sourceRow,
    texts,
    record,
    photos,
    errors,
    warnings,
    duplicateKey: createRowKey(record),
    isStoredAlready,
    repeatedRowNumber: null,
    isIncluded: !isStoredAlready && !sourceRow.exclusionReason,
  };
}

/** Equivalent to a non-empty `listRowWarnings`, without building the messages of every row. */
export function hasRowWarning({
  isStoredAlready,
  repeatedRowNumber,
  warnings,
}: ReviewRow): boolean {
  return isStoredAlready || repeatedRowNumber !== null || warnings.length > 0;
}

export function listRowWarnings(row: ReviewRow): string[] {
  const duplicateWarnings = [
    row.isStoredAlready && 'Looks like one that you already have.',
    row.repeatedRowNumber !== null && `Looks like a repeat of row ${row.repeatedRowNumber}.`,
  ];
  return [...duplicateWarnings.filter((warning) => warning !== false), ...row.warnings];
}

/** True for a row that must be fixed or excluded before the commit. */
export function isBlockingRow({ isIncluded, errors }: ReviewRow): boolean {
  return isIncluded && errors.length > 0;
}

export function listPhotoEntries(rows: readonly ReviewRow[]): ArchiveEntry[] {
  return rows.flatMap(({ photos }) => photos.flatMap(({ entry }) => entry ?? []));
}

export function isLocationRow(row: ReviewRow): row is ReviewRow & { record: ImportedLocationRow } {
  return row.record.target === 'locations';
}

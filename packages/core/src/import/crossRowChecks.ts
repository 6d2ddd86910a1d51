import { MAX_TEXT_LENGTH } from '../limits';
import type { RowError } from './cellReader';
import { isLocationRow, type ReviewRow } from './reviewRow';
import { groupLocationRows, mergeLocationRows } from './targets/locations';

const MERGED_NOTES_ERROR: RowError = {
  fieldKey: 'notes',
  message: `The notes of this location’s rows add up to more than ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters. Shorten them, or go back and stop copying other columns to notes.`,
};

/** A location's notes are merged from its included rows, so no single row's schema can limit them. */
export function checkLocationNotes(rows: ReviewRow[]): ReviewRow[] {
  if (!rows.some(isLocationRow)) return rows;
  const oversizedRows = new Set<ReviewRow>(
    groupLocationRows(rows.filter(isLocationRow).filter(({ isIncluded }) => isIncluded))
      .filter((group) => (mergeLocationRows(group).notes?.length ?? 0) > MAX_TEXT_LENGTH)
      .map(([firstRow]) => firstRow),
  );
  return rows.map((row) => {
    if (oversizedRows.has(row) === row.errors.includes(MERGED_NOTES_ERROR)) return row;
    const errors = row.errors.filter((error) => error !== MERGED_NOTES_ERROR);
    return { ...row, errors: oversizedRows.has(row) ? [...errors, MERGED_NOTES_ERROR] : errors };
  });
}

function markRepeatedRows(rows: ReviewRow[]): ReviewRow[] {
  const firstRowNumbers = new Map<string, number>();
  return rows.map((row) => {
    const repeatedRowNumber = firstRowNumbers.get(row.duplicateKey) ?? null;
    if (row.duplicateKey !== '' && repeatedRowNumber === null)
      firstRowNumbers.set(row.duplicateKey, row.source.rowNumber);
    return repeatedRowNumber === row.repeatedRowNumber ? row : { ...row, repeatedRowNumber };
  });
}

/** Updates the errors and warnings that depend on other rows. Unchanged rows keep their identity. */
export function checkAcrossRows(rows: ReviewRow[]): ReviewRow[] {
  return checkLocationNotes(markRepeatedRows(rows));
}

import { quoteText } from '../cellReader';
import { isKnownHeader } from '../headers';
import type { SourceRow, SourceTable } from '../sourceTable';
import { listNumberReadings } from '../values/numbers';

export const HEADER_SEARCH_ROW_COUNT = 20;

const TOTAL_WORD = '(totals?|sum|summe|gesamt|gesamtsumme|totaal)';
const TOTAL_SUBJECT =
  '(value|cost|price|paid|spent|estimated|all|items|cars|locos|locomotives|rolling|collection|inventory|for|of)';
/** "Subtotal – Tools", "Tools Total" and "Total estimated value", but not "Total Eclipse paint". */
const TOTAL_LABEL = new RegExp(
  `^(grand|sub)[ -]?total|(^| )${TOTAL_WORD}:?$|^${TOTAL_WORD} ?([-–:(]|${TOTAL_SUBJECT}\\b)`,
  'i',
);

/** What a checkbox or a formula displays in an unused row of a spreadsheet. */
const UNUSED_CELL = /^(false|[$€£]? *(-|0|0[.,]00) *€?|#(n\/a|div\/0!|value!))?$/i;

const UNIT_LABEL =
  /^([([].{1,12}[)\]]|[$€£%]|usd|eur|gbp|pcs|ea|each|units?|-|k?g|oz|lbs?|[cm]?m|in|ft|hp|year)$/i;

function isNumeric(text: string): boolean {
  const { withPoint, withComma } = listNumberReadings(text, false);
  return withPoint !== null || withComma !== null;
}

function countFilledCells({ cells }: SourceRow): number {
  return cells.filter(Boolean).length;
}

/** Returns null when the table starts without a header row. */
function findHeaderIndex(records: readonly SourceRow[]): number | null {
  const leadingRecords = records.slice(0, HEADER_SEARCH_ROW_COUNT);
  const filledCounts = leadingRecords.map(countFilledCells);
  const maxFilledCount = Math.max(...filledCounts);
  const knownCounts = leadingRecords.map(({ cells }) => cells.filter(isKnownHeader).length);
  const maxKnownCount = Math.max(...knownCounts);
  const bestIndex = knownCounts.indexOf(maxKnownCount);
  const hasNumbers = (index: number) => leadingRecords[index]?.cells.some(isNumeric);
  // A single known word can be a value, such as the category "Structure", or part of a title.
  const hasEnoughKnownHeaders = maxKnownCount >= 2 || (maxKnownCount === 1 && maxFilledCount === 1);
  if (hasEnoughKnownHeaders && (!hasNumbers(bestIndex) || maxKnownCount > 2)) return bestIndex;
  const firstWideIndex = filledCounts.findIndex((count) => count * 2 > maxFilledCount);
  return hasNumbers(firstWideIndex) ? null : firstWideIndex;
}

function isTotalRow({ cells }: SourceRow): boolean {
  if (!cells.some((text) => TOTAL_LABEL.test(text))) return false;
  const filledCells = cells.filter(Boolean);
  return filledCells.filter(isNumeric).length === filledCells.length - 1;
}

/** A filled first cell can be a name, even when it is "0". */
function isUnusedRow({ cells }: SourceRow): boolean {
  return cells[0] === '' && cells.every((text) => UNUSED_CELL.test(text));
}

function classifyRow(
  row: SourceRow,
  index: number,
  headers: readonly string[],
  namedCount: number,
): SourceRow {
  const { cells } = row;
  if (index === 0 && namedCount > 1 && cells.every((text) => text === '' || UNIT_LABEL.test(text)))
    return { ...row, exclusionReason: 'This looks like a row of units.' };
  if (isUnusedRow(row)) return { ...row, exclusionReason: 'This looks like an unused row.' };
  if (isTotalRow(row)) return { ...row, exclusionReason: 'This looks like a total row.' };
  if (namedCount > 1 && headers.every((header, column) => header === (cells[column] ?? '')))
    return { ...row, exclusionReason: 'This row repeats the column names.' };
  if (row.error) return row;
  if (cells.length > headers.length && cells.slice(headers.length).some(Boolean)) {
    const error = `This row has ${cells.length} cells for ${headers.length} columns. Check that its values are in the right fields.`;
    return { ...row, error };
  }
  if (cells.length < namedCount)
    return { ...row, warnings: [`This row has only ${cells.length} of ${namedCount} cells.`] };
  return row;
}

function describeLeadingRecords(records: readonly SourceRow[]): string[] {
  if (records.length === 0) return [];
  const text = records.flatMap(({ cells }) => cells.filter(Boolean)).join(', ');
  return [`The text above the column names is not imported: ${quoteText(text)}.`];
}

/** Builds the table below the record at `headerIndex`, or from all records when it is null. */
export function createSpreadsheetTable(
  records: SourceRow[],
  headerIndex = findHeaderIndex(records),
): SourceTable {
  const headerRecord = headerIndex === null ? undefined : records[headerIndex];
  const headers =
    headerRecord?.cells ??
    Array<string>(records.reduce((width, { cells }) => Math.max(width, cells.length), 0)).fill('');
  const namedCount = headers.map(Boolean).lastIndexOf(true) + 1;
  return {
    format: 'spreadsheet',
    target: null,
    columns: headers.map((header, index) => ({
      header: header.replace(/\s+/g, ' ') || `Column ${index + 1}`,
    })),
    rows: records
      .slice((headerIndex ?? -1) + 1)
      .map((row, index) => classifyRow(row, index, headers, namedCount)),
    notices: describeLeadingRecords(records.slice(0, headerIndex ?? 0)),
    sheet: { records, headerIndex },
  };
}

import type Papa from 'papaparse';
import type { ProgressReporter } from '../../progress';
import { ImportFileError } from '../errors';
import { isKnownHeader } from '../headers';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '../limits';
import type { SourceRow } from '../sourceTable';
import { unescapeCellText } from '../values/spreadsheetEscape';

const DELIMITERS = [',', ';', '\t', '|'];
/** A control character, which `readTable` has removed from the text. */
const ABSENT_DELIMITER = '\u001f';
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*\n/i;
const DELIMITER_SAMPLE_LENGTH = 50_000;
const DELIMITER_SAMPLE_ROW_COUNT = 50;
const BATCH_ROW_COUNT = 1000;
/** Each quote error can cost a scan to the end of the file. */
const MAX_QUOTE_ERROR_COUNT = 200;
/** Leaves room for a title and a header above the largest table. */
const MAX_RECORD_COUNT = MAX_IMPORT_ROW_COUNT + 100;

const QUOTE_ERROR = 'A quotation mark in this row is out of place. Check its values.';

/** Counts the delimiters in the rows of the dominant width. Splitting every row weighs more. */
function scoreRecords(records: string[][]): number {
  const rowCounts = new Map<number, number>();
  for (const { length } of records) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
  const delimiterCounts = Array.from(rowCounts, ([width, rowCount]) => (width - 1) * rowCount);
  return Math.max(0, ...delimiterCounts) * (rowCounts.has(1) ? 1 : 4);
}

/** Below a lone header such as "Name", the comma in "Ballast, gray" is part of the text. */
function isOneColumnList([firstRecord, ...otherRecords]: string[][]): boolean {
  if (firstRecord?.length !== 1 || !firstRecord.every(isKnownHeader)) return false;
  return !otherRecords.some((cells) => cells.length > 1 && cells.some(isKnownHeader));
}

/**
 * Chooses the delimiter that gives the most rows the same number of cells. Papa's own guess fails
 * on title rows and short files, and prefers the comma in a file with decimal commas.
 */
function chooseDelimiter(parser: typeof Papa, text: string): string {
  const samples = DELIMITERS.map((delimiter) => {
    const { data } = parser.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: DELIMITER_SAMPLE_ROW_COUNT,
      skipEmptyLines: true,
    });
    return { delimiter, records: data, score: scoreRecords(data) };
  });
  const best = samples.reduce((first, next) => (next.score > first.score ? next : first));
  return isOneColumnList(best.records) ? ABSENT_DELIMITER : best.delimiter;
}

/** Parses up to BATCH_ROW_COUNT records, and stops before the first one with a quote error. */
function parseBatch(parser: typeof Papa, text: string, delimiter: string) {
  const batch = { records: [] as string[][], parsedLength: 0, hasQuoteError: false };
  parser.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode would split the whole remaining text for every batch.
    fastMode: false,
    step: ({ data, errors, meta }, handle) => {
      batch.hasQuoteError = errors.length > 0;
      if (!batch.hasQuoteError) {
        batch.records.push(data);
        batch.parsedLength = meta.cursor;
      }
      if (batch.hasQuoteError || batch.records.length === BATCH_ROW_COUNT) handle.abort();
    },
  });
  return batch;
}

/** Papa takes a quotation mark after a space as text, which splits `a, "b, c"` at every comma. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const field = `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\\n]|$))`;
  return text.replace(new RegExp(field, 'g'), '$1$2');
}

/** Returns the records that are not blank. `fileText` has LF line endings. */
export async function readCsvRecords(
  fileText: string,
  reportProgress: ProgressReporter,
): Promise<SourceRow[]> {
  const { default: parser } = await import('papaparse');
  const [declaration = '', declaredDelimiter = ''] = DELIMITER_DECLARATION.exec(fileText) ?? [];
  const body = fileText.slice(declaration.length);
  const delimiter = DELIMITERS.includes(declaredDelimiter)
    ? declaredDelimiter
    : chooseDelimiter(parser, body);
  const text = removeSpacesBeforeQuotes(body, delimiter);

  const rows: SourceRow[] = [];
  let rowNumber = 0;
  const addRecord = (record: string[], error?: string) => {
    rowNumber += 1;
    const cells = record.map(unescapeCellText);
    if (!cells.some(Boolean)) return;
    if (cells.slice(MAX_IMPORT_COLUMN_COUNT).some(Boolean))
      throw new ImportFileError('tooManyColumns');
    if (rows.length === MAX_RECORD_COUNT) throw new ImportFileError('tooManyRows');
    rows.push({ rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMN_COUNT), error });
  };

  let quoteErrorCount = 0;
  for (let offset = 0; offset < text.length;) {
    const batch = parseBatch(parser, text.slice(offset), delimiter);
    for (const record of batch.records) addRecord(record);
    offset += batch.parsedLength;
    if (batch.hasQuoteError) {
      // Only this line is taken, because Papa would read the following rows into the open cell.
      quoteErrorCount += 1;
      if (quoteErrorCount > MAX_QUOTE_ERROR_COUNT)
        throw new ImportFileError('malformedQuotes', String(rowNumber + 1));
      const lineEnd = text.includes('\n', offset) ? text.indexOf('\n', offset) : text.length;
      addRecord(text.slice(offset, lineEnd).split(delimiter), QUOTE_ERROR);
      offset = lineEnd + 1;
    }
    await reportProgress(Math.min(1, offset / text.length));
  }
  return rows;
}

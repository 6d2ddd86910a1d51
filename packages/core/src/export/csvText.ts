import { splitIntoChunks } from '../arrays';
import type { ImportField } from '../import/targets/field';
import { isAmbiguous, listNumberReadings, type DecimalSeparator } from '../import/values/numbers';
import { escapeCellText } from '../import/values/spreadsheetEscape';
import type { ProgressReporter } from '../progress';
import type { ExportRow, ExportValue } from './exportRows';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const CHUNK_ROW_COUNT = 250;
const UNIT_LABELS = { scaleFeet: 'scale ft', cm: 'cm' } as Partial<Record<string, string>>;

function formatHeader({ label, storedUnit }: ImportField): string {
  const unitLabel = storedUnit && UNIT_LABELS[storedUnit];
  return unitLabel ? `${label} (${unitLabel})` : label;
}

function formatCell(value: ExportValue | undefined, separator: DecimalSeparator): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return escapeCellText(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const text = String(value).replace('.', separator);
  // A fourth decimal keeps 1.234 from being read as one thousand.
  return isAmbiguous(listNumberReadings(text, false)) ? `${text}0` : text;
}

/** Excel expects semicolons between fields wherever it expects a decimal comma. */
export async function formatCsv(
  fields: readonly ImportField[],
  rows: readonly ExportRow[],
  separator: DecimalSeparator,
  reportProgress: ProgressReporter,
): Promise<string> {
  const { default: parser } = await import('papaparse');
  const options = {
    delimiter: separator === ',' ? ';' : ',',
    newline: '\r\n',
    // Some spreadsheets split an unquoted cell at a tab too.
    quotes: (cell: string) => cell.includes('\t'),
  };
  const parts = [parser.unparse([fields.map(formatHeader)], options)];
  const chunks = splitIntoChunks(rows, CHUNK_ROW_COUNT);
  for (const [index, chunk] of chunks.entries()) {
    const records = chunk.map(({ values }) =>
      fields.map(({ key }) => formatCell(values[key], separator)),
    );
    parts.push(parser.unparse(records, options));
    await reportProgress((index + 1) / chunks.length);
  }
  return BYTE_ORDER_MARK + parts.join(options.newline) + options.newline;
}

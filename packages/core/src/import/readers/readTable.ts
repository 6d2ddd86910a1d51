import type { ProgressReporter } from '../../progress';
import { ImportFileError } from '../errors';
import { MAX_IMPORT_ROW_COUNT } from '../limits';
import type { SourceTable } from '../sourceTable';
import { readCsvRecords } from './csvRecords';
import { decodeText } from './decodeText';
import { readDecoderProCsv } from './decoderProCsv';
import { readDecoderProXml } from './decoderProXml';
import { readOperationsProCsv } from './operationsProCsv';
import { readOperationsProXml } from './operationsProXml';
import { createSpreadsheetTable } from './spreadsheet';
import { parseXml } from './xmlDocument';

const SNIFF_LENGTH = 2000;
const MAX_CONTROL_CHARACTER_SHARE = 0.03;
const CONTROL_CHARACTERS = /[^\t\n\r\u0020-\uffff]/g;
const XML_START = /^\s*<[?!a-z]/i;
const OTHER_DOCUMENT_START = /^\s*(%PDF-|\{\\rtf|\{\s*"|\[\s*[{[]|<!doctype html|<html)/i;
/** Excel's XML format, and its binary one, whose signature decodes to these characters. */
const WORKBOOK_START = /^ÐÏ.à¡±|<\?mso-application/;
/** Text copied from a chat or a README can keep its Markdown fence. */
const CODE_FENCE = /^```\w*\n([^]*)\n```\s*$/;

/** Returns text with LF line endings, composed accents, and no invisible or control characters. */
async function readText(bytes: Uint8Array): Promise<string> {
  const text = await decodeText(bytes);
  const start = text.slice(0, SNIFF_LENGTH);
  if (WORKBOOK_START.test(start)) throw new ImportFileError('workbook');
  const controlCount = start.match(CONTROL_CHARACTERS)?.length ?? 0;
  const isBinary = controlCount > Math.max(2, start.length * MAX_CONTROL_CHARACTER_SHARE);
  if (isBinary || OTHER_DOCUMENT_START.test(start)) throw new ImportFileError('unsupportedFile');
  return text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replaceAll('\ufeff', '')
    .replaceAll('\u00a0', ' ')
    .replace(CODE_FENCE, '$1')
    .normalize('NFC');
}

function assertRowCount(table: SourceTable | null): SourceTable {
  if (!table) throw new ImportFileError('unsupportedXml');
  if (table.rows.length === 0) throw new ImportFileError('noRows');
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) throw new ImportFileError('tooManyRows');
  return table;
}

/** Chooses the reader by the contents, because pickers report unreliable names and types. */
export async function readTable(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<SourceTable> {
  const text = await readText(bytes);
  if (XML_START.test(text)) {
    const xmlDocument = await parseXml(text.trimStart());
    return assertRowCount(readDecoderProXml([xmlDocument]) ?? readOperationsProXml(xmlDocument));
  }
  const records = await readCsvRecords(text, reportProgress);
  if (records.length === 0) throw new ImportFileError('noRows');
  const table = createSpreadsheetTable(records);
  return assertRowCount(readDecoderProCsv(table) ?? readOperationsProCsv(table) ?? table);
}

/** Reads several single-locomotive files as one roster. Returns null if any file is another XML. */
export async function readLocomotiveFiles(
  readers: readonly (() => Promise<Uint8Array>)[],
  reportProgress: ProgressReporter,
): Promise<SourceTable | null> {
  const xmlDocuments = [];
  for (const [index, readBytes] of readers.entries()) {
    const xmlDocument = await parseXml((await readText(await readBytes())).trimStart());
    if (!('locomotive-config' in xmlDocument)) return null;
    xmlDocuments.push(xmlDocument);
    await reportProgress(index / readers.length);
  }
  return assertRowCount(readDecoderProXml(xmlDocuments));
}

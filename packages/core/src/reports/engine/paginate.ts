import { markup, type Html } from './html';
import { createTruncatedLine, TEXT_STYLES } from './lines';
import { createCell, createRow, renderRow, ROW_STYLES, splitRow, type Row } from './rows';
import { COLUMN_GAP, type Table, type TableLayout } from './table';
import { truncateText } from './wrapText';

/** The area that tables flow into: the body of a page or of a card. */
export interface Frame {
  width: number;
  height: number;
}

/** The rules below the headings and below the last row, and the space after each table. */
export const TABLE_STYLE = { headingRuleWidth: 2, closingRuleWidth: 1, marginBottom: 10 };

const CONTINUED_SUFFIX = ' (continued)';
const CONTINUED_SUFFIX_WIDTH = 90;
const CONTINUATION_HEIGHT =
  ROW_STYLES.continuation.paddingTop +
  TEXT_STYLES.strong.lineHeight +
  ROW_STYLES.continuation.paddingBottom;

/** A row that is taller than a frame starts only where this much room remains. Holds a photo. */
const MIN_SPLIT_HEIGHT = 100;

/**
 * Yields runs of rows that start in one frame, such as a heading, its first record and its note,
 * with the height that they need there. That height never exceeds `maxHeight`.
 */
function* generateRuns(rows: Iterable<Row>, maxHeight: number) {
  let run = { rows: [] as Row[], height: 0 };
  let isComplete = false;
  for (const row of rows) {
    const isOversized = row.height > maxHeight;
    const startHeight = isOversized ? MIN_SPLIT_HEIGHT : row.height;
    if (isComplete || run.height + startHeight > maxHeight) {
      yield run;
      run = { rows: [], height: 0 };
    }
    run.rows.push(row);
    run.height += startHeight;
    isComplete = isOversized || !row.keepsWithNext;
  }
  yield run;
}

function createContinuationRow(name: string, table: TableLayout, frame: Frame): Row {
  const width = frame.width - COLUMN_GAP;
  const shortName = truncateText(name, width - CONTINUED_SUFFIX_WIDTH, TEXT_STYLES.strong);
  const lines = [createTruncatedLine(shortName + CONTINUED_SUFFIX, 'strong', width)];
  const columnSpan = table.columnWidths.length;
  return createRow('continuation', [createCell(lines, columnSpan, 'left')], {});
}

function renderTable({ columnWidths, headingRow }: TableLayout, rows: readonly Row[]): Html {
  const columns = columnWidths.map((width) => markup`<col style="width:${width}px">`);
  const head = headingRow ? markup`<thead>${renderRow(headingRow)}</thead>` : '';
  return markup`<table><colgroup>${columns}</colgroup>${head}<tbody>${rows.map(renderRow)}</tbody></table>`;
}

function getTableOverhead({ headingRow }: TableLayout): number {
  const { headingRuleWidth, closingRuleWidth, marginBottom } = TABLE_STYLE;
  return marginBottom + (headingRow ? headingRow.height + headingRuleWidth + closingRuleWidth : 0);
}

/**
 * Flows `tables` into frames and yields the markup of each. Every frame gets its own table element
 * with its own headings, because iOS does not repeat `<thead>`. A row is divided only when it is
 * taller than an empty frame.
 */
export function* paginateTables(tables: readonly Table[], frame: Frame): Generator<Html[]> {
  let frameTables: Html[] = [];
  let freeHeight = frame.height;

  for (const layOutTable of tables) {
    const table = layOutTable(frame.width);
    const overhead = getTableOverhead(table);
    const maxRowHeight = frame.height - overhead - CONTINUATION_HEIGHT;
    let placedRows: Row[] = [];
    freeHeight -= overhead;

    const placeRow = (row: Row) => {
      placedRows.push(row);
      freeHeight -= row.height;
    };
    /** Returns the finished frame. */
    const breakFrame = (continuedName: string | undefined): Html[] => {
      const finishedTables = frameTables;
      if (placedRows.length > 0) finishedTables.push(renderTable(table, placedRows));
      frameTables = [];
      placedRows = [];
      freeHeight = frame.height - overhead;
      if (continuedName) placeRow(createContinuationRow(continuedName, table, frame));
      return finishedTables;
    };

    for (const run of generateRuns(table.rows, maxRowHeight)) {
      const [firstRow] = run.rows;
      if (firstRow && run.height > freeHeight) yield breakFrame(firstRow.continuedName);
      for (let row of run.rows) {
        while (row.height > freeHeight) {
          const [firstPart, remainder] = splitRow(row, freeHeight);
          placeRow(firstPart);
          row = remainder;
          yield breakFrame(row.continuedName ?? 'Previous entry');
        }
        placeRow(row);
      }
    }
    if (placedRows.length > 0) frameTables.push(renderTable(table, placedRows));
    else freeHeight += overhead;
  }
  yield frameTables;
}

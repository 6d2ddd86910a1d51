import { markup, type Html } from './html';
import { renderLines, sumHeights, type Line } from './lines';

/** Each key is also a CSS class. A rule is drawn above the row. */
export const ROW_STYLES = {
  columns: { ruleWidth: 0, paddingTop: 8, paddingBottom: 4 },
  group: { ruleWidth: 1, paddingTop: 12, paddingBottom: 4 },
  record: { ruleWidth: 1, paddingTop: 5, paddingBottom: 5 },
  compact: { ruleWidth: 1, paddingTop: 0, paddingBottom: 0 },
  note: { ruleWidth: 0, paddingTop: 0, paddingBottom: 5 },
  continuation: { ruleWidth: 0, paddingTop: 5, paddingBottom: 5 },
  subtotal: { ruleWidth: 1, paddingTop: 5, paddingBottom: 5 },
  total: { ruleWidth: 3, paddingTop: 7, paddingBottom: 7 },
} as const;

export type RowStyle = keyof typeof ROW_STYLES;

export interface Cell {
  lines: readonly Line[];
  columnSpan: number;
  align: 'left' | 'right';
  height: number;
  html: Html;
}

export function createCell(lines: readonly Line[], columnSpan: number, align: Cell['align']): Cell {
  // Most cells need no attributes, and omitting them keeps a long report small.
  const html =
    align === 'left' && columnSpan === 1
      ? markup`<td>${renderLines(lines)}</td>`
      : markup`<td class="${align}" colspan="${columnSpan}">${renderLines(lines)}</td>`;
  return { lines, columnSpan, align, height: sumHeights(lines), html };
}

export interface Row {
  style: RowStyle;
  cells: readonly Cell[];
  height: number;
  keepsWithNext: boolean;
  /** What a page that starts with this row continues, such as the name of its group. */
  continuedName: string | undefined;
}

function getFrameHeight(style: RowStyle): number {
  const { ruleWidth, paddingTop, paddingBottom } = ROW_STYLES[style];
  return ruleWidth + paddingTop + paddingBottom;
}

export function createRow(
  style: RowStyle,
  cells: readonly Cell[],
  { keepsWithNext = false, continuedName }: Partial<Pick<Row, 'keepsWithNext' | 'continuedName'>>,
): Row {
  const contentHeight = Math.max(...cells.map((cell) => cell.height));
  const height = getFrameHeight(style) + contentHeight;
  return { style, cells, height, keepsWithNext, continuedName };
}

function countFittingLines(lines: readonly Line[], maxHeight: number): number {
  let height = 0;
  const overflowIndex = lines.findIndex((line) => (height += line.height) > maxHeight);
  // At least one line, so that repeated splitting terminates.
  return overflowIndex === -1 ? lines.length : Math.max(1, overflowIndex);
}

/** Splits between lines, into a row no taller than `maxHeight` and a row with the rest. */
export function splitRow(row: Row, maxHeight: number): [Row, Row] {
  const firstCells: Cell[] = [];
  const remainingCells: Cell[] = [];
  for (const { lines, columnSpan, align } of row.cells) {
    const lineCount = countFittingLines(lines, maxHeight - getFrameHeight(row.style));
    firstCells.push(createCell(lines.slice(0, lineCount), columnSpan, align));
    remainingCells.push(createCell(lines.slice(lineCount), columnSpan, align));
  }
  return [createRow(row.style, firstCells, row), createRow(row.style, remainingCells, row)];
}

export function renderRow({ style, cells }: Row): Html {
  return markup`<tr class="${style}">${cells.map((cell) => cell.html)}</tr>`;
}

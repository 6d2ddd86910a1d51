import { joinParts } from '../../text/joinParts';
import { markup, type Html } from './html';
import {
  createClampedLines,
  createTextLines,
  createTruncatedLine,
  renderLines,
  sumHeights,
  TEXT_STYLES,
} from './lines';
import { paginateTables } from './paginate';
import type { Table } from './table';

export interface Card {
  title: string;
  subtitle: string;
  /** A boxed figure beside the title, such as the DCC address. */
  badge?: { label: string; value: string };
  tables: Table[];
  footnote: string;
}

/** Two rows of cards, with their cut lines, fit the body of a Letter page. */
export const CARD_STYLE = { height: 408, padding: 14, headerGap: 6, badgeWidth: 96 };

const GRID_WIDTH = 672;
const ROWS_PER_SHEET = 2;

const MAX_TITLE_LINE_COUNT = 4;

/** A long title wraps in smaller type, because an ellipsis would hide its road number. */
function createTitleLines(title: string, width: number) {
  const largeLines = createTextLines(title, 'heading', width);
  return largeLines.length === 1
    ? largeLines
    : createClampedLines(title, 'subheading', width, MAX_TITLE_LINE_COUNT);
}

/** Returns one card, and continuation cards when its tables overflow. */
function renderCardFaces({ title, subtitle, badge, tables, footnote }: Card, cardWidth: number) {
  const { height, padding, headerGap, badgeWidth } = CARD_STYLE;
  const width = cardWidth - 2 * padding;
  const titleWidth = badge ? width - badgeWidth - headerGap : width;
  const titleLines = [
    ...createTitleLines(title, titleWidth),
    createTruncatedLine(subtitle, 'body', titleWidth),
  ];
  const badgeHtml = badge
    ? markup`<div class="badge">${renderLines([
        createTruncatedLine(badge.label.toUpperCase(), 'overline', badgeWidth),
        createTruncatedLine(badge.value, 'heading', badgeWidth),
      ])}</div>`
    : '';
  const bodyHeight =
    height - 2 * padding - headerGap - sumHeights(titleLines) - TEXT_STYLES.caption.lineHeight;
  const bodies = [...paginateTables(tables, { width, height: bodyHeight })];

  return bodies.map((body, index) => {
    const position = bodies.length > 1 && `Card ${index + 1} of ${bodies.length}`;
    const footer = createTruncatedLine(joinParts([position, footnote]), 'caption', width);
    return markup`<td class="cut"><div class="card" style="width:${width}px">${badgeHtml}${renderLines(titleLines)}<div class="frame" style="height:${bodyHeight}px">${body}</div>${footer.html}</div></td>`;
  });
}

function renderSheet(faces: Html[], columnCount: number): Html[] {
  const rows = [faces.slice(0, columnCount), faces.slice(columnCount)]
    .filter((rowFaces) => rowFaces.length > 0)
    .map((rowFaces) => markup`<tr>${rowFaces}</tr>`);
  return [markup`<table class="sheet">${rows}</table>`];
}

/** Yields the body of each sheet. Cards have the same size on both papers. */
export function* paginateCards(cards: Iterable<Card>, columnCount: number): Generator<Html[]> {
  const facesPerSheet = columnCount * ROWS_PER_SHEET;
  const faces: Html[] = [];
  for (const card of cards) {
    faces.push(...renderCardFaces(card, GRID_WIDTH / columnCount));
    while (faces.length >= facesPerSheet)
      yield renderSheet(faces.splice(0, facesPerSheet), columnCount);
  }
  if (faces.length > 0) yield renderSheet(faces, columnCount);
}

import { getCharacterWidth, type FontWeight } from './characterWidths';

export interface Font {
  /** In CSS pixels, as is every length in the page engine. */
  size: number;
  weight: FontWeight;
}

/** Leaves room for kerning and for each engine's rounding of glyph advances. */
const USABLE_WIDTH_FRACTION = 0.97;

const SPACE_CODE = 0x20;
const MAX_BMP_CODE_POINT = 0xffff;
const LINE_BREAKS = /[\n\r\u2028\u2029]/;
const SPACES_AND_CONTROLS = /[ \p{Cc}]+/gu;
const NEEDS_CLEANUP = /[^ -~]| {2}/;

function wrapParagraph(text: string, maxWidth: number, { size, weight }: Font): string[] {
  const widthLimit = ((maxWidth * USABLE_WIDTH_FRACTION) / size) * 100;
  const lines: string[] = [];
  let lineStart = 0;
  let lineWidth = 0;
  let lastSpaceIndex = -1;
  let index = 0;
  while (index < text.length) {
    const codePoint = text.codePointAt(index) ?? SPACE_CODE;
    if (codePoint === SPACE_CODE) lastSpaceIndex = index;
    const characterWidth = getCharacterWidth(codePoint, weight);
    lineWidth += characterWidth;
    // A combining mark has no width, so it always stays with its base character.
    if (lineWidth > widthLimit && characterWidth > 0 && index > lineStart) {
      const breaksAtSpace = lastSpaceIndex > lineStart;
      lines.push(text.slice(lineStart, breaksAtSpace ? lastSpaceIndex : index));
      if (breaksAtSpace) index = lastSpaceIndex + 1;
      lineStart = index;
      lineWidth = 0;
    } else {
      index += codePoint > MAX_BMP_CODE_POINT ? 2 : 1;
    }
  }
  if (lineStart < text.length) lines.push(text.slice(lineStart));
  return lines;
}

/**
 * Breaks `text` into lines no wider than `maxWidth`: at line breaks, at spaces, and inside a word
 * that is longer than a line. Blank lines are dropped.
 */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  if (!NEEDS_CLEANUP.test(text)) return wrapParagraph(text.trim(), maxWidth, font);
  return text
    .split(LINE_BREAKS)
    .flatMap((paragraph) =>
      wrapParagraph(paragraph.replace(SPACES_AND_CONTROLS, ' ').trim(), maxWidth, font),
    );
}

const ELLIPSIS_WIDTH_EM = 1.1;

/** Shortens `text` to one line, for the headers that repeat on every page. */
export function truncateText(text: string, maxWidth: number, font: Font): string {
  const [firstLine = '', secondLine] = wrapText(text, maxWidth, font);
  if (secondLine === undefined) return firstLine;
  // No-break spaces make the line fill up, even when its second word is very long.
  const unbrokenText = `${firstLine} ${secondLine}`.replaceAll(' ', '\u00a0');
  const [start = ''] = wrapParagraph(unbrokenText, maxWidth - ELLIPSIS_WIDTH_EM * font.size, font);
  return `${start.replaceAll('\u00a0', ' ').trimEnd()}…`;
}

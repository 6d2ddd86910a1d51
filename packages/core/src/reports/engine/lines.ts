import { markup, type Html } from './html';
import { truncateText, wrapText, type Font } from './wrapText';

/** Each key is also a CSS class. Sizes are whole pixels, because WebKit rounds line heights. */
export const TEXT_STYLES = {
  title: { size: 26, weight: 'bold', lineHeight: 34 },
  heading: { size: 20, weight: 'bold', lineHeight: 26 },
  subheading: { size: 14, weight: 'bold', lineHeight: 20 },
  large: { size: 14, weight: 'regular', lineHeight: 20 },
  strong: { size: 12, weight: 'bold', lineHeight: 16 },
  body: { size: 12, weight: 'regular', lineHeight: 16 },
  smallStrong: { size: 11, weight: 'bold', lineHeight: 14 },
  small: { size: 11, weight: 'regular', lineHeight: 14 },
  caption: { size: 11, weight: 'regular', lineHeight: 15 },
  overline: { size: 9, weight: 'bold', lineHeight: 13 },
} as const satisfies Record<string, Font & { lineHeight: number }>;

export type TextStyle = keyof typeof TEXT_STYLES;

/** The unit of layout: a line of text or a graphic, whose height does not depend on the WebView. */
export interface Line {
  html: Html;
  height: number;
}

export const PHOTO_SIZE = { width: 96, height: 72 };

export const CHECKBOX_LINE: Line = { html: markup`<div class="checkbox"></div>`, height: 16 };

/** Room for one line of handwriting. */
export const BLANK_LINE: Line = { html: markup`<div class="blank"></div>`, height: 26 };

function createTextLine(text: string, style: TextStyle): Line {
  return { html: markup`<p class="${style}">${text}</p>`, height: TEXT_STYLES[style].lineHeight };
}

export function createTextLines(text: string, style: TextStyle, width: number): Line[] {
  return wrapText(text, width, TEXT_STYLES[style]).map((line) => createTextLine(line, style));
}

export function createTruncatedLine(text: string, style: TextStyle, width: number): Line {
  return createTextLine(truncateText(text, width, TEXT_STYLES[style]), style);
}

/** Wraps to at most `maxLineCount` lines, the last of which can end in an ellipsis. */
export function createClampedLines(
  text: string,
  style: TextStyle,
  width: number,
  maxLineCount: number,
): Line[] {
  const lines = wrapText(text, width, TEXT_STYLES[style]);
  if (lines.length <= maxLineCount) return lines.map((line) => createTextLine(line, style));
  return [
    ...lines.slice(0, maxLineCount - 1).map((line) => createTextLine(line, style)),
    createTruncatedLine(lines.slice(maxLineCount - 1).join(' '), style, width),
  ];
}

export function createPhotoLine(jpegBase64: string): Line {
  return {
    html: markup`<img alt="" src="data:image/jpeg;base64,${jpegBase64}">`,
    height: PHOTO_SIZE.height,
  };
}

export function sumHeights(parts: readonly { height: number }[]): number {
  return parts.reduce((total, part) => total + part.height, 0);
}

export function renderLines(lines: readonly Line[]): Html[] {
  return lines.map((line) => line.html);
}

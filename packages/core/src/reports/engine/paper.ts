import type { Preferences } from '../../preferences/schema';

type PaperSize = Preferences['paperSize'];

/** In points, as expo-print takes them. */
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  Letter: { width: 612, height: 792 },
  A4: { width: 595, height: 842 },
};

const PIXELS_PER_POINT = 96 / 72;

export const PAGE_STYLE = { margin: 48, marginTop: 42, headerHeight: 94, footerHeight: 24 };

/** Left empty below each page element, so that rounding never spills onto an extra sheet. */
const BOTTOM_CLEARANCE = 42;

export type PageGeometry = ReturnType<typeof getPageGeometry>;

/**
 * Chromium prints 96 CSS pixels to the inch. WebKit prints 90, but scales a wider document down to
 * the paper. A document that is exactly `pageWidth` wide therefore has the same scale in both.
 */
export function getPageGeometry(paperSize: PaperSize) {
  const { margin, marginTop, headerHeight, footerHeight } = PAGE_STYLE;
  const pageWidth = Math.floor(PAGE_SIZES[paperSize].width * PIXELS_PER_POINT);
  const pageHeight = Math.floor(PAGE_SIZES[paperSize].height * PIXELS_PER_POINT) - BOTTOM_CLEARANCE;
  return {
    pageWidth,
    pageHeight,
    body: {
      width: pageWidth - 2 * margin,
      height: pageHeight - marginTop - headerHeight - footerHeight,
    },
  };
}

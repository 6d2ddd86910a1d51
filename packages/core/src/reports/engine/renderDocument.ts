import { markup, type Html } from './html';
import { createTruncatedLine, type TextStyle } from './lines';
import type { PageGeometry } from './paper';
import { renderStylesheet, type ReportFonts } from './stylesheet';

export interface Page {
  /** The filters used, or the job on this page. */
  subtitle: string;
  body: Html[];
}

interface ReportDocument {
  title: string;
  layoutName: string;
  date: string;
  /** Printed at the foot of every page, such as "12 locomotives". */
  summary: string;
  pages: readonly Page[];
}

/** The room for the date and for the page number. */
const CORNER_WIDTH = 170;

/** Forbids scripts and every request, as a second guard behind escaping. */
const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

export function renderDocument(
  { title, layoutName, date, summary, pages }: ReportDocument,
  geometry: PageGeometry,
  fonts: ReportFonts,
): string {
  const { width } = geometry.body;
  const renderMainText = (text: string, style: TextStyle) =>
    createTruncatedLine(text, style, width - CORNER_WIDTH).html;
  const renderCornerText = (text: string, style: TextStyle) =>
    createTruncatedLine(text, style, CORNER_WIDTH).html;

  const masthead = markup`${createTruncatedLine(layoutName, 'subheading', width).html}<div class="ends">${renderMainText(title, 'title')}${renderCornerText(date, 'large')}</div><div class="rails"></div>`;
  const summaryHtml = renderMainText(summary, 'caption');
  const sections = pages.map(({ subtitle, body }, index) => {
    const subtitleHtml = createTruncatedLine(subtitle, 'caption', width).html;
    const pageNumber = renderCornerText(`Page ${index + 1} of ${pages.length}`, 'strong');
    return markup`<section><header>${masthead}${subtitleHtml}</header><main>${body}</main><footer class="ends">${summaryHtml}${pageNumber}</footer></section>`;
  });

  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}"><meta name="viewport" content="width=${geometry.pageWidth}"><title>${title}</title><style>${renderStylesheet(geometry, fonts)}</style></head><body>${sections}</body></html>`.toString();
}

import { encodeUtf8 } from '../archive/utf8';
import { toCalendarDate } from '../calendarDate';
import type { CoreContext } from '../context';
import { getLayout } from '../layout/queries';
import { BYTES_PER_MEGABYTE } from '../limits';
import type { Preferences } from '../preferences/schema';
import { createProgressReporter, scaleProgress, type OperationOptions } from '../progress';
import { createFormatter } from '../text/formatter';
import { joinParts } from '../text/joinParts';
import type { ReportContent, ReportSource, Section } from './content';
import { loadCarCards, loadRollingStockReport } from './definitions/cars';
import { loadForSaleReport, loadInventoryReport, loadShoppingList } from './definitions/inventory';
import { loadJobList, loadJobSheets } from './definitions/jobs';
import { loadLocationsSummary } from './definitions/locations';
import { loadLocomotiveCards, loadLocomotiveRoster } from './definitions/locomotives';
import { loadTaskReport } from './definitions/tasks';
import { paginateCards } from './engine/cards';
import { paginateTables, type Frame } from './engine/paginate';
import { getPageGeometry, PAGE_SIZES } from './engine/paper';
import { renderDocument, type Page } from './engine/renderDocument';
import type { ReportFonts } from './engine/stylesheet';
import { ReportTooLargeError } from './errors';
import { createReportFileName } from './fileName';
import { loadReportPhotos } from './photos';
import { REPORT_TITLES, type ReportRequest, type ReportType } from './request';

export interface ReportSettings {
  languageTag: string;
  preferences: Preferences;
  fonts: ReportFonts;
}

const CONTENT_LOADERS: Record<ReportType, (source: ReportSource) => Promise<ReportContent>> = {
  locomotiveRoster: loadLocomotiveRoster,
  rollingStock: loadRollingStockReport,
  jobList: loadJobList,
  jobSheet: loadJobSheets,
  locations: loadLocationsSummary,
  inventory: loadInventoryReport,
  forSale: loadForSaleReport,
  shoppingList: loadShoppingList,
  tasks: loadTaskReport,
  locomotiveCards: loadLocomotiveCards,
  carCards: loadCarCards,
};

const UNNAMED_LAYOUT = 'Model railroad';

/**
 * Android's WebView loads the HTML as a base64 data URL and drops one above 20 MiB (Chromium's
 * `kMaxLengthOfDataURLString`), for which expo-print reports no error.
 */
export const MAX_REPORT_HTML_BYTES = 15 * BYTES_PER_MEGABYTE;

/** The fraction of the progress that loading takes. */
const LOADING_FRACTION = 0.5;

/** Only estimates the progress, since the page count is unknown until pagination ends. */
const TYPICAL_RECORDS_PER_PAGE = 15;

function* generatePages(sections: readonly Section[], frame: Frame): Generator<Page> {
  for (const section of sections) {
    const bodies =
      'tables' in section
        ? paginateTables(section.tables, frame)
        : paginateCards(section.cards, section.columnCount);
    for (const body of bodies) yield { subtitle: section.subtitle, body };
  }
}

/** Returns a self-contained HTML document, or null when no record matches the request. */
export async function renderReport(
  { database, files, getNow }: CoreContext,
  { type, filters = {}, includesPhotos, weightUnit }: ReportRequest,
  { languageTag, preferences, fonts }: ReportSettings,
  options: OperationOptions = {},
) {
  const reportProgress = createProgressReporter(options);
  const reportLoading = scaleProgress(reportProgress, 0, LOADING_FRACTION);
  const reportPagination = scaleProgress(reportProgress, LOADING_FRACTION, 1);
  const today = toCalendarDate(getNow());
  const formatter = createFormatter(languageTag, {
    ...preferences,
    weightUnit: weightUnit ?? preferences.weightUnit,
  });

  const content = await CONTENT_LOADERS[type]({
    database,
    formatter,
    filters,
    today,
    loadPhotos: (records) => loadReportPhotos(files, includesPhotos ? records : [], reportLoading),
  });
  const { recordCount, sections, omittedPhotoCount = 0 } = content;
  if (recordCount === 0) return null;

  const geometry = getPageGeometry(preferences.paperSize);
  const pages: Page[] = [];
  for (const page of generatePages(sections, geometry.body)) {
    pages.push(page);
    await reportPagination(Math.min(1, (pages.length * TYPICAL_RECORDS_PER_PAGE) / recordCount));
  }

  const title = REPORT_TITLES[type];
  const layout = await getLayout(database);
  const reportDocument = {
    title,
    layoutName: layout.name || UNNAMED_LAYOUT,
    date: formatter.formatCalendarDate(today),
    summary: joinParts([
      content.summary,
      omittedPhotoCount > 0 && `${formatter.formatCount(omittedPhotoCount, 'photo')} left out`,
    ]),
    pages,
  };
  const html = renderDocument(reportDocument, geometry, fonts);
  const byteCount = encodeUtf8(html).length;
  if (byteCount > MAX_REPORT_HTML_BYTES)
    throw new ReportTooLargeError(pages.length, byteCount, MAX_REPORT_HTML_BYTES);
  return {
    html,
    pageSize: PAGE_SIZES[preferences.paperSize],
    pageCount: pages.length,
    fileName: createReportFileName(title, content.subject ?? layout.name, today),
    omittedPhotoCount,
  };
}

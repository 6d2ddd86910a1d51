import type { Page } from '@playwright/test';
import type { CoreContext } from '@yardbook/core/context';
import { saveLayout } from '@yardbook/core/layout/commands';
import { createBlankLayout } from '@yardbook/core/layout/schema';
import type { Preferences } from '@yardbook/core/preferences/schema';
import { renderReport } from '@yardbook/core/reports/renderReport';
import type { ReportRequest } from '@yardbook/core/reports/request';
import { createNodeContext } from '../../dev/node/nodeContext';
import { createReportSettings } from '../../dev/node/reportSettings';
import {
  insertCar,
  insertItem,
  insertJob,
  insertLocation,
  insertLocomotive,
  insertRecord,
  insertTrack,
} from '../../packages/core/__tests__/support/records';
import { insertCategory, insertTask } from '../../packages/core/__tests__/support/workbenchRecords';
import { readPdfPages } from '../../dev/node/pdfText';
import { test } from './test';

const POINTS_PER_INCH = 72;

/** An empty database whose clock reads 15 June 2026. */
export async function createReportContext(): Promise<CoreContext> {
  const context = await createNodeContext(test.info().outputPath('documents'));
  return { ...context, getNow: () => new Date(2026, 5, 15, 12) };
}

/** Stores one record for every report, with `name` and `note` in each text field that prints. */
export async function insertNamedRecords(context: CoreContext, name: string, note: string) {
  await saveLayout(context, { ...createBlankLayout(), name });
  const locomotiveId = await insertLocomotive(context, {
    roadName: name,
    model: name,
    f0Label: name,
    notes: note,
  });
  await insertCar(context, { reportingMark: name, carType: name, loads: [name], notes: note });
  const locationId = await insertLocation(context, { name, notes: note });
  await insertJob(context, {
    name,
    description: note,
    startLocationId: locationId,
    startTrackId: await insertTrack(context, locationId, { name }),
    locomotiveIds: [locomotiveId],
    stepTexts: [name],
  });
  await insertRecord(context, 'Fixture', { locationId, kind: 'Device', name, notes: null });
  const categoryId = await insertCategory(context, name);
  await insertItem(context, {
    name,
    categoryId,
    notes: note,
    reorderLevel: 1,
    forSale: true,
    askingPrice: 1,
  });
  await insertTask(context, { title: name, categoryId });
}

/** Describes each element that is wider or taller than the room that pagination gave it. */
function listOverflowingElements(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('section, header, main, .frame, p'))
      .filter(
        (element) =>
          element.scrollWidth > element.clientWidth + 1 ||
          (element.tagName !== 'P' && element.scrollHeight > element.clientHeight),
      )
      .map((element) => `${element.tagName}: ${element.textContent.slice(0, 60)}`),
  );
}

/** Renders a report's HTML to a PDF in `page`, and reads the PDF back. */
export async function printReport(
  page: Page,
  context: CoreContext,
  request: ReportRequest,
  paperSize: Preferences['paperSize'] = 'Letter',
) {
  const report = await renderReport(context, request, createReportSettings(paperSize));
  if (!report) throw new Error(`Report ${request.type} has no rows`);
  await page.setContent(report.html);
  const bytes = await page.pdf({
    width: `${report.pageSize.width / POINTS_PER_INCH}in`,
    height: `${report.pageSize.height / POINTS_PER_INCH}in`,
    path: test.info().outputPath(`${request.type}-${paperSize}.pdf`),
  });
  const pages = await readPdfPages(bytes);
  return {
    pages,
    text: pages.map((pdfPage) => pdfPage.text).join(' '),
    plannedPageCount: report.pageCount,
    overflowingElements: await listOverflowingElements(page),
    containsInter: bytes.includes('+Inter-Regular') && bytes.includes('+Inter-Bold'),
  };
}

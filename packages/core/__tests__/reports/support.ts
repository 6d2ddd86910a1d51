import type { CoreContext } from '../../src/context';
import { renderReport, type ReportSettings } from '../../src/reports/renderReport';
import type { ReportRequest } from '../../src/reports/request';

export const TEST_SETTINGS: ReportSettings = {
  languageTag: 'en-US',
  preferences: { weightUnit: 'oz', lengthUnit: 'imperial', currency: 'USD', paperSize: 'Letter' },
  fonts: { regular: '', bold: '' },
};

/** Returns the text of each line in `html`, joined with `|`. */
export function extractLines(html: string): string {
  return Array.from(html.matchAll(/<p [^>]*>([^<]*)<\/p>/g), (match) => match[1]).join('|');
}

export async function renderExistingReport(context: CoreContext, request: ReportRequest) {
  const report = await renderReport(context, request, TEST_SETTINGS);
  if (!report) throw new Error(`Report ${request.type} has no rows`);
  return { ...report, text: extractLines(report.html) };
}

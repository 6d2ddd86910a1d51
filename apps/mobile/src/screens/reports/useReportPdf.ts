import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useQuery } from '@tanstack/react-query';
import { TEMPORARY_DIRECTORY } from '@yardbook/core/files/paths';
import { PdfCreationError } from '@yardbook/core/reports/errors';
import { renderReport } from '@yardbook/core/reports/renderReport';
import type { ReportRequest } from '@yardbook/core/reports/request';
import { useId, useState } from 'react';
import { useCoreContext } from '../../data/coreContext';
import { usePreferences } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';

/** The share of the progress bar for the HTML. The WebView reports no progress for the rest. */
const HTML_FRACTION = 0.7;

interface ReportPdf {
  path: string;
  pageCount: number;
  omittedPhotoCount: number;
}

/** Creates the PDF once per mount; unmounting cancels. `data` is null for a report with no rows. */
export function useReportPdf(request: ReportRequest) {
  const context = useCoreContext();
  const { preferences } = usePreferences();
  const { getLocale, keepScreenAwake, printer, readAssetBase64 } = useServices();
  const [fraction, setFraction] = useState(0);

  async function createPdf(signal: AbortSignal): Promise<ReportPdf | null> {
    setFraction(0);
    const fonts = {
      regular: await readAssetBase64(Inter_400Regular),
      bold: await readAssetBase64(Inter_700Bold),
    };
    const report = await renderReport(
      context,
      request,
      { languageTag: getLocale().languageTag, preferences, fonts },
      { signal, onProgress: (htmlFraction) => setFraction(htmlFraction * HTML_FRACTION) },
    );
    if (!report) return null;
    setFraction(HTML_FRACTION);
    const { html, pageSize, fileName, ...details } = report;
    // Android reads a printed or shared file later, so no report replaces an earlier one.
    const path = `${TEMPORARY_DIRECTORY}/${context.createId()}/${fileName}`;
    // Unlike the printer, `context.files` waits for the startup cleanup, which would delete the PDF.
    await context.files.writeBytes(path, new Uint8Array());
    await printer.createPdf(html, pageSize, path).catch((error: unknown) => {
      throw new PdfCreationError(report.pageCount, error);
    });
    return { path, ...details };
  }

  const query = useQuery({
    queryKey: ['reportPdf', useId(), request],
    queryFn: ({ signal }) => {
      const allowScreenSleep = keepScreenAwake();
      return createPdf(signal).finally(allowScreenSleep);
    },
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, fraction };
}

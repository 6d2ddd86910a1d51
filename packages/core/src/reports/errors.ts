/** The WebView could not turn a report's HTML into a PDF. */
export class PdfCreationError extends Error {
  constructor(pageCount: number, cause: unknown) {
    super(`PDF creation failed for ${pageCount} page(s): ${String(cause)}`, { cause });
  }
}

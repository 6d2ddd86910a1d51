/** The WebView could not turn a report's HTML into a PDF. */
export class PdfCreationError extends Error {
  constructor(pageCount: number, cause: unknown) {
    super(`PDF creation failed for ${pageCount} page(s): ${String(cause)}`, { cause });
  }
}

export class ReportTooLargeError extends Error {
  constructor(
    readonly pageCount: number,
    byteCount: number,
    maxByteCount: number,
  ) {
    super(`Report HTML of ${byteCount} bytes exceeds the limit of ${maxByteCount} bytes`);
  }
}

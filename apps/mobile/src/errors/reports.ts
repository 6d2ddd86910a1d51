import { PdfCreationError } from '@yardbook/core/reports/errors';

export function describeReportsError(error: unknown): string | undefined {
  if (error instanceof PdfCreationError) {
    return 'This phone couldn’t make the PDF. Check that it has free storage, then try again. For a long report, use a filter or turn off photos.';
  }
  return undefined;
}

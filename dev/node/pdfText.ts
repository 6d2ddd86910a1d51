interface PdfPage {
  /** In points, rounded. */
  size: { width: number; height: number };
  /** With every run of white space as one space. */
  text: string;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdfDocument = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    const page = await pdfDocument.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pages.push({
      size: { width: Math.round(width), height: Math.round(height) },
      text: text.join('').replace(/\s+/g, ' '),
    });
  }
  await pdfDocument.destroy();
  return pages;
}

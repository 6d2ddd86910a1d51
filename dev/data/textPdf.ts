export interface TextPage {
  heading: string;
  lines: string[];
}

/** Objects 1 to 3 are the catalog, the page tree and the font. Each page adds two more. */
const FIRST_PAGE_OBJECT_NUMBER = 4;

function formatString(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}

function formatContentStream({ heading, lines }: TextPage): string {
  const body = lines.map((line) => `${formatString(line)} '`).join(' ');
  const content = `0.81 0.16 0.15 rg 60 686 492 3 re f 0 g
    BT /F1 28 Tf 60 704 Td ${formatString(heading)} Tj /F1 17 Tf 32 TL 0 -26 Td ${body} ET`;
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns a US Letter PDF. The text must be ASCII. */
export function createTextPdf(pages: readonly TextPage[]): Uint8Array {
  const getPageObjectNumber = (pageIndex: number) => FIRST_PAGE_OBJECT_NUMBER + pageIndex * 2;
  const pageReferences = pages.map((_, index) => `${getPageObjectNumber(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources << /Font << /F1 3 0 R >> >>
        /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      formatContentStream(page),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}

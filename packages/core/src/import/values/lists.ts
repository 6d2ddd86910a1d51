const LIST_ELEMENT = /\s*(?:"((?:[^"]|"")*)"\s*(?=[;,|\n]|$)|([^;,|\n]+))/g;
const NEEDS_QUOTES = /[;,|\n"]/;

/** Splits at semicolons, commas, bars and line breaks outside quotation marks. */
export function splitList(text: string): string[] {
  if (!NEEDS_QUOTES.test(text)) return text ? [text] : [];
  return Array.from(text.matchAll(LIST_ELEMENT), ([, quotedText, plainText = '']) =>
    (quotedText?.replaceAll('""', '"') ?? plainText).trim(),
  ).filter(Boolean);
}

export function joinList(elements: readonly string[]): string {
  return elements
    .map((element) => (NEEDS_QUOTES.test(element) ? `"${element.replaceAll('"', '""')}"` : element))
    .join('; ');
}

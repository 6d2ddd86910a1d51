// A leading apostrophe keeps a cell as text in a spreadsheet. Text that already has one before
// such a value gets another, which makes the escape reversible.

const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;
/** Excel would store "0734" as 734, "4-8-4" as a date, and a bar code in exponent notation. */
const CONVERTIBLE = /^'*(0\d+|\d{12,}|\d+([-/.,:]\d+)+|\d+e[+-]?\d+)$/i;
/** Other programs protect such text with a constant formula, as in ="0734". */
const TEXT_FORMULA = /^="([^"]*)"$/;

function requiresEscape(text: string): boolean {
  return FORMULA.test(text) || CONVERTIBLE.test(text);
}

export function escapeCellText(text: string): string {
  return requiresEscape(text) ? `'${text}` : text;
}

export function unescapeCellText(text: string): string {
  if (text.startsWith("'")) return requiresEscape(text) ? text.slice(1) : text;
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1') : text;
}

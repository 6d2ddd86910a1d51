// Excel evaluates or converts some CSV cells, whether or not they are quoted. A formula gets a
// leading apostrophe, which Excel displays. Text that resembles a number gets a trailing tab, which
// it does not display, and which the importer trims.

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** Excel would store "0734" as 734, "4-8-4" as a date, and a bar code in exponent notation. */
const CONVERTIBLE = /^(0\d+|\d{12,}|\d+([-/.,:]\d+)+|\d+e[+-]?\d+)$/i;
/** Other programs protect such text with an apostrophe or a constant formula, as in ="0734". */
const TEXT_FORMULA = /^="([^"]*)"$/;

function hasEscapeApostrophe(text: string): boolean {
  if (!text.startsWith("'")) return false;
  const bareText = text.replace(/^'+/, '');
  return FORMULA.test(bareText) || CONVERTIBLE.test(bareText);
}

/** Text that already looks escaped gets another apostrophe, which makes the escape reversible. */
export function escapeCellText(text: string): string {
  if (FORMULA.test(text) || hasEscapeApostrophe(text)) return `'${text}`;
  return CONVERTIBLE.test(text) ? `${text}\t` : text;
}

export function unescapeCellText(cell: string): string {
  const text = cell.trim();
  if (hasEscapeApostrophe(text)) return text.slice(1);
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1') : text;
}

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;

/**
 * Parses the text of a number field, with a decimal point or a decimal comma. Returns null for
 * blank text and NaN for invalid text. "1,250" is NaN because it could mean 1.25 or 1250.
 */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (!DECIMAL.test(trimmedText) || AMBIGUOUS_COMMA.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(',', '.'));
}

/** Rounds for display in a number field; the stored value stays unrounded. */
export function formatDecimalInput(value: number | null, fractionDigits: number): string {
  return value === null || Number.isNaN(value) ? '' : String(Number(value.toFixed(fractionDigits)));
}

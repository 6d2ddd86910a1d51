export type DecimalSeparator = '.' | ',';

/** The value under each decimal separator; null where the text is invalid under that separator. */
interface NumberReadings {
  withPoint: number | null;
  withComma: number | null;
}

const DIGITS_ONLY = /^\d{1,15}$/;
const CURRENCY_CODES =
  'usd|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|jpy|zar|kr|fr|zł|kč|euros?|dollars?';
const CURRENCY = `(?:(?:(?:us|ca?|au?|nz|r) ?)?[$€£¥₹]|(?:${CURRENCY_CODES})\\.?)`;
const LEADING_CURRENCY = new RegExp(`^(-?)${CURRENCY} *`);
const TRAILING_CURRENCY = new RegExp(`${CURRENCY}$`);
/** German price tags write "12,-" for a whole amount. */
const DASH_FRACTION = /[.,][-–]{1,2}$/;
/** Excel's accounting format writes zero as "$ -". */
const ACCOUNTING_ZERO = /^([$€£] *-|- *€)$/;
const MIXED_FRACTION = /^(\d{1,6})[ -]([1-9]\d?)\/(2|4|8|16|32)$/;
const FRACTION_GLYPH = / ?([¼½¾])$/;
const FRACTION_TEXTS: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };
const MAX_NUMBER_LENGTH = 60;

// A grouped integer part has no leading zero, so "0.125" and "1234.567" have only one reading.
// So has "1.957E+03", because a number with an exponent is never grouped.
const POINT_NUMBER =
  /^-?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+(?!.*e)|(?=\.\d))(?:\.\d*)?(?:e[+-]?\d+)?$/;
const COMMA_NUMBER =
  /^-?(?:\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+(?!.*e)|(?=,\d))(?:,\d*)?(?:e[+-]?\d+)?$/;

function removeDecoration(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(LEADING_CURRENCY, '$1')
    .replace(TRAILING_CURRENCY, '')
    .trim()
    .replace(DASH_FRACTION, '');
}

function convertDigits(digits: string, isInteger: boolean, otherValue: number): number | null {
  const value = Number(digits);
  if (!Number.isFinite(value)) return null;
  // In an integer column "4,400" can only be 4400, whereas "8,000" can be 8 or 8000.
  return isInteger && !Number.isInteger(value) && Number.isInteger(otherValue) ? null : value;
}

/** Parses the forms that have no separator. Returns null for any other text. */
function parseUnseparatedNumber(text: string): number | null {
  if (DIGITS_ONLY.test(text)) return Number(text);
  if (ACCOUNTING_ZERO.test(text)) return 0;
  const fraction = MIXED_FRACTION.exec(
    text.replace(FRACTION_GLYPH, (_match, glyph: string) => FRACTION_TEXTS[glyph] ?? ''),
  );
  return fraction && Number(fraction[1]) + Number(fraction[2]) / Number(fraction[3]);
}

export function listNumberReadings(text: string, isInteger: boolean): NumberReadings {
  const value = parseUnseparatedNumber(text);
  if (value !== null) return { withPoint: value, withComma: value };
  if (text.length > MAX_NUMBER_LENGTH) return { withPoint: null, withComma: null };
  const bareText = removeDecoration(text);
  const pointDigits = POINT_NUMBER.test(bareText) ? bareText.replace(/[, '’]/g, '') : 'NaN';
  const commaDigits = COMMA_NUMBER.test(bareText)
    ? bareText.replace(/[. '’]/g, '').replace(',', '.')
    : 'NaN';
  return {
    withPoint: convertDigits(pointDigits, isInteger, Number(commaDigits)),
    withComma: convertDigits(commaDigits, isInteger, Number(pointDigits)),
  };
}

export function isAmbiguous({ withPoint, withComma }: NumberReadings): boolean {
  return withPoint !== null && withComma !== null && withPoint !== withComma;
}

/** Returns null for invalid text, and for ambiguous text while `separator` is null. */
export function selectReading(
  readings: NumberReadings,
  separator: DecimalSeparator | null,
): number | null {
  if (!isAmbiguous(readings)) return readings.withPoint ?? readings.withComma;
  if (separator === null) return null;
  return separator === '.' ? readings.withPoint : readings.withComma;
}

interface SeparatorAnalysis {
  /** Null when the column has no evidence, or evidence for both separators. */
  separator: DecimalSeparator | null;
  /** The first text whose value depends on the separator. */
  ambiguousText: string | null;
}

export function analyzeSeparator(texts: readonly string[], isInteger: boolean): SeparatorAnalysis {
  const separators = new Set<DecimalSeparator>();
  let ambiguousText: string | null = null;
  for (const text of texts) {
    const readings = listNumberReadings(text, isInteger);
    if (isAmbiguous(readings)) ambiguousText ??= text;
    else if (readings.withPoint !== readings.withComma)
      separators.add(readings.withComma === null ? '.' : ',');
  }
  const [separator = null] = separators;
  return { separator: separators.size === 1 ? separator : null, ambiguousText };
}

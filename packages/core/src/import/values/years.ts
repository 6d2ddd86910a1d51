const MONTH = '(?:0?[1-9]|1[0-2]|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?)';
const SEPARATOR = '[-/. ,]{1,2}';
const DAY_OR_MONTH = `(?:\\d{1,2}(?:st|nd|rd|th)?|${MONTH})`;

/** A spreadsheet's number format can turn 1941 into "1,941" or "1941.00". */
const YEAR_ONLY = /^(\d[,. ]?\d{3})(?:[.,]0+)?$/;
const YEAR_LAST = new RegExp(`^(?:${DAY_OR_MONTH}${SEPARATOR}){1,2}(\\d{4})$`, 'i');
const YEAR_FIRST = /^(\d{4})[-/.](?:0?[1-9]|1[0-2])(?:[-/.]\d{1,2})?(?:[T ][\d:.]+Z?)?$/;
const TWO_DIGIT_YEAR = new RegExp(`^(${MONTH}[-/ ]|\\d{1,2}/\\d{1,2}/)?['’]?(\\d{2})$`, 'i');
/** The word before the date on a car's side. */
const STENCIL_PREFIX = /^(blt|built|new)\.? /i;
const DECADE_OR_RANGE = /\d0['’]?s$|^\d{4} ?([-–/]|to) ?(\d{2}|\d{4})$/i;

interface ParsedYear {
  year: number;
  /** A car's side is stenciled "11-18" for November 1918. */
  isCenturyAssumed: boolean;
  hasMonth: boolean;
}

export function parseYear(cellText: string): ParsedYear | null {
  const text = cellText.replace(STENCIL_PREFIX, '');
  const yearOnly = YEAR_ONLY.exec(text)?.[1]?.replace(/\D/, '');
  if (yearOnly) return { year: Number(yearOnly), isCenturyAssumed: false, hasMonth: false };
  const fullYear = (YEAR_LAST.exec(text) ?? YEAR_FIRST.exec(text))?.[1];
  if (fullYear) return { year: Number(fullYear), isCenturyAssumed: false, hasMonth: true };
  const [, month, shortYear] = TWO_DIGIT_YEAR.exec(text) ?? [];
  if (!shortYear) return null;
  return { year: 1900 + Number(shortYear), isCenturyAssumed: true, hasMonth: month !== undefined };
}

/** True for "1950s" or "1940-45", which no single year represents. */
export function isYearRange(text: string): boolean {
  return DECADE_OR_RANGE.test(text);
}

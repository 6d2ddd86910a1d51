/** "ca" needs a period or a space, because "CA$" is a currency. */
const ESTIMATE_MARK = /^(~|≈|c\.|ca[. ]|circa|approx\.?|about) *(?=[\w$€£])|\b\?$/i;

/** Returns "1950" for "c. 1950" or "1950?", and unmarked text unchanged. */
export function removeEstimateMark(text: string): string {
  return text.replace(ESTIMATE_MARK, '');
}

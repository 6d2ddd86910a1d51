const PER_ITEM_MARK = /^@|(\/ ?(ea|each|pc)|each|ea|apiece|per (item|piece|unit))\.?$/i;
const LINE_TOTAL_MARK = /(total|for all)$/i;

/** Splits "$10 each" or "$40 total". `isLineTotal` is null when the text says neither. */
export function splitPriceBasis(text: string): { priceText: string; isLineTotal: boolean | null } {
  if (PER_ITEM_MARK.test(text))
    return { priceText: text.replace(PER_ITEM_MARK, '').trim(), isLineTotal: false };
  if (LINE_TOTAL_MARK.test(text))
    return { priceText: text.replace(LINE_TOTAL_MARK, '').trim(), isLineTotal: true };
  return { priceText: text, isLineTotal: null };
}

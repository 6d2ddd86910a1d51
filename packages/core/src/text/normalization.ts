const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition leaves unchanged, including iOS smart punctuation. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes letter case and accents. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACEABLE, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Bounds the SQL expression depth when a long text is pasted into a search field. */
const MAX_SEARCH_TERM_COUNT = 20;

export function splitSearchTerms(search: string): string[] {
  return normalizeText(search).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}

const MAX_SORT_KEY_SOURCE_LENGTH = 200;

/**
 * Returns a key whose binary order is natural order. Each digit run is prefixed with its length,
 * so 9 sorts before 10. Parts are joined with U+0001, so "UP" sorts before "UP Fruit".
 */
export function createSortKey(...parts: string[]): string {
  return normalizeText(parts.join('\u0001').slice(0, MAX_SORT_KEY_SOURCE_LENGTH)).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Equal for two names that differ only in letter case. */
export function createNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

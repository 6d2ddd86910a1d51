import { normalizeText } from '../../text/normalization';

/** Removes letter case, accents, spaces and punctuation: "In-Shop." becomes "inshop". */
export function createKeyword(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]/g, '');
}

const TRUE_WORDS =
  /^(y|yes|true|t|1|1\.0|x|on|ok|ja|j|wahr|oui|vrai|s[ií]|sim|✓|✔|☑|✅)\ufe0f?\.?$/i;
const FALSE_WORDS = /^(n|no|false|f|0|0\.0|off|none|nein|falsch|non|faux|nee|não|-|–|—|☐)\.?$/i;

export function parseBoolean(text: string): boolean | null {
  if (TRUE_WORDS.test(text)) return true;
  return FALSE_WORDS.test(text) ? false : null;
}

/** Each value has its display label first, then other accepted spellings. */
export type Choices<T extends string = string> = Record<T, [string, ...string[]]>;

const choiceIndexes = new WeakMap<Choices, Map<string, string>>();

export function parseChoice<T extends string>(text: string, choices: Choices<T>): T | null {
  let index = choiceIndexes.get(choices);
  if (!index) {
    const pairs = Object.entries<string[]>(choices).flatMap(([value, spellings]) =>
      spellings.map((spelling) => [createKeyword(spelling), value] as const),
    );
    index = new Map(pairs);
    choiceIndexes.set(choices, index);
  }
  return (index.get(createKeyword(text)) as T | undefined) ?? null;
}

const PLACEHOLDER = /^(n\/?a|n\.a\.|none|null|unknown|tbd|[-–—?]+)$/i;

/** True for what people type in a number column when they have no value. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

import { IMPORT_TARGETS } from './schema';
import { NUMBER_ALIASES, ROAD_ALIASES, type ImportField } from './targets/field';
import { TARGET_FIELDS } from './targets/targetFields';
import { createKeyword } from './values/keywords';
import { findUnit, type ColumnUnit } from './values/units';

const MAX_HEADER_LENGTH = 100;
const HOMEBOX_PREFIX = /^hb\./i;
const NEUTRAL_SUFFIX = /[ _([]+(in )?(usd|eur|gbp|cad|aud|chf|[$€£]|pcs|y\/n|yes\/no)[)\]]?$/i;
const UNIT_SUFFIX = /^(.+?)[ _,([]+(?:in )?((?:scale )?[a-z]+\.?)[)\]]?$/i;

export interface ParsedHeader {
  keyword: string;
  /** The header split at its last word, which can be a unit: "Weight (oz)", "length_mm". */
  stemKeyword: string;
  suffix: string;
}

export function parseHeader(header: string): ParsedHeader {
  const text = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .replace(HOMEBOX_PREFIX, '')
    .replace(NEUTRAL_SUFFIX, '')
    .replaceAll('#', 'number');
  const [, stem = '', suffix = ''] = UNIT_SUFFIX.exec(text) ?? [];
  return { keyword: createKeyword(text), stemKeyword: createKeyword(stem), suffix };
}

const fieldKeywords = new Map<ImportField, string[]>();

function listFieldKeywords(field: ImportField): string[] {
  const keywords = fieldKeywords.get(field) ?? [
    createKeyword(field.label),
    field.key.toLowerCase(),
    ...(field.aliases?.split(' ') ?? []),
  ];
  fieldKeywords.set(field, keywords);
  return keywords;
}

export function findHeaderUnit(header: ParsedHeader, field: ImportField): ColumnUnit | undefined {
  return field.units && findUnit(header.suffix, field.units);
}

/** Returns 0 for the best match, more for a weaker one, and -1 for none. */
export function rankHeader(header: ParsedHeader, field: ImportField): number {
  let keyword = findHeaderUnit(header, field) ? header.stemKeyword : header.keyword;
  // "Photo 1", "Photo 2"
  if (field.type === 'photos') keyword = keyword.replace(/\d+$/, '');
  return listFieldKeywords(field).indexOf(keyword);
}

/** The order in which columns compose an item's name, as in "WM 0734 Hopper". */
export const NAME_PART_KEYWORDS = [
  ROAD_ALIASES,
  NUMBER_ALIASES,
  'model class',
  'cartype locotype locomotivetype type',
].map((aliases) => aliases.split(' '));

/** Returns -1 for a header that is not a usual part of a name. */
export function rankNamePart({ keyword }: ParsedHeader): number {
  return NAME_PART_KEYWORDS.findIndex((aliases) => aliases.includes(keyword));
}

export function isKnownHeader(text: string): boolean {
  const header = parseHeader(text);
  return IMPORT_TARGETS.some((target) =>
    TARGET_FIELDS[target].some((field) => rankHeader(header, field) >= 0),
  );
}

export function isLineTotalHeader({ keyword }: ParsedHeader): boolean {
  return /total|^ext|gesamt/.test(keyword);
}

import {
  NAME_PART_KEYWORDS,
  parseHeader,
  rankHeader,
  rankNamePart,
  type ParsedHeader,
} from './headers';
import { IMPORT_TARGETS, type ImportTarget } from './schema';
import { listColumnTexts, type SourceTable } from './sourceTable';
import { MIN_PROTOTYPE_WEIGHT } from './targets/cars';
import type { ImportField } from './targets/field';
import { TARGET_FIELDS } from './targets/targetFields';
import { parseBoolean, parseChoice } from './values/keywords';
import { listNumberReadings } from './values/numbers';

const SAMPLE_ROW_COUNT = 50;
const DESCRIPTION_KEYWORDS = ['description', 'itemdescription', 'desc', 'beschreibung'];
const PRODUCT_KEYWORDS = ['manufacturer', 'brand', 'mfg', 'partnumber', 'productcode', 'sku'];
/** "933-3001" or "R3284". */
const CATALOG_NUMBER = /^[a-z]{0,3}[ -]?\d[\d ./-]*[a-z]?$/i;

interface Candidate {
  header: ParsedHeader;
  sampleTexts: string[];
  fieldKey: string | null;
}

function isPlausibleText(text: string, field: ImportField): boolean {
  if (field.choices) return parseChoice(text, field.choices) !== null;
  if (field.type === 'boolean') return parseBoolean(text) !== null;
  if (field.type === 'photos') return parseBoolean(text) === null;
  if (field.units?.oz) {
    const { withPoint, withComma } = listNumberReadings(text, false);
    const isPrototypeWeight =
      (withPoint ?? withComma ?? 0) >= MIN_PROTOTYPE_WEIGHT || /(lbs?|tons?)\.?$/i.test(text);
    return !isPrototypeWeight;
  }
  return true;
}

/** "Type", "Status" and "Weight" mean several things, so the values must fit the field too. */
function hasPlausibleTexts({ header, sampleTexts }: Candidate, field: ImportField): boolean {
  if (field.units && rankHeader(header, field) === 0) return true;
  const plausibleCount = sampleTexts.filter((text) => isPlausibleText(text, field)).length;
  return plausibleCount * 2 >= sampleTexts.length;
}

function listMatches(candidates: Candidate[], field: ImportField): Candidate[] {
  const matches = candidates
    .filter(({ fieldKey }) => fieldKey === null)
    .map((candidate) => ({ candidate, rank: rankHeader(candidate.header, field) }))
    .filter(({ candidate, rank }) => rank >= 0 && hasPlausibleTexts(candidate, field))
    .sort((first, second) => first.rank - second.rank)
    .map(({ candidate }) => candidate);
  const acceptsAllMatches = field.columnJoiner !== undefined && field.key !== 'name';
  return acceptsAllMatches ? matches : matches.slice(0, 1);
}

/** Returns the best column for each part of a name, so that "Car #" displaces a row counter "#". */
function listNameParts(candidates: Candidate[]): Candidate[] {
  return NAME_PART_KEYWORDS.flatMap((keywords) =>
    keywords
      .flatMap((keyword) => candidates.filter(({ header }) => header.keyword === keyword))
      .slice(0, 1),
  );
}

function hasOnlyCatalogNumbers({ sampleTexts }: Candidate): boolean {
  return sampleTexts.length > 0 && sampleTexts.every((text) => CATALOG_NUMBER.test(text));
}

/** Chooses the columns of an item's name, which other columns compose when no header names it. */
function listItemNameColumns(candidates: Candidate[], field: ImportField): Candidate[] {
  const filterByKeyword = (keywords: string[]) =>
    candidates.filter(({ header }) => keywords.includes(header.keyword));
  const [description] = filterByKeyword(DESCRIPTION_KEYWORDS);
  const [match] = listMatches(candidates, field);
  if (match) return [description && hasOnlyCatalogNumbers(match) ? description : match];
  const parts = listNameParts(candidates);
  const hasRoad = parts.some(({ header }) => rankNamePart(header) === 0);
  if (hasRoad && parts.length > 1) return parts;
  return description ? [description] : [...filterByKeyword(PRODUCT_KEYWORDS), ...parts];
}

/** Returns a field key, or null, for each column. */
export function guessFieldKeys(table: SourceTable, target: ImportTarget): (string | null)[] {
  if (table.target) return table.columns.map(({ fieldKey }) => fieldKey ?? null);
  const sampleTable = { ...table, rows: table.rows.slice(0, SAMPLE_ROW_COUNT) };
  const candidates = table.columns.map(({ header }, index): Candidate => ({
    header: parseHeader(header),
    sampleTexts: listColumnTexts(sampleTable, index),
    fieldKey: null,
  }));
  for (const field of TARGET_FIELDS[target]) {
    const isItemName = target === 'inventory' && field.key === 'name';
    const matches = isItemName
      ? listItemNameColumns(candidates, field)
      : listMatches(candidates, field);
    for (const match of matches) match.fieldKey = field.key;
  }
  return candidates.map(({ fieldKey }) => fieldKey);
}

/** The share of its columns that a spreadsheet must match to be more than an inventory list. */
const MIN_MATCHED_SHARE = 0.6;

export function guessTarget(table: SourceTable): ImportTarget {
  if (table.target) return table.target;
  // A "Car type" or "Car #" column can be mapped for locomotives, but never suggests them.
  const hasCarColumn = table.columns.some(({ header }) => /^car\b/i.test(header));
  const targets = IMPORT_TARGETS.filter((target) => target !== 'locomotives' || !hasCarColumn);
  const scores = targets.map((target) => {
    const fieldKeys = guessFieldKeys(table, target).filter((fieldKey) => fieldKey !== null);
    const fieldCount = new Set(fieldKeys).size;
    const isEligible =
      target === 'inventory' ||
      (fieldKeys.length > table.columns.length * MIN_MATCHED_SHARE &&
        TARGET_FIELDS[target].every(
          ({ key, isRequired }) => !isRequired || fieldKeys.includes(key),
        ));
    return { target, score: isEligible ? fieldCount : -1 };
  });
  return scores.reduce((best, next) => (next.score > best.score ? next : best)).target;
}

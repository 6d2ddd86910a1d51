import { CENTIMETERS_PER_INCH, INCHES_PER_FOOT, type WeightUnit } from '../../units';

const CENTIMETERS_PER_FOOT = CENTIMETERS_PER_INCH * INCHES_PER_FOOT;

/** A scale unit measures the prototype; the others measure the model. */
const LENGTH_UNITS = {
  scaleFeet: { centimeters: CENTIMETERS_PER_FOOT, isScale: true },
  scaleMeters: { centimeters: 100, isScale: true },
  in: { centimeters: CENTIMETERS_PER_INCH, isScale: false },
  ft: { centimeters: CENTIMETERS_PER_FOOT, isScale: false },
  mm: { centimeters: 0.1, isScale: false },
  cm: { centimeters: 1, isScale: false },
  m: { centimeters: 100, isScale: false },
};

export type SourceLengthUnit = keyof typeof LENGTH_UNITS;
export type ColumnUnit = SourceLengthUnit | WeightUnit;

export function isLengthUnit(unit: ColumnUnit): unit is SourceLengthUnit {
  return unit in LENGTH_UNITS;
}

export function requiresScale(sourceUnit: SourceLengthUnit, targetUnit: SourceLengthUnit): boolean {
  return LENGTH_UNITS[sourceUnit].isScale !== LENGTH_UNITS[targetUnit].isScale;
}

export function convertLength(
  length: number,
  sourceUnit: SourceLengthUnit,
  targetUnit: SourceLengthUnit,
  scaleRatio: number,
): number {
  if (sourceUnit === targetUnit) return length;
  const converted =
    (length * LENGTH_UNITS[sourceUnit].centimeters) / LENGTH_UNITS[targetUnit].centimeters;
  if (!requiresScale(sourceUnit, targetUnit)) return converted;
  return LENGTH_UNITS[sourceUnit].isScale ? converted / scaleRatio : converted * scaleRatio;
}

/** The spellings of each unit that a field accepts, in a header or after a number. */
export type UnitSpellings = Partial<Record<ColumnUnit, string[]>>;

const FEET = ['ft', 'feet', 'foot', "'", '’', '′'];
const INCHES = ['in', 'inch', 'inches', '"', '”', '″', "''"];
const METERS = ['m', 'meters', 'metres'];
const SCALE_FEET = ['scale ft', 'scale feet'];
const SCALE_METERS = ['scale m', 'scale meters', 'scale metres'];
const SMALL_UNITS = { in: INCHES, mm: ['mm'], cm: ['cm'] };

export const WEIGHT_SPELLINGS: UnitSpellings = {
  oz: ['oz', 'ozs', 'ounce', 'ounces'],
  g: ['g', 'gr', 'gm', 'gram', 'grams', 'gramm'],
};

/** No model car is measured in actual feet or meters. */
export const CAR_LENGTH_SPELLINGS: UnitSpellings = {
  scaleFeet: [...SCALE_FEET, ...FEET],
  scaleMeters: [...SCALE_METERS, ...METERS],
  ...SMALL_UNITS,
};

export const TRACK_LENGTH_SPELLINGS: UnitSpellings = {
  ...SMALL_UNITS,
  ft: FEET,
  m: METERS,
  scaleFeet: SCALE_FEET,
  scaleMeters: SCALE_METERS,
};

export function findUnit(text: string, spellings: UnitSpellings): ColumnUnit | undefined {
  const spelling = text.toLowerCase().replace(/\.$/, '');
  return (Object.keys(spellings) as ColumnUnit[]).find((unit) =>
    spellings[unit]?.includes(spelling),
  );
}

const NUMBER_WITH_SUFFIX = /^(.{0,40}[\d¼½¾])[ -]?(\D{1,15})$/;
const FEET_AND_INCHES = new RegExp(
  `^(\\d{1,4}) ?(?:${FEET.join('|')})[ -]?(\\d{1,2}(?:\\.\\d+)?) ?(?:${INCHES.join('|')})?$`,
  'i',
);

export interface NumberText {
  numberText: string;
  unit?: ColumnUnit;
}

/** Splits "4.4 oz". Text without a known unit is returned whole. */
export function splitUnit(text: string, spellings: UnitSpellings | undefined): NumberText {
  if (!spellings) return { numberText: text };
  const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];
  if (feet) return splitUnit(`${Number(feet) + Number(inches) / INCHES_PER_FOOT} ft`, spellings);
  const [, numberText = '', suffix = ''] = NUMBER_WITH_SUFFIX.exec(text) ?? [];
  const unit = findUnit(suffix, spellings);
  return unit ? { numberText, unit } : { numberText: text };
}

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export const LENGTH_UNITS = ['metric', 'imperial'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const GRAMS_PER_OUNCE = 28.35;
export const CENTIMETERS_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function convertWeight(
  weight: number,
  sourceUnit: WeightUnit,
  targetUnit: WeightUnit,
): number {
  if (sourceUnit === targetUnit) return weight;
  return targetUnit === 'g' ? weight * GRAMS_PER_OUNCE : weight / GRAMS_PER_OUNCE;
}

/** Rounds to 0.1 inch before splitting, so that the inches never display as 12. */
export function convertToFeetAndInches(centimeters: number): { feet: number; inches: number } {
  const tenthsPerFoot = INCHES_PER_FOOT * 10;
  const tenths = Math.round((centimeters / CENTIMETERS_PER_INCH) * 10);
  return { feet: Math.floor(tenths / tenthsPerFoot), inches: (tenths % tenthsPerFoot) / 10 };
}

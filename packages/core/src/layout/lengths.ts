import { CENTIMETERS_PER_INCH, INCHES_PER_FOOT } from '../units';

/** Each part is null while its field is blank, and NaN while its text is not a number. */
export interface FeetAndInches {
  feet: number | null;
  inches: number | null;
}

/** Returns null when both parts are blank. One blank part counts as 0. */
export function convertToCentimeters({ feet, inches }: FeetAndInches): number | null {
  if (feet === null && inches === null) return null;
  return ((feet ?? 0) * INCHES_PER_FOOT + (inches ?? 0)) * CENTIMETERS_PER_INCH;
}

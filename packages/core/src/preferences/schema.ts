import { z } from 'zod';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../units';

export const PAPER_SIZES = ['Letter', 'A4'] as const;

/** The preferences that give records their meaning, and that backups therefore carry. */
export const preferencesSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
  /** An ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  paperSize: z.enum(PAPER_SIZES),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

const IMPERIAL_REGIONS = ['US', 'PR', 'LR', 'MM'];
const LETTER_PAPER_REGIONS = ['US', 'PR', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'VE'];

export function getDefaultPreferences({ regionCode, currencyCode }: DeviceLocale): Preferences {
  const region = regionCode ?? 'US';
  const isImperial = IMPERIAL_REGIONS.includes(region);
  return {
    weightUnit: isImperial ? 'oz' : 'g',
    lengthUnit: isImperial ? 'imperial' : 'metric',
    currency: currencyCode ?? 'USD',
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'Letter' : 'A4',
  };
}

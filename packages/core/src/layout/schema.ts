import { z } from 'zod';
import {
  amountSchema,
  countSchema,
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  textSchema,
} from '../validation/fields';

export const TRACK_TYPES = ['Main', 'Siding', 'Spur', 'Yard', 'Staging'] as const;
export const FIXTURE_KINDS = ['Structure', 'Device'] as const;

/** The primary key of the only Layout row, which exists once the user has saved it. */
export const LAYOUT_ID = 'layout';

export const layoutInputSchema = z.object({
  name: textSchema,
  scale: textSchema,
  gauge: textSchema,
  widthCm: amountSchema.nullable(),
  lengthCm: amountSchema.nullable(),
  era: optionalTextSchema,
  notes: optionalTextSchema,
});

export const locationInputSchema = z.object({
  name: createRequiredTextSchema('Enter a name for the location.'),
  notes: optionalTextSchema,
});

export const trackInputSchema = z.object({
  name: createRequiredTextSchema('Enter a name for the track.'),
  type: z.enum(TRACK_TYPES),
  lengthCm: amountSchema.nullable(),
  turnouts: countSchema,
});

export const fixtureInputSchema = z.object({
  kind: z.enum(FIXTURE_KINDS),
  name: createRequiredTextSchema('Enter a name.'),
  notes: optionalTextSchema,
});

export const layoutSchema = layoutInputSchema.extend({ id: z.literal(LAYOUT_ID) });
export const locationSchema = locationInputSchema.extend({
  id: idSchema,
  importBatchId: idSchema.nullable(),
});
export const trackSchema = trackInputSchema.extend({ id: idSchema, locationId: idSchema });
export const fixtureSchema = fixtureInputSchema.extend({ id: idSchema, locationId: idSchema });

export type Location = z.infer<typeof locationSchema>;
export type Track = z.infer<typeof trackSchema>;
export type FixtureKind = (typeof FIXTURE_KINDS)[number];
export type LayoutInput = z.infer<typeof layoutInputSchema>;
export type LocationInput = z.infer<typeof locationInputSchema>;
export type TrackInput = z.infer<typeof trackInputSchema>;
export type FixtureInput = z.infer<typeof fixtureInputSchema>;

export function createBlankLayout(): LayoutInput {
  return { name: '', scale: '', gauge: '', widthCm: null, lengthCm: null, era: null, notes: null };
}

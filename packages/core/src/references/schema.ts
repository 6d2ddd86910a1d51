import { z } from 'zod';
import { createStoredPathSchema, PDF_DIRECTORY } from '../files/paths';
import { createRequiredTextSchema, idSchema, optionalTextSchema } from '../validation/fields';

export const REFERENCE_TYPES = ['Manual', 'Wiring', 'Link', 'Other'] as const;

export const referenceSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema('Enter a title.'),
  type: z.enum(REFERENCE_TYPES),
  url: optionalTextSchema,
  fileUri: createStoredPathSchema(PDF_DIRECTORY).nullable(),
});

export type Reference = z.infer<typeof referenceSchema>;

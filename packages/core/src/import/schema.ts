import { z } from 'zod';
import { countSchema, idSchema, textSchema, timestampSchema } from '../validation/fields';

export const IMPORT_TARGETS = ['inventory', 'locomotives', 'cars', 'locations'] as const;

export const importBatchSchema = z.object({
  id: idSchema,
  fileName: textSchema,
  target: z.enum(IMPORT_TARGETS),
  createdAt: timestampSchema,
  rowCount: countSchema,
  undone: z.boolean(),
});

export type ImportTarget = (typeof IMPORT_TARGETS)[number];
export type ImportBatch = z.infer<typeof importBatchSchema>;

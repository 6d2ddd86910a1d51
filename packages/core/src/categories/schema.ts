import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../validation/fields';

export const categorySchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema('Enter a name for the category.'),
});

export type Category = z.infer<typeof categorySchema>;

import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../validation/fields';

export const serviceEntrySchema = z.object({
  id: idSchema,
  ownerType: z.enum(['loco', 'car']),
  ownerId: idSchema,
  date: calendarDateSchema,
  text: createRequiredTextSchema('Describe the work.'),
  nextDueDate: calendarDateSchema.nullable(),
});

export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

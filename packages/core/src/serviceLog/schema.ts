import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../validation/fields';

const editableFields = {
  text: createRequiredTextSchema('Describe the work.'),
  date: calendarDateSchema,
  nextDueDate: calendarDateSchema.nullable(),
};

export const serviceEntrySchema = z.object({
  id: idSchema,
  ownerType: z.enum(['loco', 'car']),
  ownerId: idSchema,
  ...editableFields,
});

export const serviceEntryInputSchema = z
  .object(editableFields)
  .refine(({ date, nextDueDate }) => nextDueDate === null || nextDueDate >= date, {
    path: ['nextDueDate'],
    error: 'The next due date can’t be before the date of the work.',
  });

export type ServiceEntry = z.infer<typeof serviceEntrySchema>;
export type ServiceEntryInput = z.infer<typeof serviceEntryInputSchema>;
export type ServiceOwner = Pick<ServiceEntry, 'ownerType' | 'ownerId'>;

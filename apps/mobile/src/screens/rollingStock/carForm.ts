import { appendLoads } from '@yardbook/core/rollingStock/loads';
import { createCarInputSchema, type CarInput } from '@yardbook/core/rollingStock/schema';
import { textSchema } from '@yardbook/core/validation/fields';

/** `pendingLoad` is the load field's text. As a form value, it is saved and guarded like the rest. */
export type CarFormValues = CarInput & { pendingLoad: string };

export function createCarFormSchema(currentYear: number) {
  return createCarInputSchema(currentYear).extend({ pendingLoad: textSchema });
}

export function toCarFormValues(input: CarInput): CarFormValues {
  return { ...input, pendingLoad: '' };
}

export function toCarInput({ pendingLoad, ...input }: CarFormValues): CarInput {
  return { ...input, loads: appendLoads(input.loads, pendingLoad) };
}

import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';

// Schema messages are shown under form fields and on import rows, so they use the user's words.

const MIN_BUILD_YEAR = 1800;
const MAX_AMOUNT = 1_000_000_000;

export const idSchema = z.string().min(1).max(100);
export const timestampSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date('Choose a date.');
export const sortOrderSchema = z.int().min(0);

export const textSchema = z
  .string()
  // iOS binds text as a C string, which would be truncated at U+0000.
  .overwrite((text) => text.replaceAll('\u0000', '').trim())
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters.`);

/** Blank text becomes null. */
export const optionalTextSchema = textSchema
  .nullable()
  .overwrite((text) => (text === '' ? null : text));

export function createRequiredTextSchema(message: string) {
  return textSchema.min(1, message);
}

export function createIntegerSchema(minimum: number, maximum: number, message?: string) {
  const error = message ?? `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.number(error).min(minimum, error).max(maximum, error).refine(Number.isInteger, error);
}

/** A weight, length, capacity or price. */
export const amountSchema = z
  .number('Enter a number such as 1250 or 12.50, with no thousands separator.')
  .min(0, 'Enter 0 or more.')
  .max(MAX_AMOUNT, 'That number is too large.');

export const countSchema = createIntegerSchema(0, MAX_AMOUNT, 'Enter a whole number, 0 or more.');

export function createBuildYearSchema(currentYear: number) {
  const message = `Enter a year from ${MIN_BUILD_YEAR} to ${currentYear}.`;
  return createIntegerSchema(MIN_BUILD_YEAR, currentYear, message).nullable();
}

/** Independent of today's date, so that a stored record stays valid on any device clock. */
export const storedBuildYearSchema = createBuildYearSchema(9999);

/**
 * For a field that is hidden in some states. It is validated by `requireField` only while shown,
 * so that a leftover value cannot block a save.
 */
export const conditionalNumberSchema = z.custom<number | null>();

export function requireField(
  context: z.RefinementCtx,
  fieldName: string,
  result: z.ZodSafeParseResult<unknown>,
): void {
  const issue = result.error?.issues[0];
  if (issue) context.addIssue({ code: 'custom', path: [fieldName], message: issue.message });
}

import { z } from 'zod';
import { createStoredPathSchema, PDF_DIRECTORY } from '../files/paths';
import {
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  requireField,
} from '../validation/fields';
import { parseWebUrl } from './webUrl';

export const REFERENCE_TYPES = ['Manual', 'Wiring', 'Link', 'Other'] as const;

export const referenceSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema('Enter a title.'),
  type: z.enum(REFERENCE_TYPES),
  url: optionalTextSchema,
  fileUri: createStoredPathSchema(PDF_DIRECTORY).nullable(),
});

/** A reference is a stored PDF, or else a link. */
export const referenceInputSchema = referenceSchema
  .omit({ id: true })
  .superRefine(({ url, fileUri }, context) => {
    const webUrl = parseWebUrl(url ?? '');
    // Completing and encoding the address can take it over the text limit.
    requireField(context, 'url', optionalTextSchema.safeParse(webUrl));
    if (fileUri !== null || webUrl !== null) return;
    const message = url
      ? 'Enter a web address such as example.com. Only http and https links can be opened.'
      : 'Enter a web address.';
    context.addIssue({ code: 'custom', path: ['url'], message });
  })
  .overwrite((input) => ({ ...input, url: parseWebUrl(input.url ?? '') ?? input.url }));

export type ReferenceType = (typeof REFERENCE_TYPES)[number];
export type Reference = z.infer<typeof referenceSchema>;
export type ReferenceInput = z.infer<typeof referenceInputSchema>;

export function createBlankReference(): ReferenceInput {
  return { title: '', type: 'Link', url: null, fileUri: null };
}

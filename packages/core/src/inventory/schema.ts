import { z } from 'zod';
import { photoDraftSchema } from '../photos/schema';
import {
  amountSchema,
  conditionalNumberSchema,
  countSchema,
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  requireField,
} from '../validation/fields';

export const ITEM_KINDS = [
  'RollingStock',
  'Structure',
  'Electronics',
  'Tool',
  'Scenery',
  'Other',
] as const;

const editableFields = {
  name: createRequiredTextSchema('Enter a name for the item.'),
  categoryId: idSchema.nullable(),
  kind: z.enum(ITEM_KINDS),
  quantity: countSchema,
  unitValue: amountSchema.nullable(),
  storageLocation: optionalTextSchema,
  reorderLevel: countSchema.nullable(),
  forSale: z.boolean(),
  notes: optionalTextSchema,
};

export const itemSchema = z.object({
  id: idSchema,
  ...editableFields,
  askingPrice: amountSchema.nullable(),
  importBatchId: idSchema.nullable(),
});

const askingPriceSchema = amountSchema
  .nullable()
  .refine((price) => price !== null, 'Enter an asking price.');

export const itemInputSchema = z
  .object({
    ...editableFields,
    askingPrice: conditionalNumberSchema,
    photos: z.array(photoDraftSchema),
  })
  .superRefine(({ forSale, askingPrice }, context) => {
    if (forSale) requireField(context, 'askingPrice', askingPriceSchema.safeParse(askingPrice));
  })
  .overwrite((input) => (input.forSale ? input : { ...input, askingPrice: null }));

export type ItemKind = (typeof ITEM_KINDS)[number];
export type Item = z.infer<typeof itemSchema>;
export type ItemInput = z.infer<typeof itemInputSchema>;

export function createBlankItem(): ItemInput {
  return {
    name: '',
    categoryId: null,
    kind: 'Other',
    quantity: 1,
    unitValue: null,
    storageLocation: null,
    reorderLevel: null,
    forSale: false,
    askingPrice: null,
    notes: null,
    photos: [],
  };
}

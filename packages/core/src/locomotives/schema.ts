import { z } from 'zod';
import { photoDraftSchema } from '../photos/schema';
import {
  conditionalNumberSchema,
  createBuildYearSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  requireField,
  storedBuildYearSchema,
  textSchema,
  timestampSchema,
} from '../validation/fields';

export const CONTROLS = ['DCC', 'DC'] as const;
export const AVAILABILITIES = ['Available', 'InShop', 'Stored', 'Retired'] as const;
export const FUNCTION_KEY_COUNT = 28;
export const MAX_SHORT_ADDRESS = 127;

export const dccAddressSchema = createIntegerSchema(1, 10239, 'Enter an address from 1 to 10239.');

export function requiresLongAddress(dccAddress: number | null): boolean {
  return dccAddress !== null && dccAddress > MAX_SHORT_ADDRESS;
}

const editableFields = {
  roadName: textSchema,
  roadNumber: createRequiredTextSchema('Enter a road number.'),
  model: createRequiredTextSchema('Enter a model.'),
  manufacturer: textSchema,
  horsepower: createIntegerSchema(0, 20000).nullable(),
  control: z.enum(CONTROLS),
  isLongAddress: z.boolean(),
  decoder: optionalTextSchema,
  hasSound: z.boolean(),
  availability: z.enum(AVAILABILITIES),
  couplerOk: z.boolean(),
  storageLocation: optionalTextSchema,
  storageBox: optionalTextSchema,
  storageShelf: optionalTextSchema,
  notes: optionalTextSchema,
  f0Label: textSchema,
  f0Latching: z.boolean(),
};

export const locomotiveSchema = z.object({
  id: idSchema,
  ...editableFields,
  buildYear: storedBuildYearSchema,
  dccAddress: dccAddressSchema.nullable(),
  importBatchId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const functionKeyInputSchema = z.object({ label: textSchema, latching: z.boolean() });

export const functionKeySchema = functionKeyInputSchema.extend({
  id: idSchema,
  locomotiveId: idSchema,
  key: createIntegerSchema(1, FUNCTION_KEY_COUNT),
});

export function createLocomotiveInputSchema(currentYear: number) {
  return z
    .object({
      ...editableFields,
      buildYear: createBuildYearSchema(currentYear),
      dccAddress: conditionalNumberSchema,
      /** Index 0 is F1. */
      functionKeys: z.array(functionKeyInputSchema).length(FUNCTION_KEY_COUNT),
      photos: z.array(photoDraftSchema),
    })
    .superRefine(({ control, dccAddress }, context) => {
      if (control === 'DCC')
        requireField(context, 'dccAddress', dccAddressSchema.safeParse(dccAddress));
    })
    .overwrite((input) =>
      input.control === 'DCC'
        ? {
            ...input,
            isLongAddress: input.isLongAddress || requiresLongAddress(input.dccAddress),
          }
        : { ...input, dccAddress: null, isLongAddress: false },
    );
}

export type Control = (typeof CONTROLS)[number];
export type Availability = (typeof AVAILABILITIES)[number];
export type Locomotive = z.infer<typeof locomotiveSchema>;
export type FunctionKey = z.infer<typeof functionKeySchema>;
export type LocomotiveInput = z.infer<ReturnType<typeof createLocomotiveInputSchema>>;

export function createBlankLocomotive(): LocomotiveInput {
  return {
    roadName: '',
    roadNumber: '',
    model: '',
    manufacturer: '',
    buildYear: null,
    horsepower: null,
    control: 'DC',
    dccAddress: null,
    isLongAddress: false,
    decoder: null,
    hasSound: false,
    availability: 'Available',
    couplerOk: false,
    storageLocation: null,
    storageBox: null,
    storageShelf: null,
    notes: null,
    f0Label: '',
    f0Latching: true,
    functionKeys: Array.from({ length: FUNCTION_KEY_COUNT }, () => ({
      label: '',
      latching: false,
    })),
    photos: [],
  };
}

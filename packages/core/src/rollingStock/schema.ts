import { z } from 'zod';
import { photoDraftSchema } from '../photos/schema';
import { WEIGHT_UNITS, type WeightUnit } from '../units';
import {
  amountSchema,
  createBuildYearSchema,
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  storedBuildYearSchema,
  textSchema,
} from '../validation/fields';

const editableFields = {
  reportingMark: createRequiredTextSchema('Enter a reporting mark.'),
  number: createRequiredTextSchema('Enter a car number.'),
  carType: textSchema,
  model: optionalTextSchema,
  emptyWeight: amountSchema.nullable(),
  loadedWeight: amountSchema.nullable(),
  weightUnit: z.enum(WEIGHT_UNITS),
  lengthScaleFeet: amountSchema.nullable(),
  capacity: amountSchema.nullable(),
  capacityUnit: optionalTextSchema,
  loads: z.array(createRequiredTextSchema('Enter a load.')),
  storageLocation: optionalTextSchema,
  notes: optionalTextSchema,
};

export const carSchema = z.object({
  id: idSchema,
  ...editableFields,
  buildYear: storedBuildYearSchema,
  importBatchId: idSchema.nullable(),
});

export function createCarInputSchema(currentYear: number) {
  return z.object({
    ...editableFields,
    buildYear: createBuildYearSchema(currentYear),
    photos: z.array(photoDraftSchema),
  });
}

export const columnPrefSchema = z.object({
  tableKey: z.string().min(1),
  columnKey: z.string().min(1),
  width: z.number().positive(),
});

export type Car = z.infer<typeof carSchema>;
export type CarInput = z.infer<ReturnType<typeof createCarInputSchema>>;
export type ColumnPref = z.infer<typeof columnPrefSchema>;

export function createBlankCar(weightUnit: WeightUnit): CarInput {
  return {
    reportingMark: '',
    number: '',
    carType: '',
    model: null,
    emptyWeight: null,
    loadedWeight: null,
    weightUnit,
    lengthScaleFeet: null,
    buildYear: null,
    capacity: null,
    capacityUnit: null,
    loads: [],
    storageLocation: null,
    notes: null,
    photos: [],
  };
}

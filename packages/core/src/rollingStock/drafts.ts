import { createBlankCar, type CarInput } from './schema';

/** Starting values for a second car of the same kind, without what identifies the first. */
export function createDuplicateCarDraft(source: CarInput): CarInput {
  return { ...source, number: '', photos: [] };
}

/** Starting values after "Save and add another". */
export function createNextCarEntry(previous: CarInput): CarInput {
  const { reportingMark, carType, model, capacityUnit, storageLocation, weightUnit } = previous;
  return {
    ...createBlankCar(weightUnit),
    reportingMark,
    carType,
    model,
    capacityUnit,
    storageLocation,
  };
}

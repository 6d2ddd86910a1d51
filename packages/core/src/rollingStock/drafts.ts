import { createBlankCar, type CarInput } from './schema';

/** Starting values for a copy of `source`, without its number and photos. */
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

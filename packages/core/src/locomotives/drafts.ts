import { createBlankLocomotive, type LocomotiveInput } from './schema';

/** Starting values for a second unit of the same kind, without what identifies the first. */
export function createDuplicateDraft(source: LocomotiveInput): LocomotiveInput {
  return { ...source, roadNumber: '', dccAddress: null, isLongAddress: false, photos: [] };
}

/** Starting values after "Save and add another". */
export function createNextLocomotiveEntry(previous: LocomotiveInput): LocomotiveInput {
  const { roadName, model, manufacturer, storageLocation, storageBox, storageShelf } = previous;
  return {
    ...createBlankLocomotive(),
    roadName,
    model,
    manufacturer,
    storageLocation,
    storageBox,
    storageShelf,
  };
}

import { joinParts } from '../text/joinParts';
import { formatControl, formatLocomotiveStorage } from '../text/labels';
import { createNameKey, createSortKey, normalizeText } from '../text/normalization';
import type { Records, TableName } from './tables';

// SQLite can neither ignore accents nor sort naturally, and expo-sqlite has no custom collations.
// These columns store the results instead. Changing a function here requires a migration.

interface SearchColumns {
  searchText: string;
  sortKey: string;
}

export interface DerivedColumns {
  Category: SearchColumns & { nameKey: string };
  Locomotive: SearchColumns & { numberSortKey: string; modelSortKey: string };
  RollingStock: SearchColumns;
  Location: SearchColumns;
  Track: SearchColumns;
  Fixture: SearchColumns;
  Job: SearchColumns;
  InventoryItem: SearchColumns;
  Task: SearchColumns;
  Reference: SearchColumns;
}

function createSearchColumns(
  nameParts: string[],
  otherTexts: (string | null)[] = [],
): SearchColumns {
  return {
    searchText: normalizeText(joinParts([...nameParts, ...otherTexts], ' ')),
    sortKey: createSortKey(...nameParts),
  };
}

const DERIVE_FUNCTIONS: {
  [T in TableName]?: (
    record: Records[T],
  ) => T extends keyof DerivedColumns ? DerivedColumns[T] : never;
} = {
  Category: ({ name }) => ({ ...createSearchColumns([name]), nameKey: createNameKey(name) }),
  Locomotive: (locomotive) => ({
    ...createSearchColumns(
      [locomotive.roadName, locomotive.roadNumber],
      [
        locomotive.model,
        locomotive.manufacturer,
        formatControl(locomotive),
        locomotive.decoder,
        formatLocomotiveStorage(locomotive),
        locomotive.notes,
      ],
    ),
    numberSortKey: createSortKey(locomotive.roadNumber),
    modelSortKey: createSortKey(locomotive.model),
  }),
  RollingStock: (car) =>
    createSearchColumns(
      [car.reportingMark, car.number],
      [car.carType, car.model, ...car.loads, car.storageLocation, car.notes],
    ),
  Location: ({ name, notes }) => createSearchColumns([name], [notes]),
  Track: ({ name }) => createSearchColumns([name]),
  Fixture: ({ name, notes }) => createSearchColumns([name], [notes]),
  Job: ({ name, description }) => createSearchColumns([name], [description]),
  InventoryItem: ({ name, storageLocation, notes }) =>
    createSearchColumns([name], [storageLocation, notes]),
  Task: ({ title }) => createSearchColumns([title]),
  Reference: ({ title, url }) => createSearchColumns([title], [url]),
};

export function deriveColumns<T extends TableName>(tableName: T, record: Records[T]): object {
  return DERIVE_FUNCTIONS[tableName]?.(record) ?? {};
}

import type { z } from 'zod';
import type { CarInput } from '../../rollingStock/schema';
import { convertWeight, type WeightUnit } from '../../units';
import type { CellReader } from '../cellReader';
import type { ImportMapping } from '../mapping';
import type { Choices } from '../values/keywords';
import { splitList } from '../values/lists';
import { CAR_LENGTH_SPELLINGS, isLengthUnit, WEIGHT_SPELLINGS } from '../values/units';
import {
  BUILD_YEAR_FIELD,
  NOTES_FIELD,
  NUMBER_ALIASES,
  PHOTOS_FIELD,
  ROAD_ALIASES,
  STORAGE_LOCATION_FIELD,
  type ImportField,
} from './field';
import { readLength } from './readLength';

export interface ImportedCar {
  target: 'cars';
  input: CarInput;
}

/** No model weighs this much in grams or ounces, and no prototype this little in pounds. */
export const MIN_PROTOTYPE_WEIGHT = 8000;

const WEIGHT_UNIT_CHOICES: Choices<WeightUnit> = {
  g: ['g', 'gram', 'grams'],
  oz: ['oz', 'ounce', 'ounces'],
};

const CAPACITY_UNIT =
  / *-?(t|tons?|tonnes?|lbs?|kg|gals?|gallons?|cf|cu\.? ?ft|seats|passengers)\.?$/i;

export const CAR_FIELDS: ImportField[] = [
  {
    key: 'reportingMark',
    label: 'Reporting mark',
    type: 'text',
    aliases: ROAD_ALIASES,
    isRequired: true,
  },
  { key: 'number', label: 'Car number', type: 'text', aliases: NUMBER_ALIASES, isRequired: true },
  { key: 'carType', label: 'Car type', type: 'text', aliases: 'type bodytype aartype gattung' },
  { key: 'model', label: 'Model', type: 'text', aliases: 'name' },
  {
    key: 'emptyWeight',
    label: 'Empty weight',
    type: 'decimal',
    aliases: 'weightempty modelweight actualweight weight wt gewicht',
    units: WEIGHT_SPELLINGS,
  },
  {
    key: 'loadedWeight',
    label: 'Loaded weight',
    type: 'decimal',
    aliases: 'weightloaded',
    units: WEIGHT_SPELLINGS,
  },
  { key: 'weightUnit', label: 'Weight unit', type: 'choice', choices: WEIGHT_UNIT_CHOICES },
  {
    key: 'lengthScaleFeet',
    label: 'Length',
    type: 'decimal',
    aliases: 'carlength scalelength len lange',
    units: CAR_LENGTH_SPELLINGS,
    storedUnit: 'scaleFeet',
  },
  BUILD_YEAR_FIELD,
  {
    key: 'capacity',
    label: 'Capacity',
    type: 'decimal',
    aliases: 'capy cap',
    affixPattern: CAPACITY_UNIT,
  },
  { key: 'capacityUnit', label: 'Capacity unit', type: 'text' },
  {
    key: 'loads',
    label: 'Loads',
    type: 'text',
    aliases: 'allowedloads load lading commodity commodities',
    columnJoiner: '; ',
  },
  STORAGE_LOCATION_FIELD,
  NOTES_FIELD,
  PHOTOS_FIELD,
];

function readWeight(reader: CellReader, fieldKey: string, rowUnit: WeightUnit | null) {
  const weight = reader.readMeasurement(fieldKey);
  if (!weight) return null;
  if (weight.value >= MIN_PROTOTYPE_WEIGHT && !rowUnit && !weight.unit) {
    reader.addWarning(fieldKey, 'is too heavy for a model, so it goes to the notes');
    reader.copyToNotes(fieldKey);
    return null;
  }
  const unit = weight.unit ?? rowUnit ?? reader.getColumn(fieldKey)?.unit;
  return { value: weight.value, unit: unit && !isLengthUnit(unit) ? unit : null };
}

/** A car has one unit for both weights; the loaded weight is converted if they differ. */
function readWeights(reader: CellReader, defaultUnit: WeightUnit) {
  const rowUnit = reader.readChoice('weightUnit', WEIGHT_UNIT_CHOICES);
  const empty = readWeight(reader, 'emptyWeight', rowUnit);
  const loaded = readWeight(reader, 'loadedWeight', rowUnit);
  const weightUnit = empty?.unit ?? loaded?.unit ?? rowUnit ?? defaultUnit;
  return {
    weightUnit,
    emptyWeight: empty?.value ?? null,
    loadedWeight: loaded && convertWeight(loaded.value, loaded.unit ?? weightUnit, weightUnit),
  };
}

/** A unit in the capacity cell takes precedence over the unit column. */
function readCapacityUnit(reader: CellReader): string {
  return CAPACITY_UNIT.exec(reader.readText('capacity'))?.[1] ?? reader.readText('capacityUnit');
}

export function readCar(
  reader: CellReader,
  schema: z.ZodType<CarInput>,
  mapping: ImportMapping,
): ImportedCar {
  const input = reader.validate(schema, {
    reportingMark: reader.readText('reportingMark'),
    number: reader.readText('number'),
    carType: reader.readText('carType'),
    model: reader.readText('model'),
    ...readWeights(reader, mapping.defaultWeightUnit),
    lengthScaleFeet: readLength(reader, 'lengthScaleFeet', 'scaleFeet', mapping.scale),
    buildYear: reader.readYear('buildYear'),
    capacity: reader.readNumber('capacity'),
    capacityUnit: readCapacityUnit(reader),
    loads: Array.from(new Set(splitList(reader.readText('loads')))),
    storageLocation: reader.readText('storageLocation'),
    photos: [],
    notes: reader.readNotes(),
  });
  return { target: 'cars', input };
}

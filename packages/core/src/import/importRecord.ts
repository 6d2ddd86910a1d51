import { createLocomotiveInputSchema } from '../locomotives/schema';
import { createCarInputSchema } from '../rollingStock/schema';
import { joinParts } from '../text/joinParts';
import { formatCarName, formatLocomotiveName } from '../text/labels';
import { CellReader, type FieldTexts } from './cellReader';
import type { ImportMapping } from './mapping';
import { readCar, type ImportedCar } from './targets/cars';
import { readItem, type ImportedItem } from './targets/inventory';
import { readLocationRow, type ImportedLocationRow } from './targets/locations';
import { readLocomotive, type ImportedLocomotive } from './targets/locomotives';
import { TARGET_FIELDS } from './targets/targetFields';

/** The typed values of one row. They are valid only if the row has no errors. */
export type ImportRecord = ImportedItem | ImportedLocomotive | ImportedCar | ImportedLocationRow;

export type RecordParser = ReturnType<typeof createRecordParser>;

/** Returns a function that converts a row's texts and validates them with the editor's schema. */
export function createRecordParser(mapping: ImportMapping, currentYear: number) {
  const fields = new Map(TARGET_FIELDS[mapping.target].map((field) => [field.key, field]));
  const columns = new Map(mapping.columns.map((column) => [column.fieldKey ?? '', column]));
  const locomotiveSchema = createLocomotiveInputSchema(currentYear);
  const carSchema = createCarInputSchema(currentYear);
  const readRecord = {
    inventory: readItem,
    locomotives: (reader: CellReader) => readLocomotive(reader, locomotiveSchema, mapping),
    cars: (reader: CellReader) => readCar(reader, carSchema, mapping),
    locations: (reader: CellReader) => readLocationRow(reader, mapping),
  }[mapping.target];

  return (texts: FieldTexts) => {
    const reader = new CellReader(texts, fields, columns);
    const record: ImportRecord = readRecord(reader);
    return { record, errors: reader.errors, warnings: reader.warnings };
  };
}

export function formatRecordName(record: ImportRecord): string {
  switch (record.target) {
    case 'inventory':
      return record.input.name;
    case 'locomotives':
      return formatLocomotiveName(record.input);
    case 'cars':
      return formatCarName(record.input);
    case 'locations':
      return joinParts([record.input.name, record.track?.name, record.fixture?.name]);
  }
}

import type { Database } from '../database/tables';
import { findScale, SCALES, type Scale } from '../layout/scales';
import type { Preferences } from '../preferences/schema';
import type { WeightUnit } from '../units';
import { guessFieldKeys } from './guessColumns';
import { findHeaderUnit, isLineTotalHeader, parseHeader } from './headers';
import type { ImportTarget } from './schema';
import { listColumnTexts, type SourceTable } from './sourceTable';
import { isNumberField, splitNumberText, type ImportField } from './targets/field';
import { findField, TARGET_FIELDS } from './targets/targetFields';
import { analyzeSeparator, type DecimalSeparator } from './values/numbers';
import { isLengthUnit, requiresScale, type ColumnUnit } from './values/units';

export interface ColumnMapping {
  /** Null for an unmapped column. */
  fieldKey: string | null;
  isLineTotal: boolean;
  /** Set for a weight or length column. */
  unit: ColumnUnit | null;
  decimalSeparator: DecimalSeparator | null;
  /** A number such as "1,250" that the column's other values do not disambiguate. */
  ambiguousText: string | null;
}

/** The user's answers on the mapping screen. */
export interface ImportMapping {
  target: ImportTarget;
  /** Parallel to `SourceTable.columns`. */
  columns: ColumnMapping[];
  copiesUnmappedToNotes: boolean;
  /** Converts between scale and actual lengths. */
  scale: Scale;
  /** Applies to locomotives while no column is mapped to the DCC address. */
  usesRoadNumberAsAddress: boolean;
  areBlankKeysLatching: boolean;
  defaultWeightUnit: WeightUnit;
}

export interface MappingDefaults extends Pick<Preferences, 'weightUnit' | 'lengthUnit'> {
  scale: Scale;
}

export async function loadMappingDefaults(
  database: Database,
  { weightUnit, lengthUnit }: Pick<Preferences, 'weightUnit' | 'lengthUnit'>,
): Promise<MappingDefaults> {
  const layout = await database.selectFrom('Layout').select('scale').executeTakeFirst();
  const scale = findScale(layout?.scale ?? '') ?? findScale('HO');
  if (!scale) throw new Error(`SCALES has ${SCALES.length} entries but none named HO`);
  return { weightUnit, lengthUnit, scale };
}

function getDefaultUnit(field: ImportField, defaults: MappingDefaults): ColumnUnit | null {
  if (!field.units) return null;
  if (!field.storedUnit) return defaults.weightUnit;
  if (field.storedUnit === 'scaleFeet') return 'scaleFeet';
  return defaults.lengthUnit === 'metric' ? 'cm' : 'in';
}

const UNMAPPED_COLUMN: ColumnMapping = {
  fieldKey: null,
  isLineTotal: false,
  unit: null,
  decimalSeparator: null,
  ambiguousText: null,
};

function createColumnMapping(
  table: SourceTable,
  columnIndex: number,
  field: ImportField | undefined,
  defaults: MappingDefaults,
): ColumnMapping {
  const column = table.columns[columnIndex];
  if (!field || !column) return UNMAPPED_COLUMN;
  if (!isNumberField(field)) return { ...UNMAPPED_COLUMN, fieldKey: field.key };
  const header = parseHeader(column.header);
  const { separator, ambiguousText } = analyzeSeparator(
    listColumnTexts(table, columnIndex).map((text) => splitNumberText(text, field).numberText),
    field.type === 'integer',
  );
  const formatUnit = column.fieldKey === field.key ? column.unit : undefined;
  return {
    fieldKey: field.key,
    isLineTotal: field.type === 'price' && isLineTotalHeader(header),
    unit: formatUnit ?? findHeaderUnit(header, field) ?? getDefaultUnit(field, defaults),
    decimalSeparator: separator,
    ambiguousText: separator === null ? ambiguousText : null,
  };
}

export function guessMapping(
  table: SourceTable,
  target: ImportTarget,
  defaults: MappingDefaults,
): ImportMapping {
  return {
    target,
    columns: guessFieldKeys(table, target).map((fieldKey, columnIndex) =>
      createColumnMapping(table, columnIndex, findField(target, fieldKey), defaults),
    ),
    copiesUnmappedToNotes: true,
    scale: defaults.scale,
    usesRoadNumberAsAddress: false,
    areBlankKeysLatching: table.format === 'DecoderPro',
    defaultWeightUnit: defaults.weightUnit,
  };
}

/** Maps a column to a field. A field that takes one column is removed from its previous column. */
export function assignField(
  table: SourceTable,
  mapping: ImportMapping,
  { columnIndex, fieldKey }: { columnIndex: number; fieldKey: string | null },
  defaults: MappingDefaults,
): ImportMapping {
  if (mapping.columns[columnIndex]?.fieldKey === fieldKey) return mapping;
  const field = findField(mapping.target, fieldKey);
  const columns = mapping.columns.map((column, index) => {
    if (index === columnIndex) return createColumnMapping(table, index, field, defaults);
    return column.fieldKey === fieldKey && !field?.columnJoiner ? UNMAPPED_COLUMN : column;
  });
  return { ...mapping, columns };
}

export function changeColumn(
  mapping: ImportMapping,
  columnIndex: number,
  changes: Partial<ColumnMapping>,
): ImportMapping {
  const columns = mapping.columns.map((column, index) =>
    index === columnIndex ? { ...column, ...changes } : column,
  );
  return { ...mapping, columns };
}

export function isFieldMapped(mapping: ImportMapping, fieldKey: string): boolean {
  return mapping.columns.some((column) => column.fieldKey === fieldKey);
}

export function listUnmappedRequiredFields(mapping: ImportMapping): ImportField[] {
  return TARGET_FIELDS[mapping.target].filter(
    ({ key, isRequired }) => isRequired && !isFieldMapped(mapping, key),
  );
}

export function needsSeparatorAnswer(column: ColumnMapping): boolean {
  return column.ambiguousText !== null && column.decimalSeparator === null;
}

export function needsScaleAnswer({ target, columns }: ImportMapping): boolean {
  return columns.some(({ fieldKey, unit }) => {
    const storedUnit = findField(target, fieldKey)?.storedUnit;
    return storedUnit && unit && isLengthUnit(unit) && requiresScale(unit, storedUnit);
  });
}

export function needsAddressAnswer(mapping: ImportMapping): boolean {
  return mapping.target === 'locomotives' && !isFieldMapped(mapping, 'dccAddress');
}

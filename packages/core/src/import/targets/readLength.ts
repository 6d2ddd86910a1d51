import type { Scale } from '../../layout/scales';
import type { CellReader } from '../cellReader';
import { convertLength, isLengthUnit, type SourceLengthUnit } from '../values/units';

/** A unit in the cell takes precedence over the column's unit. */
export function readLength(
  reader: CellReader,
  fieldKey: string,
  storedUnit: SourceLengthUnit,
  scale: Scale,
): number | null {
  const length = reader.readMeasurement(fieldKey);
  if (!length) return null;
  const columnUnit = reader.getColumn(fieldKey)?.unit;
  // "145 ft" in a column of scale feet repeats the column's unit.
  const repeatsScaleUnit =
    (columnUnit === 'scaleFeet' && length.unit === 'ft') ||
    (columnUnit === 'scaleMeters' && length.unit === 'm');
  const unit = repeatsScaleUnit ? columnUnit : (length.unit ?? columnUnit);
  const sourceUnit = unit && isLengthUnit(unit) ? unit : storedUnit;
  return convertLength(length.value, sourceUnit, storedUnit, scale.ratio);
}

import type { ColumnUnit } from '@yardbook/core/import/values/units';

export const UNIT_LABELS: Record<ColumnUnit, string> = {
  oz: 'Ounces',
  g: 'Grams',
  scaleFeet: 'Scale feet',
  scaleMeters: 'Scale meters',
  in: 'Inches',
  ft: 'Feet',
  mm: 'Millimeters',
  cm: 'Centimeters',
  m: 'Meters',
};

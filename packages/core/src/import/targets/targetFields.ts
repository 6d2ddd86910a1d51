import type { ImportTarget } from '../schema';
import { CAR_FIELDS } from './cars';
import type { ImportField } from './field';
import { INVENTORY_FIELDS } from './inventory';
import { LOCATION_FIELDS } from './locations';
import { LOCOMOTIVE_FIELDS } from './locomotives';

export const TARGET_FIELDS: Record<ImportTarget, ImportField[]> = {
  inventory: INVENTORY_FIELDS,
  locomotives: LOCOMOTIVE_FIELDS,
  cars: CAR_FIELDS,
  locations: LOCATION_FIELDS,
};

export function findField(target: ImportTarget, fieldKey: string | null): ImportField | undefined {
  return TARGET_FIELDS[target].find(({ key }) => key === fieldKey);
}

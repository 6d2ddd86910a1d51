import type { ImportTarget } from '@yardbook/core/import/schema';
import type { IconName } from '../ui/Icon';

/** How the Import and Export screens name each kind of record. */
export const IMPORT_TARGET_NAMES: Record<
  ImportTarget,
  { label: string; noun: string; icon: IconName }
> = {
  inventory: { label: 'Inventory', noun: 'item', icon: 'package-variant-closed' },
  locomotives: { label: 'Locomotives', noun: 'locomotive', icon: 'train' },
  cars: { label: 'Rolling stock', noun: 'car', icon: 'train-car-box' },
  locations: { label: 'Locations', noun: 'location', icon: 'map-marker-outline' },
};

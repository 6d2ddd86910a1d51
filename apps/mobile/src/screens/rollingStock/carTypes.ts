import type { IconName } from '../../ui/Icon';

export const COMMON_CAR_TYPES = [
  'Boxcar',
  'Covered hopper',
  'Hopper',
  'Gondola',
  'Flatcar',
  'Tank car',
  'Reefer',
  'Caboose',
  'Coach',
  'Autorack',
  'Centerbeam',
  'Coil car',
  'Stock car',
  'Well car',
];

export const DEFAULT_CAR_ICON: IconName = 'train-car-box';

/** The first match wins, so specific patterns come before general ones. */
const TYPE_ICONS: [pattern: RegExp, icon: IconName][] = [
  [/covered hopper|grain|cement/i, 'train-car-hopper-covered'],
  [/hopper|\bore\b|ballast/i, 'train-car-hopper'],
  [/tank/i, 'train-car-tank'],
  [/gondola|coil|open wagon/i, 'train-car-gondola'],
  [/center ?beam|bulkhead|\blog\b/i, 'train-car-centerbeam'],
  [/auto ?rack|auto carrier/i, 'train-car-autorack'],
  [/\bwell\b|intermodal|container|stack|spine/i, 'train-car-intermodal'],
  [/flat/i, 'train-car-flatbed'],
  [/caboose|brake van/i, 'train-car-caboose'],
  [/coach|passenger|sleep|din(er|ing)|baggage|combine|observation|dome/i, 'train-car-passenger'],
];

/** `carType` is free text; anything unrecognized is drawn as a boxcar. */
export function getCarTypeIcon(carType: string): IconName {
  return TYPE_ICONS.find(([pattern]) => pattern.test(carType))?.[1] ?? DEFAULT_CAR_ICON;
}

import type { ItemKind } from '../inventory/schema';
import { MAX_SHORT_ADDRESS, type Availability, type Locomotive } from '../locomotives/schema';
import type { Car } from '../rollingStock/schema';
import type { TaskStatus } from '../tasks/schema';
import type { Formatter } from './formatter';
import { joinParts } from './joinParts';

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  Available: 'Available',
  InShop: 'In shop',
  Stored: 'Stored',
  Retired: 'Retired',
};

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  RollingStock: 'Rolling stock',
  Structure: 'Structure',
  Electronics: 'Electronics',
  Tool: 'Tool',
  Scenery: 'Scenery',
  Other: 'Other',
};

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  Open: 'Open',
  InProgress: 'In progress',
  Done: 'Done',
};

export function formatLocomotiveName(
  locomotive: Pick<Locomotive, 'roadName' | 'roadNumber'>,
): string {
  return joinParts([locomotive.roadName, locomotive.roadNumber], ' ');
}

export function formatCarName(car: Pick<Car, 'reportingMark' | 'number'>): string {
  return joinParts([car.reportingMark, car.number], ' ');
}

export function formatCarLength(
  { lengthScaleFeet }: Pick<Car, 'lengthScaleFeet'>,
  { formatNumber }: Formatter,
): string | null {
  return lengthScaleFeet === null ? null : `${formatNumber(lengthScaleFeet)} ft`;
}

export function formatCarCapacity(
  { capacity, capacityUnit }: Pick<Car, 'capacity' | 'capacityUnit'>,
  { formatNumber }: Formatter,
): string | null {
  return capacity === null ? null : joinParts([formatNumber(capacity), capacityUnit], ' ');
}

/** Pads a long address below 128 as throttles do: long 0025 and short 25 are different addresses. */
export function formatDccAddress(address: number, isLongAddress: boolean): string {
  return isLongAddress && address <= MAX_SHORT_ADDRESS
    ? String(address).padStart(4, '0')
    : String(address);
}

/** Returns "DC" or, for example, "DCC 2417". */
export function formatControl({
  dccAddress,
  isLongAddress,
}: Pick<Locomotive, 'dccAddress' | 'isLongAddress'>): string {
  return dccAddress === null ? 'DC' : `DCC ${formatDccAddress(dccAddress, isLongAddress)}`;
}

/** Prefixes `text` with `label`, unless the user has already typed that word. */
function addLabel(label: string, text: string | null): string | null {
  if (!text) return null;
  return text.toLowerCase().includes(label.toLowerCase()) ? text : `${label} ${text}`;
}

export function formatLocomotiveStorage({
  storageLocation,
  storageBox,
  storageShelf,
}: Pick<Locomotive, 'storageLocation' | 'storageBox' | 'storageShelf'>): string {
  return joinParts(
    [storageLocation, addLabel('Box', storageBox), addLabel('Shelf', storageShelf)],
    ', ',
  );
}

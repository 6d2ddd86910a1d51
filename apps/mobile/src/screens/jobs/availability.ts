import type { AssignedLocomotive } from '@yardbook/core/jobs/assignments';
import type { Availability } from '@yardbook/core/locomotives/schema';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { formatNameList } from '../../errors/nameList';

const AVAILABILITY_PHRASES: Record<Availability, string> = {
  Available: 'is available',
  InShop: 'is in the shop',
  Stored: 'is stored',
  Retired: 'is retired',
};

/** Returns, for example, "MILW 156 is in the shop". */
export function describeAvailability(
  locomotive: Pick<AssignedLocomotive, 'roadName' | 'roadNumber' | 'availability'>,
): string {
  return `${formatLocomotiveName(locomotive)} ${AVAILABILITY_PHRASES[locomotive.availability]}`;
}

/** Returns an empty string when every locomotive is Available. */
export function describeUnavailableLocomotives(locomotives: readonly AssignedLocomotive[]): string {
  return locomotives
    .filter((locomotive) => locomotive.availability !== 'Available')
    .map(describeAvailability)
    .join(', ');
}

/** One warning as a sentence, or several as a list. */
export function formatWarnings(warnings: readonly string[]): string {
  return warnings.length === 1 ? `${warnings[0]}.` : formatNameList(warnings);
}

import { BYTES_PER_MEGABYTE } from '../limits';
import type { Preferences } from '../preferences/schema';
import { convertToFeetAndInches, convertWeight, type WeightUnit } from '../units';
import { joinParts } from './joinParts';

export type Formatter = ReturnType<typeof createFormatter>;

/** The one formatter of screens and reports, so that the two always agree. */
export function createFormatter(languageTag: string, preferences: Preferences) {
  const { currency, lengthUnit, weightUnit } = preferences;
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const tenthsFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const weightDigits = weightUnit === 'oz' ? 1 : 0;
  const weightFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: weightDigits,
    maximumFractionDigits: weightDigits,
  });
  const currencyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  // A DateTimeFormat keeps the zone it was created in, and the phone's zone can change afterward.
  const utcDateFormat = new Intl.DateTimeFormat(languageTag, { ...dateOptions, timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  });

  return {
    formatNumber: (value: number) => numberFormat.format(value),

    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,

    formatCurrency: (amount: number) => currencyFormat.format(amount),

    /** Converts from `storedUnit` to the preferred unit. */
    formatWeight: (weight: number, storedUnit: WeightUnit) =>
      `${weightFormat.format(convertWeight(weight, storedUnit, weightUnit))} ${weightUnit}`,

    formatLength: (centimeters: number) => {
      if (lengthUnit === 'metric') {
        return centimeters < 100
          ? `${tenthsFormat.format(centimeters)} cm`
          : `${numberFormat.format(centimeters / 100)} m`;
      }
      const { feet, inches } = convertToFeetAndInches(centimeters);
      const hasInches = inches > 0 || feet === 0;
      return joinParts(
        [
          feet > 0 && `${numberFormat.format(feet)} ft`,
          hasInches && `${tenthsFormat.format(inches)} in`,
        ],
        ' ',
      );
    },

    formatCalendarDate: (calendarDate: string) =>
      utcDateFormat.format(new Date(`${calendarDate}T00:00:00Z`)),

    formatTimestamp: (timestamp: string) => dateTimeFormat.format(new Date(timestamp)),

    formatDuration: (milliseconds: number) => {
      const totalMinutes = Math.max(0, Math.floor(milliseconds / 60_000));
      const days = Math.floor(totalMinutes / 1440);
      const hours = Math.floor(totalMinutes / 60) % 24;
      const minutes = totalMinutes % 60;
      if (days > 0) return joinParts([`${days} d`, hours > 0 && `${hours} h`], ' ');
      return hours > 0
        ? joinParts([`${hours} h`, minutes > 0 && `${minutes} min`], ' ')
        : `${minutes} min`;
    },

    formatFileSize: (byteCount: number) => {
      const megabytes = byteCount / BYTES_PER_MEGABYTE;
      if (megabytes < 1) return `${Math.ceil(megabytes * 1000)} KB`;
      if (megabytes < 1000) return `${tenthsFormat.format(megabytes)} MB`;
      return `${tenthsFormat.format(megabytes / 1000)} GB`;
    },
  };
}

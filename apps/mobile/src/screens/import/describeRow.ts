import type { ReviewRow } from '@yardbook/core/import/reviewRow';
import type { Formatter } from '@yardbook/core/text/formatter';
import { formatControl } from '@yardbook/core/text/labels';

type Detail = string | false | null | undefined;

/** Returns the main values of a valid row: `details` under its name, and `value` at the right. */
export function describeRow(
  { record }: ReviewRow,
  formatter: Formatter,
): { details: Detail[]; value?: Detail } {
  const { formatCount, formatCurrency, formatLength, formatNumber, formatWeight } = formatter;
  switch (record.target) {
    case 'inventory': {
      const { quantity, unitValue } = record.input;
      const amount =
        unitValue === null
          ? `Quantity ${formatNumber(quantity)}`
          : `${formatNumber(quantity)} for ${formatCurrency(quantity * unitValue)}`;
      return {
        details: [amount],
        value: unitValue !== null && `${formatCurrency(unitValue)} ea`,
      };
    }
    case 'locomotives': {
      const { model, f0Label, functionKeys } = record.input;
      const labelCount = [f0Label, ...functionKeys.map(({ label }) => label)].filter(
        Boolean,
      ).length;
      return {
        details: [model, labelCount > 0 && formatCount(labelCount, 'function')],
        value: formatControl(record.input),
      };
    }
    case 'cars': {
      const { carType, lengthScaleFeet, buildYear, emptyWeight, weightUnit } = record.input;
      return {
        details: [
          carType,
          lengthScaleFeet !== null && `${formatNumber(lengthScaleFeet)} ft`,
          buildYear !== null && `built ${buildYear}`,
        ],
        value: emptyWeight !== null && formatWeight(emptyWeight, weightUnit),
      };
    }
    case 'locations': {
      const { track, fixture } = record;
      return {
        details: [
          track?.type,
          track !== null && track.turnouts > 0 && formatCount(track.turnouts, 'turnout'),
          fixture?.kind,
          !track && !fixture && 'Location',
        ],
        value: typeof track?.lengthCm === 'number' && formatLength(track.lengthCm),
      };
    }
  }
}

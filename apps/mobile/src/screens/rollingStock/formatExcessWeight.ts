import type { Formatter } from '@yardbook/core/text/formatter';

export function formatExcessWeight(excessOunces: number, { formatWeight }: Formatter): string {
  if (excessOunces === 0) return 'On weight';
  return `${formatWeight(Math.abs(excessOunces), 'oz')} ${excessOunces < 0 ? 'under' : 'over'}`;
}

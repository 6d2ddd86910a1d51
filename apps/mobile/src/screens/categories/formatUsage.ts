import type { CategoryUsage } from '@yardbook/core/categories/queries';
import type { Formatter } from '@yardbook/core/text/formatter';
import { joinParts } from '@yardbook/core/text/joinParts';

/** Returns, for example, "3 items and 1 task". Returns an empty string for an unused category. */
export function formatUsage(
  { itemCount, taskCount }: CategoryUsage,
  { formatCount }: Formatter,
  separator: string,
): string {
  return joinParts(
    [
      itemCount > 0 && formatCount(itemCount, 'item'),
      taskCount > 0 && formatCount(taskCount, 'task'),
    ],
    separator,
  );
}

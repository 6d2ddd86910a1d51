import { DuplicateCategoryError } from '@yardbook/core/categories/errors';

export function describeInventoryError(error: unknown): string | undefined {
  if (error instanceof DuplicateCategoryError)
    return `You already have a category named “${error.existingName}”.`;
  return undefined;
}

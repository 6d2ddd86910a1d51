import type { ImportReview } from '../../src/import/review';
import { listRowWarnings } from '../../src/import/reviewRow';
import { reviewFile } from '../support/imports';
import { createTestContext } from '../support/testContext';

export function summarizeRows({ rows }: ImportReview) {
  return rows.map((row) => {
    const { input, ...relatedValues } = row.record;
    return {
      ...input,
      ...relatedValues,
      rowNumber: row.source.rowNumber,
      isIncluded: row.isIncluded,
      errors: row.errors.map(({ message }) => message),
      warnings: listRowWarnings(row),
    };
  });
}

type ReviewParameters = Parameters<typeof reviewFile>;

/** Reviews a file against an empty database. */
export async function readRows(contents: ReviewParameters[1], options?: ReviewParameters[2]) {
  const review = await reviewFile(await createTestContext(), contents, options);
  await review.source.close();
  return summarizeRows(review);
}

import {
  countUnreferencedPhotos,
  hasMissingPhoto,
  listNewCategoryNames,
  removeMissingPhotos,
  setRowsIncluded,
  type ImportReview,
} from '@yardbook/core/import/review';
import type { ReviewRow } from '@yardbook/core/import/reviewRow';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useMemo } from 'react';
import { useFormatter } from '../../data/preferences';
import { Banner } from '../../ui/Banner';
import { changeReview } from './importSession';

const MAX_LISTED_CATEGORY_COUNT = 12;

function isExcludedDuplicate({ isStoredAlready, isIncluded }: ReviewRow): boolean {
  return isStoredAlready && !isIncluded;
}

function describeNewCategories(names: string[]): string | false {
  const omittedCount = names.length - MAX_LISTED_CATEGORY_COUNT;
  const list = names.slice(0, MAX_LISTED_CATEGORY_COUNT).join(', ');
  const noun = names.length === 1 ? 'category' : 'categories';
  return (
    names.length > 0 &&
    `New ${noun}: ${list}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}.`
  );
}

function summarizeReview(review: ImportReview) {
  return {
    duplicateCount: review.rows.filter(isExcludedDuplicate).length,
    missingPhotoRowCount: review.rows.filter((row) => row.isIncluded && hasMissingPhoto(row))
      .length,
    unreferencedPhotoCount: countUnreferencedPhotos(review),
    newCategoryNames: listNewCategoryNames(review),
  };
}

/** Shows what concerns the whole import, with an action for each bulk decision. */
export function ReviewBanners({ review }: { review: ImportReview }) {
  const { formatCount } = useFormatter();
  const { duplicateCount, missingPhotoRowCount, unreferencedPhotoCount, newCategoryNames } =
    useMemo(() => summarizeReview(review), [review]);
  const notice = joinParts(
    [
      describeNewCategories(newCategoryNames),
      unreferencedPhotoCount > 0 &&
        `No row names ${formatCount(unreferencedPhotoCount, 'photo')} in the ZIP, so ${unreferencedPhotoCount === 1 ? 'it' : 'they'} won’t be imported.`,
    ],
    ' ',
  );
  return (
    <>
      {duplicateCount > 0 && (
        <Banner
          tone="caution"
          message={`${formatCount(duplicateCount, 'likely duplicate is', 'likely duplicates are')} left out.`}
          action={{
            label: 'Include',
            onPress: () =>
              changeReview((current) => setRowsIncluded(current, isExcludedDuplicate, true)),
          }}
        />
      )}
      {missingPhotoRowCount > 1 && (
        <Banner
          tone="critical"
          icon="image-off-outline"
          message={`${formatCount(missingPhotoRowCount, 'row')} are missing photos.`}
          action={{ label: 'Skip photos', onPress: () => changeReview(removeMissingPhotos) }}
        />
      )}
      {notice !== '' && <Banner tone="informative" message={notice} />}
    </>
  );
}

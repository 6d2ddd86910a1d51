import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { countIncludedRecords } from '@yardbook/core/import/commit';
import { setRowsIncluded, type ImportReview } from '@yardbook/core/import/review';
import { hasRowWarning, isBlockingRow, type ReviewRow } from '@yardbook/core/import/reviewRow';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IMPORT_TARGET_NAMES } from '../../components/importTargets';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import type { SheetAction } from '../../ui/ActionSheet';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ContentColumn, useContentPadding } from '../../ui/ContentColumn';
import { GroupedRow } from '../../ui/ListGroup';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { changeReview, useImportSession } from './importSession';
import { ReviewBanners } from './ReviewBanners';
import { ReviewRowItem } from './ReviewRowItem';
import { StepProgress } from './StepProgress';
import { useCommitImport } from './useCommitImport';

type RowFilter = 'all' | 'errors' | 'excluded' | 'warnings';

const EMPTY_MESSAGES: Record<RowFilter, string> = {
  all: 'This file has no rows.',
  errors: 'No included row has an error.',
  excluded: 'No rows are left out.',
  warnings: 'No included row has a warning.',
};

function includeRows(matchesRow: (row: ReviewRow) => boolean, isIncluded: boolean): void {
  changeReview((review) => setRowsIncluded(review, matchesRow, isIncluded));
}

function toggleRow({ source, isIncluded }: ReviewRow): void {
  includeRows((row) => row.source.rowNumber === source.rowNumber, !isIncluded);
}

const MENU_ACTIONS: SheetAction[] = [
  {
    label: 'Include all rows',
    icon: 'checkbox-multiple-marked-outline',
    onPress: () => includeRows(() => true, true),
  },
  {
    label: 'Leave all rows out',
    icon: 'checkbox-multiple-blank-outline',
    onPress: () => includeRows(() => true, false),
  },
];

function groupRows({ rows }: ImportReview): Record<RowFilter, ReviewRow[]> {
  return {
    all: rows,
    errors: rows.filter(isBlockingRow),
    excluded: rows.filter(({ isIncluded }) => !isIncluded),
    warnings: rows.filter((row) => row.isIncluded && hasRowWarning(row)),
  };
}

interface ReviewProps {
  review: ImportReview;
  hasChanges: boolean;
}

function ReviewFooter({ review, hasChanges, errorCount }: ReviewProps & { errorCount: number }) {
  const { formatCount } = useFormatter();
  const commitRows = useCommitImport(review, hasChanges);
  const recordCount = useMemo(() => countIncludedRecords(review), [review]);
  const pronoun = ['it', 'both'][errorCount - 1] ?? 'them';
  return (
    <ScreenFooter>
      {errorCount > 0 && (
        <Row wraps style={styles.errorRow}>
          <AppText
            variant="caption"
            color="textSecondary"
            aria-live="polite"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.errorMessage}
          >
            Fix or leave out {formatCount(errorCount, 'row')} to go on.
          </AppText>
          <Button
            label={`Leave ${pronoun} out`}
            variant="link"
            onPress={() => includeRows(isBlockingRow, false)}
          />
        </Row>
      )}
      <Button
        label={`Import ${formatCount(recordCount, IMPORT_TARGET_NAMES[review.mapping.target].noun)}`}
        isDisabled={errorCount > 0 || recordCount === 0}
        onPress={commitRows}
      />
    </ScreenFooter>
  );
}

function ReviewList({ review, hasChanges }: ReviewProps) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const contentPadding = useContentPadding();
  const [filter, setFilter] = useState<RowFilter>('all');
  const rowGroups = useMemo(() => groupRows(review), [review]);
  const rows = rowGroups[filter];
  const photoCount = review.rows.reduce((count, { photos }) => count + photos.length, 0);
  const size = joinParts(
    [formatCount(review.rows.length, 'row'), photoCount > 0 && formatCount(photoCount, 'photo')],
    ', ',
  );
  const openRow = useCallback(
    ({ source }: ReviewRow) => navigation.navigate('ImportRow', { rowNumber: source.rowNumber }),
    [navigation],
  );
  const createOption = (value: RowFilter, label: string) => ({
    value,
    label: `${label} ${formatNumber(rowGroups[value].length)}`,
  });
  const showsWarningBanner =
    filter === 'warnings' || (filter === 'all' && rowGroups.warnings.length > 0);

  return (
    <>
      <ContentColumn>
        <StepProgress step={3} details={[review.source.fileName, size]} />
        <SegmentedControl
          label="Rows"
          options={[
            createOption('all', 'All'),
            createOption('errors', 'Errors'),
            createOption('excluded', 'Left out'),
          ]}
          value={filter === 'warnings' ? 'all' : filter}
          onChange={setFilter}
        />
      </ContentColumn>
      <FlashList
        key={filter}
        data={rows}
        keyExtractor={({ source }) => String(source.rowNumber)}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={rows.length}>
            <ReviewRowItem row={item} onToggle={toggleRow} onOpen={openRow} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.banners}>
            {filter !== 'warnings' && <ReviewBanners review={review} />}
            {showsWarningBanner && (
              <Banner
                tone="caution"
                message={`${formatCount(rowGroups.warnings.length, 'row has', 'rows have')} a warning.`}
                action={
                  filter === 'all'
                    ? { label: 'Show', onPress: () => setFilter('warnings') }
                    : { label: 'Show all', onPress: () => setFilter('all') }
                }
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {EMPTY_MESSAGES[filter]}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentPadding, paddingBottom: spacing.lg }}
      />
      <ReviewFooter review={review} hasChanges={hasChanges} errorCount={rowGroups.errors.length} />
    </>
  );
}

export function ReviewScreen() {
  const { review, hasReviewChanges = false } = useImportSession() ?? {};
  return (
    <Screen
      title="Review import"
      actions={<OverflowMenu title="All rows" actions={MENU_ACTIONS} />}
    >
      {review && <ReviewList review={review} hasChanges={hasReviewChanges} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingBottom: spacing.sm },
  emptyMessage: { paddingVertical: spacing.xxl, textAlign: 'center' },
  errorRow: { justifyContent: 'flex-end' },
  errorMessage: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});

import { formatRecordName } from '@yardbook/core/import/importRecord';
import { isBlockingRow, listRowWarnings, type ReviewRow } from '@yardbook/core/import/reviewRow';
import { joinParts } from '@yardbook/core/text/joinParts';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { createStylesHook, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Fill } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { describeRow } from './describeRow';

interface ReviewRowItemProps {
  row: ReviewRow;
  onToggle: (row: ReviewRow) => void;
  onOpen: (row: ReviewRow) => void;
}

export const ReviewRowItem = memo(function ReviewRowItem({
  row,
  onToggle,
  onOpen,
}: ReviewRowItemProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const { isIncluded, errors, photos } = row;
  const isBlocking = isBlockingRow(row);
  const name = formatRecordName(row.record) || 'No name';
  const rowLabel = `Row ${row.source.rowNumber}`;
  const warnings = listRowWarnings(row).join(' ');
  const summary = isIncluded && !isBlocking ? describeRow(row, formatter) : null;
  const details = summary
    ? [...summary.details, photos.length > 0 && formatter.formatCount(photos.length, 'photo')]
    : [isIncluded ? errors.map(({ message }) => message).join(' ') : 'Left out'];
  const value = summary?.value ? (
    <AppText variant="bodyStrong" isTabular style={!isNarrow && styles.trailingValue}>
      {summary.value}
    </AppText>
  ) : null;

  return (
    <View testID="import-row" style={[styles.row, isBlocking && styles.blockingRow]}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`Include row ${row.source.rowNumber}`}
        onPress={() => onToggle(row)}
        style={styles.checkbox}
      >
        <Icon
          name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isIncluded ? 'textPrimary' : 'textSecondary'}
        />
      </Touchable>
      <Touchable onPress={() => onOpen(row)} style={styles.content}>
        <Fill>
          <AppText
            variant="bodyStrong"
            color={isIncluded ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
          >
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={isBlocking ? 'criticalText' : 'textSecondary'}
            numberOfLines={4}
          >
            {joinParts([rowLabel, ...details])}
          </AppText>
          {warnings !== '' && !isBlocking && (
            <AppText variant="caption" color="cautionText" numberOfLines={4}>
              {warnings}
            </AppText>
          )}
          {isNarrow && value}
        </Fill>
        {isBlocking && (
          <AppText variant="bodyStrong" color="criticalText">
            Fix
          </AppText>
        )}
        {!isNarrow && value}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  blockingRow: { backgroundColor: colors.criticalFill },
  checkbox: { width: 50, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingRight: 14,
  },
  trailingValue: { maxWidth: '42%', textAlign: 'right' },
}));

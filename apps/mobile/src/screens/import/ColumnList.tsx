import { assignField, changeColumn, type ImportMapping } from '@yardbook/core/import/mapping';
import { listSampleTexts } from '@yardbook/core/import/sourceTable';
import { findField, TARGET_FIELDS } from '@yardbook/core/import/targets/targetFields';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { OptionSheet } from '../../ui/OptionSheet';
import { Column, Fill } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { Touchable } from '../../ui/Touchable';
import { useSheet } from '../../ui/useSheet';
import type { ImportSession } from './importSession';

/** The option value of an unmapped column; no field has this key. */
const NO_FIELD = 'none';

interface ColumnRowProps {
  header: string;
  samples: string;
  destination: string;
  isMapped: boolean;
  onPress: () => void;
}

function ColumnRow({ header, samples, destination, isMapped, onPress }: ColumnRowProps) {
  const styles = useStyles();
  const color = isMapped ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      aria-label={`${header}: ${destination}`}
      accessibilityHint={samples}
      onPress={onPress}
      style={styles.row}
    >
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {header}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {samples}
        </AppText>
      </Fill>
      <View style={[styles.pill, isMapped && styles.mappedPill]}>
        <AppText
          variant={isMapped ? 'label' : 'caption'}
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.pillLabel}
        >
          {destination}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </View>
    </Touchable>
  );
}

interface ColumnListProps {
  session: ImportSession;
  onChange: (mapping: ImportMapping) => void;
}

export function ColumnList({ session: { source, mapping, defaults }, onChange }: ColumnListProps) {
  const { table } = source;
  const { formatCount } = useFormatter();
  const { openSheet, sheetProps } = useSheet();
  const [columnIndex, setColumnIndex] = useState(0);
  const filledColumns = useMemo(
    () =>
      table.columns
        .map(({ header }, index) => ({
          header,
          index,
          samples: joinParts(listSampleTexts(table, index)),
        }))
        .filter(({ samples }) => samples !== ''),
    [table],
  );
  const emptyColumnCount = table.columns.length - filledColumns.length;
  const unmappedLabel = mapping.copiesUnmappedToNotes ? 'Keep in notes' : 'Don’t import';
  const fieldOptions = [
    { value: NO_FIELD, label: unmappedLabel },
    ...TARGET_FIELDS[mapping.target].map(({ key, label, isRequired, columnJoiner }) => ({
      value: key,
      label,
      detail: joinParts([isRequired && 'Required', columnJoiner && 'Can take several columns']),
    })),
  ];

  return (
    <Column gap="sm">
      <ListGroup title="Your columns">
        {filledColumns.map(({ header, index, samples }) => {
          const column = mapping.columns[index];
          const field = findField(mapping.target, column?.fieldKey ?? null);
          return (
            <View key={index}>
              <ColumnRow
                header={header}
                samples={samples}
                destination={field?.label ?? unmappedLabel}
                isMapped={field !== undefined}
                onPress={() => {
                  setColumnIndex(index);
                  openSheet();
                }}
              />
              {field?.type === 'price' && (
                <SwitchField
                  label="Line total"
                  detail={
                    column?.isLineTotal ? 'Divided by the quantity' : 'Off: the price is for one'
                  }
                  value={column?.isLineTotal ?? false}
                  onChange={(isLineTotal) =>
                    onChange(changeColumn(mapping, index, { isLineTotal }))
                  }
                />
              )}
            </View>
          );
        })}
      </ListGroup>
      {emptyColumnCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatCount(emptyColumnCount, 'empty column is', 'empty columns are')} not shown.
        </AppText>
      )}
      <OptionSheet
        {...sheetProps}
        title={table.columns[columnIndex]?.header ?? ''}
        options={fieldOptions}
        value={mapping.columns[columnIndex]?.fieldKey ?? NO_FIELD}
        onChange={(value) => {
          const fieldKey = value === NO_FIELD ? null : value;
          onChange(assignField(table, mapping, { columnIndex, fieldKey }, defaults));
        }}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pill: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.feature,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.iconMuted,
  },
  mappedPill: {
    borderStyle: 'solid',
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  pillLabel: { flexShrink: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import type { LocationSummary } from '@yardbook/core/layout/queries';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { GroupedRow } from '../../ui/ListGroup';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';

const COUNT_COLUMNS = [
  { key: 'trackCount', noun: 'track', heading: 'Tracks', width: 42 },
  { key: 'turnoutCount', noun: 'turnout', heading: 'Turnouts', width: 56 },
  { key: 'structureCount', noun: 'structure', heading: 'Structures', width: 64 },
] as const;

type CountColumn = (typeof COUNT_COLUMNS)[number];

const MIN_NAME_WIDTH = 72;

interface TableCellsProps {
  name: string;
  getText: (column: CountColumn) => string;
  isHeading?: boolean;
}

/** With large text the counts wrap onto a line of their own, and stay aligned. */
function TableCells({ name, getText, isHeading }: TableCellsProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const color = isHeading ? 'textSecondary' : 'textPrimary';
  const strongVariant = isHeading ? 'badge' : 'bodyStrong';
  const regularVariant = isHeading ? 'badge' : 'body';
  return (
    <>
      <AppText
        variant={strongVariant}
        color={color}
        numberOfLines={3}
        style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        {name}
      </AppText>
      <Row>
        {COUNT_COLUMNS.map((column) => (
          <AppText
            key={column.key}
            variant={column.key === 'turnoutCount' ? strongVariant : regularVariant}
            color={color}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={[
              styles.count,
              { minWidth: column.width * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT) },
            ]}
          >
            {getText(column)}
          </AppText>
        ))}
      </Row>
    </>
  );
}

export function LocationTableHeader({ turnoutCount }: { turnoutCount: number }) {
  const styles = useStyles();
  const { formatCount } = useFormatter();
  return (
    <View style={styles.header}>
      <Row wraps style={styles.title}>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          Locations
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatCount(turnoutCount, 'turnout')} in all
        </AppText>
      </Row>
      <GroupedRow index={0} rowCount={Infinity}>
        <View style={[styles.row, styles.headingRow]}>
          <TableCells isHeading name="Name" getText={(column) => column.heading} />
        </View>
      </GroupedRow>
    </View>
  );
}

export const LocationTableRow = memo(function LocationTableRow({
  location,
}: {
  location: LocationSummary;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const countLabels = COUNT_COLUMNS.map(({ key, noun }) => formatCount(location[key], noun));
  return (
    <Touchable
      aria-label={[location.name, ...countLabels].join(', ')}
      onPress={() => navigation.navigate('LocationDetail', { id: location.id })}
      style={styles.row}
    >
      <TableCells name={location.name} getText={({ key }) => formatNumber(location[key])} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: { backgroundColor: colors.background },
  title: { justifyContent: 'space-between', paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  headingRow: { minHeight: 36, backgroundColor: colors.surface },
  name: { flexGrow: 1, flexShrink: 1 },
  count: { textAlign: 'right' },
}));

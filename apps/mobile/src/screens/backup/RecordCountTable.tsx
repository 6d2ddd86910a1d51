import type { RecordCounts } from '@yardbook/core/backup/tableData';
import type { TableName } from '@yardbook/core/database/tables';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { ListGroup } from '../../ui/ListGroup';
import { Column, Fill, Row } from '../../ui/Stack';

const COUNTED_TABLES: readonly [TableName, string][] = [
  ['Locomotive', 'Locomotives'],
  ['RollingStock', 'Cars'],
  ['InventoryItem', 'Inventory items'],
  ['Location', 'Locations'],
  ['Job', 'Jobs'],
  ['Task', 'Tasks'],
  ['Reference', 'References'],
  ['ServiceEntry', 'Service entries'],
  ['Photo', 'Photos'],
];

interface RecordCountTableProps {
  /** The last column is the one that the screen is about. */
  columns: readonly { title: string; counts: RecordCounts }[];
}

export function RecordCountTable({ columns }: RecordCountTableProps) {
  const { formatNumber } = useFormatter();
  const describeRow = (tableName: TableName, label: string) =>
    [
      label,
      ...columns.map(({ title, counts }) => `${title} ${formatNumber(counts[tableName])}`),
    ].join(', ');
  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.header}>
        {columns.map(({ title }) => (
          <AppText
            key={title}
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.figure}
          >
            {title}
          </AppText>
        ))}
      </Row>
      <ListGroup>
        {COUNTED_TABLES.map(([tableName, label]) => (
          <View key={tableName} accessible role="group" aria-label={describeRow(tableName, label)}>
            <Row style={styles.row}>
              <Fill>
                <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>{label}</AppText>
              </Fill>
              {columns.map(({ title, counts }, index) => (
                <AppText
                  key={title}
                  variant={index === columns.length - 1 ? 'bodyStrong' : 'body'}
                  color={index === columns.length - 1 ? 'textPrimary' : 'textSecondary'}
                  isTabular
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  style={styles.figure}
                >
                  {formatNumber(counts[tableName])}
                </AppText>
              ))}
            </Row>
          </View>
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', paddingHorizontal: 15 },
  row: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  figure: { minWidth: 64, letterSpacing: 0, textAlign: 'right' },
});

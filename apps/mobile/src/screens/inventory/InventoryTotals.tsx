import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { useIsNarrow } from '../../ui/useIsNarrow';

interface TotalCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => void;
}

function TotalCard({ icon, tone, value, label, onPress }: TotalCardProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isNarrow && (
        <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
          <Icon name={icon} size={20} color={`${tone}Text`} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="title" isTabular>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

interface InventoryTotalsProps {
  totalValue: number;
  /** Whether `totalValue` covers only the items that match a filter. */
  isFiltered: boolean;
  reorderCount: number;
  onShowReorderItems: () => void;
}

export function InventoryTotals({
  totalValue,
  isFiltered,
  reorderCount,
  onShowReorderItems,
}: InventoryTotalsProps) {
  const { formatCount, formatCurrency } = useFormatter();
  const hasReorderItems = reorderCount > 0;
  return (
    <View style={styles.row}>
      <TotalCard
        icon="cash-multiple"
        tone="positive"
        value={formatCurrency(totalValue)}
        label={isFiltered ? 'Value shown' : 'Total value'}
      />
      <TotalCard
        icon="cart-outline"
        tone={hasReorderItems ? 'caution' : 'neutral'}
        value={hasReorderItems ? formatCount(reorderCount, 'item') : 'Nothing'}
        label="To reorder"
        onPress={hasReorderItems ? onShowReorderItems : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingBottom: spacing.xs },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});

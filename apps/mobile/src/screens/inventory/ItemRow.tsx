import { useNavigation } from '@react-navigation/native';
import type { ItemListRow } from '@yardbook/core/inventory/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Fill } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { ItemThumbnail } from './ItemThumbnail';

interface ItemRowProps {
  item: ItemListRow;
  showsCategory: boolean;
}

export const ItemRow = memo(function ItemRow({ item, showsCategory }: ItemRowProps) {
  const navigation = useNavigation();
  const { formatCurrency, formatNumber } = useFormatter();
  const isNarrow = useIsNarrow();
  const valueAndBadges = (
    <View style={isNarrow ? styles.stackedValue : styles.trailingValue}>
      {item.value !== null && (
        <AppText variant="bodyStrong" isTabular>
          {formatCurrency(item.value)}
        </AppText>
      )}
      {Boolean(item.needsReorder) && <StatusBadge label="Reorder" tone="caution" />}
      {item.forSale && item.askingPrice !== null && (
        <StatusBadge label={`For sale ${formatCurrency(item.askingPrice)}`} tone="informative" />
      )}
    </View>
  );
  return (
    <Touchable
      testID="item-row"
      onPress={() => navigation.navigate('ItemEditor', { id: item.id })}
      style={styles.row}
    >
      <ItemThumbnail path={item.thumbnailUri} kind={item.kind} size={48} />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {item.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinParts([
            `Qty ${formatNumber(item.quantity)}`,
            showsCategory && item.categoryName,
            item.storageLocation,
          ])}
        </AppText>
        {isNarrow && valueAndBadges}
      </Fill>
      {!isNarrow && valueAndBadges}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  trailingValue: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  stackedValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
});

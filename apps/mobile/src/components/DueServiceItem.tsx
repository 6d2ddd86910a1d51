import { useNavigation } from '@react-navigation/native';
import type { DueServiceRow } from '@yardbook/core/serviceLog/dueService';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../data/preferences';
import { spacing } from '../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Fill } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

/** A due entry as a list row, which opens its owner's service log. */
export function DueServiceItem({ entry }: { entry: DueServiceRow }) {
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatter();
  const { ownerType, ownerId } = entry;
  return (
    <Touchable
      onPress={() => navigation.navigate('ServiceLog', { ownerType, ownerId })}
      style={styles.row}
    >
      <Icon name={ownerType === 'loco' ? 'train' : 'train-car-box'} color="textSecondary" />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.ownerName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {entry.text}
        </AppText>
        <AppText variant="label" color="cautionText">
          Due {formatCalendarDate(entry.nextDueDate)}
        </AppText>
      </Fill>
      <Icon name="chevron-right" size={20} color="iconMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});

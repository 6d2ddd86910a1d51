import { useNavigation } from '@react-navigation/native';
import type { ServiceLogRow } from '@yardbook/core/serviceLog/queries';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Touchable } from '../../ui/Touchable';

export function ServiceEntryCard({ entry }: { entry: ServiceLogRow }) {
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatter();
  const { id, ownerType, ownerId, date, text, nextDueDate, isDue } = entry;
  const owner = { ownerType, ownerId };
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ServiceEntryEditor', { owner, id })}
        style={styles.summary}
      >
        <Fill>
          <AppText variant="label" color="textSecondary">
            {formatCalendarDate(date)}
          </AppText>
          <AppText variant="bodyMedium" numberOfLines={6}>
            {text}
          </AppText>
        </Fill>
        <Icon name="chevron-right" size={20} color="iconMuted" />
      </Touchable>
      {nextDueDate !== null && (
        <>
          <Divider />
          <Row wraps style={styles.dueRow}>
            <Row style={styles.dueBadge}>
              <StatusBadge
                tone={isDue ? 'caution' : 'neutral'}
                label={`${isDue ? 'Due' : 'Next due'} ${formatCalendarDate(nextDueDate)}`}
              />
            </Row>
            <Button
              label="Log as done"
              variant="link"
              onPress={() => navigation.navigate('ServiceEntryEditor', { owner, dueEntryId: id })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  dueBadge: { paddingVertical: spacing.sm },
  dueRow: { justifyContent: 'space-between', paddingHorizontal: 14, paddingVertical: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { countDueService, listDueService } from '@yardbook/core/serviceLog/dueService';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../data/preferences';
import { useDatabaseQuery } from '../data/queries';
import { useToday } from '../data/useToday';
import { spacing } from '../theme';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { DueServiceItem } from './DueServiceItem';

const MAX_VISIBLE_ENTRY_COUNT = 3;

/** The longest overdue service entries and a link to the rest. Renders nothing when none is due. */
export function DueServiceList() {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const { data, error, refetch } = useDatabaseQuery(
    ['dueServicePreview', today],
    async (database) => ({
      entries: await listDueService(database, today, { offset: 0, limit: MAX_VISIBLE_ENTRY_COUNT }),
      dueCount: await countDueService(database, today),
    }),
  );

  if (error) {
    return (
      <View style={styles.section}>
        <Banner
          tone="critical"
          message="Due service couldn’t be loaded."
          action={{ label: 'Reload', onPress: () => void refetch() }}
        />
      </View>
    );
  }
  if (!data || data.dueCount === 0) return null;
  return (
    <View style={styles.section}>
      <ListGroup title="Service due">
        {data.entries.map((entry) => (
          <DueServiceItem key={entry.id} entry={entry} />
        ))}
        {data.dueCount > data.entries.length && (
          <ListItem
            title={`Show all ${formatNumber(data.dueCount)}`}
            onPress={() => navigation.navigate('DueService')}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});

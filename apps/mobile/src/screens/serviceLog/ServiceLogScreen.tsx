import { useNavigation } from '@react-navigation/native';
import { listServiceEntries } from '@yardbook/core/serviceLog/queries';
import type { ServiceOwner } from '@yardbook/core/serviceLog/schema';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useToday } from '../../data/useToday';
import type { RouteProps } from '../../navigation/screenMap';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { RoundButton } from '../../ui/RoundButton';
import { ServiceEntryCard } from './ServiceEntryCard';
import { useOwnerName } from './useOwnerName';

export function ServiceLogScreen({ route: { params: owner } }: RouteProps<ServiceOwner>) {
  const navigation = useNavigation();
  const today = useToday();
  const ownerName = useOwnerName(owner);

  const addEntry = () => navigation.navigate('ServiceEntryEditor', { owner });

  return (
    <Screen
      title="Service log"
      subtitle={ownerName}
      actions={<RoundButton icon="plus" label="New entry" variant="primary" onPress={addEntry} />}
    >
      <PagedRecordList
        queryKey={['serviceEntries', owner, today]}
        readPage={(database, page) => listServiceEntries(database, owner, today, page)}
        appearance="cards"
        renderRow={(entry) => <ServiceEntryCard entry={entry} />}
        emptyView={
          <EmptyView
            picture="wrench-clock"
            title="No work logged yet"
            message="Note cleaning, oiling and repairs, and when they’re next due."
          >
            <Button label="Add entry" onPress={addEntry} />
          </EmptyView>
        }
      />
    </Screen>
  );
}

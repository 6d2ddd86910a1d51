import { countDueService, listDueService } from '@yardbook/core/serviceLog/dueService';
import { DueServiceItem } from '../../components/DueServiceItem';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { useToday } from '../../data/useToday';
import { EmptyView } from '../../ui/EmptyView';

export function DueServiceScreen() {
  const { formatNumber } = useFormatter();
  const today = useToday();
  const { data: dueCount } = useDatabaseQuery(['dueServiceCount', today], (database) =>
    countDueService(database, today),
  );
  return (
    <Screen
      title="Service due"
      subtitle={dueCount ? `${formatNumber(dueCount)} due, oldest first` : undefined}
    >
      <PagedRecordList
        queryKey={['dueService', today]}
        readPage={(database, page) => listDueService(database, today, page)}
        appearance="grouped"
        renderRow={(entry) => <DueServiceItem entry={entry} />}
        emptyView={
          <EmptyView
            picture="wrench-check-outline"
            title="Nothing is due"
            message="Work shows up here on its next due date."
          />
        }
      />
    </Screen>
  );
}

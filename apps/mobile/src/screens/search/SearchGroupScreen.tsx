import { useNavigation } from '@react-navigation/native';
import { listGroupMatches, type SearchGroupName } from '@yardbook/core/search/queries';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/screenMap';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { GROUP_LABELS } from './groupLabels';
import { SearchMatchItem } from './SearchMatchItem';

export interface SearchGroupParams {
  groupName: SearchGroupName;
  search: string;
}

export function SearchGroupScreen({ route }: RouteProps<SearchGroupParams>) {
  const { groupName, search } = route.params;
  const navigation = useNavigation();
  return (
    <Screen title={GROUP_LABELS[groupName].title} subtitle={`Matching “${search}”`}>
      <PagedRecordList
        queryKey={['searchGroup', groupName, search]}
        readPage={(database, page) => listGroupMatches(database, groupName, search, page)}
        appearance="grouped"
        renderRow={(match) => <SearchMatchItem groupName={groupName} match={match} />}
        emptyView={
          <EmptyView picture="magnify" title="No matches left">
            <Button
              label="Back to search"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}

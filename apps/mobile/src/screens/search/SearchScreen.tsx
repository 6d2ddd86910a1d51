import { useNavigation } from '@react-navigation/native';
import { searchAllGroups, type SearchGroupPreview } from '@yardbook/core/search/queries';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { SearchField } from '../../ui/SearchField';
import { GROUP_LABELS } from './groupLabels';
import { SearchMatchItem } from './SearchMatchItem';

function GroupPreview({ preview, search }: { preview: SearchGroupPreview; search: string }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { groupName, matchCount, firstMatches } = preview;
  const { title } = GROUP_LABELS[groupName];
  return (
    <View style={styles.group}>
      <ListGroup title={`${title} · ${formatNumber(matchCount)}`}>
        {firstMatches.map((match, index) => (
          // Keyed by index, so that each keystroke updates the rows instead of remounting them.
          <SearchMatchItem key={index} groupName={groupName} match={match} />
        ))}
        {matchCount > firstMatches.length && (
          <ListItem
            title={`Show all ${formatNumber(matchCount)} ${title.toLowerCase()}`}
            onPress={() => navigation.navigate('SearchGroup', { groupName, search })}
          />
        )}
      </ListGroup>
    </View>
  );
}

export function SearchScreen() {
  const [text, setText] = useState('');
  const search = text.trim();
  // The result includes its `search`, because it stays on screen while the next query loads.
  const query = useDatabaseQuery(['search', search], async (database) => ({
    search,
    previews: await searchAllGroups(database, search),
  }));

  const promptView = (
    <EmptyView
      picture="text-search"
      title="Do I already own this?"
      message="Look through your locomotives, cars, inventory, locations, jobs, tasks and references at once."
    />
  );
  const noMatchesView = (
    <EmptyView
      picture="magnify"
      title="No matches"
      message="Nothing in Yardbook has all of those words. Try fewer, or just the number."
    >
      <Button label="Start over" variant="secondary" onPress={() => setText('')} />
    </EmptyView>
  );

  return (
    <Screen title="Search everything">
      <ContentColumn>
        <SearchField
          value={text}
          onChange={setText}
          placeholder="Name, number, maker or storage"
          autoFocus
        />
      </ContentColumn>
      <RecordList
        query={{
          error: query.error,
          refetch: query.refetch,
          data: query.data?.previews.map((preview) => ({ ...preview, id: preview.groupName })),
        }}
        filter={{ search }}
        appearance="cards"
        renderRow={(preview) => <GroupPreview preview={preview} search={search} />}
        emptyView={query.data?.search === '' ? promptView : noMatchesView}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: spacing.sm } });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NoMatchesView } from '../../components/NoMatchesView';
import { Screen } from '../../components/Screen';
import { searchHelp } from '../../help/searchHelp';
import { ContentColumn } from '../../ui/ContentColumn';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { ScrollContent } from '../../ui/ScrollContent';
import { SearchField } from '../../ui/SearchField';

export function HelpScreen() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const pages = searchHelp(search);
  return (
    <Screen title="Help">
      <ContentColumn>
        <SearchField value={search} onChange={setSearch} placeholder="Backup, address, turnouts…" />
      </ContentColumn>
      {pages.length === 0 ? (
        <NoMatchesView onClearFilters={() => setSearch('')} />
      ) : (
        <ScrollContent>
          <ListGroup>
            {pages.map(({ id, title, summary }) => (
              <ListItem
                key={id}
                title={title}
                detail={summary}
                onPress={() => navigation.navigate('HelpPage', { topic: id })}
              />
            ))}
          </ListGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { HELP_GROUPS } from '../../help/helpPages';
import { searchHelp } from '../../help/searchHelp';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { ScrollContent } from '../../ui/ScrollContent';
import { SearchField } from '../../ui/SearchField';

function TopicList({ title, pages }: { title?: string; pages: ReturnType<typeof searchHelp> }) {
  const navigation = useNavigation();
  return (
    <ListGroup title={title}>
      {pages.map((page) => (
        <ListItem
          key={page.id}
          title={page.title}
          detail={page.summary}
          onPress={() => navigation.navigate('HelpPage', { topic: page.id })}
        />
      ))}
    </ListGroup>
  );
}

export function HelpScreen() {
  const [search, setSearch] = useState('');
  const pages = searchHelp(search);
  return (
    <Screen title="Help">
      <ContentColumn>
        <SearchField value={search} onChange={setSearch} placeholder="Backup, address, turnouts…" />
      </ContentColumn>
      {pages.length === 0 ? (
        <EmptyView
          picture="magnify"
          title="No matches"
          message="Try fewer words, or another word for the same thing."
        >
          <Button label="Show all topics" variant="secondary" onPress={() => setSearch('')} />
        </EmptyView>
      ) : (
        <ScrollContent>
          {search.trim() === '' ? (
            HELP_GROUPS.map((group) => (
              <TopicList
                key={group.title}
                title={group.title}
                pages={pages.filter(({ id }) => id in group.pages)}
              />
            ))
          ) : (
            <TopicList pages={pages} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

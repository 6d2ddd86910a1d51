import { useNavigation } from '@react-navigation/native';
import { getReferenceCounts, listReferences } from '@yardbook/core/references/queries';
import type { ReferenceType } from '@yardbook/core/references/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoMatchesView } from '../../components/NoMatchesView';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { SearchField } from '../../ui/SearchField';
import { Fill, Row } from '../../ui/Stack';
import { ReferenceRow } from './ReferenceRow';
import { REFERENCE_TYPE_OPTIONS } from './referenceTypes';
import { useAddPdf } from './useAddPdf';

export function ReferencesScreen() {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<ReferenceType>();
  const filter = { search, type };
  const { data: counts } = useDatabaseQuery(['referenceCounts'], getReferenceCounts);
  const { pdfCount = 0, linkCount = 0 } = counts ?? {};
  const hasReferences = pdfCount + linkCount > 0;
  const subtitle = joinParts([
    pdfCount > 0 && formatCount(pdfCount, 'PDF'),
    linkCount > 0 && formatCount(linkCount, 'link'),
  ]);

  const addPdf = useAddPdf();
  const addLink = () => navigation.navigate('ReferenceEditor', {});

  function clearFilters() {
    setSearch('');
    setType(undefined);
  }

  return (
    <Screen title="References" subtitle={hasReferences ? subtitle : undefined}>
      {hasReferences && (
        <ContentColumn>
          <SearchField value={search} onChange={setSearch} placeholder="Title or web address" />
          <ChipBar>
            <Chip role="radio" label="All" isSelected={!type} onPress={() => setType(undefined)} />
            {REFERENCE_TYPE_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === type}
                onPress={() => setType(value)}
              />
            ))}
          </ChipBar>
        </ContentColumn>
      )}
      <Fill>
        <PagedRecordList
          queryKey={['references', filter]}
          readPage={(database, page) => listReferences(database, filter, page)}
          filter={filter}
          appearance="grouped"
          renderRow={(reference) => <ReferenceRow reference={reference} />}
          emptyView={
            hasReferences ? (
              <NoMatchesView onClearFilters={clearFilters} />
            ) : (
              <EmptyView picture="bookshelf" title="Add a manual or a link">
                <Button label="Add PDF" onPress={() => void addPdf()} />
                <Button label="Add link" variant="link" onPress={addLink} />
              </EmptyView>
            )
          }
        />
      </Fill>
      {hasReferences && (
        <ScreenFooter>
          <Row>
            <Button label="Add link" variant="secondary" onPress={addLink} style={styles.button} />
            <Button label="Add PDF" onPress={() => void addPdf()} style={styles.button} />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

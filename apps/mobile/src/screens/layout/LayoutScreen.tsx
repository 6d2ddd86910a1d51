import { useNavigation } from '@react-navigation/native';
import type { Database } from '@yardbook/core/database/tables';
import { getLayout, getLayoutTotals, listLocationSummaries } from '@yardbook/core/layout/queries';
import { ScrollView, SectionList, StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../data/queries';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ContentColumn, useContentPadding } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { GroupedRow } from '../../ui/ListGroup';
import { RoundButton } from '../../ui/RoundButton';
import { LayoutCard } from './LayoutCard';
import { LocationTableHeader, LocationTableRow } from './LocationTable';

async function getLayoutOverview(database: Database) {
  const [layout, totals, locations] = await Promise.all([
    getLayout(database),
    getLayoutTotals(database),
    listLocationSummaries(database),
  ]);
  return { layout, totals, locations };
}

export function LayoutScreen() {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const overviewQuery = useDatabaseQuery(['layoutOverview'], getLayoutOverview);
  const addLocation = () => navigation.navigate('LocationEditor', {});
  return (
    <Screen
      title="Layout"
      isTab
      actions={
        <RoundButton icon="plus" label="New location" variant="primary" onPress={addLocation} />
      }
    >
      <QueryView query={overviewQuery}>
        {({ layout, totals, locations }) =>
          locations.length === 0 ? (
            <ScrollView contentContainerStyle={styles.emptyContent}>
              <ContentColumn>
                <LayoutCard layout={layout} />
              </ContentColumn>
              <EmptyView picture="map-marker-outline" title="Add your first town or yard">
                <Button label="Add location" onPress={addLocation} />
                <Button
                  label="Import locations"
                  variant="link"
                  onPress={() => navigation.navigate('Import', { target: 'locations' })}
                />
              </EmptyView>
            </ScrollView>
          ) : (
            <SectionList
              sections={[{ data: locations }]}
              keyExtractor={(location) => location.id}
              initialNumToRender={12}
              windowSize={3}
              stickySectionHeadersEnabled
              contentContainerStyle={[styles.content, contentPadding]}
              ListHeaderComponent={<LayoutCard layout={layout} totals={totals} />}
              ListHeaderComponentStyle={styles.card}
              renderSectionHeader={() => <LocationTableHeader turnoutCount={totals.turnoutCount} />}
              renderItem={({ item, index }) => (
                // The heading is row 0 of the bordered group.
                <GroupedRow index={index + 1} rowCount={locations.length + 1}>
                  <LocationTableRow location={item} />
                </GroupedRow>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
  card: { paddingBottom: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { LocationDetail } from '@yardbook/core/layout/queries';
import type { FixtureKind } from '@yardbook/core/layout/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { SectionList, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FeatureCard } from '../../ui/Card';
import { useContentPadding } from '../../ui/ContentColumn';
import { Divider } from '../../ui/Divider';
import type { IconName } from '../../ui/Icon';
import { GroupedRow } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { SectionHeader } from '../../ui/SectionHeader';
import { CountSummary } from './CountSummary';

interface ContentRow {
  id: string;
  title: string;
  detail: string | null;
  value?: string;
}

interface ContentSection {
  key: string;
  icon: IconName;
  addLabel: string;
  emptyMessage: string;
  data: ContentRow[];
  /** Without `id`, opens the editor for a new record. */
  openEditor: (id?: string) => void;
}

function useContentSections({
  id: locationId,
  tracks,
  fixtures,
}: LocationDetail): ContentSection[] {
  const navigation = useNavigation();
  const { formatCount, formatLength } = useFormatter();

  function createFixtureRows(kind: FixtureKind) {
    return {
      data: fixtures
        .filter((fixture) => fixture.kind === kind)
        .map(({ id, name, notes }) => ({ id, title: name, detail: notes })),
      openEditor: (id?: string) => navigation.navigate('FixtureEditor', { locationId, kind, id }),
    };
  }

  return [
    {
      key: 'Tracks',
      icon: 'source-branch',
      addLabel: 'Add track',
      emptyMessage: 'Add the main, sidings and spurs, with their turnouts.',
      data: tracks.map(({ id, name, type, lengthCm, turnouts }) => ({
        id,
        title: name,
        detail: joinParts([type, lengthCm !== null && formatLength(lengthCm)]),
        value: formatCount(turnouts, 'turnout'),
      })),
      openEditor: (id) => navigation.navigate('TrackEditor', { locationId, id }),
    },
    {
      key: 'Structures',
      icon: 'warehouse',
      addLabel: 'Add structure',
      emptyMessage: 'Add the depot, industries and other buildings.',
      ...createFixtureRows('Structure'),
    },
    {
      key: 'Devices',
      icon: 'chip',
      addLabel: 'Add device',
      emptyMessage: 'Add signals, switch machines and detectors.',
      ...createFixtureRows('Device'),
    },
  ];
}

export function LocationContents({ location }: { location: LocationDetail }) {
  return (
    <SectionList
      sections={useContentSections(location)}
      keyExtractor={(row) => row.id}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, useContentPadding()]}
      ListHeaderComponent={
        <FeatureCard>
          <CountSummary counts={location} />
          {location.notes !== null && (
            <>
              <Divider />
              <AppText color="textSecondary">{location.notes}</AppText>
            </>
          )}
        </FeatureCard>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.key}>
            <Button
              label={section.addLabel}
              icon="plus"
              variant="link"
              onPress={() => section.openEditor()}
            />
          </SectionHeader>
          {section.data.length === 0 && (
            <GroupedRow index={0} rowCount={1}>
              <AppText color="textSecondary" style={styles.emptyMessage}>
                {section.emptyMessage}
              </AppText>
            </GroupedRow>
          )}
        </View>
      )}
      renderItem={({ item: { id, ...row }, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          <ListItem {...row} icon={section.icon} onPress={() => section.openEditor(id)} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  sectionHeader: { paddingTop: spacing.md },
  emptyMessage: { padding: 14 },
});

import { useNavigation } from '@react-navigation/native';
import type { PickedFile } from '@yardbook/core/files/fileStore';
import { guessTarget } from '@yardbook/core/import/guessColumns';
import { listImportBatches } from '@yardbook/core/import/history';
import { openImportSource } from '@yardbook/core/import/importSource';
import { guessMapping, loadMappingDefaults } from '@yardbook/core/import/mapping';
import type { ImportTarget } from '@yardbook/core/import/schema';
import { StyleSheet } from 'react-native';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useCoreMutation, useOperationMutation } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import type { RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column } from '../../ui/Stack';
import { BatchCard } from './BatchCard';
import { setImportSession } from './importSession';
import { StepProgress } from './StepProgress';

function Introduction() {
  return (
    <Column gap="lg">
      <StepProgress step={1} details={['Nothing is saved until you’ve reviewed it']} />
      <ListGroup title="What you can import">
        <ListItem
          icon="file-table-outline"
          title="A spreadsheet saved as CSV"
          detail="Inventory, locomotives, cars or locations"
        />
        <ListItem
          icon="folder-zip-outline"
          title="A ZIP with photos"
          detail="The CSV and the pictures it names"
        />
        <ListItem
          icon="train"
          title="A JMRI file"
          detail="A DecoderPro roster, or OperationsPro cars, engines or locations"
        />
      </ListGroup>
      <SectionHeader title="Past imports" />
    </Column>
  );
}

function useChooseFile(requestedTarget: ImportTarget | undefined) {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { preferences } = usePreferences();
  const openMutation = useOperationMutation(
    { progressTitle: 'Reading your file', errorTitle: 'Can’t import this file' },
    async (context, file: PickedFile, options) => {
      const defaults = await loadMappingDefaults(context.database, preferences);
      const source = await openImportSource(context, file, options);
      const target = source.table.target ?? requestedTarget ?? guessTarget(source.table);
      setImportSession({ source, defaults, mapping: guessMapping(source.table, target, defaults) });
      navigation.navigate('ImportMapping');
    },
  );
  const pickMutation = useCoreMutation('Can’t choose a file', async () => {
    const file = await documentPicker.pickDocument('any');
    if (file) openMutation.mutate(file);
  });
  return { chooseFile: () => pickMutation.mutate(), isPicking: pickMutation.isPending };
}

export function ImportScreen({ route }: RouteProps<{ target?: ImportTarget } | undefined>) {
  const batchesQuery = useDatabaseQuery(['importBatches'], listImportBatches);
  const { chooseFile, isPicking } = useChooseFile(route.params?.target);
  return (
    <Screen title="Import">
      <RecordList
        query={batchesQuery}
        appearance="cards"
        header={
          <Column style={styles.header}>
            <Introduction />
          </Column>
        }
        renderRow={(batch) => <BatchCard batch={batch} />}
        emptyView={
          <ScrollContent>
            <Column gap="sm">
              <Introduction />
              <AppText color="textSecondary">
                No imports yet. Each one will be listed here, so you can undo it.
              </AppText>
            </Column>
          </ScrollContent>
        }
      />
      <ScreenFooter>
        <Button
          label="Choose a file"
          icon="tray-arrow-down"
          isBusy={isPicking}
          onPress={chooseFile}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });

import { useNavigation } from '@react-navigation/native';
import { eraseAllData } from '@yardbook/core/backup/eraseData';
import { sumRecordCounts, type RecordCounts } from '@yardbook/core/backup/tableData';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../data/preferences';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { EmptyView } from '../../ui/EmptyView';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { TextField } from '../../ui/TextField';
import { useRecordCountsQuery } from './queries';
import { RecordCountTable } from './RecordCountTable';
import { useReplacementMutation } from './useReplacementMutation';

const CONFIRMATION_WORD = 'ERASE';

function EraseForm({ counts }: { counts: RecordCounts }) {
  const { preferences } = usePreferences();
  const showDialog = useShowDialog();
  const [typedText, setTypedText] = useState('');
  const startErase = useReplacementMutation(
    { progressTitle: 'Erasing', errorTitle: 'Not erased', retryLabel: 'Erase anyway' },
    (context, options) => eraseAllData(context, preferences, options),
  );

  const confirmErase = () => {
    Keyboard.dismiss();
    showDialog({
      title: 'Erase all data?',
      message: 'Every record, photo and PDF will be removed from Yardbook.',
      confirm: { label: 'Erase', isDestructive: true, onPress: startErase },
    });
  };

  return (
    <>
      <ScrollContent>
        <Banner tone="critical" message="This removes every record, photo and PDF from Yardbook." />
        <AppText color="textSecondary">
          Your backups and settings stay. A safety copy is saved first, so you can undo this in
          Backup & Restore.
        </AppText>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => Keyboard.dismiss()}
        />
        <RecordCountTable columns={[{ title: 'To be erased', counts }]} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Erase everything"
          icon="trash-can-outline"
          variant="destructive"
          isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          onPress={confirmErase}
        />
      </ScreenFooter>
    </>
  );
}

export function EraseDataScreen() {
  const navigation = useNavigation();
  const countsQuery = useRecordCountsQuery();
  return (
    <Screen title="Erase all data">
      <QueryView query={countsQuery}>
        {(counts) =>
          sumRecordCounts(counts) > 0 ? (
            <EraseForm counts={counts} />
          ) : (
            <EmptyView
              picture="broom"
              title="Yardbook is empty"
              message="To bring records back, restore a safety copy or a backup."
            >
              <Button
                label="Open Backup & Restore"
                variant="secondary"
                onPress={() => navigation.navigate('Backup')}
              />
            </EmptyView>
          )
        }
      </QueryView>
    </Screen>
  );
}

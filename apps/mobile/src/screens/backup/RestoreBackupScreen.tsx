import { useNavigation } from '@react-navigation/native';
import type { BackupSummary } from '@yardbook/core/backup/backupSummary';
import { sumRecordCounts, type RecordCounts } from '@yardbook/core/backup/tableData';
import { deleteReleasedFiles } from '@yardbook/core/files/cleanup';
import { useEffect } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCoreContext } from '../../data/coreContext';
import { useFormatter } from '../../data/preferences';
import type { RouteProps } from '../../navigation/screenMap';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FeatureCard } from '../../ui/Card';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { useRecordCountsQuery } from './queries';
import { RecordCountTable } from './RecordCountTable';
import { useRestoreMutation } from './useRestoreMutation';

export interface RestoreParams {
  summary: BackupSummary;
  /** Set for a picked file, in which case `summary.path` is a temporary copy. */
  pickedFileName?: string;
}

function RestoreSummary({
  summary,
  pickedFileName,
  currentCounts,
}: RestoreParams & { currentCounts: RecordCounts }) {
  const navigation = useNavigation();
  const { formatTimestamp, formatCount } = useFormatter();
  const showDialog = useShowDialog();
  const startRestore = useRestoreMutation(
    { ...summary, isPicked: pickedFileName !== undefined },
    () => navigation.goBack(),
  );
  const createdAt = formatTimestamp(summary.createdAt);
  const consequence =
    sumRecordCounts(currentCounts) > 0
      ? 'Restoring replaces everything in Yardbook. A safety copy is saved first, so you can undo it.'
      : 'Yardbook is empty, so there is nothing to replace.';

  const confirmRestore = () =>
    showDialog({
      title: `Restore the backup from ${createdAt}?`,
      message: consequence,
      confirm: { label: 'Restore', onPress: startRestore },
    });

  return (
    <>
      <ScrollContent>
        <FeatureCard>
          <Column gap="xs">
            <AppText variant="overline" color="textSecondary">
              Backup made
            </AppText>
            <AppText variant="heading">{createdAt}</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {pickedFileName ?? 'Saved on this device'}
            </AppText>
          </Column>
        </FeatureCard>
        <Banner tone="informative" message={consequence} />
        {summary.missingFileCount > 0 && (
          <Banner
            tone="caution"
            message={`${formatCount(summary.missingFileCount, 'photo or PDF file was', 'photo or PDF files were')} missing or unreadable when this backup was made.`}
          />
        )}
        <RecordCountTable
          columns={[
            { title: 'Now', counts: currentCounts },
            { title: 'Backup', counts: summary.recordCounts },
          ]}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Restore this backup" icon="backup-restore" onPress={confirmRestore} />
      </ScreenFooter>
    </>
  );
}

export function RestoreBackupScreen({ route: { params } }: RouteProps<RestoreParams>) {
  const navigation = useNavigation();
  const context = useCoreContext();
  const countsQuery = useRecordCountsQuery();
  const temporaryPath = params.pickedFileName === undefined ? null : params.summary.path;

  useEffect(() => {
    if (temporaryPath === null) return;
    // The copy can be gigabytes, too much to keep until the next launch.
    return navigation.addListener('beforeRemove', () => {
      void deleteReleasedFiles(context, [temporaryPath]);
    });
  }, [navigation, context, temporaryPath]);

  return (
    <Screen title="Restore">
      <QueryView query={countsQuery}>
        {(currentCounts) => <RestoreSummary {...params} currentCounts={currentCounts} />}
      </QueryView>
    </Screen>
  );
}

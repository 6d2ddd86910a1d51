import { countUndoRecords, undoImport } from '@yardbook/core/import/history';
import type { ImportBatch } from '@yardbook/core/import/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { StyleSheet } from 'react-native';
import { IMPORT_TARGET_NAMES } from '../../components/importTargets';
import { useCoreMutation } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { useShowToast } from '../../ui/Toast';

const ERROR_TITLE = 'Can’t undo this import';

const DEPENDENT_RECORDS = {
  inventory: 'photos',
  locomotives: 'photos and service logs',
  cars: 'photos and service logs',
  locations: 'tracks, structures and devices',
};

function useConfirmedUndo({ id, fileName, target }: ImportBatch) {
  const { formatCount } = useFormatter();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const undoMutation = useCoreMutation(ERROR_TITLE, async (context) => {
    await undoImport(context, id);
    showToast('Import undone');
  });
  const { mutate } = useCoreMutation(ERROR_TITLE, async ({ database }) => {
    const recordCount = await countUndoRecords(database, id);
    const records = formatCount(recordCount, IMPORT_TARGET_NAMES[target].noun);
    showDialog({
      title: 'Undo this import?',
      message:
        recordCount === 0
          ? `You have already deleted everything that came from ${fileName}.`
          : `This deletes ${records} from ${fileName}, including any you have edited since. Their ${DEPENDENT_RECORDS[target]} go too.`,
      confirm: {
        label: recordCount === 0 ? 'Mark as undone' : `Delete ${records}`,
        isDestructive: recordCount > 0,
        onPress: () => undoMutation.mutate(),
      },
    });
  });
  return { confirmUndo: () => mutate(), isUndoing: undoMutation.isPending };
}

export function BatchCard({ batch }: { batch: ImportBatch }) {
  const { formatCount, formatTimestamp } = useFormatter();
  const { confirmUndo, isUndoing } = useConfirmedUndo(batch);
  const { noun, icon } = IMPORT_TARGET_NAMES[batch.target];
  const color = batch.undone ? 'textSecondary' : 'textPrimary';
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.summary}>
        <Icon name={icon} color={color} />
        <Fill>
          <AppText variant="title" color={color} numberOfLines={2}>
            {batch.fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts([formatCount(batch.rowCount, noun), formatTimestamp(batch.createdAt)])}
          </AppText>
          {batch.undone && (
            <Row style={styles.badge}>
              <StatusBadge label="Undone" tone="neutral" />
            </Row>
          )}
        </Fill>
      </Row>
      {!batch.undone && (
        <>
          <Divider />
          <Button
            label="Undo import"
            accessibilityLabel={`Undo import of ${batch.fileName}`}
            icon="undo-variant"
            variant="link"
            isBusy={isUndoing}
            onPress={confirmUndo}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { padding: 14 },
  badge: { marginTop: spacing.xs },
});

import type { CoreContext } from '@yardbook/core/context';
import { ReferencedByJobsError } from '@yardbook/core/errors';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useCoreMutation, useShowError } from '../data/mutations';
import type { SheetAction } from '../ui/ActionSheet';
import { useShowDialog } from '../ui/ConfirmDialog';
import { useShowToast } from '../ui/Toast';

interface ConfirmedDeleteOptions {
  recordName: string;
  /** What else the delete removes or changes. */
  consequence?: string;
  /** Jobs known to block the delete; they are listed instead of asking a pointless question. */
  blockingJobNames?: string[];
  deleteRecord: (context: CoreContext) => Promise<unknown>;
  onDeleted?: () => void;
}

/** Returns an overflow menu action that asks by name, then deletes. */
export function useConfirmedDelete({
  recordName,
  consequence,
  blockingJobNames = [],
  deleteRecord,
  onDeleted,
}: ConfirmedDeleteOptions): SheetAction {
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showError = useShowError();
  const errorTitle = `Can’t delete ${recordName}`;
  const { mutate } = useCoreMutation(errorTitle, deleteRecord);

  function handleDeleted() {
    showToast(`${recordName} deleted`);
    onDeleted?.();
  }

  function confirmDelete() {
    if (blockingJobNames.length > 0) {
      showError(errorTitle, new ReferencedByJobsError(blockingJobNames));
      return;
    }
    showDialog({
      title: `Delete ${recordName}?`,
      message: joinParts([consequence, 'This can’t be undone.'], ' '),
      confirm: {
        label: 'Delete',
        isDestructive: true,
        onPress: () => mutate(undefined, { onSuccess: handleDeleted }),
      },
    });
  }

  return {
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDelete,
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteJob } from '@yardbook/core/jobs/commands';
import { createDuplicateJobDraft } from '@yardbook/core/jobs/drafts';
import type { JobInput } from '@yardbook/core/jobs/schema';
import { useFormContext } from 'react-hook-form';
import { useCoreContext } from '../../data/coreContext';
import { useShowError } from '../../data/mutations';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import type { SheetAction } from '../../ui/ActionSheet';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { describeAvailability, formatWarnings } from './availability';

interface JobMenuProps {
  id: string;
  name: string;
  hasChanges: boolean;
  /** Pass it only for an Active job. */
  onStop?: () => void;
  onDeleted: () => void;
}

export function JobMenu({ id, name, hasChanges, onStop, onDeleted }: JobMenuProps) {
  const navigation = useNavigation();
  const context = useCoreContext();
  const showDialog = useShowDialog();
  const showError = useShowError();
  const { getValues } = useFormContext<JobInput>();
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: 'Its steps go with it. Its locomotives stay on the roster.',
    deleteRecord: (writeContext) => deleteJob(writeContext, id),
    onDeleted,
  });

  function openDraft(draft: JobInput) {
    // An editor with unsaved changes stays in the stack, so that they are not lost.
    navigation.dispatch(StackActions[hasChanges ? 'push' : 'replace']('JobEditor', { draft }));
  }

  function duplicateJob() {
    createDuplicateJobDraft(context, getValues()).then(
      ({ draft, omittedLocomotives }) => {
        if (omittedLocomotives.length === 0) {
          openDraft(draft);
          return;
        }
        showDialog({
          title: 'Only available locomotives are copied',
          message: formatWarnings(omittedLocomotives.map(describeAvailability)),
          confirm: { label: 'Continue', onPress: () => openDraft(draft) },
        });
      },
      (error: unknown) => showError('Not duplicated', error),
    );
  }

  const actions: SheetAction[] = [
    { label: 'Duplicate', icon: 'content-copy', onPress: duplicateJob },
  ];
  if (onStop) actions.push({ label: 'Stop session', icon: 'stop-circle-outline', onPress: onStop });
  return <OverflowMenu title={name} actions={[...actions, deleteAction]} />;
}

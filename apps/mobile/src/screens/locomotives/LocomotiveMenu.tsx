import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteLocomotive } from '@yardbook/core/locomotives/commands';
import { createDuplicateDraft } from '@yardbook/core/locomotives/drafts';
import { listAssignedJobNames } from '@yardbook/core/locomotives/queries';
import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { useFormContext } from 'react-hook-form';
import { useDatabaseQuery } from '../../data/queries';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import { OverflowMenu } from '../../ui/OverflowMenu';

interface LocomotiveMenuProps {
  id: string;
  name: string;
  hasChanges: boolean;
  onDeleted: () => void;
}

export function LocomotiveMenu({ id, name, hasChanges, onDeleted }: LocomotiveMenuProps) {
  const navigation = useNavigation();
  const { getValues } = useFormContext<LocomotiveInput>();
  const { data: jobNames } = useDatabaseQuery(['assignedJobNames', id], (database) =>
    listAssignedJobNames(database, id),
  );
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: 'Its function labels, photos and service log go with it.',
    blockingJobNames: jobNames,
    deleteRecord: (context) => deleteLocomotive(context, id),
    onDeleted,
  });

  function openDuplicate() {
    // An editor with unsaved changes stays in the stack, so that they are not lost.
    const method = hasChanges ? 'push' : 'replace';
    navigation.dispatch(
      StackActions[method]('LocomotiveEditor', { draft: createDuplicateDraft(getValues()) }),
    );
  }

  return (
    <OverflowMenu
      title={name}
      actions={[
        {
          label: 'Service log',
          icon: 'wrench-clock',
          onPress: () => navigation.navigate('ServiceLog', { ownerType: 'loco', ownerId: id }),
        },
        { label: 'Duplicate', icon: 'content-copy', onPress: openDuplicate },
        deleteAction,
      ]}
    />
  );
}

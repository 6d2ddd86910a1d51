import { deleteLocomotive } from '@yardbook/core/locomotives/commands';
import { createDuplicateDraft } from '@yardbook/core/locomotives/drafts';
import { listAssignedJobNames } from '@yardbook/core/locomotives/queries';
import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { useFormContext } from 'react-hook-form';
import { EquipmentMenu } from '../../components/EquipmentMenu';
import { useDatabaseQuery } from '../../data/queries';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';

interface LocomotiveMenuProps {
  id: string;
  name: string;
  hasChanges: boolean;
  onDeleted: () => void;
}

export function LocomotiveMenu({ id, name, hasChanges, onDeleted }: LocomotiveMenuProps) {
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

  return (
    <EquipmentMenu
      title={name}
      owner={{ ownerType: 'loco', ownerId: id }}
      hasChanges={hasChanges}
      createDuplicate={() => createDuplicateDraft(getValues())}
      deleteAction={deleteAction}
    />
  );
}

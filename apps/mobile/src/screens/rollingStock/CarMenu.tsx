import { deleteCar } from '@yardbook/core/rollingStock/commands';
import { createDuplicateCarDraft } from '@yardbook/core/rollingStock/drafts';
import { useFormContext } from 'react-hook-form';
import { EquipmentMenu } from '../../components/EquipmentMenu';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import { toCarInput, type CarFormValues } from './carForm';

interface CarMenuProps {
  id: string;
  name: string;
  hasChanges: boolean;
  onDeleted: () => void;
}

export function CarMenu({ id, name, hasChanges, onDeleted }: CarMenuProps) {
  const { getValues } = useFormContext<CarFormValues>();
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: 'Its photos and service log go with it.',
    deleteRecord: (context) => deleteCar(context, id),
    onDeleted,
  });

  return (
    <EquipmentMenu
      title={name}
      owner={{ ownerType: 'car', ownerId: id }}
      hasChanges={hasChanges}
      createDuplicate={() => createDuplicateCarDraft(toCarInput(getValues()))}
      deleteAction={deleteAction}
    />
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteCar } from '@yardbook/core/rollingStock/commands';
import { createDuplicateCarDraft } from '@yardbook/core/rollingStock/drafts';
import { useFormContext } from 'react-hook-form';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { toCarInput, type CarFormValues } from './carForm';

interface CarMenuProps {
  id: string;
  name: string;
  hasChanges: boolean;
  onDeleted: () => void;
}

export function CarMenu({ id, name, hasChanges, onDeleted }: CarMenuProps) {
  const navigation = useNavigation();
  const { getValues } = useFormContext<CarFormValues>();
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: 'Its photos and service log go with it.',
    deleteRecord: (context) => deleteCar(context, id),
    onDeleted,
  });

  function openDuplicate() {
    // An editor with unsaved changes stays in the stack, so that they are not lost.
    const actionName = hasChanges ? 'push' : 'replace';
    const draft = createDuplicateCarDraft(toCarInput(getValues()));
    navigation.dispatch(StackActions[actionName]('CarEditor', { draft }));
  }

  return (
    <OverflowMenu
      title={name}
      actions={[
        {
          label: 'Service log',
          icon: 'wrench-clock',
          onPress: () => navigation.navigate('ServiceLog', { ownerType: 'car', ownerId: id }),
        },
        { label: 'Duplicate', icon: 'content-copy', onPress: openDuplicate },
        deleteAction,
      ]}
    />
  );
}

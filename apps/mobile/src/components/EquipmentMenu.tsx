import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ServiceEntry } from '@yardbook/core/serviceLog/schema';
import type { SheetAction } from '../ui/ActionSheet';
import { OverflowMenu } from '../ui/OverflowMenu';

interface EquipmentMenuProps {
  title: string;
  owner: Pick<ServiceEntry, 'ownerType' | 'ownerId'>;
  hasChanges: boolean;
  /** Returns the `draft` parameter for another editor of the same route. */
  createDuplicate: () => object;
  deleteAction: SheetAction;
}

/** The overflow menu of the locomotive and car editors. */
export function EquipmentMenu({
  title,
  owner,
  hasChanges,
  createDuplicate,
  deleteAction,
}: EquipmentMenuProps) {
  const navigation = useNavigation();
  const route = useRoute();

  function openDuplicate() {
    // An editor with unsaved changes stays in the stack, so that they are not lost.
    const actionName = hasChanges ? 'push' : 'replace';
    navigation.dispatch(StackActions[actionName](route.name, { draft: createDuplicate() }));
  }

  return (
    <OverflowMenu
      title={title}
      actions={[
        {
          label: 'Service log',
          icon: 'wrench-clock',
          onPress: () => navigation.navigate('ServiceLog', owner),
        },
        { label: 'Duplicate', icon: 'content-copy', onPress: openDuplicate },
        deleteAction,
      ]}
    />
  );
}

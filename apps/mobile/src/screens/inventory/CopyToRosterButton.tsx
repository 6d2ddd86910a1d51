import { useNavigation } from '@react-navigation/native';
import { createRosterDraft } from '@yardbook/core/inventory/drafts';
import type { ItemInput } from '@yardbook/core/inventory/schema';
import { useFormContext } from 'react-hook-form';
import { useCoreMutation } from '../../data/mutations';
import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { useSheet } from '../../ui/useSheet';

/** Copies the form's current values. The item editor stays in the stack, so they are not lost. */
export function CopyToRosterButton() {
  const navigation = useNavigation();
  const { getValues } = useFormContext<ItemInput>();
  const { openSheet, sheetProps } = useSheet();
  const { mutate, isPending } = useCoreMutation('Not copied', createRosterDraft);

  function openEditor(routeName: 'LocomotiveEditor' | 'CarEditor') {
    mutate(getValues(), { onSuccess: (draft) => navigation.navigate(routeName, { draft }) });
  }

  return (
    <>
      <Button
        label="Copy to roster"
        icon="content-copy"
        variant="link"
        isBusy={isPending}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheetProps}
        title="Locomotive or rolling stock?"
        actions={[
          { label: 'Locomotive', icon: 'train', onPress: () => openEditor('LocomotiveEditor') },
          { label: 'Rolling stock', icon: 'train-car-box', onPress: () => openEditor('CarEditor') },
        ]}
      />
    </>
  );
}

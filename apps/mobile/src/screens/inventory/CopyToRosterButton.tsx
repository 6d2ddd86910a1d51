import { useNavigation } from '@react-navigation/native';
import type { CoreContext } from '@yardbook/core/context';
import { createRosterDraft } from '@yardbook/core/inventory/drafts';
import type { ItemInput } from '@yardbook/core/inventory/schema';
import { deleteUnsavedPhotoFiles } from '@yardbook/core/photos/draftPhotos';
import { listPhotoPaths } from '@yardbook/core/photos/photoPaths';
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
  const { mutate: openEditor, isPending } = useCoreMutation('Not copied', copyToEditor);

  async function copyToEditor(context: CoreContext, routeName: 'LocomotiveEditor' | 'CarEditor') {
    const draft = await createRosterDraft(context, getValues());
    // The user may have left this screen while the files were being copied.
    if (navigation.isFocused()) navigation.navigate(routeName, { draft });
    else await deleteUnsavedPhotoFiles(context, listPhotoPaths(draft.photos));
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

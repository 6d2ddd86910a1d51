import { deleteItem, saveItem } from '@yardbook/core/inventory/commands';
import { createNextItem } from '@yardbook/core/inventory/drafts';
import { getItemInput } from '@yardbook/core/inventory/queries';
import { createBlankItem, itemInputSchema, type ItemInput } from '@yardbook/core/inventory/schema';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { PhotoField } from '../../components/PhotoField';
import { useEditorPhotos } from '../../components/photos/useEditorPhotos';
import { Screen } from '../../components/Screen';
import { EditorLoader } from '../../forms/EditorLoader';
import { SaveFooter } from '../../forms/SaveFooter';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { EditorParams, RouteProps } from '../../navigation/screenMap';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { CopyToRosterButton } from './CopyToRosterButton';
import { ITEM_FIELD_ORDER, ItemFields } from './ItemFields';
import { ItemSummary } from './ItemSummary';

function ItemMenu({ id, name, onDeleted }: { id: string; name: string; onDeleted: () => void }) {
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: 'Its photos go with it. Any copy on your roster stays.',
    deleteRecord: (context) => deleteItem(context, id),
    onDeleted,
  });
  return <OverflowMenu title={name} actions={[deleteAction]} />;
}

type ItemEditorProps = EditorParams<ItemInput> & { initialValues: ItemInput };

function ItemEditor({ id, draft, initialValues }: ItemEditorProps) {
  const showToast = useShowToast();
  const [savedCount, setSavedCount] = useState(0);
  const { form, isSaving, submitForm, leaveEditor, resetEditor } = useRecordEditor({
    schema: itemInputSchema,
    initialValues,
    draft,
    saveValues: (context, values) => saveItem(context, values, id),
    fieldOrder: ITEM_FIELD_ORDER,
  });
  useEditorPhotos(form);

  function closeAfterSave(values: ItemInput) {
    showToast(`${values.name} saved`);
    leaveEditor();
  }

  function startNextEntry(values: ItemInput) {
    showToast(`${values.name} saved`);
    resetEditor(createNextItem(values));
    setSavedCount(savedCount + 1);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Item"
        actions={
          id && <ItemMenu id={id} name={initialValues.name} onDeleted={() => leaveEditor()} />
        }
      >
        {/* The key remounts the content, so that each new entry starts at the top. */}
        <ScrollContent key={savedCount}>
          <ItemSummary>{id && <CopyToRosterButton />}</ItemSummary>
          <ItemFields focusesName={savedCount > 0} />
          <PhotoField />
        </ScrollContent>
        <SaveFooter
          isSaving={isSaving}
          onSave={() => submitForm(closeAfterSave)}
          onSaveAndAddAnother={id ? undefined : () => submitForm(startNextEntry)}
        />
      </Screen>
    </FormProvider>
  );
}

export function ItemEditorScreen({ route }: RouteProps<EditorParams<ItemInput>>) {
  const { id } = route.params;
  return (
    <EditorLoader
      title="Item"
      readValues={(database) => (id ? getItemInput(database, id) : createBlankItem())}
    >
      {(initialValues) => <ItemEditor {...route.params} initialValues={initialValues} />}
    </EditorLoader>
  );
}

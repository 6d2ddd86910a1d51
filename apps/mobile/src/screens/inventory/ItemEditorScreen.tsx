import { deleteItem, saveItem } from '@yardbook/core/inventory/commands';
import { createNextItemEntry } from '@yardbook/core/inventory/drafts';
import { getItemInput } from '@yardbook/core/inventory/queries';
import { createBlankItem, itemInputSchema, type ItemInput } from '@yardbook/core/inventory/schema';
import { FormProvider } from 'react-hook-form';
import { PhotoField } from '../../components/PhotoField';
import { useEditorPhotos } from '../../components/photos/useEditorPhotos';
import { Screen } from '../../components/Screen';
import { DeleteMenu } from '../../forms/DeleteMenu';
import { EditorLoader } from '../../forms/EditorLoader';
import { RecordFooter } from '../../forms/RecordFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { EditorParams, RouteProps } from '../../navigation/screenMap';
import { ScrollContent } from '../../ui/ScrollContent';
import { CopyToRosterButton } from './CopyToRosterButton';
import { ITEM_FIELD_ORDER, ItemFields } from './ItemFields';
import { ItemSummary } from './ItemSummary';

type ItemEditorProps = EditorParams<ItemInput> & { initialValues: ItemInput };

function ItemEditor({ id, draft, initialValues }: ItemEditorProps) {
  const editor = useRecordEditor({
    schema: itemInputSchema,
    initialValues,
    draft,
    saveValues: (context, values) => saveItem(context, values, id),
    fieldOrder: ITEM_FIELD_ORDER,
  });
  const { form, leaveEditor, resetCount } = editor;
  useEditorPhotos(form);

  return (
    <FormProvider {...form}>
      <Screen
        title="Item"
        actions={
          id && (
            <DeleteMenu
              recordName={initialValues.name}
              consequence="Its photos go with it. Any copy on your roster stays."
              deleteRecord={(context) => deleteItem(context, id)}
              onDeleted={() => leaveEditor()}
            />
          )
        }
      >
        <ScrollContent key={resetCount}>
          <ItemSummary>{id && <CopyToRosterButton />}</ItemSummary>
          <ItemFields focusesName={resetCount > 0} />
          <PhotoField />
        </ScrollContent>
        <RecordFooter
          editor={editor}
          isNew={!id}
          formatName={(item) => item.name}
          createNextEntry={createNextItemEntry}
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

import { saveReference } from '@yardbook/core/references/commands';
import { getReferenceInput } from '@yardbook/core/references/queries';
import {
  createBlankReference,
  referenceInputSchema,
  type Reference,
  type ReferenceInput,
} from '@yardbook/core/references/schema';
import { Screen } from '../../components/Screen';
import { useOpenLink } from '../../components/useOpenLink';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import type { SheetAction } from '../../ui/ActionSheet';
import { Banner } from '../../ui/Banner';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { REFERENCE_TYPE_OPTIONS } from './referenceTypes';
import { useDeleteReference } from './useDeleteReference';

const TITLE = 'Reference';

function ReferenceMenu({ reference, onDeleted }: { reference: Reference; onDeleted: () => void }) {
  const { title, url } = reference;
  const openLink = useOpenLink();
  const deleteAction = useDeleteReference(reference, onDeleted);
  const linkActions: SheetAction[] =
    url === null ? [] : [{ label: 'Open link', icon: 'open-in-new', onPress: () => openLink(url) }];
  return <OverflowMenu title={title} actions={[...linkActions, deleteAction]} />;
}

function ReferenceEditor({ id, initialValues }: { id?: string; initialValues: ReferenceInput }) {
  const showToast = useShowToast();
  const { form, isSaving, submitForm, leaveEditor } = useRecordEditor({
    schema: referenceInputSchema,
    initialValues,
    saveValues: (context, values) => saveReference(context, values, id),
    fieldOrder: ['title', 'url'],
  });
  const { control } = form;
  const isPdf = initialValues.fileUri !== null;

  function closeAfterSave({ title }: ReferenceInput) {
    showToast(`${title} saved`);
    leaveEditor();
  }

  return (
    <Screen
      title={TITLE}
      actions={
        id && <ReferenceMenu reference={{ id, ...initialValues }} onDeleted={() => leaveEditor()} />
      }
    >
      <ScrollContent>
        <FormTextField control={control} name="title" label="Title" isRequired isLast={isPdf} />
        {!isPdf && (
          <FormTextField
            control={control}
            name="url"
            label="Web address"
            isRequired
            placeholder="example.com"
            hint="Opens in your phone’s browser."
            keyboardType="url"
            autoCapitalize="none"
            isLast
          />
        )}
        <FormChoiceField
          control={control}
          name="type"
          label="Type"
          options={REFERENCE_TYPE_OPTIONS}
        />
        {isPdf && (
          <Banner
            tone="neutral"
            icon="file-pdf-box"
            message="Yardbook keeps its own copy of this PDF, so it opens without a connection."
          />
        )}
      </ScrollContent>
      <SaveFooter isSaving={isSaving} onSave={() => submitForm(closeAfterSave)} />
    </Screen>
  );
}

export function ReferenceEditorScreen({ route }: RouteProps<{ id?: string }>) {
  const { id } = route.params;
  return (
    <EditorLoader
      title={TITLE}
      readValues={(database) => (id ? getReferenceInput(database, id) : createBlankReference())}
    >
      {(initialValues) => <ReferenceEditor id={id} initialValues={initialValues} />}
    </EditorLoader>
  );
}

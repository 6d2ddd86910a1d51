import type { Database } from '@yardbook/core/database/tables';
import {
  completeServiceEntry,
  deleteServiceEntry,
  saveServiceEntry,
} from '@yardbook/core/serviceLog/commands';
import { createBlankServiceEntry, createFollowUpEntry } from '@yardbook/core/serviceLog/drafts';
import { getServiceEntryInput } from '@yardbook/core/serviceLog/queries';
import {
  serviceEntryInputSchema,
  type ServiceEntryInput,
  type ServiceOwner,
} from '@yardbook/core/serviceLog/schema';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useToday } from '../../data/useToday';
import { DeleteMenu } from '../../forms/DeleteMenu';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormDateField } from '../../forms/FormDateField';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { Banner } from '../../ui/Banner';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { NextDueField } from './NextDueField';
import { useOwnerName } from './useOwnerName';

export interface ServiceEntryEditorParams {
  owner: ServiceOwner;
  /** The entry to edit. Without it the editor creates one. */
  id?: string;
  /** The entry whose due work the new entry completes. */
  dueEntryId?: string;
}

const TITLE = 'Service entry';

const COMMON_WORK = {
  loco: ['Cleaned wheels', 'Oiled and greased', 'Checked couplers', 'Installed decoder'],
  car: ['Cleaned wheels', 'Checked couplers', 'Added weight', 'Replaced wheelsets'],
};

type EntryEditorProps = ServiceEntryEditorParams & { initialValues: ServiceEntryInput };

function ServiceEntryEditor({ owner, id, dueEntryId, initialValues }: EntryEditorProps) {
  const showToast = useShowToast();
  const { formatCalendarDate } = useFormatter();
  const ownerName = useOwnerName(owner);
  const { form, isSaving, submitForm, leaveEditor } = useRecordEditor({
    schema: serviceEntryInputSchema,
    initialValues,
    saveValues: (context, values) =>
      dueEntryId
        ? completeServiceEntry(context, dueEntryId, values)
        : saveServiceEntry(context, owner, values, id),
  });

  function closeAfterSave() {
    showToast(dueEntryId ? 'Logged as done' : 'Entry saved');
    leaveEditor();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={ownerName}
      actions={
        id && (
          <DeleteMenu
            recordName={`${formatCalendarDate(initialValues.date)} entry`}
            deleteRecord={(context) => deleteServiceEntry(context, id)}
            onDeleted={() => leaveEditor()}
          />
        )
      }
    >
      <ScrollContent>
        {dueEntryId && (
          <Banner
            tone="informative"
            message="Saving adds this entry and clears the earlier due date."
          />
        )}
        <FormTextField
          control={form.control}
          name="text"
          label="Work done"
          isRequired
          multiline
          defaultSuggestions={COMMON_WORK[owner.ownerType]}
        />
        <FormDateField control={form.control} name="date" label="Date" />
        <NextDueField control={form.control} />
      </ScrollContent>
      <SaveFooter isSaving={isSaving} onSave={() => submitForm(closeAfterSave)} />
    </Screen>
  );
}

export function ServiceEntryEditorScreen({ route }: RouteProps<ServiceEntryEditorParams>) {
  const { id, dueEntryId } = route.params;
  const today = useToday();

  async function readValues(database: Database) {
    if (id) return getServiceEntryInput(database, id);
    if (!dueEntryId) return createBlankServiceEntry(today);
    return createFollowUpEntry(await getServiceEntryInput(database, dueEntryId), today);
  }

  return (
    <EditorLoader title={TITLE} readValues={readValues}>
      {(initialValues) => <ServiceEntryEditor {...route.params} initialValues={initialValues} />}
    </EditorLoader>
  );
}

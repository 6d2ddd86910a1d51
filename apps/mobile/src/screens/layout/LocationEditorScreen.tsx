import { StackActions, useNavigation } from '@react-navigation/native';
import { getRecord } from '@yardbook/core/database/readRecords';
import { saveLocation } from '@yardbook/core/layout/commands';
import { locationInputSchema, type LocationInput } from '@yardbook/core/layout/schema';
import { Screen } from '../../components/Screen';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { createReturnToJobAction } from '../jobs/createdRecords';
import type { LayoutRoutes } from './routes';

type Params = LayoutRoutes['LocationEditor'];

const BLANK_LOCATION: LocationInput = { name: '', notes: null };

function LocationEditor({
  id,
  jobEndpoint,
  initialValues,
}: Params & { initialValues: LocationInput }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { form, isSaving, submitForm, leaveEditor, resetEditor, resetCount } = useRecordEditor({
    schema: locationInputSchema,
    initialValues,
    saveValues: (context, values) => saveLocation(context, values, id),
  });

  function closeAfterSave({ name }: LocationInput, locationId: string) {
    showToast(`${name} saved`);
    if (id) {
      leaveEditor();
      return;
    }
    const action = jobEndpoint
      ? createReturnToJobAction({
          createdEndpoint: { endpoint: jobEndpoint, locationId, trackId: null },
        })
      : StackActions.replace('LocationDetail', { id: locationId });
    leaveEditor(() => navigation.dispatch(action));
  }

  function startNextEntry({ name }: LocationInput) {
    showToast(`${name} saved`);
    resetEditor(BLANK_LOCATION);
  }

  return (
    <Screen title="Location">
      <ScrollContent key={resetCount}>
        <FormTextField
          control={form.control}
          name="name"
          label="Location name"
          hint="A town, yard, junction or staging area."
          isRequired
          autoFocus={!id}
          autoCapitalize="words"
        />
        <FormTextField control={form.control} name="notes" label="Notes" multiline />
      </ScrollContent>
      <SaveFooter
        isSaving={isSaving}
        onSave={() => submitForm(closeAfterSave)}
        onSaveAndAddAnother={id || jobEndpoint ? undefined : () => submitForm(startNextEntry)}
      />
    </Screen>
  );
}

export function LocationEditorScreen({ route }: RouteProps<Params>) {
  const { id } = route.params;
  return (
    <EditorLoader<LocationInput>
      title="Location"
      readValues={(database) => (id ? getRecord(database, 'Location', id) : BLANK_LOCATION)}
    >
      {(initialValues) => <LocationEditor {...route.params} initialValues={initialValues} />}
    </EditorLoader>
  );
}

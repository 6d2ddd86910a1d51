import { useNavigation } from '@react-navigation/native';
import { getRecord } from '@yardbook/core/database/readRecords';
import type { Database } from '@yardbook/core/database/tables';
import { deleteTrack, saveTrack } from '@yardbook/core/layout/commands';
import { listJobNamesByTrack } from '@yardbook/core/layout/queries';
import { TRACK_TYPES, trackInputSchema, type TrackInput } from '@yardbook/core/layout/schema';
import { Screen } from '../../components/Screen';
import { formatNameList } from '../../errors/nameList';
import { DeleteMenu } from '../../forms/DeleteMenu';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { createReturnToJobAction } from '../jobs/createdRecords';
import { FormLengthField } from './FormLengthField';
import type { LayoutRoutes } from './routes';

type Params = LayoutRoutes['TrackEditor'];
type TrackEditorData = Awaited<ReturnType<typeof getTrackEditorData>>;

const BLANK_TRACK: TrackInput = { name: '', type: 'Main', lengthCm: null, turnouts: 0 };
const TYPE_OPTIONS = createOptions(TRACK_TYPES);

async function getTrackEditorData(database: Database, { locationId, id }: Params) {
  const initialValues: TrackInput = id ? await getRecord(database, 'Track', id) : BLANK_TRACK;
  return {
    initialValues,
    locationName: (await getRecord(database, 'Location', locationId)).name,
    jobNames: id ? await listJobNamesByTrack(database, id) : [],
  };
}

function describeAffectedJobs(jobNames: string[]): string | undefined {
  if (jobNames.length === 0) return undefined;
  const subject = jobNames.length === 1 ? 'The job keeps its' : 'The jobs keep their';
  return `This track is used by:\n\n${formatNameList(jobNames)}\n\n${subject} location, with no track.`;
}

function TrackEditor({ params, data }: { params: Params; data: TrackEditorData }) {
  const { locationId, id, jobEndpoint } = params;
  const { initialValues, locationName, jobNames } = data;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { form, isSaving, submitForm, leaveEditor, resetEditor, resetCount } = useRecordEditor({
    schema: trackInputSchema,
    initialValues,
    saveValues: (context, values) => saveTrack(context, values, { locationId, id }),
  });
  const { control } = form;

  function closeAfterSave({ name }: TrackInput, trackId: string) {
    showToast(`${name} saved`);
    if (!jobEndpoint) {
      leaveEditor();
      return;
    }
    const createdEndpoint = { endpoint: jobEndpoint, locationId, trackId };
    leaveEditor(() => navigation.dispatch(createReturnToJobAction({ createdEndpoint })));
  }

  function startNextEntry({ name, type }: TrackInput) {
    showToast(`${name} saved`);
    resetEditor({ ...BLANK_TRACK, type });
  }

  return (
    <Screen
      title="Track"
      subtitle={locationName}
      actions={
        id && (
          <DeleteMenu
            recordName={initialValues.name}
            consequence={describeAffectedJobs(jobNames)}
            deleteRecord={(context) => deleteTrack(context, id)}
            onDeleted={() => leaveEditor()}
          />
        )
      }
    >
      <ScrollContent key={resetCount}>
        <FormTextField
          control={control}
          name="name"
          label="Track name"
          isRequired
          autoFocus={!id}
        />
        <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <FormLengthField control={control} name="lengthCm" label="Length" />
        <FormNumberField
          control={control}
          name="turnouts"
          label="Turnouts"
          hint="Count each turnout on one track only."
          selectTextOnFocus
          isLast
        />
      </ScrollContent>
      <SaveFooter
        isSaving={isSaving}
        onSave={() => submitForm(closeAfterSave)}
        onSaveAndAddAnother={id || jobEndpoint ? undefined : () => submitForm(startNextEntry)}
      />
    </Screen>
  );
}

export function TrackEditorScreen({ route: { params } }: RouteProps<Params>) {
  return (
    <EditorLoader title="Track" readValues={(database) => getTrackEditorData(database, params)}>
      {(data) => <TrackEditor params={params} data={data} />}
    </EditorLoader>
  );
}

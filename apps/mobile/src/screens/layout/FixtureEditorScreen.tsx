import { getRecord } from '@yardbook/core/database/readRecords';
import type { Database } from '@yardbook/core/database/tables';
import { deleteFixture, saveFixture } from '@yardbook/core/layout/commands';
import { FIXTURE_KINDS, fixtureInputSchema, type FixtureInput } from '@yardbook/core/layout/schema';
import { useWatch } from 'react-hook-form';
import { Screen } from '../../components/Screen';
import { DeleteMenu } from '../../forms/DeleteMenu';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormTextField } from '../../forms/FormTextField';
import { RecordFooter } from '../../forms/RecordFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import type { LayoutRoutes } from './routes';

type Params = LayoutRoutes['FixtureEditor'];
type FixtureEditorData = Awaited<ReturnType<typeof getFixtureEditorData>>;

const KIND_OPTIONS = createOptions(FIXTURE_KINDS);
const KIND_HINTS = {
  Structure: 'A building or bridge, such as a depot or a coal tipple.',
  Device: 'Anything wired, such as a signal or a switch machine.',
};

async function getFixtureEditorData(database: Database, { locationId, kind, id }: Params) {
  const initialValues: FixtureInput = id
    ? await getRecord(database, 'Fixture', id)
    : { kind, name: '', notes: null };
  return { initialValues, locationName: (await getRecord(database, 'Location', locationId)).name };
}

function FixtureEditor({ params, data }: { params: Params; data: FixtureEditorData }) {
  const { locationId, id } = params;
  const editor = useRecordEditor({
    schema: fixtureInputSchema,
    initialValues: data.initialValues,
    saveValues: (context, values) => saveFixture(context, values, { locationId, id }),
  });
  const { form, leaveEditor, resetCount } = editor;
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <Screen
      title={kind}
      subtitle={data.locationName}
      actions={
        id && (
          <DeleteMenu
            recordName={data.initialValues.name}
            deleteRecord={(context) => deleteFixture(context, id)}
            onDeleted={() => leaveEditor()}
          />
        )
      }
    >
      <ScrollContent key={resetCount}>
        <FormChoiceField
          control={control}
          name="kind"
          label="Kind"
          hint={KIND_HINTS[kind]}
          options={KIND_OPTIONS}
        />
        <FormTextField
          control={control}
          name="name"
          label={`${kind} name`}
          isRequired
          autoFocus={!id}
        />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </ScrollContent>
      <RecordFooter
        editor={editor}
        isNew={!id}
        formatName={(fixture) => fixture.name}
        createNextEntry={() => ({ kind, name: '', notes: null })}
      />
    </Screen>
  );
}

export function FixtureEditorScreen({ route: { params } }: RouteProps<Params>) {
  return (
    <EditorLoader
      title={params.kind}
      readValues={(database) => getFixtureEditorData(database, params)}
    >
      {(data) => <FixtureEditor params={params} data={data} />}
    </EditorLoader>
  );
}

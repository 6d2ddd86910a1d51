import { useNavigation } from '@react-navigation/native';
import { saveLocomotive } from '@yardbook/core/locomotives/commands';
import { createNextLocomotiveEntry } from '@yardbook/core/locomotives/drafts';
import { getLocomotiveInput } from '@yardbook/core/locomotives/queries';
import {
  createBlankLocomotive,
  createLocomotiveInputSchema,
  type LocomotiveInput,
} from '@yardbook/core/locomotives/schema';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { PhotoField } from '../../components/PhotoField';
import { useEditorPhotos } from '../../components/photos/useEditorPhotos';
import { Screen } from '../../components/Screen';
import { EditorLoader } from '../../forms/EditorLoader';
import { RecordFooter } from '../../forms/RecordFooter';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useShowToast } from '../../ui/Toast';
import { describeAvailability } from '../jobs/availability';
import { createReturnToJobAction } from '../jobs/createdRecords';
import { BasicAFields } from './BasicAFields';
import { BasicBFields } from './BasicBFields';
import { FunctionFields } from './FunctionFields';
import { LocomotiveMenu } from './LocomotiveMenu';
import { LocomotiveSummary } from './LocomotiveSummary';
import type { LocomotiveRoutes } from './routes';

const TABS = ['Basic A', 'Basic B', 'Functions', 'Photos'] as const;
type Tab = (typeof TABS)[number];

const TAB_FIELDS: Record<Tab, string[]> = {
  'Basic A': [
    'roadName',
    'roadNumber',
    'model',
    'manufacturer',
    'buildYear',
    'horsepower',
    'notes',
  ],
  'Basic B': ['dccAddress', 'decoder', 'storageLocation', 'storageBox', 'storageShelf'],
  Functions: ['f0Label', 'functionKeys'],
  Photos: ['photos'],
};

type Params = LocomotiveRoutes['LocomotiveEditor'];
type LocomotiveEditorProps = Params & { initialValues: LocomotiveInput };

function LocomotiveEditor({ id, draft, isForJob, initialValues }: LocomotiveEditorProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { getNow } = useServices();
  const [tab, setTab] = useState<Tab>('Basic A');
  const [schema] = useState(() => createLocomotiveInputSchema(getNow().getFullYear()));
  const editor = useRecordEditor({
    schema,
    initialValues,
    draft,
    saveValues: (context, values) => saveLocomotive(context, values, id),
    fieldOrder: Object.values(TAB_FIELDS).flat(),
    onInvalidField: (fieldName) =>
      setTab(TABS.find((name) => TAB_FIELDS[name].includes(fieldName)) ?? tab),
  });
  const { form, hasChanges, leaveEditor, resetCount } = editor;
  useEditorPhotos(form);

  function returnToJob(values: LocomotiveInput, createdLocomotiveId: string) {
    if (values.availability !== 'Available') {
      showToast(`Saved, but not assigned: ${describeAvailability(values)}`);
      leaveEditor();
      return;
    }
    showToast(`${formatLocomotiveName(values)} saved`);
    leaveEditor(() => navigation.dispatch(createReturnToJobAction({ createdLocomotiveId })));
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Locomotive"
        actions={
          id && (
            <LocomotiveMenu
              id={id}
              name={formatLocomotiveName(initialValues)}
              hasChanges={hasChanges}
              onDeleted={() => leaveEditor()}
            />
          )
        }
      >
        <ScrollContent key={resetCount}>
          <LocomotiveSummary control={form.control} />
          <SegmentedControl
            label="Sections"
            options={createOptions(TABS)}
            value={tab}
            onChange={setTab}
          />
          {tab === 'Basic A' && <BasicAFields focusesNumber={resetCount > 0} />}
          {tab === 'Basic B' && <BasicBFields locomotiveId={id} />}
          {tab === 'Functions' && <FunctionFields locomotiveId={id} />}
          {tab === 'Photos' && <PhotoField />}
        </ScrollContent>
        {isForJob ? (
          <SaveFooter isSaving={editor.isSaving} onSave={() => editor.submitForm(returnToJob)} />
        ) : (
          <RecordFooter
            editor={editor}
            isNew={!id}
            formatName={formatLocomotiveName}
            createNextEntry={createNextLocomotiveEntry}
            onNextEntry={() => setTab('Basic A')}
          />
        )}
      </Screen>
    </FormProvider>
  );
}

export function LocomotiveEditorScreen({ route }: RouteProps<Params>) {
  const { id } = route.params;
  return (
    <EditorLoader
      title="Locomotive"
      readValues={(database) => (id ? getLocomotiveInput(database, id) : createBlankLocomotive())}
    >
      {(initialValues) => <LocomotiveEditor {...route.params} initialValues={initialValues} />}
    </EditorLoader>
  );
}

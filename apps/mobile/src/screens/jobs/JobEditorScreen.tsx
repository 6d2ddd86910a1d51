import { getRecord } from '@yardbook/core/database/readRecords';
import type { Database } from '@yardbook/core/database/tables';
import { getJobInput } from '@yardbook/core/jobs/queries';
import { createBlankJob } from '@yardbook/core/jobs/schema';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type {
  KeyboardAwareScrollViewProps,
  KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { Screen } from '../../components/Screen';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormTextField } from '../../forms/FormTextField';
import type { RouteProps } from '../../navigation/screenMap';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { Row } from '../../ui/Stack';
import { JobMenu } from './JobMenu';
import { JobStatusCard } from './JobStatusCard';
import { LocomotivesField } from './LocomotivesField';
import { RouteFields } from './RouteFields';
import type { JobsRoutes } from './routes';
import { StepsField } from './StepsField';
import { useJobEditor } from './useJobEditor';

type Params = JobsRoutes['JobEditor'];
type JobEditorData = Awaited<ReturnType<typeof getJobEditorData>>;

// The types differ only in `onScroll`, which ScrollContent does not pass.
const DragScrollView = ScrollViewContainer as KeyboardAwareScrollViewProps['ScrollViewComponent'];

async function getJobEditorData(database: Database, { id }: Params) {
  return {
    initialValues: id ? await getJobInput(database, id) : createBlankJob(),
    initialJob: id ? await getRecord(database, 'Job', id) : undefined,
  };
}

function JobEditor({ createdEndpoint, createdLocomotiveId, ...options }: Params & JobEditorData) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const editor = useJobEditor({ ...options, onInvalidField: revealInvalidField });
  const { form, jobState } = editor;
  const { id, values: savedValues } = editor.saved;
  const isActive = jobState.status === 'Active';
  const statusButton = {
    Draft: undefined,
    Ready: { label: 'Start session', onPress: editor.startSession },
    Active: { label: 'Complete', onPress: editor.completeSession },
    Done: { label: 'Reset to Ready', onPress: editor.resetToReady },
  }[jobState.status];

  function revealInvalidField(fieldName: string) {
    // The location fields take no keyboard focus, so focusing cannot scroll to them.
    if (fieldName.endsWith('LocationId')) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Job"
        actions={
          id && (
            <JobMenu
              id={id}
              name={savedValues.name}
              hasChanges={editor.hasChanges}
              onStop={isActive ? () => editor.stopSession(id) : undefined}
              onDeleted={() => editor.leaveEditor()}
            />
          )
        }
      >
        <ScrollContent ref={scrollRef} ScrollViewComponent={DragScrollView}>
          <JobStatusCard {...jobState}>
            {isActive && (
              <Button
                label="Open session"
                icon="play-circle-outline"
                variant="link"
                onPress={editor.openSession}
              />
            )}
            <Button
              label="Print job sheet"
              icon="printer-outline"
              variant="link"
              onPress={editor.printJobSheet}
            />
          </JobStatusCard>
          <FormTextField
            control={form.control}
            name="name"
            label="Job name"
            isRequired
            autoCapitalize="words"
          />
          <RouteFields createdEndpoint={createdEndpoint} />
          <LocomotivesField storedIds={savedValues.locomotiveIds} createdId={createdLocomotiveId} />
          <StepsField />
          <FormTextField control={form.control} name="description" label="Description" multiline />
        </ScrollContent>
        <ScreenFooter>
          <Row>
            {statusButton && <Button {...statusButton} variant="secondary" style={styles.button} />}
            <Button
              label="Save"
              isBusy={editor.isSaving}
              onPress={editor.saveAndClose}
              style={styles.button}
            />
          </Row>
        </ScreenFooter>
      </Screen>
    </FormProvider>
  );
}

export function JobEditorScreen({ route: { params } }: RouteProps<Params>) {
  return (
    <EditorLoader title="Job" readValues={(database) => getJobEditorData(database, params)}>
      {(data) => <JobEditor {...params} {...data} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });

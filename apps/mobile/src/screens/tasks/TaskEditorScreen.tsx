import { getRecord } from '@yardbook/core/database/readRecords';
import { saveTask } from '@yardbook/core/tasks/commands';
import { getTaskInput } from '@yardbook/core/tasks/queries';
import {
  createBlankTask,
  TASK_PRIORITIES,
  taskInputSchema,
  type TaskInput,
} from '@yardbook/core/tasks/schema';
import { FormProvider } from 'react-hook-form';
import { CategoryField } from '../../components/CategoryField';
import { Screen } from '../../components/Screen';
import { useDatabaseQuery } from '../../data/queries';
import { EditorLoader } from '../../forms/EditorLoader';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormDateField } from '../../forms/FormDateField';
import { FormTextField } from '../../forms/FormTextField';
import { SaveFooter } from '../../forms/SaveFooter';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { RouteProps } from '../../navigation/screenMap';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import { useShowToast } from '../../ui/Toast';
import { TaskMenu } from './TaskMenu';
import { TaskProgress } from './TaskProgress';

const PRIORITY_OPTIONS = createOptions(TASK_PRIORITIES);

function TaskEditor({ id, initialValues }: { id?: string; initialValues: TaskInput }) {
  const showToast = useShowToast();
  const { data: storedTask } = useDatabaseQuery(['task', id], async (database) =>
    id ? getRecord(database, 'Task', id) : null,
  );
  const { form, isSaving, submitForm, leaveEditor } = useRecordEditor({
    schema: taskInputSchema,
    initialValues,
    saveValues: (context, values) => saveTask(context, values, id),
  });
  const { control } = form;

  function closeAfterSave({ title }: TaskInput) {
    showToast(`${title} saved`);
    leaveEditor();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={id ? 'Task' : 'New task'}
        actions={storedTask && <TaskMenu task={storedTask} onDeleted={() => leaveEditor()} />}
      >
        <ScrollContent>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            isRequired
            autoCorrect
            isLast
          />
          <FormChoiceField
            control={control}
            name="priority"
            label="Priority"
            options={PRIORITY_OPTIONS}
          />
          <FormDateField control={control} name="dueDate" label="Due date" isClearable />
          <CategoryField />
          {storedTask && <TaskProgress task={storedTask} />}
        </ScrollContent>
        <SaveFooter isSaving={isSaving} onSave={() => submitForm(closeAfterSave)} />
      </Screen>
    </FormProvider>
  );
}

export function TaskEditorScreen({ route }: RouteProps<{ id?: string }>) {
  const { id } = route.params;
  return (
    <EditorLoader
      title="Task"
      readValues={(database) => (id ? getTaskInput(database, id) : createBlankTask())}
    >
      {(initialValues) => <TaskEditor id={id} initialValues={initialValues} />}
    </EditorLoader>
  );
}

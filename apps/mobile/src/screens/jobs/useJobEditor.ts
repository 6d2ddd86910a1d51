import { StackActions, useNavigation } from '@react-navigation/native';
import { getRecord } from '@yardbook/core/database/readRecords';
import { saveJob } from '@yardbook/core/jobs/commands';
import {
  jobInputSchema,
  omitBlankSteps,
  type Job,
  type JobInput,
} from '@yardbook/core/jobs/schema';
import { calculateSavedStatus } from '@yardbook/core/jobs/status';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDatabaseQuery } from '../../data/queries';
import { useRecordEditor } from '../../forms/useRecordEditor';
import type { EditorParams } from '../../navigation/screenMap';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useShowToast } from '../../ui/Toast';
import { useSessionActions } from './useSessionActions';

interface JobEditorOptions extends EditorParams<JobInput> {
  initialValues: JobInput;
  /** The stored row at mount, so that the first render shows the stored status. */
  initialJob: Job | undefined;
  onInvalidField: (fieldName: string) => void;
}

/** The job form and its actions. Each action that reads the stored job saves the form first. */
export function useJobEditor({
  id,
  draft,
  initialValues,
  initialJob,
  onInvalidField,
}: JobEditorOptions) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { requestStart, requestComplete, requestStop, resetDoneJob } = useSessionActions();
  // A new job gets its id when an action saves it while the editor stays open.
  const [saved, setSaved] = useState({ id, values: initialValues });
  const { form, hasChanges, isSaving, submitForm, leaveEditor, resetEditor } = useRecordEditor({
    schema: jobInputSchema,
    initialValues,
    draft,
    saveValues: (context, values) => saveJob(context, values, saved.id),
    onInvalidField,
  });
  const { data: storedJob = initialJob } = useDatabaseQuery(
    ['job', saved.id],
    (database) => getRecord(database, 'Job', saved.id ?? ''),
    { enabled: saved.id !== undefined },
  );
  const contents = useWatch({
    control: form.control,
    compute: ({ steps, locomotiveIds }) => ({
      stepCount: omitBlankSteps(steps).length,
      locomotiveCount: locomotiveIds.length,
    }),
  });
  const status = calculateSavedStatus(storedJob?.status ?? 'Draft', contents);

  function runAfterSave(action: (jobId: string) => void) {
    if (saved.id !== undefined && !hasChanges) {
      action(saved.id);
      return;
    }
    submitForm((values, jobId) => {
      setSaved({ id: jobId, values });
      resetEditor(values);
      action(jobId);
    });
  }

  function showSession(jobId: string) {
    // Replaces this editor, or returns to the session that opened it.
    leaveEditor(() => navigation.dispatch(StackActions.popTo('JobSession', { id: jobId })));
  }

  function printJobSheet() {
    const openSheet = () => runAfterSave((jobId) => navigation.navigate('JobSheet', { jobId }));
    if (!hasChanges) {
      openSheet();
      return;
    }
    showDialog({
      title: 'Save before printing?',
      message: 'The job sheet shows only what has been saved.',
      confirm: { label: 'Save and print', onPress: openSheet },
    });
  }

  function saveAndClose() {
    submitForm(({ name }) => {
      showToast(`${name} saved`);
      leaveEditor();
    });
  }

  return {
    form,
    saved,
    hasChanges,
    isSaving,
    jobState: { status, contents, storedJob },
    leaveEditor,
    saveAndClose,
    printJobSheet,
    openSession: () => runAfterSave(showSession),
    startSession: () => runAfterSave((jobId) => requestStart(jobId, () => showSession(jobId))),
    completeSession: () => runAfterSave((jobId) => requestComplete(jobId, () => leaveEditor())),
    stopSession: requestStop,
    resetToReady: () => runAfterSave(resetDoneJob),
  };
}

import type { CoreContext } from '@yardbook/core/context';
import { getStartWarnings } from '@yardbook/core/jobs/assignments';
import { getJobDetail } from '@yardbook/core/jobs/queries';
import { completeJob, resetJob, startJob } from '@yardbook/core/jobs/sessions';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { useRef } from 'react';
import { useCoreContext } from '../../data/coreContext';
import { useCoreMutation, useShowError } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { useShowToast } from '../../ui/Toast';
import { describeAvailability, formatWarnings } from './availability';

/** Returns a function that runs `command`, ignoring calls made while it is still running. */
function useStatusCommand(
  errorTitle: string,
  command: (context: CoreContext, jobId: string) => Promise<void>,
) {
  const { playHaptic } = useServices();
  const { mutate } = useCoreMutation(errorTitle, command);
  const isRunning = useRef(false);
  return (jobId: string, onSuccess: () => void) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(jobId, {
      onSuccess: () => {
        playHaptic('success');
        onSuccess();
      },
      onSettled: () => {
        isRunning.current = false;
      },
    });
  };
}

/** The status changes of a stored job, each with its confirmation dialog. */
export function useSessionActions() {
  const { database } = useCoreContext();
  const { formatCount } = useFormatter();
  const showDialog = useShowDialog();
  const showError = useShowError();
  const showToast = useShowToast();
  const runStart = useStatusCommand('Session not started', startJob);
  const runComplete = useStatusCommand('Job not completed', completeJob);
  const runReset = useStatusCommand('Job not reset', resetJob);

  function requestStart(jobId: string, onStarted: () => void) {
    getStartWarnings(database, jobId).then(
      ({ unavailableLocomotives, activeAssignments }) => {
        const warnings = [
          ...unavailableLocomotives.map(describeAvailability),
          ...activeAssignments.map(
            (assignment) => `${formatLocomotiveName(assignment)} is out on ${assignment.jobName}`,
          ),
        ];
        if (warnings.length === 0) {
          runStart(jobId, onStarted);
          return;
        }
        showDialog({
          title: 'Start this job anyway?',
          message: formatWarnings(warnings),
          confirm: { label: 'Start anyway', onPress: () => runStart(jobId, onStarted) },
        });
      },
      (error: unknown) => showError('Session not started', error),
    );
  }

  function requestComplete(jobId: string, onCompleted?: () => void) {
    getJobDetail(database, jobId).then(
      ({ name, stepCount, completedStepCount }) => {
        const markDone = () =>
          runComplete(jobId, () => {
            showToast(`${name} is done`);
            onCompleted?.();
          });
        if (completedStepCount === stepCount) {
          markDone();
          return;
        }
        showDialog({
          title: `Complete with ${formatCount(stepCount - completedStepCount, 'step')} left?`,
          message: `${name} will be marked Done.`,
          confirm: { label: 'Complete anyway', onPress: markDone },
          cancelLabel: 'Keep running',
        });
      },
      (error: unknown) => showError('Job not completed', error),
    );
  }

  function requestStop(jobId: string) {
    showDialog({
      title: 'Stop this session?',
      message: 'The job goes back to Ready, and its check marks are cleared.',
      confirm: {
        label: 'Stop and clear',
        isDestructive: true,
        onPress: () => runReset(jobId, () => showToast('Session stopped')),
      },
      cancelLabel: 'Keep running',
    });
  }

  function resetDoneJob(jobId: string) {
    runReset(jobId, () => showToast('Job reset'));
  }

  return { requestStart, requestComplete, requestStop, resetDoneJob };
}

import { useNavigation } from '@react-navigation/native';
import { resetDoneJobs } from '@yardbook/core/jobs/sessions';
import { useCoreMutation } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import type { SheetAction } from '../../ui/ActionSheet';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { useShowToast } from '../../ui/Toast';

export function JobsMenu({ totalCount, doneCount }: { totalCount: number; doneCount: number }) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { formatCount } = useFormatter();
  const resetMutation = useCoreMutation('Jobs not reset', resetDoneJobs);

  function resetJobs() {
    resetMutation.mutate(undefined, {
      onSuccess: (jobCount) => showToast(`${formatCount(jobCount, 'job')} reset`),
    });
  }

  function confirmReset() {
    showDialog({
      title: `Reset ${formatCount(doneCount, 'Done job')}?`,
      message: 'Check marks and session times are cleared, ready for the next operating night.',
      confirm: { label: 'Reset', onPress: resetJobs },
    });
  }

  const actions: SheetAction[] = [];
  if (totalCount > 1) {
    actions.push({
      label: 'Reorder jobs',
      icon: 'swap-vertical',
      onPress: () => navigation.navigate('JobOrder'),
    });
  }
  if (doneCount > 0)
    actions.push({ label: 'Reset all Done jobs', icon: 'restore', onPress: confirmReset });
  return actions.length === 0 ? null : <OverflowMenu title="Jobs" actions={actions} />;
}

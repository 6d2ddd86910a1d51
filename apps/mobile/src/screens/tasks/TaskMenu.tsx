import { deleteTask, resetTask } from '@yardbook/core/tasks/commands';
import type { Task } from '@yardbook/core/tasks/schema';
import { useCoreMutation } from '../../data/mutations';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import type { SheetAction } from '../../ui/ActionSheet';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OverflowMenu } from '../../ui/OverflowMenu';

export function TaskMenu({ task, onDeleted }: { task: Task; onDeleted: () => void }) {
  const showDialog = useShowDialog();
  const resetMutation = useCoreMutation('Not saved', (context) => resetTask(context, task.id));
  const deleteAction = useConfirmedDelete({
    recordName: task.title,
    deleteRecord: (context) => deleteTask(context, task.id),
    onDeleted,
  });
  const resetAction: SheetAction = {
    label: 'Clear times',
    icon: 'timer-refresh-outline',
    onPress: () =>
      showDialog({
        title: 'Clear the start and finish times?',
        message: 'The task goes back to Open, ready to start again.',
        confirm: {
          label: 'Clear times',
          isDestructive: true,
          onPress: () => resetMutation.mutate(),
        },
      }),
  };
  return (
    <OverflowMenu
      title={task.title}
      actions={task.status === 'Open' ? [deleteAction] : [resetAction, deleteAction]}
    />
  );
}

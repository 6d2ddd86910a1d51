import { finishTask, reopenTask, startTask } from '@yardbook/core/tasks/commands';
import type { Task, TaskStatus } from '@yardbook/core/tasks/schema';
import { useCoreMutation } from '../../data/mutations';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Stack';
import { useShowToast } from '../../ui/Toast';

const START = { label: 'Start', icon: 'play', result: 'started', runCommand: startTask } as const;
const FINISH = {
  label: 'Finish',
  icon: 'check',
  result: 'finished',
  runCommand: finishTask,
} as const;
const REOPEN = {
  label: 'Reopen',
  icon: 'undo',
  result: 'reopened',
  runCommand: reopenTask,
} as const;

type StatusAction = typeof START | typeof FINISH | typeof REOPEN;

const STATUS_ACTIONS: Record<TaskStatus, StatusAction[]> = {
  Open: [START, FINISH],
  InProgress: [FINISH],
  Done: [REOPEN],
};

/** Align it to the right, so that Finish never moves under a second tap on Start. */
export function TaskStatusButtons({ task }: { task: Pick<Task, 'id' | 'title' | 'status'> }) {
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const { mutate } = useCoreMutation('Not saved', (context, action: StatusAction) =>
    action.runCommand(context, task.id),
  );

  function runAction(action: StatusAction) {
    mutate(action, {
      onSuccess: () => {
        playHaptic('success');
        showToast(`${task.title} ${action.result}`);
      },
    });
  }

  return (
    <Row wraps>
      {STATUS_ACTIONS[task.status].map((action) => (
        <Chip
          key={action.label}
          label={action.label}
          accessibilityLabel={`${action.label} ${task.title}`}
          trailingIcon={action.icon}
          onPress={() => runAction(action)}
        />
      ))}
    </Row>
  );
}

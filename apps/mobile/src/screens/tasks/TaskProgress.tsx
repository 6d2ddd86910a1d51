import { calculateTaskDuration } from '@yardbook/core/tasks/rules';
import type { Task } from '@yardbook/core/tasks/schema';
import { TASK_STATUS_LABELS } from '@yardbook/core/text/labels';
import { useFormatter } from '../../data/preferences';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { TaskStatusButtons } from './TaskStatusButtons';

/** Shows the stored status. Its buttons write at once, independently of the form. */
export function TaskProgress({ task }: { task: Task }) {
  const { formatDuration, formatTimestamp } = useFormatter();
  const duration = calculateTaskDuration(task);
  return (
    <ListGroup title="Progress">
      <ListItem
        title={TASK_STATUS_LABELS[task.status]}
        trailing={<TaskStatusButtons task={task} />}
      />
      {task.startedAt !== null && (
        <ListItem title="Started" detail={formatTimestamp(task.startedAt)} />
      )}
      {task.finishedAt !== null && (
        <ListItem title="Finished" detail={formatTimestamp(task.finishedAt)} />
      )}
      {duration !== null && <ListItem title="Took" detail={formatDuration(duration)} />}
    </ListGroup>
  );
}

import { groupByKey } from '../../arrays';
import { selectTasks, type TaskListRow } from '../../tasks/queries';
import { isTaskOverdue } from '../../tasks/rules';
import type { TaskStatus } from '../../tasks/schema';
import { joinParts } from '../../text/joinParts';
import { TASK_STATUS_LABELS } from '../../text/labels';
import { formatFilter, formatOptional, type ReportContent, type ReportSource } from '../content';
import { defineTable } from '../engine/table';
import { TASK_FILTER_LABELS } from '../request';

const STATUS_ORDER: TaskStatus[] = ['InProgress', 'Open', 'Done'];

function listMatchingTasks({ database, filters: { taskStatus, priority } }: ReportSource) {
  let query = selectTasks(database, taskStatus === 'NotDone' ? { isDone: false } : {});
  if (taskStatus && taskStatus !== 'NotDone') query = query.where('status', '=', taskStatus);
  if (priority) query = query.where('priority', '=', priority);
  return query.execute();
}

export async function loadTaskReport(source: ReportSource): Promise<ReportContent> {
  const { formatCalendarDate, formatCount, formatTimestamp } = source.formatter;
  const { taskStatus, priority } = source.filters;
  const tasks = await listMatchingTasks(source);
  const tasksByStatus = groupByKey(tasks, (task) => task.status);
  const table = defineTable<TaskListRow>({
    columns: [
      {
        heading: 'Task',
        style: 'strong',
        getText: (task) => task.title,
        getDetail: (task) => task.categoryName,
      },
      { heading: 'Priority', width: 66, getText: (task) => task.priority },
      {
        heading: 'Due',
        width: 100,
        getText: (task) => formatOptional(task.dueDate, formatCalendarDate),
        getDetail: (task) => (isTaskOverdue(task, source.today) ? 'Overdue' : null),
      },
      {
        heading: 'Started',
        width: 152,
        style: 'caption',
        getText: (task) => formatOptional(task.startedAt, formatTimestamp),
      },
      {
        heading: 'Finished',
        width: 152,
        style: 'caption',
        getText: (task) => formatOptional(task.finishedAt, formatTimestamp),
      },
    ],
    groups: STATUS_ORDER.flatMap((status) => {
      const records = tasksByStatus.get(status);
      return records ? [{ heading: TASK_STATUS_LABELS[status], records }] : [];
    }),
  });
  const subtitle = joinParts([
    formatFilter('Status', taskStatus && TASK_FILTER_LABELS[taskStatus]),
    formatFilter('Priority', priority),
  ]);
  return {
    recordCount: tasks.length,
    summary: formatCount(tasks.length, 'task'),
    sections: [{ subtitle, tables: [table] }],
  };
}

import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@yardbook/core/calendarDate';
import type { TaskListRow } from '@yardbook/core/tasks/queries';
import { calculateTaskDuration, isTaskOverdue } from '@yardbook/core/tasks/rules';
import type { Task } from '@yardbook/core/tasks/schema';
import type { Formatter } from '@yardbook/core/text/formatter';
import { joinParts } from '@yardbook/core/text/joinParts';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Touchable } from '../../ui/Touchable';
import { TaskStatusButtons } from './TaskStatusButtons';

const PRIORITY_TONES: Record<Task['priority'], Tone> = {
  High: 'caution',
  Medium: 'informative',
  Low: 'neutral',
};

function formatTimes(task: TaskListRow, { formatDuration, formatTimestamp }: Formatter): string {
  if (task.finishedAt === null)
    return task.startedAt === null ? '' : `Started ${formatTimestamp(task.startedAt)}`;
  const duration = calculateTaskDuration(task);
  return joinParts([
    `Finished ${formatTimestamp(task.finishedAt)}`,
    duration !== null && `Took ${formatDuration(duration)}`,
  ]);
}

export function TaskCard({ task }: { task: TaskListRow }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = toCalendarDate(useServices().getNow());
  const dueText =
    task.dueDate &&
    `Due ${task.dueDate === today ? 'today' : formatter.formatCalendarDate(task.dueDate)}`;
  const details = joinParts(
    [joinParts([task.categoryName, dueText]), formatTimes(task, formatter)],
    '\n',
  );
  return (
    <Card style={styles.card}>
      <Touchable
        testID="task-row"
        onPress={() => navigation.navigate('TaskEditor', { id: task.id })}
        style={styles.summary}
      >
        <AppText variant="title" numberOfLines={3}>
          {task.title}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={4}>
            {details}
          </AppText>
        )}
      </Touchable>
      <Row wraps style={styles.footer}>
        <Row gap="xs" wraps style={styles.badges}>
          <StatusBadge label={task.priority} tone={PRIORITY_TONES[task.priority]} />
          {isTaskOverdue(task, today) && <StatusBadge label="Overdue" tone="critical" />}
          {task.status === 'InProgress' && <StatusBadge label="In progress" tone="positive" />}
        </Row>
        <TaskStatusButtons task={task} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { minHeight: 44, gap: 2, paddingHorizontal: 14, paddingTop: spacing.md },
  footer: { justifyContent: 'flex-end', paddingHorizontal: 14, paddingVertical: spacing.xs },
  badges: { flexGrow: 1, flexShrink: 1, rowGap: spacing.xs, paddingVertical: spacing.xs },
});

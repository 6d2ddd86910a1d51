import { useNavigation } from '@react-navigation/native';
import type { TaskListRow } from '@yardbook/core/tasks/queries';
import { calculateTaskDuration, isTaskOverdue } from '@yardbook/core/tasks/rules';
import type { Task } from '@yardbook/core/tasks/schema';
import type { Formatter } from '@yardbook/core/text/formatter';
import { joinParts } from '@yardbook/core/text/joinParts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { sizes, spacing, type Tone } from '../../theme';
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

/** Returns the category and due date on one line, and the latest timestamp on another. */
function formatDetails(task: TaskListRow, today: string, formatter: Formatter): string {
  const { categoryName, dueDate, startedAt, finishedAt } = task;
  const dueText =
    dueDate && `Due ${dueDate === today ? 'today' : formatter.formatCalendarDate(dueDate)}`;
  const startText = startedAt && `Started ${formatter.formatTimestamp(startedAt)}`;
  const finishText = finishedAt && `Finished ${formatter.formatTimestamp(finishedAt)}`;
  return joinParts([joinParts([categoryName, dueText]), finishText ?? startText], '\n');
}

export const TaskCard = memo(function TaskCard({
  task,
  today,
}: {
  task: TaskListRow;
  today: string;
}) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const details = formatDetails(task, today, formatter);
  const duration = calculateTaskDuration(task);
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
          {duration !== null && (
            <StatusBadge label={`Took ${formatter.formatDuration(duration)}`} tone="positive" />
          )}
        </Row>
        <TaskStatusButtons task={task} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { minHeight: sizes.touchTarget, gap: 2, paddingHorizontal: 14, paddingTop: spacing.md },
  footer: { justifyContent: 'flex-end', paddingHorizontal: 14, paddingVertical: spacing.xs },
  badges: { flexGrow: 1, flexShrink: 1, rowGap: spacing.xs, paddingVertical: spacing.xs },
});

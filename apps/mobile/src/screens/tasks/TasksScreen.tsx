import { useNavigation } from '@react-navigation/native';
import { getTaskCounts, listTasks } from '@yardbook/core/tasks/queries';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DueServiceList } from '../../components/DueServiceList';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { useToday } from '../../data/useToday';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { createOptions } from '../../ui/options';
import { RoundButton } from '../../ui/RoundButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TaskCard } from './TaskCard';

const SEGMENTS = ['Open', 'Done'] as const;

export function TasksScreen() {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Open');
  const { data: counts } = useDatabaseQuery(['taskCounts'], getTaskCounts);
  const hasTasks = counts !== undefined && counts.openCount + counts.doneCount > 0;
  const filter = { isDone: hasTasks && segment === 'Done' };

  const addTask = () => navigation.navigate('TaskEditor', {});

  const noOpenTasksView = (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <ContentColumn>
        <DueServiceList />
      </ContentColumn>
      <EmptyView
        picture={hasTasks ? 'check-all' : 'hammer-wrench'}
        title={hasTasks ? 'Every task is done' : 'Add your first task'}
      >
        <Button label="Add task" onPress={addTask} />
      </EmptyView>
    </ScrollView>
  );
  const noDoneTasksView = (
    <EmptyView picture="progress-check" title="No finished tasks yet">
      <Button label="Show open tasks" variant="secondary" onPress={() => setSegment('Open')} />
    </EmptyView>
  );

  return (
    <Screen
      title="Tasks"
      subtitle={
        hasTasks
          ? `${formatNumber(counts.openCount)} open · ${formatNumber(counts.doneCount)} done`
          : undefined
      }
      actions={<RoundButton icon="plus" label="New task" variant="primary" onPress={addTask} />}
    >
      {hasTasks && (
        <ContentColumn style={styles.segments}>
          <SegmentedControl
            label="Status"
            options={createOptions(SEGMENTS)}
            value={segment}
            onChange={setSegment}
          />
        </ContentColumn>
      )}
      <PagedRecordList
        queryKey={['tasks', filter]}
        readPage={(database, page) => listTasks(database, filter, page)}
        filter={filter}
        appearance="cards"
        header={filter.isDone ? undefined : <DueServiceList />}
        renderRow={(task) => <TaskCard task={task} today={today} />}
        emptyView={filter.isDone ? noDoneTasksView : noOpenTasksView}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  segments: { paddingBottom: spacing.md },
});

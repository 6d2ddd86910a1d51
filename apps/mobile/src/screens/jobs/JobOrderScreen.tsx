import { saveJobOrder } from '@yardbook/core/jobs/commands';
import { listJobOrder, type JobOrderRow } from '@yardbook/core/jobs/queries';
import { useState } from 'react';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { createAccessibilityActionProps } from '../../components/accessibilityActions';
import { Screen } from '../../components/Screen';
import { useCoreMutation } from '../../data/mutations';
import { EditorLoader } from '../../forms/EditorLoader';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { AppText } from '../../ui/AppText';
import { ContentColumn, useContentPadding } from '../../ui/ContentColumn';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useSheet } from '../../ui/useSheet';
import { JobStatusBadge } from './JobStatusBadge';
import { listMoveActions } from './moveActions';
import { useDragProps, useLongPressDrag } from './dragHooks';

const TITLE = 'Reorder jobs';

interface DraggableJobProps {
  job: JobOrderRow;
  moveActions: SheetAction[];
  onPress: () => void;
}

function DraggableJob({ job, moveActions, onPress }: DraggableJobProps) {
  const styles = useStyles();
  const longPressProps = useLongPressDrag();
  return (
    <View style={styles.cell}>
      <Touchable
        {...createAccessibilityActionProps(moveActions)}
        onPress={onPress}
        {...longPressProps}
        style={styles.row}
      >
        <Icon name="drag" color="textSecondary" />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {job.name}
        </AppText>
        <JobStatusBadge status={job.status} />
      </Touchable>
    </View>
  );
}

function JobOrderEditor({ initialJobs }: { initialJobs: JobOrderRow[] }) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { playHaptic } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const [jobs, setJobs] = useState(initialJobs);
  // Part of each row's key, so that a drop remounts the rows and clears their drag offsets.
  const [dropCount, setDropCount] = useState(0);
  const [menu, setMenu] = useState({ title: '', actions: [] as SheetAction[] });
  const saveMutation = useCoreMutation('Order not saved', saveJobOrder);
  const dragProps = useDragProps((fromIndex, toIndex) => {
    setDropCount((count) => count + 1);
    moveJob(fromIndex, toIndex);
  });

  function moveJob(fromIndex: number, toIndex: number) {
    const reorderedJobs = reorderItems(jobs, fromIndex, toIndex);
    playHaptic('selection');
    setJobs(reorderedJobs);
    saveMutation.mutate(
      reorderedJobs.map((job) => job.id),
      { onError: () => setJobs(jobs) },
    );
  }

  function renderJob({ item: job, index }: { item: JobOrderRow; index: number }) {
    const actions = listMoveActions(index, jobs.length, moveJob);
    function openMenu() {
      setMenu({ title: job.name, actions });
      openSheet();
    }
    return <DraggableJob job={job} moveActions={actions} onPress={openMenu} />;
  }

  return (
    <Screen title={TITLE}>
      <ContentColumn>
        <AppText color="textSecondary">
          Hold a job and drag it, or tap it to choose a move. Each move is saved at once.
        </AppText>
      </ContentColumn>
      <ReorderableList
        {...dragProps}
        data={jobs}
        keyExtractor={(job) => `${job.id}:${dropCount}`}
        renderItem={renderJob}
        initialNumToRender={12}
        windowSize={3}
        contentContainerStyle={[styles.content, contentPadding]}
      />
      <ActionSheet {...sheetProps} {...menu} />
    </Screen>
  );
}

export function JobOrderScreen() {
  return (
    <EditorLoader title={TITLE} readValues={listJobOrder}>
      {(jobs) => <JobOrderEditor initialJobs={jobs} />}
    </EditorLoader>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  cell: { paddingBottom: spacing.sm },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    userSelect: 'none',
  },
  name: { flex: 1 },
}));

import type { JobInput } from '@yardbook/core/jobs/schema';
import { memo, useDeferredValue, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column } from '../../ui/Stack';
import { useSheet } from '../../ui/useSheet';
import { listMoveActions } from './moveActions';
import { StepRow } from './StepRow';

/** `scrollRef` is the enclosing scroll view, which scrolls while a step is dragged to its edge. */
export const StepsField = memo(function StepsField({
  scrollRef,
}: {
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}) {
  const { createId, playHaptic } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const { fields, insert, move, remove } = useFieldArray<JobInput, 'steps', 'fieldKey'>({
    name: 'steps',
    keyName: 'fieldKey',
  });
  const [menuIndex, setMenuIndex] = useState(0);
  const [addedStepId, setAddedStepId] = useState<string>();
  // Sortable takes as long to mount as the rest of the editor, which is therefore painted first.
  const isGridMounted = useDeferredValue(true, false);

  function addStep(index: number) {
    const id = createId();
    setAddedStepId(id);
    // Sortable mounts a row one render later, so the row takes focus itself.
    insert(index, { id, text: '' }, { shouldFocus: false });
  }

  function moveStep(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    playHaptic('selection');
    move(fromIndex, toIndex);
  }

  function listStepActions(index: number): SheetAction[] {
    return [
      ...listMoveActions(index, fields.length, moveStep),
      { label: 'Add a step below', icon: 'plus', onPress: () => addStep(index + 1) },
      {
        label: 'Delete step',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => remove(index),
      },
    ];
  }

  return (
    <Column gap="sm">
      <SectionHeader title="Steps" />
      {isGridMounted && fields.length > 0 && (
        <Sortable.Grid
          data={fields}
          keyExtractor={(step) => step.id}
          rowGap={spacing.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onDragEnd={({ fromIndex, toIndex }) => moveStep(fromIndex, toIndex)}
          renderItem={({ item: step, index }) => (
            <StepRow
              index={index}
              actions={listStepActions(index)}
              autoFocus={step.id === addedStepId}
              onAddNextStep={() => addStep(index + 1)}
              onOpenMenu={() => {
                setMenuIndex(index);
                openSheet();
              }}
            />
          )}
        />
      )}
      <ListGroup>
        <ListItem
          title="Add step"
          icon="plus"
          trailing={null}
          onPress={() => addStep(fields.length)}
        />
      </ListGroup>
      <ActionSheet
        {...sheetProps}
        title={`Step ${menuIndex + 1}`}
        actions={listStepActions(menuIndex)}
      />
    </Column>
  );
});

import type { JobInput } from '@yardbook/core/jobs/schema';
import { memo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { NestedReorderableList } from 'react-native-reorderable-list';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { SectionHeader } from '../../ui/SectionHeader';
import { useSheet } from '../../ui/useSheet';
import { listMoveActions } from './moveActions';
import { STEP_HANDLE_WIDTH, StepRow } from './StepRow';
import { useDragProps } from './dragHooks';

/** Must be inside a ScrollViewContainer, which scrolls while a step is dragged to its edge. */
export const StepsField = memo(function StepsField() {
  const { createId, playHaptic } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const { fields, insert, move, remove } = useFieldArray<JobInput, 'steps', 'fieldKey'>({
    name: 'steps',
    keyName: 'fieldKey',
  });
  const [menuIndex, setMenuIndex] = useState(0);
  const dragProps = useDragProps(moveStep, STEP_HANDLE_WIDTH);

  function addStep(index: number) {
    insert(index, { id: createId(), text: '' }, { focusName: `steps.${index}.text` });
  }

  function moveStep(fromIndex: number, toIndex: number) {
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
    <>
      <NestedReorderableList
        {...dragProps}
        data={fields}
        keyExtractor={(step, index) => `${step.id}:${index}`}
        // Every step is mounted, so that any of them can take the keyboard focus.
        initialNumToRender={Math.max(fields.length, 1)}
        // The keyboard reveals an input only in its nearest scrollable ancestor: the form.
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<SectionHeader title="Steps" />}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ index }) => (
          <StepRow
            index={index}
            actions={listStepActions(index)}
            onAddNextStep={() => addStep(index + 1)}
            onOpenMenu={() => {
              setMenuIndex(index);
              openSheet();
            }}
          />
        )}
        ListFooterComponent={
          <ListGroup>
            <ListItem
              title="Add step"
              icon="plus"
              trailing={null}
              onPress={() => addStep(fields.length)}
            />
          </ListGroup>
        }
      />
      <ActionSheet
        {...sheetProps}
        title={`Step ${menuIndex + 1}`}
        actions={listStepActions(menuIndex)}
      />
    </>
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });

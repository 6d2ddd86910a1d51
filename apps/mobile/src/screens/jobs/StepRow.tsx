import type { JobInput } from '@yardbook/core/jobs/schema';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { createAccessibilityActionProps } from '../../components/accessibilityActions';
import { createStylesHook, sizes, spacing } from '../../theme';
import type { SheetAction } from '../../ui/ActionSheet';
import { AppText } from '../../ui/AppText';
import { AppTextInput } from '../../ui/AppTextInput';
import { FieldFrame, useFieldBoxStyles } from '../../ui/FieldFrame';
import { Icon } from '../../ui/Icon';
import { RoundButton } from '../../ui/RoundButton';
import { Touchable } from '../../ui/Touchable';
import { useLongPressDrag } from './dragHooks';

export const STEP_HANDLE_WIDTH = 52;

interface StepRowProps {
  index: number;
  actions: SheetAction[];
  onAddNextStep: () => void;
  onOpenMenu: () => void;
}

export function StepRow({ index, actions, onAddNextStep, onOpenMenu }: StepRowProps) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { field, fieldState } = useController<JobInput, `steps.${number}.text`>({
    name: `steps.${index}.text`,
  });
  const longPressProps = useLongPressDrag();
  const [isFocused, setIsFocused] = useState(false);
  const label = `Step ${index + 1}`;
  return (
    <View style={styles.cell}>
      <FieldFrame label={label} hidesLabel error={fieldState.error?.message}>
        <View
          style={[
            boxStyles.box,
            styles.box,
            isFocused && boxStyles.focused,
            fieldState.invalid && boxStyles.invalid,
          ]}
        >
          <Touchable
            {...longPressProps}
            onPress={onOpenMenu}
            aria-label={`Reorder step ${index + 1}`}
            {...createAccessibilityActionProps(actions)}
            style={styles.handle}
          >
            <Icon name="drag-vertical" color="textSecondary" />
            <AppText variant="label" color="textSecondary" isTabular>
              {index + 1}
            </AppText>
          </Touchable>
          <AppTextInput
            ref={field.ref}
            aria-label={label}
            placeholder="What the crew does"
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            multiline
            scrollEnabled={false}
            submitBehavior="submit"
            returnKeyType="next"
            onSubmitEditing={() =>
              field.value.trim() === '' ? Keyboard.dismiss() : onAddNextStep()
            }
            style={styles.input}
          />
          <RoundButton
            icon="dots-vertical"
            label={`Options for step ${index + 1}`}
            variant="plain"
            onPress={onOpenMenu}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { paddingBottom: spacing.sm },
  box: { backgroundColor: colors.background },
  handle: {
    minWidth: STEP_HANDLE_WIDTH,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    userSelect: 'none',
  },
  input: { paddingTop: 15, paddingBottom: 14, paddingHorizontal: 0, textAlignVertical: 'center' },
}));

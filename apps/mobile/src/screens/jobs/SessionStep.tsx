import { memo, type Ref } from 'react';
import type { View } from 'react-native';
import { createStylesHook, fonts, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const MARKERS = {
  completed: { name: 'check-circle', color: 'positiveText' },
  current: { name: 'circle-outline', color: 'primaryText' },
  upcoming: { name: 'circle-outline', color: 'textSecondary' },
} as const;

export type StepState = keyof typeof MARKERS;

interface SessionStepProps {
  ref?: Ref<View>;
  id: string;
  text: string;
  state: StepState;
  onChange: (stepId: string, isCompleted: boolean) => void;
}

export const SessionStep = memo(function SessionStep({
  ref,
  id,
  text,
  state,
  onChange,
}: SessionStepProps) {
  const styles = useStyles();
  const isCompleted = state === 'completed';
  const isCurrent = state === 'current';
  return (
    <Touchable
      ref={ref}
      role="checkbox"
      aria-checked={isCompleted}
      aria-label={isCurrent ? `Current step: ${text}` : text}
      onPress={() => onChange(id, !isCompleted)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Icon {...MARKERS[state]} size={30} />
      <AppText
        variant="title"
        color={isCompleted ? 'textSecondary' : 'textPrimary'}
        style={[styles.text, isCurrent && styles.currentText]}
      >
        {text}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  currentRow: { backgroundColor: colors.surface },
  text: { flex: 1, fontFamily: fonts.medium },
  currentText: { fontFamily: fonts.bold },
}));

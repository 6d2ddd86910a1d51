import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}

export function Row({ gap = 'sm', wraps, style, ...viewProps }: StackProps & { wraps?: boolean }) {
  return (
    <View
      {...viewProps}
      style={[styles.row, wraps && styles.wraps, { columnGap: spacing[gap] }, style]}
    />
  );
}

/** Takes the free space of its row or column. */
export function Fill({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

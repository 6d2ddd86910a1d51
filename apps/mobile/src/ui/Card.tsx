import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, darkTheme, radii, spacing, ThemeContext } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** Near-black in both themes; its children use the dark palette. */
export function FeatureCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.featureCard}>
      <ThemeContext value={darkTheme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  featureCard: {
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.feature,
    backgroundColor: colors.featureSurface,
  },
}));

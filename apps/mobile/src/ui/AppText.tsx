import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStylesHook, typography, type ColorName } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Fixed-width digits, for figures in columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], isTabular && styles.tabular, style]}
    />
  );
}

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

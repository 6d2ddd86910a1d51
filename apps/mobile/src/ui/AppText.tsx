import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from '../theme';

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
  const { colors } = useTheme();
  return (
    <Text
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  destructive: 'criticalText',
  link: 'primaryText',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  // Stretches to the height of a neighbor whose label wraps.
  primary: { alignSelf: 'stretch', backgroundColor: colors.primary },
  secondary: { borderWidth: 1.5, borderColor: colors.textPrimary },
  destructive: { backgroundColor: colors.criticalFill },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 0,
    gap: spacing.xs,
  },
  disabled: { backgroundColor: colors.surface, borderColor: colors.surface },
  label: { flexShrink: 1, textAlign: 'center' },
}));

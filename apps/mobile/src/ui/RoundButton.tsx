import { createStylesHook, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  primary: 'onPrimary',
  plain: 'textSecondary',
  raised: 'textPrimary',
} as const;

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `raised` stands out on a surface or a feature card. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant]]}
    >
      <Icon name={icon} color={isDisabled ? 'iconMuted' : ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  raised: { backgroundColor: colors.outline },
  plain: {},
}));

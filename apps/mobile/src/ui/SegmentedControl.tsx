import { Platform, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { Option } from './options';
import { Touchable } from './Touchable';

// iOS has no tab trait. VoiceOver announces the children of a tab bar as tabs.
const GROUP_ROLES = {
  tab: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
  radio: 'radiogroup',
} as const;

interface SegmentedControlProps<T extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** `tab` switches views; `radio` edits a value. */
  role?: 'tab' | 'radio';
  /** Gives it a form field's height, and segments of equal width. */
  isField?: boolean;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  isField,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <View
      accessibilityRole={GROUP_ROLES[role]}
      collapsable={false}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectionState =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...selectionState}
            onPress={() => onChange(option.value)}
            style={[styles.target, isField && styles.fieldTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="control"
                color={isSelected ? 'background' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  fieldTarget: { flexBasis: 0, minHeight: sizes.control },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.textPrimary },
}));

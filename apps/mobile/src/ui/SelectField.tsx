import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Fill } from './Stack';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  /** The chosen option's label, if any. */
  valueLabel: string | undefined;
  placeholder: string;
  /** Opens the picker, usually an OptionSheet. */
  onPress: () => void;
  icon?: IconName;
}

export function SelectField({
  valueLabel,
  placeholder,
  onPress,
  icon = 'chevron-down',
  ...frameProps
}: SelectFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const text = valueLabel ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        accessibilityHint={frameProps.error ?? frameProps.hint}
        onPress={onPress}
        style={[boxStyles.box, styles.box, frameProps.error !== undefined && boxStyles.invalid]}
      >
        <Fill>
          <AppText
            color={valueLabel === undefined ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
          >
            {text}
          </AppText>
        </Fill>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Two lines fit the box's minimum height, so that fields in a row stay level.
  box: { gap: spacing.xs, paddingLeft: 14, paddingRight: 10, paddingVertical: 2 },
});

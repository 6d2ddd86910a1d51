import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<AppTextInputProps, 'style'> {
  /** A unit shown inside the box, such as "hp". */
  suffix?: string;
  /** The form's last input, whose return key reads Done and dismisses the keyboard. */
  isLast?: boolean;
  /** Marks the box of a field whose error an enclosing FieldFrame shows. */
  isInvalid?: boolean;
}

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

const DONE_KEY_PROPS = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' } as const;

export function TextField({
  label,
  hidesLabel,
  isRequired,
  hint,
  error,
  suffix,
  isLast,
  isInvalid = error !== undefined,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps = isLast ? DONE_KEY_PROPS : NEXT_KEY_PROPS;
  return (
    <FieldFrame
      label={label}
      hidesLabel={hidesLabel}
      isRequired={isRequired}
      hint={hint}
      error={error}
    >
      <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(inputProps.multiline ? {} : returnKeyProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix !== undefined && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 14 },
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: 14 },
});

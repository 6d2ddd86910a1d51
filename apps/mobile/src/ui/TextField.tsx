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
}

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export function TextField({
  label,
  hidesLabel,
  isRequired,
  hint,
  error,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hidesLabel={hidesLabel}
      isRequired={isRequired}
      hint={hint}
      error={error}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(inputProps.multiline ? {} : NEXT_KEY_PROPS)}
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

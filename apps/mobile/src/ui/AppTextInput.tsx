import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStylesHook, fonts, sizes, typography, useTheme } from '../theme';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unbordered input that fills its row. The row shows the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

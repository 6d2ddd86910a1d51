import type { SuggestionSource } from '@yardbook/core/database/suggestions';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { FieldBinding } from './fieldTypes';
import { Suggestions } from './Suggestions';

type FormTextFieldProps<Values extends FieldValues> = FieldBinding<Values, string | null> &
  Omit<TextFieldProps, 'value' | 'error'> & {
    /** Offers values already in use while the field has focus. */
    suggestionSource?: SuggestionSource;
    /** Offered after the values in use. */
    defaultSuggestions?: readonly string[];
  };

/** Outlasts a tap on a suggestion, which can blur the field before the tap completes. */
const SUGGESTION_HIDE_DELAY_MS = 200;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  suggestionSource,
  defaultSuggestions,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [wasRecentlyFocused] = useDebounce(isFocused, SUGGESTION_HIDE_DELAY_MS);
  const text = (field.value as string | null) ?? '';
  const hasSuggestions = suggestionSource !== undefined || defaultSuggestions !== undefined;
  return (
    <View>
      <TextField
        autoCorrect={fieldProps.multiline ?? false}
        {...fieldProps}
        ref={field.ref}
        value={text}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hasSuggestions && (isFocused || wasRecentlyFocused) && (
        <Suggestions
          source={suggestionSource}
          defaults={defaultSuggestions}
          text={text}
          onSelect={field.onChange}
        />
      )}
    </View>
  );
}

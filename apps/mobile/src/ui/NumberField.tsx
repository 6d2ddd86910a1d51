import { formatDecimalInput, parseDecimalInput } from '@yardbook/core/text/decimalInput';
import { useState } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Null while blank, and NaN while the text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** The digits shown for a stored value. 0 selects the whole-number keypad. */
  fractionDigits?: number;
  /** Keeps the trailing zeros of a fraction, as in the price 12.50. */
  padsFraction?: boolean;
}

/** Calls `onChange` only on typing, so a value that displays rounded is saved unchanged. */
export function NumberField({
  value,
  onChange,
  fractionDigits = 0,
  padsFraction,
  ...fieldProps
}: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');
  const typedTextIsCurrent = Object.is(parseDecimalInput(typedText), value);
  const storedText =
    padsFraction && value !== null && value % 1 > 0
      ? value.toFixed(fractionDigits)
      : formatDecimalInput(value, fractionDigits);
  return (
    <TextField
      inputMode={fractionDigits === 0 ? 'numeric' : 'decimal'}
      {...fieldProps}
      value={typedTextIsCurrent ? typedText : storedText}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseDecimalInput(text));
      }}
    />
  );
}

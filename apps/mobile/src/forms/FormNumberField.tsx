import { useController, type FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import type { FieldBinding } from './fieldTypes';

type FormNumberFieldProps<Values extends FieldValues> = FieldBinding<Values, number | null> &
  Omit<NumberFieldProps, 'value' | 'onChange' | 'error'>;

export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormNumberFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <NumberField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

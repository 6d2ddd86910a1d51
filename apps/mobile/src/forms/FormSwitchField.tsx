import { useController, type FieldValues } from 'react-hook-form';
import { SwitchField, type SwitchFieldProps } from '../ui/SwitchField';
import type { FieldBinding } from './fieldTypes';

type FormSwitchFieldProps<Values extends FieldValues> = FieldBinding<Values, boolean> &
  Omit<SwitchFieldProps, 'value' | 'onChange'>;

/** A row for a ListGroup. */
export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormSwitchFieldProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchField {...fieldProps} value={field.value} onChange={field.onChange} />;
}

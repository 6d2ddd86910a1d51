import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceField } from '../ui/ChoiceField';
import type { FieldFrameProps } from '../ui/FieldFrame';
import type { Option } from '../ui/options';
import type { FieldBinding } from './fieldTypes';

type FormChoiceFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  FieldFrameProps & { options: readonly Option<string>[] };

export function FormChoiceField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a form field whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

import { convertToCentimeters, type FeetAndInches } from '@yardbook/core/layout/lengths';
import { convertToFeetAndInches } from '@yardbook/core/units';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePreferences } from '../../data/preferences';
import type { FieldBinding } from '../../forms/fieldTypes';
import { FormNumberField } from '../../forms/FormNumberField';
import { FieldFrame } from '../../ui/FieldFrame';
import { FieldRow } from '../../ui/FieldRow';
import { NumberField } from '../../ui/NumberField';

type FormLengthFieldProps<Values extends FieldValues> = FieldBinding<Values, number | null> & {
  label: string;
};

const BLANK_LENGTH: FeetAndInches = { feet: null, inches: null };

function FeetAndInchesField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormLengthFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const centimeters = field.value as number | null;
  // Kept so that 30 typed as inches is not redisplayed as 2 ft 6 in while the user is typing.
  const [typedLength, setTypedLength] = useState(BLANK_LENGTH);
  const storedLength = centimeters === null ? BLANK_LENGTH : convertToFeetAndInches(centimeters);
  const typedLengthIsCurrent = Object.is(convertToCentimeters(typedLength), centimeters);
  const length = typedLengthIsCurrent ? typedLength : storedLength;

  function changeLength(newLength: FeetAndInches) {
    setTypedLength(newLength);
    field.onChange(convertToCentimeters(newLength));
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <FieldRow>
        <NumberField
          ref={field.ref}
          label={`${label}, feet`}
          hidesLabel
          isInvalid={fieldState.invalid}
          suffix="ft"
          fractionDigits={1}
          value={length.feet}
          onChange={(feet) => changeLength({ ...length, feet })}
        />
        <NumberField
          label={`${label}, inches`}
          hidesLabel
          isInvalid={fieldState.invalid}
          suffix="in"
          fractionDigits={1}
          value={length.inches}
          onChange={(inches) => changeLength({ ...length, inches })}
        />
      </FieldRow>
    </FieldFrame>
  );
}

/** Edits centimeters in the preferred unit. Only typing changes the value, never a conversion. */
export function FormLengthField<Values extends FieldValues>(props: FormLengthFieldProps<Values>) {
  const { preferences } = usePreferences();
  return preferences.lengthUnit === 'metric' ? (
    <FormNumberField {...props} suffix="cm" fractionDigits={1} />
  ) : (
    <FeetAndInchesField {...props} />
  );
}

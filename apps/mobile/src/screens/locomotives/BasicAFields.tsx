import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { useFormContext } from 'react-hook-form';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormTextField } from '../../forms/FormTextField';
import { FieldRow } from '../../ui/FieldRow';

export function BasicAFields({ focusesNumber }: { focusesNumber: boolean }) {
  const { control } = useFormContext<LocomotiveInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="roadName"
        label="Road name"
        autoCapitalize="words"
        suggestionSource="roadName"
      />
      <FormTextField
        control={control}
        name="roadNumber"
        label="Road number"
        autoFocus={focusesNumber}
        isRequired
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        isRequired
        autoCapitalize="words"
        suggestionSource="locomotiveModel"
      />
      <FormTextField
        control={control}
        name="manufacturer"
        label="Manufacturer"
        autoCapitalize="words"
        suggestionSource="manufacturer"
      />
      <FieldRow>
        <FormNumberField control={control} name="buildYear" label="Build year" />
        <FormNumberField control={control} name="horsepower" label="Horsepower" suffix="hp" />
      </FieldRow>
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

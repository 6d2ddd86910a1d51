import { findScale, SCALES } from '@yardbook/core/layout/scales';
import type { LayoutInput } from '@yardbook/core/layout/schema';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../forms/FormTextField';
import { ChoiceField } from '../../ui/ChoiceField';
import { FieldRow } from '../../ui/FieldRow';
import { createOptions } from '../../ui/options';

const OTHER_SCALE = 'Other';
const SCALE_OPTIONS = createOptions([...SCALES.map((scale) => scale.name), OTHER_SCALE]);

function getScaleChoice(scaleName: string): string {
  return scaleName === '' ? '' : (findScale(scaleName)?.name ?? OTHER_SCALE);
}

/** Choosing a listed scale fills in its gauge, which stays editable. */
export function ScaleFields({ form }: { form: UseFormReturn<LayoutInput> }) {
  const { control, getValues, setValue } = form;
  const [choice, setChoice] = useState(() => getScaleChoice(getValues('scale')));

  function chooseScale(newChoice: string) {
    if (newChoice === choice) return;
    const scale = findScale(newChoice);
    setChoice(newChoice);
    setValue('scale', scale?.name ?? '', { shouldDirty: true });
    setValue('gauge', scale ? `${scale.gaugeMm} mm` : '', { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField label="Scale" options={SCALE_OPTIONS} value={choice} onChange={chooseScale} />
      {choice === OTHER_SCALE && (
        <FormTextField control={control} name="scale" label="Scale name" placeholder="On30" />
      )}
      <FieldRow>
        <FormTextField control={control} name="gauge" label="Gauge" autoCapitalize="none" />
        <FormTextField control={control} name="era" label="Era" />
      </FieldRow>
    </>
  );
}

import { assessCarWeight } from '@yardbook/core/rollingStock/recommendedWeight';
import { joinParts } from '@yardbook/core/text/joinParts';
import { WEIGHT_UNITS } from '@yardbook/core/units';
import { amountSchema } from '@yardbook/core/validation/fields';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePreferences } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormNumberField } from '../../forms/FormNumberField';
import type { Tone } from '../../theme';
import { Banner } from '../../ui/Banner';
import { FieldRow } from '../../ui/FieldRow';
import { createOptions } from '../../ui/options';
import { SectionHeader } from '../../ui/SectionHeader';
import type { CarFormValues } from './carForm';
import { formatExcessWeight } from './formatExcessWeight';

const WEIGHT_UNIT_OPTIONS = createOptions(WEIGHT_UNITS);

/** Returns null for a blank or invalid amount. */
function parseAmount(value: number | null): number | null {
  return amountSchema.safeParse(value).data ?? null;
}

function getExcessTone(excessOunces: number | null): Tone {
  if (excessOunces === 0) return 'positive';
  return excessOunces !== null && excessOunces < 0 ? 'caution' : 'informative';
}

function RecommendedWeightBanner() {
  const { control } = useFormContext<CarFormValues>();
  const { formatter } = usePreferences();
  const [emptyWeight, weightUnit, lengthScaleFeet] = useWatch({
    control,
    name: ['emptyWeight', 'weightUnit', 'lengthScaleFeet'],
  });
  const measurements = {
    emptyWeight: parseAmount(emptyWeight),
    weightUnit,
    lengthScaleFeet: parseAmount(lengthScaleFeet),
  };
  const { data: assessment } = useDatabaseQuery(['carWeight', measurements], (database) =>
    assessCarWeight(database, measurements),
  );
  if (!assessment) return null;
  const { scaleName, recommendedOunces, excessOunces } = assessment;
  return (
    <Banner
      tone={getExcessTone(excessOunces)}
      icon="scale-balance"
      message={joinParts(
        [
          excessOunces !== null && `${formatExcessWeight(excessOunces, formatter)}.`,
          `The NMRA recommends ${formatter.formatWeight(recommendedOunces, 'oz')} for this length in ${scaleName}.`,
        ],
        ' ',
      )}
    />
  );
}

function WeightField({ name, label }: { name: 'emptyWeight' | 'loadedWeight'; label: string }) {
  const { control } = useFormContext<CarFormValues>();
  const { preferences, formatter } = usePreferences();
  const [weight, weightUnit] = useWatch({ control, name: [name, 'weightUnit'] });
  const validWeight = parseAmount(weight);
  const isConverted = validWeight !== null && weightUnit !== preferences.weightUnit;
  return (
    <FormNumberField
      control={control}
      name={name}
      label={label}
      suffix={weightUnit}
      fractionDigits={2}
      hint={isConverted ? `Shown as ${formatter.formatWeight(validWeight, weightUnit)}` : undefined}
    />
  );
}

export function WeightFields() {
  const { control } = useFormContext<CarFormValues>();
  return (
    <>
      <SectionHeader title="Length and weight" />
      <FieldRow>
        <FormNumberField
          control={control}
          name="lengthScaleFeet"
          label="Length in scale feet"
          suffix="ft"
          fractionDigits={2}
        />
        <FormChoiceField
          control={control}
          name="weightUnit"
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <WeightField name="emptyWeight" label="Empty weight" />
        <WeightField name="loadedWeight" label="Loaded weight" />
      </FieldRow>
      <RecommendedWeightBanner />
    </>
  );
}

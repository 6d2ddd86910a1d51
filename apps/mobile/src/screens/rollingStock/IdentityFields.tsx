import { countCarsWithName } from '@yardbook/core/rollingStock/queries';
import { formatCarName } from '@yardbook/core/text/labels';
import { useFormContext, useWatch } from 'react-hook-form';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { FormNumberField } from '../../forms/FormNumberField';
import { FormTextField } from '../../forms/FormTextField';
import { Banner } from '../../ui/Banner';
import { FieldRow } from '../../ui/FieldRow';
import type { CarFormValues } from './carForm';
import { COMMON_CAR_TYPES } from './carTypes';

function RepeatedNameBanner({ carId }: { carId?: string }) {
  const { control } = useFormContext<CarFormValues>();
  const { formatNumber } = useFormatter();
  const [reportingMark, number] = useWatch({ control, name: ['reportingMark', 'number'] });
  const car = { reportingMark, number };
  const { data: carCount = 0, isPlaceholderData } = useDatabaseQuery(
    ['carsWithName', car, carId],
    (database) => countCarsWithName(database, car, carId),
  );
  if (isPlaceholderData || carCount === 0) return null;
  const subject = carCount === 1 ? 'Another car is' : `${formatNumber(carCount)} other cars are`;
  return (
    <Banner tone="caution" message={`${subject} also ${formatCarName(car)}. You can still save.`} />
  );
}

interface IdentityFieldsProps {
  carId?: string;
  /** Focuses the Number field on mount. */
  focusesNumber: boolean;
}

export function IdentityFields({ carId, focusesNumber }: IdentityFieldsProps) {
  const { control } = useFormContext<CarFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="reportingMark"
        label="Reporting mark"
        isRequired
        autoCapitalize="characters"
        suggestionSource="reportingMark"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="number"
          label="Number"
          isRequired
          autoFocus={focusesNumber}
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
        />
        <FormNumberField control={control} name="buildYear" label="Build year" />
      </FieldRow>
      <RepeatedNameBanner carId={carId} />
      <FormTextField
        control={control}
        name="carType"
        label="Car type"
        suggestionSource="carType"
        defaultSuggestions={COMMON_CAR_TYPES}
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        placeholder="Maker and kit"
        suggestionSource="carModel"
      />
    </>
  );
}

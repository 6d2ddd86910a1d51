import { addCalendarMonths } from '@yardbook/core/serviceLog/drafts';
import type { ServiceEntryInput } from '@yardbook/core/serviceLog/schema';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormDateField } from '../../forms/FormDateField';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';

const INTERVALS = [
  { label: '1 month', monthCount: 1 },
  { label: '3 months', monthCount: 3 },
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
];

export function NextDueField({ control }: { control: Control<ServiceEntryInput> }) {
  const date = useWatch({ control, name: 'date' });
  const { field } = useController({ control, name: 'nextDueDate' });
  return (
    <Column gap="xs">
      <FormDateField control={control} name="nextDueDate" label="Next due" isClearable />
      <Row wraps role="radiogroup" aria-label="Time until next due">
        {INTERVALS.map(({ label, monthCount }) => (
          <Chip
            key={monthCount}
            role="radio"
            label={label}
            isSelected={field.value === addCalendarMonths(date, monthCount)}
            onPress={() => field.onChange(addCalendarMonths(date, monthCount))}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        Optional. From that day, the work shows on the roster and under Tasks.
      </AppText>
    </Column>
  );
}

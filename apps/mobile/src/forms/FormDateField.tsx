import { parseCalendarDate, toCalendarDate } from '@yardbook/core/calendarDate';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../data/preferences';
import { useServices } from '../services/ServicesContext';
import { RoundButton } from '../ui/RoundButton';
import { SelectField } from '../ui/SelectField';
import { Fill, Row } from '../ui/Stack';
import type { FieldBinding } from './fieldTypes';

type FormDateFieldProps<Values extends FieldValues> = FieldBinding<Values, string | null> & {
  label: string;
  isClearable?: boolean;
};

/** Edits a YYYY-MM-DD calendar date. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
  isClearable,
}: FormDateFieldProps<Values>) {
  const { DatePicker, getNow } = useServices();
  const { formatCalendarDate } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const calendarDate = field.value as string | null;
  return (
    <Row style={styles.row}>
      <Fill>
        <SelectField
          label={label}
          icon="calendar-blank-outline"
          placeholder="No date"
          error={fieldState.error?.message}
          valueLabel={calendarDate === null ? undefined : formatCalendarDate(calendarDate)}
          onPress={() => setIsPicking(true)}
        />
        {isPicking && (
          <DatePicker
            initialDate={calendarDate === null ? getNow() : parseCalendarDate(calendarDate)}
            onCancel={() => setIsPicking(false)}
            onConfirm={(date) => {
              setIsPicking(false);
              field.onChange(toCalendarDate(date));
            }}
          />
        )}
      </Fill>
      {isClearable && calendarDate !== null && (
        <RoundButton icon="close" label={`Clear ${label}`} onPress={() => field.onChange(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });

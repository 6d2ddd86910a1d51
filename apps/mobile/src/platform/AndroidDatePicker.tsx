import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/types';

/** Uses the imperative API, because the library's component reopens when a callback prop changes. */
export function AndroidDatePicker({ initialDate, onConfirm, onCancel }: DatePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  const getInitialDate = useEffectEvent(() => initialDate);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

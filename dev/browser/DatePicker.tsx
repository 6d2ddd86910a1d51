import { parseCalendarDate, toCalendarDate } from '@yardbook/core/calendarDate';
import type { DatePickerProps } from '@yardbook/mobile/src/services/types';
import { useState } from 'react';
import { Modal } from 'react-native';

const FORM_STYLE = {
  display: 'grid',
  gap: 12,
  margin: 'auto',
  padding: 20,
  borderRadius: 12,
  boxShadow: '0 0 0 100vmax rgb(0 0 0 / 50%)',
  colorScheme: 'light dark',
  background: 'Canvas',
};
const CONTROL_STYLE = { minHeight: 44, font: '16px system-ui' };

export function DatePicker({ initialDate, onConfirm, onCancel }: DatePickerProps) {
  const [calendarDate, setCalendarDate] = useState(toCalendarDate(initialDate));
  return (
    <Modal transparent aria-label="Choose a date" onRequestClose={onCancel}>
      <form style={FORM_STYLE} action={() => onConfirm(parseCalendarDate(calendarDate))}>
        <input
          type="date"
          aria-label="Date"
          required
          style={CONTROL_STYLE}
          value={calendarDate}
          onChange={(event) => setCalendarDate(event.target.value)}
        />
        <button style={CONTROL_STYLE}>OK</button>
        <button type="button" style={CONTROL_STYLE} onClick={onCancel}>
          Cancel
        </button>
      </form>
    </Modal>
  );
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/platform/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 2, 14);
const nativeDialog = jest.mocked(DateTimePickerAndroid);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDatePicker initialDate={INITIAL_DATE} {...callbacks} />);
  return { ...callbacks, dialogOptions: nativeDialog.open.mock.lastCall?.[0] };
}

beforeEach(() => jest.clearAllMocks());

test('confirms the date that the dialog returns', () => {
  const { dialogOptions, onConfirm } = renderPicker();
  const date = new Date(2026, 3, 1);

  dialogOptions?.onValueChange?.({ nativeEvent: { timestamp: +date, utcOffset: 0 } }, date);

  expect(onConfirm).toHaveBeenCalledWith(date);
});

test('cancels when the dialog is dismissed', () => {
  const { dialogOptions, onCancel } = renderPicker();

  dialogOptions?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cancels when the dialog fails to open', () => {
  const { dialogOptions, onCancel } = renderPicker();

  dialogOptions?.onError?.(new Error('E_NO_ACTIVITY'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when the props change', () => {
  renderPicker();

  screen.rerender(
    <AndroidDatePicker initialDate={new Date()} onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(nativeDialog.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(nativeDialog.dismiss).toHaveBeenCalledWith('date');
});

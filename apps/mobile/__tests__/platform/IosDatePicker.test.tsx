import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePicker } from '../../src/platform/IosDatePicker';
import { pressButton } from '../support/actions';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return { __esModule: true, default: (props: object) => <View testID="calendar" {...props} /> };
});

const INITIAL_DATE = new Date(2026, 2, 14);
const TAPPED_DATE = new Date(2026, 3, 1);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<IosDatePicker initialDate={INITIAL_DATE} {...callbacks} />);
  return callbacks;
}

function selectDate(date: Date) {
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date);
}

test('confirms the selected date on Done', async () => {
  const { onConfirm } = renderPicker();
  selectDate(TAPPED_DATE);

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[TAPPED_DATE]]);
});

test('confirms the initial date when no other is selected', async () => {
  const { onConfirm } = renderPicker();

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

test('discards the selected date on Close', async () => {
  const { onConfirm, onCancel } = renderPicker();
  selectDate(TAPPED_DATE);

  await pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { pressControl, pressText } from './support/actions';
import { createTestApp, insertLocomotive } from './support/testApp';

async function openFunctionKeys() {
  const { context, launchApp } = await createTestApp();
  await insertLocomotive(context);
  await launchApp();
  await pressText('BN 2085');
  await pressControl('tab', 'Functions');
}

test('moves to the next field', async () => {
  await openFunctionKeys();

  fireEvent(await screen.findByLabelText('F27 label'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('reads Done and dismisses the keyboard on the last field', async () => {
  await openFunctionKeys();

  const lastField = await screen.findByLabelText('F28 label');

  expect(lastField).toHaveProp('returnKeyType', 'done');
  expect(lastField).toHaveProp('submitBehavior', 'blurAndSubmit');
});

import { screen } from '@testing-library/react-native';
import { fillField } from '../support/actions';
import { confirmErase, createAppWithCollection, openEraseScreen, readStoredData } from './support';

test('enables erasing only once the whole word is typed', async () => {
  const { launchApp } = await createAppWithCollection();
  await launchApp();
  await openEraseScreen();

  await fillField('Type ERASE to confirm', 'ERAS');
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();

  await fillField('Type ERASE to confirm', 'erase');
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeEnabled();
});

test('erases nothing when there is no room for the safety copy', async () => {
  const { context, launchApp } = await createAppWithCollection();
  const expectedData = await readStoredData(context);
  jest.spyOn(context.files, 'getAvailableBytes').mockResolvedValue(0);
  await launchApp();
  await openEraseScreen();

  await confirmErase();

  expect(await screen.findByText('Not erased')).toBeOnTheScreen();
  expect(await readStoredData(context)).toEqual(expectedData);
});

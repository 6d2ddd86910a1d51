import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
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

  expect(await screen.findByText(/Free up 1 MB.*can’t undo this/s)).toBeOnTheScreen();
  expect(await readStoredData(context)).toEqual(expectedData);
});

test('erases without a safety copy only after a further confirmation', async () => {
  const { context, launchApp } = await createAppWithCollection();
  jest.spyOn(context.files, 'getAvailableBytes').mockResolvedValue(0);
  await launchApp();
  await openEraseScreen();
  await confirmErase();

  await pressButton('Erase anyway');

  expect(await screen.findByText('Yardbook is empty')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../support/actions';
import { createTestApp } from '../support/testApp';

test('1. Empty start', async () => {
  const { launchApp } = await createTestApp();

  await launchApp();

  expect(await screen.findByText('Add your first locomotive')).toBeOnTheScreen();
  await pressControl('tab', 'Rolling Stock');
  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
  await openTab('Jobs');
  expect(await screen.findByText('Plan your first job')).toBeOnTheScreen();
  await openTab('Layout');
  expect(await screen.findByText('Add your first town or yard')).toBeOnTheScreen();
  await openTab('Inventory');
  expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
  await openTab('More');
  expect(await screen.findByRole('button', { name: 'Tasks' })).toHaveTextContent(/^\D*$/);
});

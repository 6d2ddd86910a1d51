import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/actions';
import { createTestApp, insertLocation, insertLocomotive, insertTrack } from '../support/testApp';

test('4. Turnout totals', async () => {
  const { context, launchApp } = await createTestApp();
  const yardId = await insertLocation(context, { name: 'Easton Yard' });
  await insertTrack(context, yardId, { turnouts: 2 });
  await insertTrack(context, yardId, { turnouts: 1 });
  await insertTrack(context, await insertLocation(context, { name: 'Summit' }), { turnouts: 3 });
  await launchApp();

  await openTab('Layout');

  expect(await screen.findByText('6 turnouts in all')).toBeOnTheScreen();
  // The cells are Name, Tracks, Turnouts and Structures.
  expect(screen.getByRole('button', { name: /^Easton Yard/ })).toHaveTextContent('Easton Yard230');
  expect(screen.getByRole('button', { name: /^Summit/ })).toHaveTextContent('Summit130');
});

test('5. Assignment block', async () => {
  const { context, launchApp } = await createTestApp();
  await insertLocomotive(context, { roadName: 'MILW', roadNumber: '156', availability: 'InShop' });
  await launchApp();
  await openTab('Jobs');
  await pressButton('Add job');
  await pressButton('Assign locomotives');

  await pressControl('checkbox', /MILW 156/);

  const option = screen.getByRole('checkbox', { name: /MILW 156/ });
  expect(option).toBeDisabled();
  expect(option).not.toBeChecked();
});

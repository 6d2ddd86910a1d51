import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createTestApp, insertLocomotive } from '../support/testApp';

async function launchWithTwoLocomotives() {
  const app = await createTestApp();
  await insertLocomotive(app.context);
  await insertLocomotive(app.context, {
    roadName: 'MILW',
    roadNumber: '156',
    availability: 'InShop',
  });
  await app.launchApp();
  await screen.findByText('BN 2085');
  return app;
}

function listVisibleNames() {
  return screen
    .queryAllByText(/^(BN|MILW) \d+$/)
    .map((element) => element.props.children as string);
}

test('filters by availability', async () => {
  await launchWithTwoLocomotives();

  await pressControl('radio', 'In shop');

  await waitFor(() => expect(listVisibleNames()).toEqual(['MILW 156']));
});

test('clears a search that has no matches', async () => {
  await launchWithTwoLocomotives();
  await fillField(/^Search/, 'zzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('BN 2085')).toBeOnTheScreen();
});

test('remembers the sort order after a restart', async () => {
  const { launchApp } = await launchWithTwoLocomotives();
  await pressButton('Sort');
  await pressControl('radio', 'Road number');

  await launchApp();

  await waitFor(() => expect(listVisibleNames()).toEqual(['MILW 156', 'BN 2085']));
});

test('shows a failed read as an error rather than an empty roster', async () => {
  const { sqlDriver } = await launchWithTwoLocomotives();
  jest.spyOn(sqlDriver, 'queryRows').mockRejectedValue(new Error('disk I/O error'));

  await pressControl('radio', 'Stored');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, pressText } from './support/actions';
import { createTestApp, insertLocomotive } from './support/testApp';

/** Delivers the presses before React renders again, as a busy JavaScript thread receives them. */
function pressWithoutRendering(elements: Parameters<typeof fireEvent.press>[0][]) {
  act(() => elements.forEach((element) => fireEvent.press(element)));
}

test('goes back one screen on a double tap on Back', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await openTab('More');
  await pressText('Categories');
  await screen.findByText('Group your items and tasks');
  await pressButton('Help for this screen');
  await screen.findByText('All help topics');
  const backButton = screen.getByRole('button', { name: 'Back' });

  pressWithoutRendering([backButton, backButton]);

  expect(screen.getByText('Group your items and tasks')).toBeOnTheScreen();
});

test('opens only the first of two rows that are tapped together', async () => {
  const { context, launchApp } = await createTestApp();
  await insertLocomotive(context);
  await insertLocomotive(context, { roadName: 'MILW', roadNumber: '156' });
  await launchApp();
  const rows = [await screen.findByText('BN 2085'), screen.getByText('MILW 156')];

  pressWithoutRendering(rows);

  expect(await screen.findByLabelText('Road name')).toHaveDisplayValue('BN');
});

import { screen } from '@testing-library/react-native';
import { saveLayout } from '@yardbook/core/layout/commands';
import { getLayout, listFixtures, listTracks } from '@yardbook/core/layout/queries';
import { createBlankLayout } from '@yardbook/core/layout/schema';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertJob, insertLocation, insertTrack } from '../support/testApp';

async function createYardApp() {
  const app = await createTestApp();
  const locationId = await insertLocation(app.context, { name: 'Easton Yard' });
  const trackId = await insertTrack(app.context, locationId, { name: 'Lead', turnouts: 2 });

  async function openYard() {
    await app.launchApp();
    await openTab('Layout');
    await pressText('Easton Yard');
  }

  return { ...app, locationId, trackId, openYard };
}

describe('layout editor', () => {
  async function openEditor(widthCm: number | null = null) {
    const { context, launchApp } = await createTestApp();
    await saveLayout(context, { ...createBlankLayout(), widthCm });
    await launchApp();
    await openTab('Layout');
    await pressButton('Edit layout');
    return context;
  }

  test('choosing a scale fills in the gauge', async () => {
    await openEditor();

    await pressControl('radio', 'HOn3');
    await pressButton('Save');

    expect(await screen.findByText('HOn3 · 10.5 mm')).toBeOnTheScreen();
  });

  test('stores feet and inches as centimeters', async () => {
    const { database } = await openEditor();

    await fillField('Width, feet', '12');
    await fillField('Width, inches', '6');
    await pressButton('Save');

    await screen.findByText('12 ft 6 in wide');
    expect(await getLayout(database)).toMatchObject({ widthCm: 381 });
  });

  test('switching units and saving leaves a stored length unchanged', async () => {
    const { database } = await openEditor(100.123);
    expect(await screen.findByLabelText('Width, inches')).toHaveDisplayValue('3.4');

    await pressControl('radio', 'Metric');
    expect(await screen.findByLabelText('Width')).toHaveDisplayValue('100.1');
    await pressButton('Save');

    await screen.findByText('Layout saved');
    expect(await getLayout(database)).toMatchObject({ widthCm: 100.123 });
  });

  test('shows an error for a length that is not a number, and keeps the text', async () => {
    await openEditor();

    await fillField('Width, feet', '12x');
    await pressButton('Save');

    expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Width, feet')).toHaveDisplayValue('12x');
  });
});

test('a new location opens, and its first track updates the total', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await openTab('Layout');
  await pressButton('Add location');
  await fillField('Location name', 'Summit');
  await pressButton('Save');

  await pressButton('Add track');
  await fillField('Track name', 'Siding');
  await fillField('Turnouts', '2');
  await pressButton('Save');
  await screen.findByText('2 turnouts');
  await pressButton('Back');

  expect(await screen.findByText('2 turnouts in all')).toBeOnTheScreen();
});

test('adds a device to a location', async () => {
  const { context, openYard } = await createYardApp();
  await openYard();

  await pressButton('Add device');
  await fillField('Device name', 'Block signal');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Block signal' });
  expect(await listFixtures(context.database)).toMatchObject([{ kind: 'Device' }]);
});

test('deleting a location names its contents, then removes it', async () => {
  const { openYard } = await createYardApp();
  await openYard();

  await pressMenuAction('Delete');
  await screen.findByText(/Everything there goes with it: 1 track\./);
  await pressButton('Delete');

  expect(await screen.findByText('Add your first town or yard')).toBeOnTheScreen();
});

test('a location that a job uses cannot be deleted', async () => {
  const { context, locationId, openYard } = await createYardApp();
  await insertJob(context, { name: 'Yard Switcher', startLocationId: locationId });
  await openYard();
  await screen.findByText('Lead');

  await pressMenuAction('Delete');

  expect(await screen.findByText('Can’t delete Easton Yard')).toBeOnTheScreen();
  expect(screen.getByText(/• Yard Switcher/)).toBeOnTheScreen();
});

test('deleting a track names the jobs that use it', async () => {
  const { context, locationId, trackId, openYard } = await createYardApp();
  await insertJob(context, {
    name: 'Yard Switcher',
    startLocationId: locationId,
    startTrackId: trackId,
  });
  await openYard();
  await pressText('Lead');
  await screen.findByLabelText('Track name');

  await pressMenuAction('Delete');
  await screen.findByText(/• Yard Switcher/);
  await pressButton('Delete');

  await screen.findByText('Lead deleted');
  expect(await listTracks(context.database)).toEqual([]);
});

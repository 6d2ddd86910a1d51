import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, pressText } from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

async function openSettings({ launchApp }: TestApp) {
  await launchApp();
  await openTab('More');
  await pressText('Settings');
  await screen.findByText('Version 1.0.0');
}

test('defaults to the units, paper size and currency of the device locale', async () => {
  const app = await createTestApp();
  app.services.getLocale = () => ({ languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' });

  await openSettings(app);

  for (const name of ['Automatic', 'Grams', 'Metric', 'A4'])
    expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByLabelText('Currency: Euro (EUR)')).toBeOnTheScreen();
});

test('keeps each choice after a restart', async () => {
  const app = await createTestApp();
  await openSettings(app);
  for (const name of ['Dark', 'Grams', 'Metric', 'A4']) await pressControl('radio', name);

  await openSettings(app);

  for (const name of ['Dark', 'Grams', 'Metric', 'A4'])
    expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('relabels prices in the chosen currency without converting them', async () => {
  const app = await createTestApp();
  await insertItem(app.context, { name: 'Depot', unitValue: 54 });
  await openSettings(app);

  await pressButton(/^Currency/);
  await pressControl('radio', 'Euro (EUR)');
  await pressButton('Back');
  await openTab('Inventory');

  expect(await screen.findByRole('button', { name: /Depot/ })).toHaveTextContent(/€54\.00/);
});

test('applies the theme choice to native views', async () => {
  const app = await createTestApp();
  await openSettings(app);

  await pressControl('radio', 'Dark');

  expect(app.services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('reports a setting that could not be stored', async () => {
  const app = await createTestApp();
  await openSettings(app);
  jest.spyOn(app.services.settings, 'writeValue').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('radio', 'A4');

  expect(await screen.findByText('Setting not saved')).toBeOnTheScreen();
});

test('reverts a setting that could not be stored', async () => {
  const app = await createTestApp();
  await openSettings(app);
  jest.spyOn(app.services.settings, 'writeValue').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('radio', 'A4');
  await pressControl('button', 'OK');

  expect(await screen.findByRole('radio', { name: 'Letter' })).toBeChecked();
});

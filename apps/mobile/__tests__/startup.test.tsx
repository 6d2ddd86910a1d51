import { screen } from '@testing-library/react-native';
import { pressButton } from './support/actions';
import { createTestApp, insertLocomotive } from './support/testApp';

test('opens the stored records when a failed start is retried', async () => {
  const { context, services, launchApp } = await createTestApp();
  await insertLocomotive(context);
  services.openSqlDriver.mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp();

  await pressButton('Try again');

  expect(await screen.findByText('BN 2085')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer app', async () => {
  const { sqlDriver, launchApp } = await createTestApp();
  await sqlDriver.runStatement('PRAGMA user_version = 99', []);

  await launchApp();

  expect(screen.getByText('Update Yardbook')).toBeOnTheScreen();
});

test('ignores a stored setting that is no longer valid', async () => {
  const { services, launchApp } = await createTestApp();
  await services.settings.writeValue('rosterSegment', '{not json');

  await launchApp();

  expect(await screen.findByText('Add your first locomotive')).toBeOnTheScreen();
});

test('shows the cause of a failed start in its help', async () => {
  const { services, launchApp } = await createTestApp();
  services.openSqlDriver.mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp();

  await pressButton('Help for this screen');

  expect(await screen.findByText(/unable to open database file/)).toBeOnTheScreen();
});

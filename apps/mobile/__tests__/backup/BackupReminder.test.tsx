import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fillField, openTab, pressButton, pressText } from '../support/actions';
import { createTestApp } from '../support/testApp';
import {
  backUpOnDevice,
  createAppWithCollection,
  openBackupScreen,
  pressBackupAction,
} from './support';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

async function createBackedUpApp() {
  const app = await createAppWithCollection();
  await app.launchApp();
  await openBackupScreen();
  await backUpOnDevice();
  return app;
}

async function openMoreAfterDays({ context, services, launchApp }: TestApp, dayCount: number) {
  const laterDate = new Date(context.getNow());
  laterDate.setDate(laterDate.getDate() + dayCount);
  services.getNow = () => laterDate;
  await launchApp();
  await openTab('More');
  await screen.findByText('1 open');
}

test('reminds of a collection that has no backup', async () => {
  await openMoreAfterDays(await createAppWithCollection(), 0);

  expect(await screen.findByText('You haven’t backed up yet.')).toBeOnTheScreen();
});

test('reminds once a record has changed and the backup is 30 days old', async () => {
  const app = await createBackedUpApp();
  await app.launchApp();
  await pressText('BN 2085');
  await fillField('Model', 'GP40');
  await pressButton('Save');
  await screen.findByText(/GP40/);

  await openMoreAfterDays(app, 30);

  expect(await screen.findByText('Last backup was 30 days ago.')).toBeOnTheScreen();
});

test('shows only the age of an old backup when no record has changed', async () => {
  const app = await createBackedUpApp();
  await pressBackupAction('Share');

  await openMoreAfterDays(app, 45);

  expect(screen.getByText('Backed up 45 days ago')).toBeOnTheScreen();
  expect(screen.queryByText(/^Last backup was/)).toBeNull();
});

test('updates the age of the backup when the app returns on a later day', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { context, services, launchApp } = await createBackedUpApp();
  const now = new Date(context.getNow());
  services.getNow = () => now;
  await launchApp();
  await openTab('More');
  await screen.findByText('Backed up today');

  now.setDate(now.getDate() + 1);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Backed up yesterday')).toBeOnTheScreen();
});

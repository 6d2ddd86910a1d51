import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/actions';
import { createTestApp, insertCar, insertItem } from '../support/testApp';

async function openExport({ launchApp }: Awaited<ReturnType<typeof createTestApp>>) {
  await launchApp();
  await openTab('More');
  await pressButton(/^Export/);
}

test('says that there is nothing to export', async () => {
  await openExport(await createTestApp());

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('shares the chosen list as CSV', async () => {
  const app = await createTestApp();
  const { shareFile } = app.services.sharing;
  await insertItem(app.context);
  await insertCar(app.context, { reportingMark: 'RDG', number: '418' });
  await openExport(app);

  await pressControl('radio', /^Rolling stock/);
  await pressButton('Share CSV');

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.any(String), 'text/csv'));
  const [path] = shareFile.mock.calls[0] as [string];
  expect(Buffer.from(await app.context.files.readBytes(path)).toString()).toContain('\r\nRDG,418,');
});

test('offers a folder when sharing is unavailable', async () => {
  const app = await createTestApp();
  app.services.sharing.isAvailable.mockResolvedValue(false);
  app.services.documentPicker.saveToDirectory.mockResolvedValue('saved');
  await insertItem(app.context);
  await openExport(app);

  await pressButton('Share CSV');
  await pressButton('Choose a folder');

  expect(await screen.findByText('Export saved')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { insertCategory } from '../../../../packages/core/__tests__/support/workbenchRecords';
import { openTab, pressButton, pressControl, pressText } from '../support/actions';
import {
  createPhotoDraft,
  createTestApp,
  insertCar,
  insertItem,
  insertJob,
  insertLocomotive,
} from '../support/testApp';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

async function openOptions({ launchApp }: TestApp, title: string) {
  await launchApp();
  await openTab('More');
  await pressText('Reports');
  await pressButton(new RegExp(title));
}

/** Returns the arguments from which the PDF was created. */
async function openPreview({ services }: TestApp) {
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Print' });
  const [html, pageSize, path = ''] = services.printer.createPdf.mock.lastCall ?? [];
  return { html, pageSize, path };
}

async function createRosterApp() {
  const app = await createTestApp();
  await insertLocomotive(app.context);
  await openOptions(app, 'Locomotive roster');
  return app;
}

test('previews and prints the PDF that it created', async () => {
  const app = await createRosterApp();
  const { path } = await openPreview(app);

  await pressButton('Print');

  await waitFor(() => expect(app.services.printer.printPdf).toHaveBeenCalledWith(path));
  await waitFor(() =>
    expect(app.services.PdfView.mock.lastCall?.[0].uri).toBe(app.context.files.resolveUri(path)),
  );
});

test('applies the chosen filter', async () => {
  const app = await createTestApp();
  await insertItem(app.context, { categoryId: await insertCategory(app.context, 'Track') });
  await insertItem(app.context, { name: 'Static grass' });
  await openOptions(app, 'Values by category');
  await pressButton('Category: All categories');
  await pressControl('radio', 'No category');

  const { html } = await openPreview(app);

  expect(html).toContain('Static grass');
  expect(html).not.toContain('Rail joiners');
});

test('prints weights in the chosen unit', async () => {
  const app = await createTestApp();
  await insertCar(app.context, { emptyWeight: 4 });
  await openOptions(app, 'Weights, capacity');
  await pressControl('radio', 'Grams');

  expect((await openPreview(app)).html).toContain('113 g');
});

test('remembers the paper size after a restart', async () => {
  const app = await createRosterApp();
  await pressControl('radio', 'A4');
  await openOptions(app, 'Locomotive roster');

  expect((await openPreview(app)).pageSize).toEqual({ width: 595, height: 842 });
});

test('says that nothing matches, and offers no printing', async () => {
  const app = await createRosterApp();
  await pressControl('radio', 'Retired');

  await pressButton('Preview');

  expect(await screen.findByText('Nothing matches these filters.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  expect(app.services.printer.createPdf).not.toHaveBeenCalled();
});

test('says how many photos were left out', async () => {
  const app = await createTestApp();
  const photo = await createPhotoDraft(app.context);
  await insertLocomotive(app.context, { photos: [photo] });
  await app.context.files.deleteFile(photo.thumbnailUri);
  await openOptions(app, 'Locomotive roster');
  await pressControl('switch', /Photos/);

  await openPreview(app);

  expect(screen.getByText(/^1 photo left out/)).toBeOnTheScreen();
});

test('recovers from a failed PDF through Try again', async () => {
  const app = await createRosterApp();
  app.services.printer.createPdf.mockRejectedValueOnce(new Error('WebView terminated'));
  await pressButton('Preview');
  await screen.findByText(/couldn’t make the PDF/);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Print' })).toBeOnTheScreen();
});

test('refuses a report that is too long, before it reaches the printer', async () => {
  const app = await createRosterApp();
  app.services.readAssetBase64.mockResolvedValue('A'.repeat(7_500_000));

  await pressButton('Preview');

  expect(await screen.findByText('Too long for one PDF')).toBeOnTheScreen();
  expect(app.services.printer.createPdf).not.toHaveBeenCalled();
});

test('keeps the file and says so when sharing is unavailable', async () => {
  const app = await createRosterApp();
  app.services.sharing.isAvailable.mockResolvedValue(false);
  const { path } = await openPreview(app);

  await pressButton('Share PDF');

  expect(await screen.findByText('Sharing isn’t available')).toBeOnTheScreen();
  expect(await app.context.files.getFileSize(path)).not.toBeNull();
});

test('reports a printing failure', async () => {
  const app = await createRosterApp();
  app.services.printer.printPdf.mockRejectedValue(new Error('No print service'));
  await openPreview(app);

  await pressButton('Print');

  expect(await screen.findByText('Not printed')).toBeOnTheScreen();
});

test('saves the PDF to a directory', async () => {
  const app = await createRosterApp();
  app.services.documentPicker.saveToDirectory.mockResolvedValue('saved');
  const { path } = await openPreview(app);

  await pressButton('Save to a folder');

  expect(await screen.findByText('PDF saved to the folder')).toBeOnTheScreen();
  expect(app.services.documentPicker.saveToDirectory).toHaveBeenCalledWith(path);
});

test('goes straight from a job to the preview of its sheet', async () => {
  const { context, services, launchApp } = await createTestApp();
  await insertJob(context, { stepTexts: ['Pull the feed mill'] });
  await launchApp();
  await openTab('Jobs');
  await pressText('Mill Creek Turn');

  await pressButton('Print job sheet');

  await screen.findByRole('button', { name: 'Share PDF' });
  expect(services.printer.createPdf.mock.lastCall?.[0]).toContain('Pull the feed mill');
});

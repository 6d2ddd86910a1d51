import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressText } from '../support/actions';
import { createTestApp, insertLocomotive } from '../support/testApp';

afterEach(() => onlineManager.setOnline(true));

test('12. Print or share report', async () => {
  onlineManager.setOnline(false);
  const { context, services, launchApp } = await createTestApp();
  await insertLocomotive(context);
  await launchApp();

  await openTab('More');
  await pressText('Reports');
  await pressText('Locomotive roster');
  await pressButton('Preview');
  await pressButton('Share PDF');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
  const [path, mimeType] = services.sharing.shareFile.mock.lastCall as [string, string];
  expect(path).toMatch(/\/Locomotive roster - 2026-06-15\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect(Buffer.from(await context.files.readBytes(path)).toString()).toContain('BN 2085');
});

import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { playHaptic } from '../../src/platform/haptics';
import { keepScreenAwake } from '../../src/platform/keepAwake';
import { links } from '../../src/platform/links';
import { settingsStore } from '../../src/platform/settingsStore';
import { sharing } from '../../src/platform/sharing';
import { createNativeError } from './nativeFixtures';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('@react-native-async-storage/async-storage', (): unknown =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('shares a stored file by its file URI and MIME type', async () => {
  await sharing.shareFile('temporary/Car Roster.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/temporary/Car%20Roster.pdf', {
    mimeType: 'application/pdf',
  });
});

test('reads back every written setting', async () => {
  await settingsStore.writeValue('theme', 'dark');
  await settingsStore.writeValue('currency', 'EUR');

  expect(await settingsStore.readAllValues()).toEqual({ theme: 'dark', currency: 'EUR' });
});

test('rejects a link that no browser opens', async () => {
  const error = createNativeError('EUNSPECIFIED');
  jest.mocked(openURL).mockRejectedValue(error);

  await expect(links.openUrl('https://example.com')).rejects.toBe(error);
});

test('does not throw when haptics are unavailable', () => {
  jest.mocked(selectionAsync).mockRejectedValue(createNativeError('ERR_UNAVAILABLE'));

  expect(() => playHaptic('selection')).not.toThrow();
});

test('releases only the keep-awake tag of the caller', () => {
  jest.mocked(randomUUID).mockReturnValueOnce('first').mockReturnValueOnce('second');
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
  const releaseFirst = keepScreenAwake();
  keepScreenAwake();

  releaseFirst();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['first']]);
});

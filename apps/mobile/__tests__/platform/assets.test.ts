import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { readAssetBase64 } from '../../src/platform/assets';
import { clearFileSystem, createFile } from './nativeFixtures';

function mockLocalUri(localUri: string | null) {
  const asset = new Asset({ name: 'Inter', type: 'ttf', uri: 'inter' });
  asset.localUri = localUri;
  jest.spyOn(asset, 'downloadAsync').mockResolvedValue(asset);
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
}

beforeEach(clearFileSystem);

test('reads the local copy of an asset as base64', async () => {
  mockLocalUri(createFile(Paths.cache, 'Inter.ttf', [1, 2, 3]).uri);

  expect(await readAssetBase64(1)).toBe('AQID');
});

test('rejects when the asset has no local copy', async () => {
  mockLocalUri(null);

  await expect(readAssetBase64(1)).rejects.toThrow('Asset Inter has no localUri');
});

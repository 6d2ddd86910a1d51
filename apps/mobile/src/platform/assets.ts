import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBase64(assetModule: number): Promise<string> {
  // In a release build nothing is fetched: Android copies the resource out of the app's package,
  // and iOS returns its path in the bundle.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).base64();
}

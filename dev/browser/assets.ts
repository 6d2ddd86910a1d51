import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

export async function readAssetBase64(assetModule: number): Promise<string> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri}: ${response.status}`);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}

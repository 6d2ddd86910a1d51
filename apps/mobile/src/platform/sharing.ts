import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Sharing } from '../services/types';
import { resolveFile } from './fileStore';

export const sharing: Sharing = {
  isAvailable: isAvailableAsync,
  // Only Android reads `mimeType`; iOS uses the file extension.
  shareFile: (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),
};

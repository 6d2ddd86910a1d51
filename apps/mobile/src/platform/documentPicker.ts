import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../services/types';
import { saveToDirectory } from './saveToDirectory';

// Providers label CSV inconsistently and .mrrbak has no MIME type, so core inspects the bytes.
const MIME_TYPES = { pdf: 'application/pdf', any: '*/*' };

export const documentPicker: DocumentPicker = {
  async pickDocument(fileType) {
    // Android copies to the cache on the UI thread; `copyExternalFile` copies in the background.
    const { assets } = await getDocumentAsync({
      type: MIME_TYPES[fileType],
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
  saveToDirectory,
};

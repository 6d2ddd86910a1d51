import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../services/types';
import { moveIntoStorage, resolveFile } from './fileStore';
import { hasErrorCode } from './nativeErrors';

export const printer: Printer = {
  async createPdf(html, { width, height }, targetPath) {
    // Without `textZoom`, Android applies the system font scale and breaks the pagination.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    await moveIntoStorage(uri, targetPath);
  },

  async printPdf(path) {
    try {
      await printAsync({ uri: resolveFile(path).uri });
    } catch (error) {
      // iOS reports a cancelled print dialog as an error.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};

import type { Printer } from '@yardbook/mobile/src/services/types';
import { downloadFile } from './fileDialogs';
import { writeFile } from './fileStore';

export const browserPrinter: Printer = {
  /** A page cannot make a PDF of HTML, so the preview server renders it in its own Chromium. */
  async createPdf(html, pageSize, targetPath) {
    const response = await fetch('/pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html, pageSize }),
    });
    if (!response.ok) throw new Error(`POST /pdf: ${response.status} ${await response.text()}`);
    await writeFile(targetPath, await response.blob());
  },
  printPdf: downloadFile,
};

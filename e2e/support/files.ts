import type { Page } from '@playwright/test';
import { clickButton } from './actions';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Clicks a button that opens a picker, and picks `files`. */
export async function chooseFiles(page: Page, buttonName: string, files: ChosenFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Deletes a directory of app storage without the app's knowledge. */
export function deleteStoredDirectory(page: Page, name: 'photos' | 'pdfs') {
  return page.evaluate(async (directoryName) => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle('documents');
    await documents.removeEntry(directoryName, { recursive: true });
  }, name);
}

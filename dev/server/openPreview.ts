import type { Page } from '@playwright/test';
import { DEFAULT_SEED, type DataSize } from '../data/generator/sizes';

export type DataSetName = 'empty' | 'sample' | DataSize;

const LOAD_TIMEOUT_MILLISECONDS = 300_000;

/** Opens the preview with a data set, and waits until the app shows its tabs. */
export async function openPreview(page: Page, data: DataSetName = 'empty', seed = DEFAULT_SEED) {
  await page.goto(data === 'empty' ? '/' : `/?data=${data}&seed=${seed}`);
  await page.getByRole('tablist').first().waitFor({ timeout: LOAD_TIMEOUT_MILLISECONDS });
}

import type { Page } from '@playwright/test';
import { clickButton, locateText, openTab } from './actions';

export async function openJob(page: Page, name: string) {
  await openTab(page, 'Jobs');
  await locateText(page, name, { exact: true }).click();
}

export async function openJobOrder(page: Page) {
  await openTab(page, 'Jobs');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Reorder jobs');
}

/** Opens a location or track picker, chooses an option, and waits until the picker has closed. */
export async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await page.getByRole('button', { name: fieldName }).click();
  const option = page.getByRole('radio', { name: optionName });
  await option.click();
  await option.waitFor({ state: 'detached' });
}

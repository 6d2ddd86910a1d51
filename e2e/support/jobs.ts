import type { Page } from '@playwright/test';
import { clickButton, openTab } from './actions';

export async function openJob(page: Page, name: string) {
  await openTab(page, 'Jobs');
  await page.getByText(name, { exact: true }).click();
}

export async function openJobOrder(page: Page) {
  await openTab(page, 'Jobs');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Reorder jobs');
}

import type { Page } from '@playwright/test';

/** Use it in place of `page.getByText`, which also matches covered and preloaded screens. */
export function locateText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Searches first, because the roster mounts only its visible rows. */
export async function openLocomotive(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
}

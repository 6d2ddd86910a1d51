import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from './support/actions';
import { chooseOption } from './support/jobs';
import { expect, openPreview, test } from './support/test';

async function addRecord(page: Page, buttonName: string, fieldValues: Record<string, string>) {
  await clickButton(page, buttonName);
  for (const [name, text] of Object.entries(fieldValues)) await fillField(page, name, text);
  await clickButton(page, 'Save');
  await locateText(page, `${Object.values(fieldValues)[0] ?? ''} saved`).waitFor();
}

async function addLocation(page: Page, name: string) {
  await addRecord(page, 'New location', { 'Location name': name });
  await page.getByRole('heading', { name }).waitFor();
  await clickButton(page, 'Back');
}

test('finds an entered railroad again after a reload', async ({ page }) => {
  await openPreview(page);
  await addRecord(page, 'Add locomotive', { 'Road number': '0042', Model: 'GP9' });
  await openTab(page, 'Rolling Stock');
  await addRecord(page, 'Add car', { Number: '15502', 'Reporting mark': 'WM' });
  await openTab(page, 'Layout');
  await addLocation(page, 'Elkins');
  await addLocation(page, 'Thomas');
  await openTab(page, 'Jobs');
  await clickButton(page, 'Add job');
  await fillField(page, 'Job name', 'Coal Turn');
  await chooseOption(page, 'Start location', 'Elkins');
  await chooseOption(page, 'End location', 'Thomas');
  await clickButton(page, 'Save');
  await openTab(page, 'Inventory');
  await addRecord(page, 'Add item', { Name: 'Rail joiners' });

  await page.reload();

  await expect(page.getByRole('button', { name: /WM 15502/ })).toBeVisible();
  await openTab(page, 'Locomotives');
  await expect(page.getByRole('button', { name: /0042.*GP9/ })).toBeVisible();
  await openTab(page, 'Layout');
  await expect(page.getByRole('button', { name: /^(Elkins|Thomas)/ })).toHaveCount(2);
  await openTab(page, 'Jobs');
  await expect(page.getByRole('button', { name: /Coal Turn.*Elkins.*Thomas/ })).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(page.getByRole('button', { name: /Rail joiners/ })).toBeVisible();
});

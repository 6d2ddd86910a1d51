import type { Page } from '@playwright/test';
import { locateText } from './support/actions';
import {
  dragColumnEdge,
  getHeadingBox,
  locateHeading,
  openCarTable,
  scrollCarTable,
} from './support/carTable';
import { expect, openPreview, test } from './support/test';

function locateRows(page: Page) {
  return page.getByRole('button', { name: /, Type / });
}

async function getHeadingWidth(page: Page, title: string) {
  return (await getHeadingBox(page, title)).width;
}

test('keeps the headings fixed while the rows scroll', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);
  const expectedBox = await getHeadingBox(page, 'Type');

  await scrollCarTable(page, 0, 2000);

  await expect(locateText(page, 'UP 5480')).toBeInViewport();
  await expect(locateText(page, 'ATSF 49212')).not.toBeInViewport();
  expect(await getHeadingBox(page, 'Type')).toEqual(expectedBox);
});

test('keeps the first column pinned while the others scroll', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);
  const pinnedCell = locateText(page, 'ATSF 49212');
  const expectedBox = await pinnedCell.boundingBox();

  await scrollCarTable(page, 2000, 0);

  await expect(locateHeading(page, 'Storage')).toBeInViewport({ ratio: 0.9 });
  await expect(locateText(page, 'Train room').first()).toBeInViewport();
  await expect.poll(() => pinnedCell.boundingBox()).toEqual(expectedBox);
  expect((await getHeadingBox(page, 'Car')).x).toBe(0);
});

test('keeps a dragged column width after a reload', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);

  await dragColumnEdge(page, 'Type', 80);
  const expectedWidth = await getHeadingWidth(page, 'Type');
  // SQL runs in order, so the width is stored once a later query has returned.
  await page.getByRole('searchbox').fill('caboose');
  await expect(locateRows(page)).toHaveCount(2);
  await page.reload();

  expect(expectedWidth).toBeGreaterThan(190);
  expect(await getHeadingWidth(page, 'Type')).toBe(expectedWidth);
});

test('does not sort when a column edge is dragged', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);

  await dragColumnEdge(page, 'Type', -200);

  await expect.poll(() => getHeadingWidth(page, 'Type')).toBe(64);
  await expect(locateHeading(page, 'Type')).toHaveAccessibleName('Sort by Type');
});

test('sorts when the resize handle is tapped', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);
  const { x, y, width, height } = await getHeadingBox(page, 'Empty');

  await page.mouse.click(x + width - 20, y + height / 2);

  await expect(locateHeading(page, 'Empty')).toHaveAccessibleName('Empty, sorted ascending');
});

test('scrolls to the NMRA column for the underweight filter', async ({ page }) => {
  await openPreview(page, 'sample');
  await openCarTable(page);

  await page.getByRole('checkbox', { name: 'Underweight' }).click();

  await expect(locateHeading(page, 'NMRA')).toBeInViewport({ ratio: 0.9 });
});

test('mounts a bounded number of rows while later pages load', async ({ page }) => {
  await openPreview(page, 'usual');
  await openCarTable(page);

  await expect(async () => {
    await scrollCarTable(page, 0, 3000);
    // Marks from C on follow more than three pages of cars.
    await expect(
      locateRows(page)
        .getByText(/^[C-Z][A-Z&]+ \d+$/)
        .first(),
    ).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await locateRows(page).count()).toBeLessThan(50);
});

import type { Page } from '@playwright/test';
import { openTab } from './actions';

export async function openCarTable(page: Page) {
  await openTab(page, 'Rolling Stock');
  await locateHeading(page, 'Car').waitFor();
}

export function locateHeading(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^(Sort by ${title}$|${title}, sorted)`) });
}

export async function getHeadingBox(page: Page, title: string) {
  const box = await locateHeading(page, title).boundingBox();
  if (!box) throw new Error(`The heading ${title} has no layout box`);
  return box;
}

/** Drags the right edge of a heading by `distance` points. */
export async function dragColumnEdge(page: Page, title: string, distance: number) {
  const { x, y, width, height } = await getHeadingBox(page, title);
  const start = { x: x + width - 4, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 20 });
  await page.mouse.up();
}

export async function scrollCarTable(page: Page, deltaX: number, deltaY: number) {
  const { x, y, width, height } = await getHeadingBox(page, 'Car');
  await page.mouse.move(x + width + 20, y + height + 20);
  await page.mouse.wheel(deltaX, deltaY);
}

import type { Page } from '@playwright/test';
import { createQuadrantImage } from '../../dev/data/quadrantImage';
import { clickButton, openLocomotive, openTab } from './actions';
import { chooseFiles } from './files';

export async function openPhotosTab(page: Page, locomotiveName: string) {
  await openLocomotive(page, locomotiveName);
  await openTab(page, 'Photos');
}

export async function chooseQuadrantPhotos(page: Page, photoCount: number) {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createQuadrantImage(1200, 900),
  };
  await chooseFiles(
    page,
    'Choose photos',
    Array.from({ length: photoCount }, () => file),
  );
}

export async function openCoverEditor(page: Page) {
  await page.getByRole('button', { name: /, cover$/ }).click();
  await clickButton(page, 'Edit');
  await page.getByRole('heading', { name: 'Edit photo' }).waitFor();
}

/** Drags the slider from its center to `fraction` of its width. */
export async function dragStraightenSlider(page: Page, fraction: number) {
  const slider = page.getByRole('slider', { name: 'Straighten' });
  const { width, height } = await slider.evaluate(
    (element) => element.getBoundingClientRect().toJSON() as DOMRect,
  );
  await slider.hover();
  await page.mouse.down();
  await slider.hover({ position: { x: (width - 1) * fraction, y: height / 2 } });
  await page.mouse.up();
}

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { readCornerColors } from '../dev/data/quadrantImage';
import { waitForRendering } from './screenshots/scenes';
import { clickButton, fillField, locateText, openLocomotive, openTab } from './support/actions';
import {
  chooseQuadrantPhotos,
  dragStraightenSlider,
  openCoverEditor,
  openPhotosTab,
} from './support/photos';
import { expect, openPreview, test } from './support/test';

const COMPARISON_SIZE = 200;
const VIEWER_CENTER_Y = 400;

async function editQuadrantPhoto(page: Page) {
  await openPreview(page, 'sample');
  await openPhotosTab(page, 'SP 4449');
  await chooseQuadrantPhotos(page, 1);
  await openCoverEditor(page);
}

async function readImageFile(image: Locator): Promise<Buffer> {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

async function saveEdit(page: Page): Promise<Buffer> {
  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Photo 1 of 1' }).waitFor();
  return readImageFile(page.getByAltText('Photo 1'));
}

/** The mean difference of a color channel, from 0 to 255, at a common size. */
async function calculateImageDifference(first: Buffer, second: Buffer): Promise<number> {
  const readPixels = (image: Buffer) =>
    sharp(image)
      .resize(COMPARISON_SIZE, COMPARISON_SIZE, { fit: 'fill' })
      .removeAlpha()
      .raw()
      .toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([readPixels(first), readPixels(second)]);
  const sum = firstPixels.reduce(
    (total, value, index) => total + Math.abs(value - secondPixels.readUInt8(index)),
    0,
  );
  return sum / firstPixels.length;
}

async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator.toString()} is not visible`);
  return bounds;
}

async function openViewer(page: Page) {
  await openPreview(page, 'sample');
  await openPhotosTab(page, 'BN 2085');
  await clickButton(page, 'Photo 1 of 2, cover');
  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('complete', true);
}

/** Puts fingers down at height `y`, awaits `onTouched`, then moves them horizontally and lifts them. */
async function dragFingers(
  page: Page,
  y: number,
  paths: { fromX: number; toX: number }[],
  onTouched?: () => Promise<void>,
) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(({ fromX, toX }, id) => ({
        id,
        x: fromX + (toX - fromX) * fraction,
        y,
      })),
    });
  await sendTouches('touchStart', 0);
  await onTouched?.();
  for (let step = 1; step <= stepCount; step++) await sendTouches('touchMove', step / stepCount);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('rotate right turns the roster thumbnail clockwise once', async ({ page }) => {
  await editQuadrantPhoto(page);
  await clickButton(page, 'Rotate right');
  await saveEdit(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Save');
  await locateText(page, 'SP 4449 saved').waitFor();
  await page.reload();
  await page.getByRole('searchbox').fill('SP 4449');

  // A screenshot also catches a rotation applied a second time for display.
  const thumbnail = page.getByRole('button', { name: /SP 4449/ }).locator('img');
  await thumbnail.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getBounds(thumbnail);
  const roundedCornerInset = 8;
  const clip = {
    x: x + roundedCornerInset,
    y: y + roundedCornerInset,
    width: width - 2 * roundedCornerInset,
    height: height - 2 * roundedCornerInset,
  };
  await expect
    .poll(async () => readCornerColors(await page.screenshot({ clip })))
    .toEqual(['yellow', 'red', 'green', 'blue']);
});

for (const [angle, fraction] of [
  ['−10°', 0],
  ['+10°', 1],
] as const) {
  test(`straightening by ${angle} leaves no empty corner`, async ({ page }) => {
    await editQuadrantPhoto(page);
    await dragStraightenSlider(page, fraction);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', angle);

    const savedImage = await saveEdit(page);

    expect(await readCornerColors(savedImage)).toEqual(['red', 'green', 'blue', 'yellow']);
  });
}

test('the saved photo matches the preview', async ({ page }) => {
  await openPreview(page, 'sample');
  await openPhotosTab(page, 'BN 2085');
  await openCoverEditor(page);
  await clickButton(page, 'Rotate left');
  const preview = page.getByRole('img', { name: 'Preview' });
  await expect(preview).toHaveCSS('opacity', '1');
  await dragStraightenSlider(page, 0.805);
  const previewOneDegreeShort = await preview.screenshot();
  await dragStraightenSlider(page, 0.85);
  const finalPreview = await preview.screenshot();

  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Photo 1 of 2' }).waitFor();
  const savedImage = await readImageFile(page.getByAltText('Photo 1'));

  // Allows for the grid and the screenshot's subpixel offset, but not for an error of one degree.
  const tolerance = 5;
  expect(await calculateImageDifference(finalPreview, savedImage)).toBeLessThan(tolerance);
  expect(await calculateImageDifference(previewOneDegreeShort, savedImage)).toBeGreaterThan(
    tolerance,
  );
});

test('a swipe shows the next photo', async ({ page }) => {
  await openViewer(page);

  await dragFingers(page, VIEWER_CENTER_Y, [{ fromX: 360, toX: 30 }]);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openViewer(page);

  await dragFingers(page, VIEWER_CENTER_Y, [
    { fromX: 165, toX: 45 },
    { fromX: 225, toX: 345 },
  ]);

  await expect
    .poll(async () => (await getBounds(page.getByAltText('Photo 1'))).width)
    .toBeGreaterThan(600);
});

test('holding and dragging a photo to the front makes it the cover', async ({ page }) => {
  await openPreview(page, 'sample');
  await openPhotosTab(page, 'BN 2085');
  const cover = page.getByRole('button', { name: 'Photo 1 of 2, cover' });
  const secondTile = page.getByRole('button', { name: 'Photo 2 of 2' });
  const expectedSource = await secondTile.locator('img').getAttribute('src');
  await waitForRendering(page);
  const { x, y, width, height } = await getBounds(secondTile);
  // The tile grows once the long press has picked it up.
  const waitForPickup = () =>
    expect.poll(async () => (await getBounds(secondTile)).width).toBeGreaterThan(width + 5);

  await dragFingers(page, y + height / 2, [{ fromX: x + width / 2, toX: 50 }], waitForPickup);

  await expect(cover.locator('img').last()).toHaveAttribute('src', expectedSource ?? '');
});

test('a draft survives a restart while the camera is open', async ({ page }) => {
  await openPreview(page, 'sample');
  await openLocomotive(page, 'SP 4449');
  await fillField(page, 'Model', 'GS-5');
  await openTab(page, 'Photos');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Take photo');
  await fileChooser;

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue('GS-5');
});

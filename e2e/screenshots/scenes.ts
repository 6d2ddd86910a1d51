import type { Locator, Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { openPreview, type DataSetName } from '../../dev/server/openPreview';
import { locateText } from '../support/actions';

const SCENES_FILE_SUFFIX = '.scenes.ts';
const SETTLE_MILLISECONDS = 400;

export interface Scene {
  /** In kebab case, unique within its area. */
  name: string;
  data: DataSetName;
  /** Starts on the Roster tab. Ends by waiting for an element that only this state shows. */
  reachState: (page: Page) => Promise<void>;
  /** Text that is scrolled to the center in each variant, since its offset differs among them. */
  centeredText?: string | RegExp;
}

/** Returns the `scenes` export of each `<area>.scenes.ts` in this directory. */
export function listSceneAreas(): { area: string; scenes: Scene[] }[] {
  const requireModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(SCENES_FILE_SUFFIX))
    .map((fileName) => ({
      area: fileName.slice(0, -SCENES_FILE_SUFFIX.length),
      scenes: (requireModule(`./${fileName}`) as { scenes: Scene[] }).scenes,
    }));
}

/** Waits for transitions, which script drives and which emit no event, and then for images. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

export function findVisibleText(page: Page, text: string | RegExp): Locator {
  return locateText(page, text).last();
}

export async function centerSceneText(page: Page, { centeredText }: Scene): Promise<void> {
  if (centeredText === undefined) return;
  await findVisibleText(page, centeredText).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await waitForRendering(page);
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  await openPreview(page, scene.data);
  await scene.reachState(page);
  // Otherwise the last element that was clicked stays in its hover state.
  await page.mouse.move(0, 0);
}

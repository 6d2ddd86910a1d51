import { test } from '../support/test';
import { centerSceneText, listSceneAreas, openScene, waitForRendering } from './scenes';
import { applyVariant, getScreenshotPath, listSelectedVariants } from './variants';

for (const { area, scenes } of listSceneAreas()) {
  for (const scene of scenes) {
    test(`${area}/${scene.name}`, async ({ page }) => {
      await openScene(page, scene);
      for (const variant of listSelectedVariants()) {
        await applyVariant(page, variant);
        await waitForRendering(page);
        await centerSceneText(page, scene);
        await page.screenshot({ path: getScreenshotPath(area, scene.name, variant) });
      }
    });
  }
}

import { listSceneAreas, openScene, waitForRendering } from './screenshots/scenes';
import { expectAccessible } from './support/accessibility';
import { test } from './support/test';

for (const { area, scenes } of listSceneAreas()) {
  for (const scene of scenes) {
    test(`${area}/${scene.name} meets WCAG AA in light and dark`, async ({ page }) => {
      await openScene(page, scene);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForRendering(page);
        await expectAccessible(page);
      }
    });
  }
}

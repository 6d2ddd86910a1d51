import type { Scene } from './scenes';

/** Returns a scene that runs `runSteps` and then waits for `expectedText`. */
export function createScene(
  name: string,
  data: Scene['data'],
  expectedText: string | RegExp,
  runSteps?: Scene['reachState'],
): Scene {
  return {
    name,
    data,
    async reachState(page) {
      await runSteps?.(page);
      await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    },
  };
}

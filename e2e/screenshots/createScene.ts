import { findVisibleText, type Scene } from './scenes';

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
      await findVisibleText(page, expectedText).waitFor();
    },
  };
}

/** As `createScene`, for an `expectedText` that is below the fold in some variant. */
export function createScrolledScene(...parameters: Parameters<typeof createScene>): Scene {
  const [, , expectedText] = parameters;
  return { ...createScene(...parameters), centeredText: expectedText };
}

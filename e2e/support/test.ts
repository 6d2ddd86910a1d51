import { test as baseTest, expect } from '@playwright/test';

export { openPreview } from '../../dev/server/openPreview';
export { expect };

function isRemoteUrl(url: URL): boolean {
  return /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== 'localhost';
}

/** Fails on a console error, an uncaught exception or a request to a host other than localhost. */
export const test = baseTest.extend({
  context: async ({ context }, use) => {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) => {
      violations.push(`Uncaught exception: ${webError.error().stack ?? webError.error().message}`);
    });
    await context.route(isRemoteUrl, (route) => {
      violations.push(`Remote request: ${route.request().url()}`);
      return route.abort();
    });
    await use(context);
    expect(violations).toEqual([]);
  },
});

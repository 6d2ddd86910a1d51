import type { Page } from '@playwright/test';
import type { FaultMode, FaultName } from '../../dev/browser/faults';

/** Makes a service fail or stall until `clearFault`, also across reloads. */
export async function injectFault(page: Page, name: FaultName, mode: FaultMode = 'fail') {
  await page.evaluate((fault) => sessionStorage.setItem(fault.name, fault.mode), { name, mode });
}

/** Operations that were stalled continue. */
export async function clearFault(page: Page, name: FaultName) {
  await page.evaluate((key) => sessionStorage.removeItem(key), name);
}

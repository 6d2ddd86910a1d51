import { chromium } from '@playwright/test';
import type { PageSize } from '@yardbook/mobile/src/services/types';
import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;

/** Renders `html` offline, without scripts and without page margins. */
export async function renderPdf(html: string, { width, height }: PageSize): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

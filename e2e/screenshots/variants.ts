import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { environment } from '../../dev/server/environment';
import { waitForRendering } from './scenes';

export const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
}

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

/** Scaled text comes last because `applyVariant` does not undo it. */
const VARIANTS: Variant[] = [
  { name: 'light-390', colorScheme: 'light', viewport: PHONE, textScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', viewport: PHONE, textScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE, textScale: 1 },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE, textScale: 1 },
  { name: 'light-820', colorScheme: 'light', viewport: TABLET, textScale: 1 },
  { name: 'dark-820', colorScheme: 'dark', viewport: TABLET, textScale: 1 },
  { name: 'text-200', colorScheme: 'light', viewport: PHONE, textScale: 2 },
];

/** Returns the variants whose name matches the regular expression in VARIANTS, or all of them. */
export function listSelectedVariants(): Variant[] {
  const pattern = new RegExp(environment.VARIANTS);
  const variants = VARIANTS.filter(({ name }) => pattern.test(name));
  if (variants.length === 0) throw new Error(`VARIANTS=${pattern.source} matches no variant`);
  return variants;
}

export function getScreenshotPath(area: string, sceneName: string, variant: Variant): string {
  return join(OUTPUT_DIRECTORY, area, `${sceneName}.${variant.name}.png`);
}

/** Runs in the page. dev/browser/fontScale.ts passes the scale on to the app. */
function setFontScale(textScale: number): void {
  document.documentElement.style.fontSize = `${textScale * 100}%`;
  visualViewport?.dispatchEvent(new Event('resize'));
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Approximates the system text size. */
function scaleText(textScale: number): void {
  const hasOwnText = (element: Element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  // react-native-web drops the props that limit scaling, so they are read from React's tree.
  const getScale = (element: Element) => {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = entry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
    }
    return textScale;
  };
  // All sizes are read before any is written, because nested text inherits its size.
  const measurements = [...document.body.querySelectorAll<HTMLElement>('*')]
    .filter(hasOwnText)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  if (variant.textScale === 1) return;
  await page.evaluate(setFontScale, variant.textScale);
  await waitForRendering(page);
  await page.evaluate(scaleText, variant.textScale);
}

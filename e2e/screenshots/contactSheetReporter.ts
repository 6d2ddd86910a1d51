import type { Reporter, TestCase } from '@playwright/test/reporter';
import { splitIntoChunks } from '@yardbook/core/arrays';
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import sharp from 'sharp';
import { listSceneAreas } from './scenes';
import {
  getScreenshotPath,
  listSelectedVariants,
  OUTPUT_DIRECTORY,
  type Variant,
} from './variants';

const MAX_SHEET_WIDTH = 2600;
const MAX_ROW_COUNT = 2;
const GAP = 12;
const LABEL_HEIGHT = 30;

function drawLabel(text: string, width: number): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
    <text y="21" font-family="sans-serif" font-size="18" fill="#fff">${text}</text></svg>`);
}

/** Writes one sheet, or several numbered ones when the scenes do not fit at full size. */
async function writeContactSheets(area: string, sceneNames: string[], variant: Variant) {
  const cellWidth = variant.viewport.width + GAP;
  const cellHeight = variant.viewport.height + LABEL_HEIGHT + GAP;
  const columnCount = Math.floor(MAX_SHEET_WIDTH / cellWidth);
  const sheets = splitIntoChunks(sceneNames, columnCount * MAX_ROW_COUNT);

  for (const [sheetIndex, names] of sheets.entries()) {
    const layers = names.flatMap((name, index) => {
      const left = GAP + (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      return [
        { input: drawLabel(name, variant.viewport.width), left, top },
        { input: getScreenshotPath(area, name, variant), left, top: top + LABEL_HEIGHT },
      ];
    });
    const width = GAP + Math.min(columnCount, names.length) * cellWidth;
    const height = Math.ceil(names.length / columnCount) * cellHeight;
    const suffix = sheetIndex === 0 ? '' : `.${sheetIndex + 1}`;
    const path = join(OUTPUT_DIRECTORY, `${area}.${variant.name}${suffix}.png`);
    await sharp({ create: { width, height, channels: 3, background: '#5b6270' } })
      .composite(layers)
      .toFile(path);
    console.log(`Contact sheet: ${relative(process.cwd(), path)}`);
  }
}

/** Rewrites the sheets of each area that ran, including its screenshots from earlier runs. */
export default class ContactSheetReporter implements Reporter {
  private readonly capturedAreas = new Set<string | undefined>();

  onTestEnd({ title }: TestCase): void {
    this.capturedAreas.add(title.split('/')[0]);
  }

  async onEnd(): Promise<void> {
    for (const { area, scenes } of listSceneAreas()) {
      if (!this.capturedAreas.has(area)) continue;
      for (const variant of listSelectedVariants()) {
        const sceneNames = scenes
          .map(({ name }) => name)
          .filter((name) => existsSync(getScreenshotPath(area, name, variant)));
        await writeContactSheets(area, sceneNames, variant);
      }
    }
  }
}

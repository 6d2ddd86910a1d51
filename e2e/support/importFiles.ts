import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import sharp from 'sharp';
import { clickButton, openTab } from './actions';

const ITEMS_CSV = `Item,Category,Qty,Line total,Bin,Photo,Brand
40 ft boxcar kit,Freight kits,4,$20.00,Box 7,boxcar.jpg,Accurail
Coaling tower,Buildings,1,$42.50,Shelf B,tower.jpg,Walthers
"Flex track, code 70",Rail,25,$162.50,Under layout,,Peco
"Cinders, black",Ground cover,a few,$9.00,Scenery bin,,
Stall motor,Wiring,6,$119.70,Drawer 2,motor.jpg; boxcar.jpg,Circuitron
Old power pack,Wiring,0,$15.00,Attic,,MRC
Section house kit,Buildings,1,$38.00,Shelf B,,
Total,,37,$406.70,,,`;

/** Has one missing photo, one invalid quantity, one warning and a total row. */
export async function createItemsZip(): Promise<Buffer> {
  const create = { width: 320, height: 200, channels: 3, background: '#1f7a4d' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  return new JSZip()
    .file('items.csv', ITEMS_CSV)
    .file('Pictures/Boxcar.JPG', photo)
    .file('Pictures/motor.jpg', photo)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

export async function openMoreItem(page: Page, name: 'Import' | 'Export') {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

/** Starts on any tab, and ends on the mapping screen or at the refusal. */
export async function chooseImportFile(page: Page, name: string, contents: string | Buffer) {
  await openMoreItem(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
  await (await fileChooser).setFiles(file);
}

import type { Page } from '@playwright/test';
import { clickButton, locateText } from '../support/actions';
import { injectFault } from '../support/faults';
import { chooseFiles, deleteStoredDirectory } from '../support/files';
import {
  chooseQuadrantPhotos,
  dragStraightenSlider,
  openCoverEditor,
  openPhotosTab,
} from '../support/photos';
import { createScene } from './createScene';
import type { Scene } from './scenes';

const openGrid = (page: Page) => openPhotosTab(page, 'BN 2085');

async function openViewer(page: Page) {
  await openGrid(page);
  await clickButton(page, 'Photo 2 of 2');
}

async function deletePhotoFiles(page: Page) {
  await locateText(page, 'BN 2085').waitFor();
  await deleteStoredDirectory(page, 'photos');
  await page.reload();
}

export const scenes: Scene[] = [
  createScene('field-empty', 'sample', /No photos yet/, (page) => openPhotosTab(page, 'SP 4449')),
  createScene('field', 'sample', 'Photos · 5', async (page) => {
    await openGrid(page);
    await chooseQuadrantPhotos(page, 3);
  }),
  createScene('field-missing', 'sample', 'Missing', async (page) => {
    await deletePhotoFiles(page);
    await openGrid(page);
  }),
  createScene('adding', 'sample', 'Adding 3 photos', async (page) => {
    await openGrid(page);
    await injectFault(page, 'imageDecode', 'stall');
    await chooseQuadrantPhotos(page, 3);
  }),
  createScene('unreadable', 'sample', 'Photo not added', async (page) => {
    await openGrid(page);
    const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
    await chooseFiles(page, 'Choose photos', [file]);
  }),
  createScene('denied', 'sample', 'Open Settings', async (page) => {
    await openGrid(page);
    await injectFault(page, 'cameraDenied');
    await clickButton(page, 'Take photo');
  }),
  createScene('viewer', 'sample', 'Make cover', openViewer),
  createScene('viewer-menu', 'sample', 'Move earlier', async (page) => {
    await openViewer(page);
    await clickButton(page, 'More actions');
  }),
  createScene('delete', 'sample', 'Delete this photo?', async (page) => {
    await openViewer(page);
    await clickButton(page, 'More actions');
    await clickButton(page, 'Delete');
  }),
  createScene('viewer-missing', 'sample', 'Photo is missing', async (page) => {
    await deletePhotoFiles(page);
    await openGrid(page);
    await clickButton(page, 'Photo 1 of 2, cover');
  }),
  createScene('editor', 'sample', 'Straighten', async (page) => {
    await openGrid(page);
    await openCoverEditor(page);
    await dragStraightenSlider(page, 0.385);
  }),
  createScene('editor-turned', 'sample', 'Straighten', async (page) => {
    await openGrid(page);
    await openCoverEditor(page);
    await clickButton(page, 'Rotate right');
  }),
  createScene('editor-missing', 'sample', /can’t be edited/, async (page) => {
    await deletePhotoFiles(page);
    await openGrid(page);
    await openCoverEditor(page);
  }),
];

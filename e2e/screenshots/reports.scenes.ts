import type { Page } from '@playwright/test';
import { locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import type { Scene } from './scenes';

async function openReports(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Reports' }).click();
  await locateText(page, 'Locomotive roster').waitFor();
}

async function openOptions(page: Page, title: string) {
  await openReports(page);
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Preview' }).waitFor();
}

async function requestPreview(page: Page, expectedText: string | RegExp) {
  await page.getByRole('button', { name: 'Preview' }).click();
  await locateText(page, expectedText).first().waitFor({ timeout: 90_000 });
}

/** The PDF's own footer is in the text layer, which appears after the page is drawn. */
async function waitForPdf(page: Page) {
  await page
    .getByRole('document', { name: 'PDF pages' })
    .getByText(/^Page 1 of/)
    .waitFor({ state: 'attached', timeout: 90_000 });
}

async function openPdf(page: Page) {
  await page.getByRole('button', { name: 'Preview' }).click();
  await waitForPdf(page);
}

export const scenes: Scene[] = [
  { name: 'list', data: 'sample', reachState: openReports },
  {
    name: 'roster-options',
    data: 'sample',
    reachState: (page) => openOptions(page, 'Locomotive roster'),
  },
  { name: 'car-options', data: 'sample', reachState: (page) => openOptions(page, 'Car cards') },
  {
    name: 'task-options',
    data: 'sample',
    reachState: (page) => openOptions(page, 'By status and priority'),
  },
  {
    name: 'job-picker',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Job sheet');
      await page.getByRole('button', { name: 'Job: All Ready jobs' }).click();
      await page.getByRole('radio', { name: 'Coal Drag' }).waitFor();
    },
  },
  {
    name: 'preview',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Locomotive roster');
      await page.getByRole('switch', { name: 'Photos' }).click();
      await openPdf(page);
    },
  },
  {
    name: 'job-sheet',
    data: 'sample',
    async reachState(page) {
      await openTab(page, 'Jobs');
      await locateText(page, 'Coal Drag').click();
      await page.getByRole('button', { name: 'Print job sheet' }).click();
      await waitForPdf(page);
    },
  },
  {
    name: 'progress',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Rolling stock');
      await injectFault(page, 'pdfCreate', 'stall');
      await requestPreview(page, 'Making the PDF');
    },
  },
  {
    name: 'empty',
    data: 'empty',
    async reachState(page) {
      await openOptions(page, 'Shopping list');
      await requestPreview(page, 'Nothing to print');
    },
  },
  {
    name: 'no-matches',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Locomotive roster');
      await page.getByRole('radio', { name: 'In shop' }).click();
      await page.getByRole('radio', { name: 'DC', exact: true }).click();
      await requestPreview(page, 'Nothing to print');
    },
  },
  {
    name: 'error',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Job list');
      await injectFault(page, 'pdfCreate');
      await requestPreview(page, 'Try again');
    },
  },
  {
    name: 'too-long',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Car cards');
      // Oversized fonts pass the HTML limit much sooner than the large data set loads.
      await page
        .context()
        .route(/Inter.*\.ttf/, (route) => route.fulfill({ body: Buffer.alloc(6_000_000) }));
      await requestPreview(page, 'Too long for one PDF');
    },
  },
  {
    name: 'photos-left-out',
    data: 'sample',
    async reachState(page) {
      await page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        const documents = await root.getDirectoryHandle('documents');
        await documents.removeEntry('photos', { recursive: true });
      });
      await openOptions(page, 'For sale');
      await openPdf(page);
    },
  },
  {
    name: 'sharing-unavailable',
    data: 'sample',
    async reachState(page) {
      await openOptions(page, 'Locomotive cards');
      await openPdf(page);
      await injectFault(page, 'sharingUnavailable');
      await page.getByRole('button', { name: 'Share PDF' }).click();
      await locateText(page, 'Sharing isn’t available').waitFor();
    },
  },
];

import { PAPER_SIZES } from '@yardbook/core/preferences/schema';
import { REPORT_TITLES, type ReportType } from '@yardbook/core/reports/request';
import { loadSampleData } from '../dev/data/sample/loadSampleData';
import { insertItem } from '../packages/core/__tests__/support/records';
import { createReportContext, printReport } from './support/reports';
import { expect, test } from './support/test';

const EXPECTED_PAGE_SIZES = { Letter: [612, 792], A4: [595, 842] } as const;

interface ExpectedContent {
  pageCounts: Record<(typeof PAPER_SIZES)[number], number>;
  filters: string;
  texts: string[];
}

/** For the sample railroad. */
const EXPECTED_CONTENTS: Record<ReportType, ExpectedContent> = {
  locomotiveRoster: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Availability: All · Control: All',
    texts: ['BN 2085 GP38-2 Atlas DCC 2085', '10 locomotives'],
  },
  rollingStock: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Type: All',
    texts: ['Grain, Fertilizer 1972 54 ft 4.7 oz 5.5 oz 100 tons', '16 cars'],
  },
  jobList: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Status: All',
    texts: ['Coal Drag Ready Black Rock Tipple 1 West Staging Track 4 MILW 156', '5 jobs'],
  },
  jobSheet: {
    pageCounts: { Letter: 2, A4: 2 },
    filters: 'Status: Ready',
    texts: [
      'Black Rock Tipple 1 West Staging Track 4',
      'DCC 156 F0 Headlight · F1 Beacon',
      '1 Pull the loads from Tipple 1 2 Add the caboose',
      'CONDUCTOR ENGINEER DATE TIME OUT TIME IN',
    ],
  },
  locations: {
    pageCounts: { Letter: 2, A4: 2 },
    filters: 'Locations: All',
    texts: ['Easton Yard 6 18 4 2', 'Layout total 19 41 11 6', 'Uncoupling magnet Device'],
  },
  inventory: {
    pageCounts: { Letter: 2, A4: 1 },
    filters: 'Category: All',
    texts: ['Subtotal, 3 items $362.70', 'Total, 12 items $1,137.96'],
  },
  forSale: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Category: All',
    texts: ['Grain elevator kit Structure 1 $45.00', '2 items'],
  },
  shoppingList: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Needs reorder · Category: All',
    texts: ['No. 148 couplers 2 4 $4.75', '2 items'],
  },
  tasks: {
    pageCounts: { Letter: 1, A4: 1 },
    filters: 'Status: All · Priority: All',
    texts: ['In progress Replace the gears in MILW 156 High', '6 tasks'],
  },
  locomotiveCards: {
    pageCounts: { Letter: 3, A4: 3 },
    filters: 'Availability: All · Control: All',
    texts: ['DCC ADDRESS 2085', 'F5• Dynamic brake', '10 locomotives'],
  },
  carCards: {
    pageCounts: { Letter: 3, A4: 3 },
    filters: 'Type: All',
    texts: ['BN 456031 Covered hopper Length 54 ft', '16 cars'],
  },
};

for (const paperSize of PAPER_SIZES) {
  for (const type of Object.keys(REPORT_TITLES) as ReportType[]) {
    test(`prints ${type} on ${paperSize}`, async ({ page }) => {
      const { pageCounts, filters, texts } = EXPECTED_CONTENTS[type];
      const pageCount = pageCounts[paperSize];
      const [width, height] = EXPECTED_PAGE_SIZES[paperSize];
      const context = await createReportContext();
      await loadSampleData(context);

      const pdf = await printReport(page, context, { type }, paperSize);

      expect(pdf.pages).toHaveLength(pageCount);
      for (const [index, { size, text }] of pdf.pages.entries()) {
        // Chromium rounds the paper to its own device units.
        expect(Math.hypot(size.width - width, size.height - height)).toBeLessThan(2);
        expect(text).toContain(`Easton & Western ${REPORT_TITLES[type]} Jun 15, 2026 ${filters}`);
        expect(text).toContain(`Page ${index + 1} of ${pageCount}`);
      }
      for (const text of texts) expect(pdf.text).toContain(text);
      expect(pdf.overflowingElements).toEqual([]);
    });
  }
}

test('sets a report in Inter', async ({ page }) => {
  const context = await createReportContext();
  await insertItem(context);

  expect((await printReport(page, context, { type: 'inventory' })).containsInter).toBe(true);
});

test('starts each Ready job on a new page', async ({ page }) => {
  const context = await createReportContext();
  await loadSampleData(context);

  const { pages } = await printReport(page, context, { type: 'jobSheet' });

  expect(pages.map(({ text }) => /Job: \w+ \w+/.exec(text)?.[0])).toEqual([
    'Job: Coal Drag',
    'Job: Yard Switcher',
  ]);
});

test('keeps values, storage locations and notes off the for-sale list', async ({ page }) => {
  const context = await createReportContext();
  await insertItem(context, {
    forSale: true,
    askingPrice: 45,
    unitValue: 17.31,
    storageLocation: 'Attic safe',
    notes: 'Paid too much',
  });

  const { text } = await printReport(page, context, { type: 'forSale' });

  expect(text).toContain('$45.00');
  expect(text).not.toMatch(/17\.31|Attic|Paid/);
});

test('draws the embedded photos', async ({ page }) => {
  const context = await createReportContext();
  await loadSampleData(context);

  const pdf = await printReport(page, context, { type: 'inventory', includesPhotos: true });

  const imageWidths = await page.evaluate(() =>
    Array.from(document.images, (image) => image.naturalWidth),
  );
  expect(imageWidths).toEqual([384, 384]);
  expect(pdf.overflowingElements).toEqual([]);
});

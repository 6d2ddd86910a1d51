import { PAPER_SIZES } from '@yardbook/core/preferences/schema';
import { getCharacterWidth } from '@yardbook/core/reports/engine/characterWidths';
import { REPORT_TITLES, type ReportType } from '@yardbook/core/reports/request';
import { insertItem } from '../packages/core/__tests__/support/records';
import { createReportContext, insertNamedRecords, printReport } from './support/reports';
import { expect, test } from './support/test';

const REPORT_TYPES = Object.keys(REPORT_TITLES) as ReportType[];

const TYPES_WITH_NOTES: ReportType[] = [
  'locomotiveRoster',
  'rollingStock',
  'jobList',
  'jobSheet',
  'locations',
  'inventory',
  'shoppingList',
];

/** Numbered words of ten characters with their spaces, so that a lost or repeated one shows. */
function createNoteWords(characterCount: number): string[] {
  return Array.from(
    { length: characterCount / 10 },
    (_, index) => `note${String(index).padStart(5, '0')}`,
  );
}

for (const name of ['L<oad> & "Co"', 'Côté Zürich', 'Łódź Ωμέγα']) {
  test(`prints ${name} as text in every report`, async ({ page }) => {
    const context = await createReportContext();
    await insertNamedRecords(context, name, name);

    for (const type of REPORT_TYPES) {
      const { text } = await printReport(page, context, { type });

      // The first occurrence is the layout's name.
      expect(text.split(name).length - 1, type).toBeGreaterThanOrEqual(2);
    }
  });
}

for (const paperSize of PAPER_SIZES) {
  test(`wraps a 2,000-character note on one ${paperSize} page`, async ({ page }) => {
    const note = createNoteWords(2000).join(' ');
    const context = await createReportContext();
    await insertNamedRecords(context, 'Easton', note);

    for (const type of TYPES_WITH_NOTES) {
      const pdf = await printReport(page, context, { type }, paperSize);

      expect(pdf.pages, type).toHaveLength(1);
      expect(pdf.text, type).toContain(note);
      expect(pdf.overflowingElements, type).toEqual([]);
    }
  });

  test(`continues a 20,000-character note across ${paperSize} pages`, async ({ page }) => {
    const words = createNoteWords(20_000);
    const context = await createReportContext();
    await insertNamedRecords(context, 'Easton', words.join(' '));

    for (const type of TYPES_WITH_NOTES) {
      const pdf = await printReport(page, context, { type }, paperSize);

      expect(pdf.text.match(/note\d+/g), type).toEqual(words);
      expect(pdf.pages, type).toHaveLength(pdf.plannedPageCount);
      expect(pdf.overflowingElements, type).toEqual([]);
    }
  });

  for (const [description, text] of Object.entries({
    'wide letters': 'W@M%'.repeat(500),
    'non-Latin text': 'ЖШЮ щука 東京都の鉄道模型 철도 سكة حديد רכבת 🚂🚃 '.repeat(30).trim(),
  })) {
    test(`fits ${description} in every field on ${paperSize}`, async ({ page }) => {
      const context = await createReportContext();
      await insertNamedRecords(context, text, text);

      for (const type of REPORT_TYPES) {
        const pdf = await printReport(page, context, { type }, paperSize);

        expect(pdf.overflowingElements, type).toEqual([]);
        expect(pdf.pages, type).toHaveLength(pdf.plannedPageCount);
      }
    });
  }
}

test('repeats the headings on each page and keeps each row with its note', async ({ page }) => {
  const context = await createReportContext();
  for (let index = 0; index < 100; index += 1)
    await insertItem(context, { name: `item${index}`, notes: `first\nlast${index}` });

  const { pages } = await printReport(page, context, { type: 'inventory' });

  // Twelve rows of 62 pixels fit a page.
  expect(pages).toHaveLength(9);
  for (const { text } of pages) {
    expect(text).toContain('ITEM KIND STORAGE QTY EACH VALUE');
    expect(text.match(/(?<=last)\d+/g)).toEqual(text.match(/(?<=item)\d+/g));
  }
});

test('no Latin, Greek or Cyrillic character is wider than its estimate', async ({ page }) => {
  const context = await createReportContext();
  await insertItem(context);
  await printReport(page, context, { type: 'inventory' });
  const characters = Array.from({ length: 0x460 }, (_, code) => String.fromCodePoint(code)).filter(
    (character) => /[ -~\u00ae-\u017fά-ώΑ-ΡΣ-Ω\u0400-\u045f]/.test(character),
  );

  for (const weight of ['regular', 'bold'] as const) {
    const widths = await page.evaluate(
      ([texts, font]) => {
        const canvas = new OffscreenCanvas(1, 1).getContext('2d');
        if (!canvas) throw new Error('No 2D canvas context');
        canvas.font = font;
        return texts.map((text) => canvas.measureText(text).width / 100);
      },
      [characters, `${weight === 'bold' ? 700 : 400} 10000px Inter`] as const,
    );

    const underestimatedCharacters = characters.filter(
      (character, index) =>
        getCharacterWidth(character.charCodeAt(0), weight) < (widths[index] ?? 0),
    );
    expect(underestimatedCharacters, weight).toEqual([]);
  }
});

import { paginateCards, type Card } from '../../src/reports/engine/cards';
import { defineTable } from '../../src/reports/engine/table';
import { extractLines } from './support';

function createCard(records: string[]): Card {
  const table = defineTable<string>({
    columns: [{ heading: '', getText: (record) => record }],
    groups: [{ records }],
  });
  return { title: 'BN 2085', subtitle: 'GP38-2', tables: [table], footnote: '' };
}

function renderSheets(cards: Card[]): string[] {
  return Array.from(paginateCards(cards, 2), (sheet) => extractLines(sheet.join('')));
}

test('continues the rows that overflow a card on a second card', () => {
  const records = Array.from({ length: 15 }, (_, index) => `row${index}`);

  const [sheet = ''] = renderSheets([createCard(records)]);

  expect(sheet.match(/row\d+/g)).toEqual(records);
  expect(sheet.match(/Card \d of \d/g)).toEqual(['Card 1 of 2', 'Card 2 of 2']);
});

test('starts a new sheet after two rows of cards', () => {
  const sheets = renderSheets(Array.from({ length: 5 }, () => createCard(['row'])));

  expect(sheets.map((sheet) => sheet.match(/BN 2085/g)?.length)).toEqual([4, 1]);
});

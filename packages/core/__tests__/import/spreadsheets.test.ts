import { reviewFile } from '../support/imports';
import { createTestContext } from '../support/testContext';
import { readRows } from './support';

const LINES = ['Name,Qty,Line total', 'Crème depot,4,20.00', '"Joiners, nickel",3,1249.50'];
const CSV = LINES.join('\n');
const EXPECTED_ROWS = [
  { name: 'Crème depot', quantity: 4, unitValue: 5, notes: null, errors: [] },
  { name: 'Joiners, nickel', quantity: 3, unitValue: 416.5, notes: null, errors: [] },
];
const EUROPEAN_CSV =
  'Name;Qty;Line total\r\nCrème depot;4;20,00 \x80\r\nJoiners, nickel;3;1.249,50 \x80';

test.each([
  ['UTF-8', CSV],
  ['UTF-8 with a byte order mark', `\ufeff${CSV}`],
  ['UTF-16LE', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
  ['Windows-1252, semicolons and decimal commas', Buffer.from(EUROPEAN_CSV, 'latin1')],
  ['decomposed accents', CSV.normalize('NFD')],
  ['tabs', 'Name\tQty\tLine total\nCrème depot\t4\t20.00\nJoiners, nickel\t3\t1,249.50'],
  ['CR line endings', LINES.join('\r')],
  ['mixed line endings', CSV.replace('\n', '\r\n')],
  ['a delimiter declaration', `sep=,\n${CSV}`],
  ['a title and blank rows', `My trains, 2026\n\n,,\n${LINES.join('\n,,\n')}\n\n`],
  ['export details above the table', `Name,Basement layout\nExported,2026-01-05\n\n${CSV}`],
  [
    'upper-case headers with spaces',
    CSV.replace('Name,Qty,Line total', 'NAME , QTY , LINE_TOTAL ($)'),
  ],
  [
    'a space after each delimiter',
    'Qty, Name, Line total\n4, Crème depot, 20.00\n3, "Joiners, nickel", 1249.50',
  ],
  ['trailing delimiters', `${LINES.join(',\n')},,`],
  [
    'Homebox headers',
    'HB.name,HB.quantity,HB.purchase_price\nCrème depot,4,5\n"Joiners, nickel",3,416.5',
  ],
])('reads the same rows from a file with %s', async (_description, contents) => {
  expect(await readRows(contents)).toMatchObject(EXPECTED_ROWS);
});

test.each(['£5', '30°', 'Größe', 'Smørrebrød'])(
  'decodes %s in a two-line Windows-1252 file',
  async (name) => {
    expect(await readRows(Buffer.from(`Name\n${name}`, 'latin1'))).toMatchObject([{ name }]);
  },
);

test('keeps the commas of a one-column list', async () => {
  expect(await readRows('Name\nBallast, gray\nFlex track')).toMatchObject([
    { name: 'Ballast, gray', errors: [] },
    { name: 'Flex track', errors: [] },
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  expect(await readRows('Title\n\nName,Notes\nKit,"Two\nlines"\n\nTrack,')).toMatchObject([
    { rowNumber: 4 },
    { rowNumber: 6 },
  ]);
});

test('reports the text above the header', async () => {
  const { source } = await reviewFile(await createTestContext(), `My trains\n${CSV}`);

  expect(source.table.notices).toEqual([
    'The text above the column names is not imported: “My trains”.',
  ]);
});

test('keeps the first row of a file without a header', async () => {
  expect(await readRows('Hopper kit,4\nFlex track,25')).toHaveLength(2);
});

test('shows a total row as left out', async () => {
  const rows = await readRows(`${CSV}\nTotal,7,1269.50`);

  expect(rows[2]).toMatchObject({ isIncluded: false, warnings: ['This looks like a total row.'] });
});

test('shows a row of units below the header as left out', async () => {
  expect(await readRows('Name,Qty,Price\n,pcs,(USD)\nKit,2,5')).toMatchObject([
    { isIncluded: false, warnings: ['This looks like a row of units.'] },
    { isIncluded: true },
  ]);
});

test('shows a repeated header as left out', async () => {
  expect((await readRows(`${CSV}\n${CSV}`))[2]).toMatchObject({ name: 'Name', isIncluded: false });
});

test('imports a short row with a warning', async () => {
  expect(await readRows('Name,Qty,Notes\nKit,2\nTrack,1,New')).toMatchObject([
    { quantity: 2, errors: [], warnings: ['This row has only 2 of 3 cells.'] },
    { warnings: [] },
  ]);
});

test('flags only the row that has too many cells, and keeps the extra text', async () => {
  expect(await readRows('Name,Storage\nBallast,gray,Bin 2\nKit,Bin 3\nTrack,Bin 4')).toMatchObject([
    { notes: 'Bin 2', errors: [expect.stringContaining('3 cells for 2 columns')] },
    { errors: [] },
    { errors: [] },
  ]);
});

test('flags only the row that has an unclosed quote', async () => {
  expect(await readRows('Name,Qty\n"Big Boy kit,1\nFlex track,25\n"Joiners",3')).toMatchObject([
    { errors: [expect.stringContaining('quotation mark')] },
    { name: 'Flex track', errors: [] },
    { name: 'Joiners', errors: [] },
  ]);
});

test('reads every row across parse batches', async () => {
  const names = Array.from({ length: 2500 }, (_, index) => `Kit\n${index}`);

  const rows = await readRows(`Name,Qty\n${names.map((name) => `"${name}",1\n`).join('')}`);

  expect(rows).toMatchObject(names.map((name, index) => ({ name, rowNumber: index + 2 })));
});

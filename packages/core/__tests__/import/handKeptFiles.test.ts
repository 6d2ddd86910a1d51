import { createJpegBytes, createZipBytes } from '../support/imports';
import { readRows } from './support';

describe('rows that are not records', () => {
  test.each([
    'TOTAL ESTIMATED VALUE',
    'Subtotal - Structures',
    'Structures Total',
    'Total for box 3',
    'Total: scenery',
    'Total rolling stock',
  ])('excludes the total row labeled %s', async (label) => {
    expect(await readRows(`Name,Qty,Value\nDepot,2,45\n${label},2,$90`)).toMatchObject([
      { isIncluded: true },
      { isIncluded: false, warnings: ['This looks like a total row.'] },
    ]);
  });

  test.each(['Total Eclipse paint', 'Totally rusted gondola', 'Summit depot'])(
    'includes the item named %s',
    async (name) => {
      expect(await readRows(`Name,Qty,Value\n${name},1,3`)).toMatchObject([{ isIncluded: true }]);
    },
  );

  test.each([',,FALSE,', ',,, $-   ', ',,,$0.00', ',,FALSE,0', ',,,#DIV/0!'])(
    'excludes the row "%s", which has only a checkbox or a formula result',
    async (line) => {
      expect(await readRows(`Name,Qty,For sale,Total\nDepot,1,FALSE,45\n${line}`)).toMatchObject([
        { isIncluded: true },
        { isIncluded: false },
      ]);
    },
  );
});

describe('item names', () => {
  test('prefers a description to an Item column of catalog numbers', async () => {
    expect(await readRows('Item,Description\n933-3001,Coaling tower')).toMatchObject([
      { name: 'Coaling tower', notes: 'Item: 933-3001' },
    ]);
  });

  test('uses catalog numbers when no other column can be the name', async () => {
    expect(await readRows('Item,Qty\n933-3001,2')).toMatchObject([{ name: '933-3001' }]);
  });

  test('omits a row counter from a composed name', async () => {
    expect(
      await readRows('#,Railroad,Car Number,Type\n1,UP,5566,Boxcar', { target: 'inventory' }),
    ).toMatchObject([{ name: 'UP 5566 Boxcar' }]);
  });
});

describe('item values', () => {
  test.each(['Ext. Price', 'Price Paid (total)'])('reads %s as a line total', async (header) => {
    expect(await readRows(`Name,Qty,${header}\nTrack,4,40`)).toMatchObject([{ unitValue: 10 }]);
  });

  test('reads the dash of Excel’s accounting format as 0', async () => {
    expect(await readRows('Name,Price\nBallast, $-   ')).toMatchObject([
      { unitValue: 0, errors: [] },
    ]);
  });

  test('reads a quantity in pieces', async () => {
    expect(await readRows('Name,Qty\nSignals,3 pcs')).toMatchObject([{ quantity: 3, errors: [] }]);
  });
});

test.each([
  ['Weight', '3 1/2', { emptyWeight: 3.5 }],
  ['Weight', '3 3/4 oz', { emptyWeight: 3.75 }],
  ['Length', `40'6"`, { lengthScaleFeet: 40.5 }],
  ['Length', '52’-6”', { lengthScaleFeet: 52.5 }],
  ['Capacity', '50 tons', { capacity: 50, capacityUnit: 'tons' }],
])('reads a car’s %s of %s', async (header, text, expectedValues) => {
  expect(await readRows(`Mark,Number,${header}\nRDG,1,${text}`)).toMatchObject([
    { ...expectedValues, errors: [] },
  ]);
});

test.each([
  ['HP', '1750 hp', { horsepower: 1750 }],
  ['Address', 'DC', { control: 'DC', dccAddress: null }],
  ['Control', 'Ready', { control: 'DC' }],
])('reads a locomotive’s %s of %s', async (header, text, expectedValues) => {
  expect(
    await readRows(`Road,Number,Model,${header}\nBN,1,GP9,${text}`, { target: 'locomotives' }),
  ).toMatchObject([{ ...expectedValues, errors: [] }]);
});

test('assigns a track with a blank location to the location above it', async () => {
  expect(
    await readRows('Location,Track,Type\nEaston,Lead,Yard\n,Mill,Spur\nSummit,Pass,Siding'),
  ).toMatchObject([{ name: 'Easton' }, { name: 'Easton', errors: [] }, { name: 'Summit' }]);
});

test.each([
  ['a length unit', 'Length (cm)\nEaston,Mill,spur,90', { lengthCm: 90 }],
  ['turnouts', 'Length,Turnouts\nEaston,Mill,spur,90,2', { turnouts: 2 }],
])('does not read a track list with %s as OperationsPro’s', async (_description, text, track) => {
  expect(await readRows(`Location,Track,Type,${text}`)).toMatchObject([{ track }]);
});

test('ignores the lock file of an open spreadsheet in a ZIP', async () => {
  const zipBytes = await createZipBytes({
    'items.csv': 'Name,Photo\nDepot,a.jpg',
    '~$items.csv': 'Owner',
    'a.jpg': await createJpegBytes(),
  });

  expect(await readRows(zipBytes)).toMatchObject([{ name: 'Depot', errors: [] }]);
});

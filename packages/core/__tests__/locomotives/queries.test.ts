import type { CoreContext } from '../../src/context';
import { listSuggestions } from '../../src/database/suggestions';
import {
  getLocomotiveCounts,
  listLocomotives,
  type LocomotiveFilter,
} from '../../src/locomotives/queries';
import { createPhotoDraft, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

async function listRoadNumbers(
  { database }: CoreContext,
  filter: LocomotiveFilter,
  page = { offset: 0, limit: 50 },
) {
  return (await listLocomotives(database, filter, page)).map((row) => row.roadNumber);
}

test('sorts road numbers naturally and keeps leading zeros', async () => {
  const context = await createTestContext();
  for (const roadNumber of ['100', '0042', '10', '9'])
    await insertLocomotive(context, { roadNumber });

  expect(await listRoadNumbers(context, {})).toEqual(['9', '10', '0042', '100']);
});

test('sorts by address with DC locomotives last', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadNumber: '1' });
  await insertLocomotive(context, { roadNumber: '2', control: 'DCC', dccAddress: 900 });
  await insertLocomotive(context, { roadNumber: '3', control: 'DCC', dccAddress: 3 });

  expect(await listRoadNumbers(context, { sort: 'address' })).toEqual(['3', '2', '1']);
});

test('returns the requested page', async () => {
  const context = await createTestContext();
  for (const roadNumber of ['1', '2', '3', '4']) await insertLocomotive(context, { roadNumber });

  expect(await listRoadNumbers(context, {}, { offset: 1, limit: 2 })).toEqual(['2', '3']);
});

test.each([
  ['ignores case and accents', 'cd', ['754']],
  ['requires every word, in any order', 'gp38 bn', ['2085']],
  ['finds an address', '4321', ['2085']],
  ['finds a storage box', 'box 17', ['2085']],
  ['treats % as text', '%', ['754']],
  ['treats _ as text', '_', []],
  ['treats a quote as text', "' OR 1=1 --", []],
])('search %s', async (_description, search, expectedRoadNumbers) => {
  const context = await createTestContext();
  await insertLocomotive(context, {
    roadName: 'ČD',
    roadNumber: '754',
    model: 'Brejlovec',
    notes: '90% speed',
  });
  await insertLocomotive(context, { control: 'DCC', dccAddress: 4321, storageBox: '17' });

  expect(await listRoadNumbers(context, { search })).toEqual(expectedRoadNumbers);
});

test('filters by availability', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadNumber: '1' });
  await insertLocomotive(context, { roadNumber: '2', availability: 'InShop' });

  expect(await listRoadNumbers(context, { availability: 'InShop' })).toEqual(['2']);
});

test('filters to shared addresses, telling short from long', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadNumber: '1', control: 'DCC', dccAddress: 25 });
  await insertLocomotive(context, { roadNumber: '2', control: 'DCC', dccAddress: 25 });
  await insertLocomotive(context, {
    roadNumber: '3',
    control: 'DCC',
    dccAddress: 25,
    isLongAddress: true,
  });
  await insertLocomotive(context, { roadNumber: '4' });
  await insertLocomotive(context, { roadNumber: '5' });

  expect(await listRoadNumbers(context, { hasSharedAddress: true })).toEqual(['1', '2']);
});

test('lists the first photo as the thumbnail', async () => {
  const context = await createTestContext();
  const cover = await createPhotoDraft(context);
  await insertLocomotive(context, { photos: [cover, await createPhotoDraft(context)] });

  expect(await listLocomotives(context.database, {}, { offset: 0, limit: 1 })).toMatchObject([
    { thumbnailUri: cover.thumbnailUri },
  ]);
});

test('counts all and available locomotives', async () => {
  const context = await createTestContext();
  await insertLocomotive(context);
  await insertLocomotive(context, { availability: 'Stored' });

  expect(await getLocomotiveCounts(context.database)).toMatchObject({
    totalCount: 2,
    availableCount: 1,
  });
});

test('suggests used values, most frequent first and without blanks', async () => {
  const context = await createTestContext();
  for (const manufacturer of ['Atlas', 'Kato', 'Kato', ''])
    await insertLocomotive(context, { manufacturer });

  expect(await listSuggestions(context.database, 'manufacturer')).toEqual(['Kato', 'Atlas']);
});

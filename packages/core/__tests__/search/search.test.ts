import { listGroupMatches, searchAllGroups } from '../../src/search/queries';
import {
  insertCar,
  insertItem,
  insertJob,
  insertLocation,
  insertLocomotive,
  insertRecord,
  insertTrack,
} from '../support/records';
import { createTestContext } from '../support/testContext';

test('finds each kind of record, in group order', async () => {
  const context = await createTestContext();
  await insertRecord(context, 'Reference', {
    title: 'Mill plans',
    type: 'Manual',
    url: null,
    fileUri: 'pdfs/plans.pdf',
  });
  await insertRecord(context, 'Task', {
    title: 'Paint the mill',
    categoryId: null,
    priority: 'High',
    dueDate: null,
    startedAt: null,
    finishedAt: null,
    status: 'Open',
  });
  await insertJob(context, { name: 'Mill Turn' });
  await insertLocation(context, { name: 'Mill Creek' });
  await insertItem(context, { name: 'Sawmill kit' });
  await insertCar(context, { carType: 'Mill gondola' });
  await insertLocomotive(context, { notes: 'Works the mill' });

  expect(await searchAllGroups(context.database, 'mill')).toMatchObject([
    { groupName: 'locomotives', firstMatches: [{ title: 'BN 2085' }] },
    { groupName: 'cars', firstMatches: [{ title: 'ATSF 49212' }] },
    { groupName: 'items', firstMatches: [{ title: 'Sawmill kit' }] },
    { groupName: 'locations', firstMatches: [{ title: 'Mill Creek' }] },
    { groupName: 'jobs', firstMatches: [{ title: 'Mill Turn' }] },
    { groupName: 'tasks', firstMatches: [{ title: 'Paint the mill' }] },
    { groupName: 'references', firstMatches: [{ title: 'Mill plans', hasPdf: true }] },
  ]);
});

test('gives the storage location of locomotives, cars and items', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { notes: 'Kato', storageLocation: 'Attic', storageBox: '12' });
  await insertCar(context, { model: 'Kato', storageLocation: 'Basement' });
  await insertItem(context, { name: 'Kato track', storageLocation: 'Garage' });

  const previews = await searchAllGroups(context.database, 'kato');

  expect(previews.map(({ firstMatches }) => firstMatches[0]?.storage)).toEqual([
    'Attic, Box 12',
    'Basement',
    'Garage',
  ]);
});

test.each([
  ['MARKLIN', ['Märklin 50% gray']],
  ['gray märk', ['Märklin 50% gray']],
  ['%', ['Märklin 50% gray']],
  ['_', []],
  ['märklin joiners', []],
  ['  ', []],
])('finds for "%s" the items %j', async (search, expectedTitles) => {
  const context = await createTestContext();
  await insertItem(context, { name: 'Märklin 50% gray' });
  await insertItem(context, { name: 'Rail joiners' });

  const previews = await searchAllGroups(context.database, search);

  expect(previews.flatMap((preview) => preview.firstMatches).map((match) => match.title)).toEqual(
    expectedTitles,
  );
});

test.each([
  ['box', ['BN 3', 'ATSF 49212']],
  ['atsf box', ['ATSF 49212']],
  ['box 17', ['ATSF 1']],
  ['17 box', ['ATSF 1']],
  ['blue box', ['BN 2']],
])('finds a locomotive by its box only when "%s" names the box', async (search, expectedTitles) => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadName: 'ATSF', roadNumber: '1', storageBox: '17' });
  await insertLocomotive(context, { roadNumber: '2', storageBox: 'Blue box' });
  await insertLocomotive(context, { roadNumber: '3', model: 'Boxcab', storageBox: '4' });
  await insertCar(context, { carType: 'Boxcar' });

  const previews = await searchAllGroups(context.database, search);

  expect(previews.flatMap((preview) => preview.firstMatches).map((match) => match.title)).toEqual(
    expectedTitles,
  );
});

test('finds an item by its category', async () => {
  const context = await createTestContext();
  await insertItem(context, {
    categoryId: await insertRecord(context, 'Category', { name: 'Trackwork' }),
  });

  expect(await searchAllGroups(context.database, 'trackwork rail')).toMatchObject([
    { groupName: 'items', matchCount: 1 },
  ]);
});

test('finds a location by its structures and tracks, and names them once', async () => {
  const context = await createTestContext();
  const locationId = await insertLocation(context, { name: 'Easton' });
  await insertLocation(context, { name: 'Weston' });
  await insertTrack(context, locationId, { name: 'Depot' });
  await insertRecord(context, 'Fixture', {
    locationId,
    kind: 'Structure',
    name: 'Depot',
    notes: null,
  });

  expect(await searchAllGroups(context.database, 'depot')).toMatchObject([
    { firstMatches: [{ title: 'Easton', detail: 'Depot' }] },
  ]);
});

describe('a group with many matches', () => {
  async function createDatabase() {
    const context = await createTestContext();
    for (const number of ['12', '11', '10', '9', '8']) await insertCar(context, { number });
    await insertCar(context, { reportingMark: 'BN' });
    return context.database;
  }

  test('has a preview of three and the full count', async () => {
    expect(await searchAllGroups(await createDatabase(), 'atsf')).toMatchObject([
      {
        matchCount: 5,
        firstMatches: [{ title: 'ATSF 8' }, { title: 'ATSF 9' }, { title: 'ATSF 10' }],
      },
    ]);
  });

  test('is listed by page', async () => {
    expect(
      await listGroupMatches(await createDatabase(), 'cars', 'atsf', { offset: 3, limit: 9 }),
    ).toMatchObject([{ title: 'ATSF 11' }, { title: 'ATSF 12' }]);
  });
});

import { RecordNotFoundError } from '../../src/errors';
import { deleteCar } from '../../src/rollingStock/commands';
import { getCarCounts, listCars } from '../../src/rollingStock/queries';
import {
  completeServiceEntry,
  deleteServiceEntry,
  saveServiceEntry,
} from '../../src/serviceLog/commands';
import { createFollowUpEntry } from '../../src/serviceLog/drafts';
import { countDueService, listDueService } from '../../src/serviceLog/dueService';
import { listServiceEntries } from '../../src/serviceLog/queries';
import { insertServiceEntry } from '../support/carRecords';
import { insertCar, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

const TODAY = '2026-06-15';
const FIRST_PAGE = { offset: 0, limit: 50 };
const INPUT = { text: 'Oiled journals', date: TODAY, nextDueDate: null };

async function createCarLog() {
  const context = await createTestContext();
  const owner = { ownerType: 'car', ownerId: await insertCar(context) } as const;
  const listEntries = () => listServiceEntries(context.database, owner, TODAY, FIRST_PAGE);
  return { context, database: context.database, owner, listEntries };
}

describe('saveServiceEntry', () => {
  test('updates an existing entry', async () => {
    const { context, owner, listEntries } = await createCarLog();
    const id = await insertServiceEntry(context, owner);

    await saveServiceEntry(context, owner, INPUT, id);

    expect(await listEntries()).toMatchObject([{ id, ...INPUT }]);
  });

  test.each([
    [{ text: ' ' }, 'Describe the work.'],
    [{ nextDueDate: '2026-06-14' }, 'can’t be before the date of the work'],
    [{ date: '2026-02-30' }, 'Choose a date.'],
  ])('rejects %j', async (overrides, expectedMessage) => {
    const { context, owner } = await createCarLog();

    await expect(saveServiceEntry(context, owner, { ...INPUT, ...overrides })).rejects.toThrow(
      expectedMessage,
    );
  });

  test('rejects an owner that does not exist', async () => {
    const { context, owner } = await createCarLog();

    await expect(saveServiceEntry(context, { ...owner, ownerType: 'loco' }, INPUT)).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

test('lists due entries first, then the newest', async () => {
  const { context, owner, listEntries } = await createCarLog();
  await insertServiceEntry(context, { ...owner, text: 'older', nextDueDate: '2027-01-01' });
  await insertServiceEntry(context, { ...owner, text: 'newest', date: '2026-05-01' });
  await insertServiceEntry(context, {
    ...owner,
    text: 'due',
    date: '2020-01-01',
    nextDueDate: TODAY,
  });

  expect((await listEntries()).map((entry) => entry.text)).toEqual(['due', 'newest', 'older']);
});

test('deleteServiceEntry leaves the other entries', async () => {
  const { context, owner, listEntries } = await createCarLog();
  const retainedId = await insertServiceEntry(context, owner);

  await deleteServiceEntry(context, await insertServiceEntry(context, owner));

  expect(await listEntries()).toMatchObject([{ id: retainedId }]);
});

test('deleting a car deletes its entries', async () => {
  const { context, owner, listEntries } = await createCarLog();
  await insertServiceEntry(context, owner);

  await deleteCar(context, owner.ownerId);

  expect(await listEntries()).toEqual([]);
});

describe('due service', () => {
  test.each([
    ['2026-06-14', 1],
    ['2026-06-15', 1],
    ['2026-06-16', 0],
    [null, 0],
  ])('counts for nextDueDate %s %d entries', async (nextDueDate, expectedCount) => {
    const { context, database, owner } = await createCarLog();
    await insertServiceEntry(context, { ...owner, nextDueDate });

    expect(await countDueService(database, TODAY)).toBe(expectedCount);
  });

  test('lists both owner types by name, the longest overdue first', async () => {
    const { context, database, owner } = await createCarLog();
    const ownerId = await insertLocomotive(context, { roadName: '' });
    await insertServiceEntry(context, { ...owner, nextDueDate: '2026-06-01' });
    await insertServiceEntry(context, { ownerType: 'loco', ownerId, nextDueDate: '2026-01-01' });

    expect(await listDueService(database, TODAY, FIRST_PAGE)).toMatchObject([
      { ownerName: '2085' },
      { ownerName: 'ATSF 49212' },
    ]);
  });

  test('filters the cars', async () => {
    const { context, database, owner } = await createCarLog();
    await insertCar(context, { number: '2' });
    await insertServiceEntry(context, { ...owner, nextDueDate: TODAY });

    expect(
      await listCars(database, { today: TODAY, hasDueService: true }, FIRST_PAGE),
    ).toMatchObject([{ id: owner.ownerId }]);
  });

  test('counts a car with two due entries once', async () => {
    const { context, database, owner } = await createCarLog();
    await insertServiceEntry(context, { ...owner, nextDueDate: TODAY });
    await insertServiceEntry(context, { ...owner, nextDueDate: TODAY });

    expect(await getCarCounts(database, TODAY)).toMatchObject({ dueServiceCount: 1 });
  });

  test('stays due after an entry for other work', async () => {
    const { context, database, owner } = await createCarLog();
    await insertServiceEntry(context, { ...owner, nextDueDate: '2026-06-01' });

    await saveServiceEntry(context, owner, INPUT);

    expect(await countDueService(database, TODAY)).toBe(1);
  });

  test('moves to the follow-up entry when completed', async () => {
    const { context, owner, listEntries } = await createCarLog();
    const id = await insertServiceEntry(context, { ...owner, nextDueDate: '2026-06-01' });

    await completeServiceEntry(context, id, { ...INPUT, nextDueDate: '2026-12-15' });

    expect(await listEntries()).toMatchObject([
      { text: 'Oiled journals', date: TODAY, nextDueDate: '2026-12-15' },
      { text: 'Cleaned wheels', date: '2025-12-01', nextDueDate: null },
    ]);
  });
});

test.each([
  ['2025-12-01', '2026-06-01', '2026-12-15'],
  ['2025-08-31', '2026-02-28', '2026-12-15'],
  ['2026-03-01', '2026-03-15', '2026-06-29'],
  ['2026-03-01', '2026-03-01', null],
])('the follow-up of work on %s due on %s is due on %s', (date, nextDueDate, expectedDate) => {
  expect(createFollowUpEntry({ text: 'Oiled', date, nextDueDate }, TODAY)).toEqual({
    text: 'Oiled',
    date: TODAY,
    nextDueDate: expectedDate,
  });
});

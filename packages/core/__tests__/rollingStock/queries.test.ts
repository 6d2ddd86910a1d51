import { listUsedLoads } from '../../src/rollingStock/loads';
import {
  countCarsWithName,
  getCarCounts,
  listCars,
  type CarColumnKey,
  type CarFilter,
} from '../../src/rollingStock/queries';
import { assessCarWeight } from '../../src/rollingStock/recommendedWeight';
import type { Car } from '../../src/rollingStock/schema';
import { insertLayoutScale } from '../support/carRecords';
import { insertCar } from '../support/records';
import { createTestContext } from '../support/testContext';

const TODAY = '2026-06-15';

async function createRoster(cars: Partial<Car>[], scale?: string) {
  const context = await createTestContext();
  if (scale !== undefined) await insertLayoutScale(context, scale);
  for (const car of cars) await insertCar(context, car);

  async function listNumbers(filter: Partial<CarFilter>, page = { offset: 0, limit: 50 }) {
    const rows = await listCars(context.database, { today: TODAY, ...filter }, page);
    return rows.map((row) => row.number);
  }
  return { database: context.database, listNumbers };
}

describe('listCars', () => {
  test('sorts numbers naturally', async () => {
    const { listNumbers } = await createRoster([{ number: '10' }, { number: '9' }]);

    expect(await listNumbers({})).toEqual(['9', '10']);
  });

  test('reverses the order by name', async () => {
    const { listNumbers } = await createRoster([{ number: '9' }, { number: '10' }]);

    expect(await listNumbers({ sort: { columnKey: 'car', direction: 'desc' } })).toEqual([
      '10',
      '9',
    ]);
  });

  test('returns the requested page', async () => {
    const { listNumbers } = await createRoster([{ number: '1' }, { number: '2' }, { number: '3' }]);

    expect(await listNumbers({}, { offset: 1, limit: 1 })).toEqual(['2']);
  });

  describe.each<[CarColumnKey, Partial<Car>, Partial<Car>]>([
    ['type', { carType: 'boxcar' }, { carType: 'Caboose' }],
    ['emptyWeight', { emptyWeight: 100, weightUnit: 'g' }, { emptyWeight: 4 }],
    ['loadedWeight', { loadedWeight: 4 }, { loadedWeight: 120, weightUnit: 'g' }],
    [
      'excessWeight',
      { emptyWeight: 5, lengthScaleFeet: 85 },
      { emptyWeight: 4, lengthScaleFeet: 40 },
    ],
    ['length', { lengthScaleFeet: 9 }, { lengthScaleFeet: 40 }],
    ['buildYear', { buildYear: 1950 }, { buildYear: 1970 }],
    ['capacity', { capacity: 50 }, { capacity: 100 }],
    ['loads', { loads: ['coal'] }, { loads: ['Sand'] }],
    ['model', { model: 'accurail' }, { model: 'Bowser' }],
    ['storage', { storageLocation: 'attic' }, { storageLocation: 'Basement' }],
  ])('by %s', (columnKey, lowerCar, higherCar) => {
    test.each([
      ['asc', ['lower', 'higher', 'blank']],
      ['desc', ['higher', 'lower', 'blank']],
    ] as const)('sorts %s with blank cells last', async (direction, expectedNumbers) => {
      const cars = [
        { number: 'blank', carType: '' },
        { number: 'higher', ...higherCar },
        { number: 'lower', ...lowerCar },
      ];
      const { listNumbers } = await createRoster(cars, 'HO');

      expect(await listNumbers({ sort: { columnKey, direction } })).toEqual(expectedNumbers);
    });
  });

  test('sorts by excess weight without a layout scale', async () => {
    const { listNumbers } = await createRoster([{ number: '2' }, { number: '1' }]);

    expect(await listNumbers({ sort: { columnKey: 'excessWeight', direction: 'asc' } })).toEqual([
      '1',
      '2',
    ]);
  });

  test('searches loads, ignoring case and accents', async () => {
    const { listNumbers } = await createRoster([{ number: '1', loads: ['Café'] }, { number: '2' }]);

    expect(await listNumbers({ search: 'CAFE atsf' })).toEqual(['1']);
  });
});

describe('underweight cars', () => {
  const CARS: Partial<Car>[] = [
    { number: '1', lengthScaleFeet: 40, emptyWeight: 3.7 },
    { number: '2', lengthScaleFeet: 40, emptyWeight: 100, weightUnit: 'g' },
    { number: 'within tolerance', lengthScaleFeet: 40, emptyWeight: 3.75 },
    { number: 'overweight', lengthScaleFeet: 40, emptyWeight: 5 },
    { number: 'no length', emptyWeight: 0.1 },
    { number: 'no weight', lengthScaleFeet: 40 },
  ];

  test('are listed by the filter, in either unit', async () => {
    const { listNumbers } = await createRoster(CARS, 'HO');

    expect(await listNumbers({ isUnderweight: true })).toEqual(['1', '2']);
  });

  test('are counted', async () => {
    const { database } = await createRoster(CARS, 'HO');

    expect(await getCarCounts(database, TODAY)).toMatchObject({
      totalCount: 6,
      underweightCount: 2,
    });
  });

  test('do not exist in a scale without a standard', async () => {
    const { listNumbers } = await createRoster(CARS, 'Z');

    expect(await listNumbers({ isUnderweight: true })).toEqual([]);
  });
});

describe('assessCarWeight', () => {
  const FORTY_FOOT_CAR = { lengthScaleFeet: 40, emptyWeight: null, weightUnit: 'oz' } as const;

  test.each([
    ['N', 0.95],
    ['HO', 3.76],
    ['S', 5.75],
    ['O', 15],
  ])('recommends for a 40 ft %s car %d oz', async (scale, expectedOunces) => {
    const { database } = await createRoster([], scale);

    const assessment = await assessCarWeight(database, FORTY_FOOT_CAR);

    expect(assessment?.recommendedOunces).toBeCloseTo(expectedOunces, 2);
  });

  test('converts grams before comparing', async () => {
    const { database } = await createRoster([], 'O');

    const assessment = await assessCarWeight(database, {
      ...FORTY_FOOT_CAR,
      emptyWeight: 283.5,
      weightUnit: 'g',
    });

    expect(assessment?.excessOunces).toBeCloseTo(-5);
  });

  test.each(['Z', 'OO', 'G', 'Gn15', undefined])('returns null for scale %s', async (scale) => {
    const { database } = await createRoster([], scale);

    expect(await assessCarWeight(database, FORTY_FOOT_CAR)).toBeNull();
  });

  test.each([null, 0])('returns null for length %s', async (lengthScaleFeet) => {
    const { database } = await createRoster([], 'HO');

    expect(await assessCarWeight(database, { ...FORTY_FOOT_CAR, lengthScaleFeet })).toBeNull();
  });
});

describe('countCarsWithName', () => {
  test.each([
    [' atsf', '0042 ', 1],
    ['ATSF', '42', 0],
    ['BN', '0042', 0],
  ])('counts for "%s" "%s" %d cars', async (reportingMark, number, expectedCount) => {
    const { database } = await createRoster([{ reportingMark: 'ATSF', number: '0042' }]);

    expect(await countCarsWithName(database, { reportingMark, number })).toBe(expectedCount);
  });

  test('omits the excluded car', async () => {
    const car = { id: 'edited', reportingMark: 'ATSF', number: '1' };
    const { database } = await createRoster([car]);

    expect(await countCarsWithName(database, car, 'edited')).toBe(0);
  });
});

test('listUsedLoads orders loads by frequency', async () => {
  const { database } = await createRoster([{ loads: ['Coal', 'Sand'] }, { loads: ['Sand'] }]);

  expect(await listUsedLoads(database)).toEqual(['Sand', 'Coal']);
});

import { listLocomotivesOnAddress, suggestAddress } from '../../src/locomotives/addresses';
import { insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

test('does not match short 25 with long 0025', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { control: 'DCC', dccAddress: 25, isLongAddress: true });

  expect(
    await listLocomotivesOnAddress(context.database, { dccAddress: 25, isLongAddress: false }),
  ).toEqual([]);
});

test('matches an address above 127 regardless of isLongAddress', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { control: 'DCC', dccAddress: 2085 });

  expect(
    await listLocomotivesOnAddress(context.database, { dccAddress: 2085, isLongAddress: false }),
  ).toEqual([{ roadName: 'BN', roadNumber: '2085' }]);
});

test('excludes the locomotive being edited', async () => {
  const context = await createTestContext();
  const excludedId = await insertLocomotive(context, { control: 'DCC', dccAddress: 3 });

  expect(
    await listLocomotivesOnAddress(context.database, {
      dccAddress: 3,
      isLongAddress: false,
      excludedId,
    }),
  ).toEqual([]);
});

test.each([
  ['2085', 2085],
  ['0042', 42],
  ['5432A', 5432],
  ['754 012', null],
  ['Shay', null],
])('suggests for road number %s the address %s', (roadNumber, expectedAddress) => {
  expect(suggestAddress(roadNumber)).toBe(expectedAddress);
});

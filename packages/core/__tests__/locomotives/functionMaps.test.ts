import { FUNCTION_MAP_PRESETS } from '../../src/locomotives/functionMapPresets';
import {
  getLabeledKeysByLocomotive,
  listFunctionMapSources,
  listLabeledKeys,
} from '../../src/locomotives/functionMaps';
import { createBlankLocomotive } from '../../src/locomotives/schema';
import { insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

function buildFunctionKeysWithF5(label: string) {
  const { functionKeys } = createBlankLocomotive();
  functionKeys[4] = { label, latching: false };
  return functionKeys;
}

test.each(FUNCTION_MAP_PRESETS)(
  'the $name preset starts with a headlight, a bell and a momentary F2',
  ({ functionMap }) => {
    expect(listLabeledKeys(functionMap).slice(0, 3)).toMatchObject([
      { key: 0, label: 'Headlight', latching: true },
      { key: 1, label: 'Bell', latching: true },
      { key: 2, latching: false },
    ]);
  },
);

test('reads the labeled keys of a stored locomotive, F0 first', async () => {
  const context = await createTestContext();
  const id = await insertLocomotive(context, {
    f0Label: 'Headlight',
    functionKeys: buildFunctionKeysWithF5('Horn'),
  });

  expect((await getLabeledKeysByLocomotive(context.database, [id])).get(id)).toEqual([
    { key: 0, label: 'Headlight', latching: true },
    { key: 5, label: 'Horn', latching: false },
  ]);
});

test('offers only locomotives that have a label as sources', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadNumber: '1' });
  await insertLocomotive(context, {
    roadNumber: '2',
    functionKeys: buildFunctionKeysWithF5('Horn'),
  });

  expect(await listFunctionMapSources(context.database)).toMatchObject([{ roadNumber: '2' }]);
});

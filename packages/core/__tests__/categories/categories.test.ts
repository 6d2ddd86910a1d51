import { deleteCategory, saveCategory } from '../../src/categories/commands';
import { listCategories, listCategoryUsage } from '../../src/categories/queries';
import { getRecord } from '../../src/database/readRecords';
import { insertItem } from '../support/records';
import { createTestContext } from '../support/testContext';
import { insertCategory, insertTask } from '../support/workbenchRecords';

test('lists trimmed names in natural order', async () => {
  const context = await createTestContext();
  for (const name of [' Code 100 ', 'ballast', 'Code 83']) await saveCategory(context, name);

  const categories = await listCategories(context.database);

  expect(categories.map(({ name }) => name)).toEqual(['ballast', 'Code 83', 'Code 100']);
});

test('rejects a blank name', async () => {
  const context = await createTestContext();

  await expect(saveCategory(context, ' ')).rejects.toMatchObject({ issues: [{ path: ['name'] }] });
});

test('rejects a name that differs from another only in case', async () => {
  const context = await createTestContext();
  await insertCategory(context, 'Électronique');

  await expect(saveCategory(context, 'éLECTRONIQUE')).rejects.toMatchObject({
    existingName: 'Électronique',
  });
});

test('renames a category to another case of its own name', async () => {
  const context = await createTestContext();
  const id = await insertCategory(context, 'dcc');

  await saveCategory(context, 'DCC', id);

  expect(await listCategories(context.database)).toEqual([{ id, name: 'DCC' }]);
});

test('counts the items and tasks of each category', async () => {
  const context = await createTestContext();
  const categoryId = await insertCategory(context, 'Track');
  await insertCategory(context, 'Wiring');
  await insertItem(context, { categoryId });
  await insertItem(context, { categoryId });
  await insertTask(context, { categoryId });

  expect(await listCategoryUsage(context.database)).toMatchObject([
    { name: 'Track', itemCount: 2, taskCount: 1 },
    { name: 'Wiring', itemCount: 0, taskCount: 0 },
  ]);
});

test('leaves the items and tasks of a deleted category uncategorized', async () => {
  const context = await createTestContext();
  const categoryId = await insertCategory(context, 'Track');
  const itemId = await insertItem(context, { categoryId });
  const taskId = await insertTask(context, { categoryId });

  await deleteCategory(context, categoryId);

  expect((await getRecord(context.database, 'InventoryItem', itemId)).categoryId).toBeNull();
  expect((await getRecord(context.database, 'Task', taskId)).categoryId).toBeNull();
});

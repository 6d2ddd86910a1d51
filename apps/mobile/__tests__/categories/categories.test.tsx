import { screen } from '@testing-library/react-native';
import {
  insertCategory,
  insertTask,
} from '../../../../packages/core/__tests__/support/workbenchRecords';
import { fillField, openTab, pressButton, pressText } from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

async function openCategories() {
  const { context, launchApp } = await createTestApp();
  const categoryId = await insertCategory(context, 'Track');
  await insertItem(context, { categoryId });
  await insertItem(context, { categoryId });
  await insertTask(context, { categoryId });
  await launchApp();
  await openTab('More');
  await pressText('Categories');
}

async function submitName(name: string) {
  await fillField('Category name', name);
  await pressButton('Save category');
}

test('adds two categories in turn', async () => {
  await openCategories();

  for (const name of ['Wiring', 'Paint']) {
    await pressButton('New category');
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('');
    await submitName(name);
    await screen.findByText(`${name} saved`);
  }

  expect(screen.getByText('3 categories')).toBeOnTheScreen();
});

test('shows a duplicate name as an error and keeps the text', async () => {
  await openCategories();
  await pressButton('New category');

  await submitName('track');

  expect(await screen.findByText('You already have a category named “Track”.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('track');
});

test('renames a category and keeps its use counts', async () => {
  await openCategories();
  await pressText('Track');
  await pressButton('Rename');

  await submitName('Trackwork');

  expect(await screen.findByRole('button', { name: /Trackwork/ })).toHaveTextContent(
    /2 items · 1 task/,
  );
});

test('states the use counts before a delete', async () => {
  await openCategories();
  await pressText('Track');

  await pressButton('Delete');

  expect(await screen.findByText(/Its 2 items and 1 task will be kept/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { chooseFile, commitReview, importFile, listItems, openImport } from '../import/support';
import { pressButton, pressControl } from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

test('7. Line-total import', async () => {
  const app = await createTestApp();
  await chooseFile(app, 'Name,Quantity,Price\nBoxcar kit,4,20.00');

  await pressControl('switch', /^Line total/);
  await pressButton('Review rows');
  await commitReview();

  expect(await listItems(app)).toMatchObject([{ name: 'Boxcar kit', quantity: 4, unitValue: 5 }]);
});

test('8. Undo import', async () => {
  const app = await createTestApp();
  await insertItem(app.context, { name: 'Rail joiners' });
  const names = Array.from({ length: 10 }, (_, index) => `Kit ${index + 1}`);
  await importFile(app.context, ['Name', ...names].join('\n'));
  await openImport(app);

  await pressButton('Undo import of trains.csv');
  await screen.findByText(/^This deletes 10 items from trains.csv/);
  await pressButton('Delete 10 items');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(await listItems(app)).toMatchObject([{ name: 'Rail joiners' }]);
});

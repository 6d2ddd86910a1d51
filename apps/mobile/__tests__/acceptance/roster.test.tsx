import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressText } from '../support/actions';
import { createTestApp } from '../support/testApp';

async function startDccLocomotive() {
  await pressButton('Add locomotive');
  await fillField('Road number', '2085');
  await fillField('Model', 'GP38-2');
  await pressControl('tab', 'Basic B');
  await pressControl('radio', 'DCC');
}

test('2. Locomotive with functions', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await startDccLocomotive();
  await fillField('DCC address', '3');
  await pressControl('tab', 'Functions');
  await fillField('F5 label', 'Dynamic brake');
  await pressButton('Save');
  await screen.findByText('DCC 3');

  await launchApp();
  await pressText('2085');

  await pressControl('tab', 'Basic B');
  expect(screen.getByLabelText('DCC address')).toHaveDisplayValue('3');
  await pressControl('tab', 'Functions');
  expect(screen.getByLabelText('F5 label')).toHaveDisplayValue('Dynamic brake');
  expect(screen.getAllByLabelText(/^F[1-9]\d? label$/)).toHaveLength(28);
});

test('3. DCC address validation', async () => {
  const { context, launchApp } = await createTestApp();
  await launchApp();
  await startDccLocomotive();

  await pressButton('Save');

  expect(await screen.findByText('Enter an address from 1 to 10239.')).toBeOnTheScreen();
  expect(await context.database.selectFrom('Locomotive').select('id').execute()).toEqual([]);
});

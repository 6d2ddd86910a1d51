import { fireEvent, screen } from '@testing-library/react-native';
import type { CoreContext } from '@yardbook/core/context';
import {
  fillField,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertJob, insertLocomotive } from '../support/testApp';

function listRoadNumbers({ database }: CoreContext) {
  return database.selectFrom('Locomotive').select('roadNumber').orderBy('sortKey').execute();
}

async function startNewLocomotive() {
  const app = await createTestApp();
  await app.launchApp();
  await pressButton('Add locomotive');
  await fillField('Road name', 'BN');
  await fillField('Road number', '2085');
  await fillField('Model', 'GP38-2');
  return app;
}

async function openStoredLocomotive(overrides: Parameters<typeof insertLocomotive>[1] = {}) {
  const app = await createTestApp();
  await insertLocomotive(app.context, overrides);
  await app.launchApp();
  await pressText('BN 2085');
  return app;
}

test('moves to the tab with the first error on a failed save', async () => {
  await startNewLocomotive();
  await fillField('Build year', '1799');
  await pressControl('tab', 'Basic B');

  await pressButton('Save');

  expect(await screen.findByText('Enter a year from 1800 to 2026.')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { context } = await startNewLocomotive();

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('BN 2085 saved');
  expect(await listRoadNumbers(context)).toEqual([{ roadNumber: '2085' }]);
});

test('shows a failed write and keeps the input', async () => {
  const { sqlDriver } = await startNewLocomotive();
  await sqlDriver.runStatement('PRAGMA query_only = ON', []);

  await pressButton('Save');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('GP38-2');
});

test('keeps the input when the user declines to discard it', async () => {
  await startNewLocomotive();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('GP38-2');
});

test('leaves without saving when the user discards', async () => {
  await startNewLocomotive();

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Add your first locomotive')).toBeOnTheScreen();
});

test('keeps the road but not the number for the next entry', async () => {
  await startNewLocomotive();

  await pressButton('Save and add another');

  await screen.findByText('BN 2085 saved');
  expect(screen.getByLabelText('Road name')).toHaveDisplayValue('BN');
  expect(screen.getByLabelText('Road number')).toHaveDisplayValue('');
});

test('saves a duplicate as a second locomotive', async () => {
  const { context } = await openStoredLocomotive();

  await pressMenuAction('Duplicate');
  await screen.findByText('Save and add another');
  await fillField('Road number', '2086');
  await pressButton('Save');

  await screen.findByText('BN 2086 saved');
  expect(await listRoadNumbers(context)).toEqual([{ roadNumber: '2085' }, { roadNumber: '2086' }]);
});

test('deletes after confirmation by name', async () => {
  await openStoredLocomotive();

  await pressMenuAction('Delete');
  await screen.findByText('Delete BN 2085?');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first locomotive')).toBeOnTheScreen();
});

test('lists the jobs that block a delete', async () => {
  const { context, launchApp } = await createTestApp();
  await insertJob(context, { name: 'Coal Drag', locomotiveIds: [await insertLocomotive(context)] });
  await launchApp();
  await pressText('BN 2085');
  await screen.findByLabelText('Model');

  await pressMenuAction('Delete');

  expect(await screen.findByText(/• Coal Drag/)).toBeOnTheScreen();
});

test('names the locomotive that already uses the road number as its address', async () => {
  const { context } = await startNewLocomotive();
  await insertLocomotive(context, { roadName: 'SOO', control: 'DCC', dccAddress: 2085 });
  await pressControl('tab', 'Basic B');
  await pressControl('radio', 'DCC');

  await pressButton('Use road number 2085');

  expect(await screen.findByText('SOO 2085 also uses address 2085.')).toBeOnTheScreen();
});

test('fills blank keys from a preset without asking', async () => {
  await openStoredLocomotive();
  await pressControl('tab', 'Functions');

  await pressButton('Copy from…');
  await pressText('Tsunami2 diesel');

  expect(screen.getByLabelText('F4 label')).toHaveDisplayValue('Dynamic brake');
});

test('asks before replacing labels with those of another locomotive', async () => {
  const { context } = await openStoredLocomotive({ f0Label: 'Lamp' });
  await insertLocomotive(context, { roadName: 'SOO', f0Label: 'Headlight' });
  await pressControl('tab', 'Functions');

  await pressButton('Copy from…');
  await pressText('Another locomotive');
  await pressControl('radio', /SOO 2085/);
  await screen.findByText('Replace 1 label?');
  await pressButton('Replace');

  expect(screen.getByLabelText('F0 label')).toHaveDisplayValue('Headlight');
});

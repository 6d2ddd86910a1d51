import { screen, waitFor } from '@testing-library/react-native';
import { insertTask } from '../../../packages/core/__tests__/support/workbenchRecords';
import { fillField, openTab, pressButton, pressControl, pressText } from './support/actions';
import { createTestApp, insertCar, insertItem, insertLocomotive } from './support/testApp';

const HIDDEN = { includeHiddenElements: true };

/** An app that is idle whenever no timer is due. Other tests never become idle. */
async function createIdleApp() {
  const app = await createTestApp();
  app.services.scheduleIdleTask.mockImplementation((task) => {
    const timer = setTimeout(task);
    return jest.fn(() => clearTimeout(timer));
  });
  return app;
}

async function saveNewItem(name: string) {
  await openTab('Inventory');
  await pressButton('New item');
  await fillField('Name', name);
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(`^${name}`) });
}

test('mounts another tab out of sight', async () => {
  const { context, launchApp } = await createIdleApp();
  await insertItem(context, { name: 'Ballast' });

  await launchApp();

  expect(await screen.findByText('Ballast', HIDDEN)).not.toBeVisible();
});

test('mounts the other roster segment out of sight', async () => {
  const { context, launchApp } = await createIdleApp();
  await insertCar(context, { carType: 'Gondola' });

  await launchApp();

  expect(await screen.findByText('Gondola', HIDDEN)).not.toBeVisible();
});

test('mounts nothing ahead of the first list', async () => {
  const { sqlDriver, services, launchApp } = await createIdleApp();
  const queryRows = sqlDriver.queryRows.bind(sqlDriver);
  jest
    .spyOn(sqlDriver, 'queryRows')
    .mockImplementation((sql, parameters) =>
      sql.includes('"Locomotive"') ? new Promise(() => undefined) : queryRows(sql, parameters),
    );

  await launchApp();
  await waitFor(() => expect(services.scheduleIdleTask.mock.calls.length).toBeGreaterThan(20));

  expect(screen.queryByLabelText('New job', HIDDEN)).toBeNull();
});

test('opens a list that More has preloaded', async () => {
  const { context, launchApp } = await createIdleApp();
  await insertTask(context, { title: 'Clean track' });
  await launchApp();
  await openTab('More');
  await screen.findByText('Clean track', HIDDEN);

  await pressText('Tasks');

  expect(await screen.findByText('Clean track')).toBeVisible();
});

describe('after a write', () => {
  async function preloadTasks() {
    const app = await createIdleApp();
    await insertTask(app.context, { title: 'Clean track' });
    await app.launchApp();
    await openTab('More');
    await screen.findByText('Clean track', HIDDEN);
    return app;
  }

  test('a preloaded list does not read again while it is hidden', async () => {
    const { sqlDriver } = await preloadTasks();
    const queryRows = jest.spyOn(sqlDriver, 'queryRows');

    await saveNewItem('Ballast');

    expect(queryRows.mock.calls.filter(([sql]) => sql.includes('"Task"'))).toEqual([]);
  });

  test('a preloaded list reads again when it opens', async () => {
    const { context } = await preloadTasks();
    await insertTask(context, { title: 'Wire the yard' });
    await saveNewItem('Ballast');

    await openTab('More');
    await pressText('Tasks');

    expect(await screen.findByText('Wire the yard')).toBeVisible();
  });
});

test('a roster segment keeps its search while the other one is shown', async () => {
  const { context, launchApp } = await createTestApp();
  await insertLocomotive(context);
  await launchApp();
  await fillField(/^Search: Road/, 'gp38');

  await pressControl('tab', 'Rolling Stock');
  await screen.findByText('Add your first car');
  await pressControl('tab', 'Locomotives');

  expect(await screen.findByLabelText(/^Search: Road/)).toHaveDisplayValue('gp38');
});

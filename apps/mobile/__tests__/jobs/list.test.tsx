import { screen, waitFor } from '@testing-library/react-native';
import { listJobOrder } from '@yardbook/core/jobs/queries';
import { pressButton, pressControl, pressMenuAction } from '../support/actions';
import { insertJob } from '../support/testApp';
import { createJobApp, runAccessibilityAction } from './support';

async function openTwoJobs() {
  const { context, openJobs } = await createJobApp({ status: 'Done' });
  await insertJob(context, { name: 'Night Mail', sortOrder: 1 });
  await openJobs();
  await screen.findByText('Night Mail');
  return context;
}

test('filters by status', async () => {
  await openTwoJobs();

  await pressControl('radio', 'Done');

  await waitFor(() => expect(screen.queryByText('Night Mail')).toBeNull());
  expect(screen.getByText('Mill Creek Turn')).toBeOnTheScreen();
});

test('resets all Done jobs', async () => {
  await openTwoJobs();

  await pressMenuAction('Reset all Done jobs');
  await pressButton('Reset');

  expect(await screen.findByText('0 active · 1 ready')).toBeOnTheScreen();
});

test('an accessibility action moves a job and stores the order', async () => {
  const { database } = await openTwoJobs();
  await pressMenuAction('Reorder jobs');
  await screen.findByText(/^Hold a job/);

  await runAccessibilityAction('button', /Night Mail/, 'Move up');

  await waitFor(async () =>
    expect(await listJobOrder(database)).toMatchObject([
      { name: 'Night Mail' },
      { name: 'Mill Creek Turn' },
    ]),
  );
});

import { screen, waitFor } from '@testing-library/react-native';
import { getJobDetail } from '@yardbook/core/jobs/queries';
import { pressButton, pressControl, pressMenuAction, pressText } from '../support/actions';
import { insertJob } from '../support/testApp';
import { createJobApp } from './support';

/** 24 minutes before the test clock. */
const ACTIVE_JOB = {
  status: 'Active',
  startedAt: new Date(2026, 5, 15, 11, 36).toISOString(),
} as const;

test('starting a session shows the first step as current', async () => {
  const { openJob } = await createJobApp();
  await openJob();

  await pressButton('Start session');

  expect(await screen.findByRole('checkbox', { name: 'Current step: Couple' })).toBeOnTheScreen();
});

test('starting warns by name of an unavailable locomotive that is on another job', async () => {
  const { context, locomotiveId, openJob } = await createJobApp({}, { availability: 'Stored' });
  await insertJob(context, { name: 'Coal Drag', status: 'Active', locomotiveIds: [locomotiveId] });
  await openJob();

  await pressButton('Start session');

  expect(
    await screen.findByText('• BN 2085 is stored\n• BN 2085 is out on Coal Drag'),
  ).toBeOnTheScreen();
});

test('a single warning before starting is a sentence', async () => {
  const { context, locomotiveId, openJob } = await createJobApp();
  await insertJob(context, { name: 'Coal Drag', status: 'Active', locomotiveIds: [locomotiveId] });
  await openJob();

  await pressButton('Start session');

  expect(await screen.findByText('BN 2085 is out on Coal Drag.')).toBeOnTheScreen();
});

test('shows the elapsed time, the address and the labeled keys', async () => {
  const { openJob } = await createJobApp(ACTIVE_JOB, {
    control: 'DCC',
    dccAddress: 25,
    isLongAddress: true,
    f0Label: 'Headlight',
  });

  await openJob();

  expect(await screen.findByText('Session · 24 min')).toBeOnTheScreen();
  expect(screen.getByText('0025')).toBeOnTheScreen();
  expect(screen.getByText('F0 Headlight')).toBeOnTheScreen();
});

test('keeps the screen awake only while the session is open', async () => {
  const { services, openJob } = await createJobApp(ACTIVE_JOB);
  const releaseScreen = jest.fn();
  services.keepScreenAwake.mockReturnValue(releaseScreen);
  await openJob();
  await screen.findByText('0 of 2 steps done');
  expect(services.keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressButton('Back');

  await waitFor(() => expect(releaseScreen).toHaveBeenCalledTimes(1));
});

test('completing a step advances the current step and the progress', async () => {
  const { openJob } = await createJobApp(ACTIVE_JOB);
  await openJob();

  await pressControl('checkbox', /Couple/);

  expect(await screen.findByText('1 of 2 steps done')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Current step: Depart' })).not.toBeChecked();
});

test('a step whose write fails shows an error and is unchecked again', async () => {
  const { sqlDriver, openJob } = await createJobApp(ACTIVE_JOB);
  await openJob();
  await screen.findByText('0 of 2 steps done');
  await sqlDriver.runStatement('PRAGMA query_only = ON', []);

  await pressControl('checkbox', /Couple/);
  await screen.findByText('Step not saved');
  await pressButton('OK');

  expect(await screen.findByText('0 of 2 steps done')).toBeOnTheScreen();
});

test('completing with steps left asks first', async () => {
  const { context, jobId, openJob } = await createJobApp(ACTIVE_JOB);
  await openJob();

  await pressButton('Complete');
  await screen.findByText('Complete with 2 steps left?');
  expect(await getJobDetail(context.database, jobId)).toMatchObject({ status: 'Active' });
  await pressButton('Complete anyway');

  expect(await screen.findByText('0 active · 0 ready')).toBeOnTheScreen();
});

test('completing with every step done does not ask', async () => {
  const { openJob } = await createJobApp({ ...ACTIVE_JOB, stepTexts: ['Couple'] });
  await openJob();
  await pressControl('checkbox', /Couple/);
  await screen.findByText('1 of 1 step done');

  await pressButton('Complete');

  expect(await screen.findByText('Mill Creek Turn is done')).toBeOnTheScreen();
});

test('a stopped job starts again with no completed steps', async () => {
  const { openJob } = await createJobApp(ACTIVE_JOB);
  await openJob();
  await pressControl('checkbox', /Couple/);
  await pressMenuAction('Stop session');
  await pressButton('Stop and clear');
  await screen.findByText('0 active · 1 ready');
  await screen.findByText('2 steps');

  await pressText('Mill Creek Turn');
  await pressButton('Start session');

  expect(await screen.findByText('Session · 0 min')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 steps done')).toBeOnTheScreen();
});

test('deleting the job in the editor also closes its session', async () => {
  const { openJob } = await createJobApp(ACTIVE_JOB);
  await openJob();
  await screen.findByText('0 of 2 steps done');
  await pressMenuAction('Edit job');
  await screen.findByLabelText('Job name');

  await pressMenuAction('Delete');
  await screen.findByText('Delete Mill Creek Turn?');
  await pressButton('Delete');

  expect(await screen.findByText('Plan your first job')).toBeOnTheScreen();
});

test('a Done job resets to Ready', async () => {
  const { openJob } = await createJobApp({ status: 'Done' });
  await openJob();

  await pressButton('Reset to Ready');

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

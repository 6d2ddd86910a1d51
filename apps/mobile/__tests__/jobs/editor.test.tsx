import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getJobDetail, listJobs } from '@yardbook/core/jobs/queries';
import { fillField, openTab, pressButton, pressControl, pressMenuAction } from '../support/actions';
import { createTestApp, insertLocation, insertLocomotive, insertTrack } from '../support/testApp';
import { createJobApp, runAccessibilityAction } from './support';

async function openNewJob({ launchApp }: { launchApp: () => Promise<void> }) {
  await launchApp();
  await openTab('Jobs');
  await pressButton('Add job');
}

async function chooseOption(fieldName: RegExp, optionName: RegExp) {
  await pressButton(fieldName);
  await pressControl('radio', optionName);
}

test('a new job with a locomotive and a step is listed as Ready', async () => {
  const app = await createTestApp();
  await insertLocomotive(app.context);
  await insertTrack(app.context, await insertLocation(app.context), { name: 'Lead' });
  await openNewJob(app);

  await fillField('Job name', 'Yard Switcher');
  await chooseOption(/^Start location/, /Easton Yard/);
  await chooseOption(/^Start track/, /Lead/);
  await chooseOption(/^End location/, /Easton Yard/);
  await pressButton('Assign locomotives');
  await pressControl('checkbox', /BN 2085/);
  await pressButton('Done (1)');
  await pressButton('Add step');
  await fillField('Step 1', 'Sort the cars');
  await pressButton('Save');

  expect(await screen.findByText('0 active · 1 ready')).toBeOnTheScreen();
  expect(await screen.findByLabelText('From Easton Yard, Lead to Easton Yard')).toBeOnTheScreen();
});

test('shows an error for each missing required field', async () => {
  await openNewJob(await createTestApp());

  await pressButton('Save');

  expect(await screen.findByText('Enter a name for the job.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where the job starts.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where the job ends.')).toBeOnTheScreen();
});

test('a location created from the empty picker is selected, and the input is kept', async () => {
  await openNewJob(await createTestApp());
  await fillField('Job name', 'Night Mail');

  await pressButton(/^End location/);
  await pressButton('New location');
  await fillField('Location name', 'Summit');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'End location: Summit' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Night Mail');
});

describe('a locomotive created from the picker', () => {
  async function enterNewLocomotive() {
    const app = await createJobApp();
    await app.openJob();
    await fillField('Job name', 'Night Mail');
    await pressButton('Assign locomotives');
    await pressButton('New locomotive');
    await fillField('Road number', '1701');
    await fillField('Model', 'GP9');
    return app;
  }

  test('is assigned, and the job keeps its input', async () => {
    const { context, jobId } = await enterNewLocomotive();

    await pressButton('Save');
    await screen.findByRole('button', { name: 'Remove 1701' });
    await pressButton('Save');

    await screen.findByText('Night Mail saved');
    const { locomotives } = await getJobDetail(context.database, jobId);
    expect(locomotives.map(({ roadNumber }) => roadNumber).sort()).toEqual(['1701', '2085']);
  });

  test('is not assigned when it is in the shop', async () => {
    const { context, jobId } = await enterNewLocomotive();
    await pressControl('tab', 'Basic B');
    await pressControl('radio', 'In shop');

    await pressButton('Save');
    await screen.findByText('Saved, but not assigned: 1701 is in the shop');
    await screen.findByRole('heading', { name: 'Job' });
    await pressButton('Save');

    await screen.findByText('Night Mail saved');
    const { locomotives } = await getJobDetail(context.database, jobId);
    expect(locomotives).toMatchObject([{ roadNumber: '2085' }]);
  });

  test('returns to the roster when its draft is recovered without the job', async () => {
    const { services, launchApp } = await enterNewLocomotive();
    services.imagePicker.takePhoto.mockReturnValue(new Promise(() => undefined));
    await pressControl('tab', 'Photos');
    await pressButton('Take photo');
    await waitFor(() => expect(services.imagePicker.takePhoto).toHaveBeenCalled());
    await launchApp();

    await pressButton('Save');

    expect(await screen.findByText('2 locomotives · 2 available')).toBeOnTheScreen();
  });
});

test('changing a location clears its track', async () => {
  const { context, jobId, openJob } = await createJobApp();
  const locationId = await insertLocation(context, { name: 'Summit' });
  await insertTrack(context, locationId, { name: 'Siding' });
  await openJob();
  await chooseOption(/^End location/, /Summit/);
  await chooseOption(/^End track/, /Siding/);

  await chooseOption(/^End location/, /Easton Yard/);
  await pressButton('Save');

  await screen.findByText('Mill Creek Turn saved');
  expect(await getJobDetail(context.database, jobId)).toMatchObject({ endTrackName: null });
});

test('warns of an assigned locomotive that is no longer available', async () => {
  const { openJob } = await createJobApp({}, { availability: 'InShop' });

  await openJob();

  expect(await screen.findByText('BN 2085 is in the shop.')).toBeOnTheScreen();
});

test.each([
  ['Move down', ['Depart', 'Couple']],
  ['Delete step', ['Depart']],
])('the accessibility action "%s" on step 1 stores %j', async (actionName, expectedTexts) => {
  const { context, jobId, openJob } = await createJobApp();
  await openJob();

  await runAccessibilityAction('button', /Reorder step 1/, actionName);
  await pressButton('Save');

  await screen.findByText('Mill Creek Turn saved');
  const { steps } = await getJobDetail(context.database, jobId);
  expect(steps.map((step) => step.text)).toEqual(expectedTexts);
});

test('the Next key adds a step below the current one', async () => {
  const { openJob } = await createJobApp();
  await openJob();

  fireEvent(await screen.findByLabelText('Step 1'), 'submitEditing');

  expect(await screen.findByLabelText('Step 3')).toHaveDisplayValue('Depart');
  expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('');
});

test('a job whose only step is blank stays a Draft', async () => {
  const { openJob } = await createJobApp({ status: 'Draft', stepTexts: [] });
  await openJob();

  await pressButton('Add step');

  await screen.findByLabelText('Step 1');
  expect(screen.getByText('Add a step to make this job Ready.')).toBeOnTheScreen();
});

test('printing with unsaved changes asks, then saves them', async () => {
  const { context, jobId, openJob } = await createJobApp();
  await openJob();
  await fillField('Step 2', 'Highball');

  await pressButton('Print job sheet');
  await pressButton('Save and print');

  await screen.findByRole('heading', { name: /job ?sheet/i });
  expect(await getJobDetail(context.database, jobId)).toMatchObject({
    steps: [{ text: 'Couple' }, { text: 'Highball' }],
  });
});

test('duplicates a job', async () => {
  const { context, openJob } = await createJobApp();
  await openJob();
  await screen.findByLabelText('Job name');

  await pressMenuAction('Duplicate');
  await screen.findByDisplayValue('Mill Creek Turn (copy)');
  await pressButton('Save');

  await screen.findByText('0 active · 2 ready');
  expect(await listJobs(context.database, {})).toMatchObject([
    { name: 'Mill Creek Turn', stepCount: 2 },
    { name: 'Mill Creek Turn (copy)', stepCount: 2 },
  ]);
});

import { OperationCancelledError } from '../../src/errors';
import { ReportTooLargeError } from '../../src/reports/errors';
import { createReportFileName } from '../../src/reports/fileName';
import { renderReport } from '../../src/reports/renderReport';
import { REPORT_TITLES, type ReportType } from '../../src/reports/request';
import { insertCar, insertItem, insertJob, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';
import { insertCategory, insertTask } from '../support/workbenchRecords';
import { renderExistingReport, TEST_SETTINGS } from './support';

test.each(Object.keys(REPORT_TITLES) as ReportType[])(
  'returns null for %s when there are no records',
  async (type) => {
    expect(await renderReport(await createTestContext(), { type }, TEST_SETTINGS)).toBeNull();
  },
);

test('filters the roster by availability and control together', async () => {
  const context = await createTestContext();
  const dccFields = { control: 'DCC', dccAddress: 3 } as const;
  await insertLocomotive(context, { roadNumber: '1', availability: 'InShop', ...dccFields });
  await insertLocomotive(context, { roadNumber: '2', availability: 'InShop' });
  await insertLocomotive(context, { roadNumber: '3', ...dccFields });

  const { text } = await renderExistingReport(context, {
    type: 'locomotiveRoster',
    filters: { availability: 'InShop', control: 'DCC' },
  });

  expect(text.match(/BN \d/g)).toEqual(['BN 1']);
  expect(text).toContain('Availability: In shop · Control: DCC');
});

test('filters rolling stock by type', async () => {
  const context = await createTestContext();
  await insertCar(context, { number: '1', carType: 'Hopper' });
  await insertCar(context, { number: '2', carType: 'Boxcar' });

  const { text } = await renderExistingReport(context, {
    type: 'rollingStock',
    filters: { carType: 'Hopper' },
  });

  expect(text.match(/ATSF \d/g)).toEqual(['ATSF 1']);
});

test('filters the job list by status', async () => {
  const context = await createTestContext();
  await insertJob(context, { name: 'Job 1', status: 'Done' });
  await insertJob(context, { name: 'Job 2', status: 'Draft' });

  const { text } = await renderExistingReport(context, {
    type: 'jobList',
    filters: { jobStatus: 'Done' },
  });

  expect(text.match(/Job \d/g)).toEqual(['Job 1']);
});

test('prints a sheet for a chosen job that is not Ready', async () => {
  const context = await createTestContext();
  const jobId = await insertJob(context, { status: 'Draft' });

  const report = await renderExistingReport(context, { type: 'jobSheet', filters: { jobId } });

  expect(report.fileName).toBe('Job sheet - Mill Creek Turn - 2026-06-15.pdf');
});

test('totals only the chosen category', async () => {
  const context = await createTestContext();
  const categoryId = await insertCategory(context, 'Track');
  await insertItem(context, { categoryId, quantity: 3, unitValue: 10 / 3 });
  await insertItem(context, { unitValue: 99 });

  const { text } = await renderExistingReport(context, {
    type: 'inventory',
    filters: { categoryId },
  });

  expect(text).toContain('Total, 1 item|$10.00');
});

test('orders tasks by status, then by priority', async () => {
  const context = await createTestContext();
  await insertTask(context, { title: 'Task 4', status: 'Done', priority: 'High' });
  await insertTask(context, { title: 'Task 3', priority: 'Low' });
  await insertTask(context, { title: 'Task 2', priority: 'High' });
  await insertTask(context, { title: 'Task 1', status: 'InProgress', priority: 'Low' });

  const { text } = await renderExistingReport(context, { type: 'tasks' });

  expect(text.match(/Task \d/g)).toEqual(['Task 1', 'Task 2', 'Task 3', 'Task 4']);
});

test('filters tasks by status and priority together', async () => {
  const context = await createTestContext();
  await insertTask(context, { title: 'Task 1', status: 'InProgress', priority: 'High' });
  await insertTask(context, { title: 'Task 2', status: 'Done', priority: 'High' });
  await insertTask(context, { title: 'Task 3', priority: 'Low' });

  const { text } = await renderExistingReport(context, {
    type: 'tasks',
    filters: { taskStatus: 'NotDone', priority: 'High' },
  });

  expect(text.match(/Task \d/g)).toEqual(['Task 1']);
});

test('keeps the road number on a card with a long road name', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadName: 'Chicago, Milwaukee, St. Paul and Pacific' });

  const { text } = await renderExistingReport(context, { type: 'locomotiveCards' });

  expect(text).toContain('2085');
});

test('rejects once cancelled', async () => {
  const context = await createTestContext();
  await insertItem(context);

  await expect(
    renderReport(context, { type: 'inventory' }, TEST_SETTINGS, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(OperationCancelledError);
});

test('rejects HTML above 15 MB, counted in UTF-8 bytes', async () => {
  const context = await createTestContext();
  await insertItem(context);
  const fonts = { regular: 'é'.repeat(7_500_000), bold: '' };

  await expect(
    renderReport(context, { type: 'inventory' }, { ...TEST_SETTINGS, fonts }),
  ).rejects.toThrow(ReportTooLargeError);
});

test('removes path characters from a file name', () => {
  expect(createReportFileName('Tasks', '../A/B: 100%', '2026-06-15')).toBe(
    'Tasks - A B 100 - 2026-06-15.pdf',
  );
});

test('keeps a file name within 255 bytes', () => {
  const fileName = createReportFileName('Locations summary', '𠮷'.repeat(200), '2026-06-15');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { openJob, openJobOrder } from '../support/jobs';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME =
  'Rocky Mountain Division Eastbound Perishables and Interchange Transfer, Second 84';
const LONG_STEP =
  'Cut off short of the highway crossing, flag it, and shove the two reefers to the ice dock';

const openJobs = (page: Page) => openTab(page, 'Jobs');

async function openNewJob(page: Page) {
  await openJobs(page);
  await clickButton(page, 'New job');
}

async function openSessionMenu(page: Page) {
  await openJob(page, 'Mill Creek Turn');
  await locateText(page, /steps done/).waitFor();
  await clickButton(page, 'More actions');
}

async function openActiveJobEditor(page: Page) {
  await openSessionMenu(page);
  await clickButton(page, 'Edit job');
}

async function enterLongTexts(page: Page) {
  await openJob(page, 'Yard Switcher');
  await fillField(page, 'Job name', LONG_NAME);
  await fillField(page, 'Step 1', LONG_STEP);
}

const listScenes = [
  createScene('empty', 'empty', 'Plan your first job', openJobs),
  createScene('list', 'sample', 'Coal Drag', openJobs),
  createScene('list-searchable', 'usual', /\d steps/, openJobs),
  createScene('list-long-name', 'sample', /Second 84$/, async (page) => {
    await enterLongTexts(page);
    await clickButton(page, 'Save');
  }),
  createScene('no-matches', 'usual', 'Clear filters', async (page) => {
    await openJobs(page);
    await page.getByRole('searchbox', { name: 'Job or location' }).fill('zzz');
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await injectFault(page, 'sqlRead');
    // The tab is preloaded, so the fault must be in effect from the launch.
    await page.reload();
    await openJobs(page);
  }),
  createScene('reset-all', 'sample', 'Reset 1 Done job?', async (page) => {
    await openJobs(page);
    await clickButton(page, 'More actions');
    await clickButton(page, 'Reset all Done jobs');
  }),
  createScene('order', 'sample', /^Hold a job/, openJobOrder),
  createScene('order-menu', 'sample', 'Move to top', async (page) => {
    await openJobOrder(page);
    await clickButton(page, 'Yard Switcher Ready');
  }),
];

const editorScenes = [
  createScene('editor-validation', 'empty', 'Choose where the job ends.', async (page) => {
    await openNewJob(page);
    await clickButton(page, 'Save');
  }),
  createScene('editor-ready', 'sample', 'Start session', (page) => openJob(page, 'Coal Drag')),
  createScrolledScene('editor-steps', 'sample', /^Steps$/, enterLongTexts),
  createScene('editor-step-menu', 'sample', 'Delete step', async (page) => {
    await openJob(page, 'Coal Drag');
    await clickButton(page, 'Options for step 2');
  }),
  createScene('editor-active', 'sample', 'Open session', openActiveJobEditor),
  createScene('editor-done', 'sample', 'Reset to Ready', (page) =>
    openJob(page, 'Morning Transfer'),
  ),
  createScene('location-picker-empty', 'empty', 'New location', async (page) => {
    await openNewJob(page);
    await page.getByRole('button', { name: 'Start location' }).click();
  }),
  createScene('track-picker', 'sample', 'New track', async (page) => {
    await openJob(page, 'Coal Drag');
    await page.getByRole('button', { name: 'Start track' }).click();
  }),
  createScene('locomotive-picker', 'sample', 'Done (1)', async (page) => {
    await openJob(page, 'Yard Switcher');
    await clickButton(page, 'Assign locomotives');
  }),
  createScene('locomotive-picker-empty', 'empty', 'No locomotives yet', async (page) => {
    await openNewJob(page);
    await clickButton(page, 'Assign locomotives');
  }),
  createScene('start-warning', 'sample', 'Start anyway', async (page) => {
    await openJob(page, 'Coal Drag');
    await clickButton(page, 'Start session');
  }),
];

const sessionScenes = [
  createScene('session', 'sample', /steps done/, (page) => openJob(page, 'Mill Creek Turn')),
  createScrolledScene('session-locomotives', 'sample', /^Address$/, (page) =>
    openJob(page, 'Mill Creek Turn'),
  ),
  createScene('session-long-name', 'sample', /steps done/, async (page) => {
    await enterLongTexts(page);
    await clickButton(page, 'Start session');
  }),
  createScene('session-stop', 'sample', 'Stop and clear', async (page) => {
    await openSessionMenu(page);
    await clickButton(page, 'Stop session');
  }),
  createScene('session-complete', 'sample', 'Complete anyway', async (page) => {
    await openJob(page, 'Mill Creek Turn');
    await clickButton(page, 'Complete');
  }),
];

export const scenes: Scene[] = [...listScenes, ...editorScenes, ...sessionScenes];

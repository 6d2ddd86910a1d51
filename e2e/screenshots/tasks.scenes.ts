import type { Page } from '@playwright/test';
import { clickButton, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

async function openTasks(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Tasks/ }).click();
}

async function openDoneTasks(page: Page) {
  await openTasks(page);
  await page.getByRole('tab', { name: 'Done' }).click();
}

async function openDoneEditor(page: Page) {
  await openDoneTasks(page);
  await locateText(page, 'Clean the staging tracks').click();
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add your first task', openTasks),
  createScene('open', 'sample', 'Fix the dead frog', openTasks),
  createScene('done', 'sample', 'Reopen', openDoneTasks),
  createScene('none-done', 'sample', 'No finished tasks yet', async (page) => {
    await openDoneTasks(page);
    await clickButton(page, 'Reopen Clean the staging tracks');
  }),
  createScene('only-service-due', 'sample', 'Every task is done', async (page) => {
    await openTasks(page);
    for (let openCount = 5; openCount > 0; openCount--) {
      await locateText(page, `${openCount} open ·`).waitFor();
      await page
        .getByRole('button', { name: /^Finish / })
        .filter({ visible: true })
        .first()
        .click();
    }
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openTasks(page);
    await locateText(page, 'Fix the dead frog').waitFor();
    await injectFault(page, 'sqlRead');
    await page.getByRole('tab', { name: 'Done' }).click();
  }),
  createScene('validation', 'empty', 'Enter a title for the task.', async (page) => {
    await openTasks(page);
    await clickButton(page, 'Add task');
    await clickButton(page, 'Save');
  }),
  createScene('editor-open', 'sample', 'Progress', async (page) => {
    await openTasks(page);
    await locateText(page, 'Fix the dead frog').click();
  }),
  createScrolledScene('editor-done', 'sample', /^Took$/, openDoneEditor),
  createScene('clear-times', 'sample', /goes back to Open/, async (page) => {
    await openDoneEditor(page);
    await clickButton(page, 'More actions');
    await clickButton(page, 'Clear times');
  }),
];

import type { Locator, Page } from '@playwright/test';
import { MAX_TEXT_LENGTH } from '@yardbook/core/limits';
import { clickButton, fillField, locateText, openTab } from './support/actions';
import { openJob, openJobOrder } from './support/jobs';
import { expect, openPreview, test } from './support/test';

const HOLD_MILLISECONDS = 600;
const MOVE_STEP_COUNT = 20;

async function dragWithLongPress(page: Page, source: Locator, target: Locator) {
  await target.hover();
  await source.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MILLISECONDS);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: MOVE_STEP_COUNT });
  await page.waitForTimeout(HOLD_MILLISECONDS);
  await page.mouse.up();
}

test.beforeEach(({ page }) => openPreview(page, 'sample'));

test('a dragged job keeps its new position after a reload', async ({ page }) => {
  const expectedOrder = [/Yard Switcher/, /Mill Creek Turn/, /Coal Drag/];
  const rows = page.getByRole('button', { name: /^(Mill Creek Turn|Coal Drag|Yard Switcher)/ });
  await openJobOrder(page);
  await locateText(page, /^Hold a job/).waitFor();

  await dragWithLongPress(page, rows.nth(2), rows.nth(0));
  await expect(rows).toHaveText(expectedOrder);
  await clickButton(page, 'Back');
  await locateText(page, '3 of 6 steps').waitFor();
  await page.reload();
  await openTab(page, 'Jobs');

  await expect(rows).toHaveText(expectedOrder);
});

test('the steps are mounted with the rest of the form', async ({ page }) => {
  const hasStepsOnMount = page.evaluate(
    () =>
      new Promise<boolean>((resolve) => {
        new MutationObserver(() => {
          if (document.querySelector('[aria-label="Job name"]'))
            resolve(document.querySelector('[aria-label="Step 3"]') !== null);
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );

  await openJob(page, 'Yard Switcher');

  expect(await hasStepsOnMount).toBe(true);
});

test('a step can be dragged after another was inserted', async ({ page }) => {
  await openJob(page, 'Yard Switcher');
  await clickButton(page, 'Options for step 1');
  await clickButton(page, 'Add a step below');
  await page.getByRole('textbox', { name: 'Step 4' }).waitFor();
  await fillField(page, 'Step 2', 'Test the brakes');
  await page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded();

  await dragWithLongPress(
    page,
    page.getByLabel('Reorder step 2'),
    page.getByLabel('Reorder step 4'),
  );

  await expect(page.getByRole('textbox', { name: 'Step 4' })).toHaveValue('Test the brakes');
});

test('a dragged step is saved in its new position', async ({ page }) => {
  const firstStep = page.getByRole('textbox', { name: 'Step 1' });
  await openJob(page, 'Yard Switcher');
  await page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded();

  await dragWithLongPress(
    page,
    page.getByLabel('Reorder step 3'),
    page.getByLabel('Reorder step 1'),
  );
  await expect(firstStep).toHaveValue('Shove westbound cars to Track 5');
  await clickButton(page, 'Save');
  await locateText(page, 'Yard Switcher saved').waitFor();
  await openJob(page, 'Yard Switcher');

  await expect(firstStep).toHaveValue('Shove westbound cars to Track 5');
});

test('a deleted step and a blank step are both left out of the saved job', async ({ page }) => {
  await openJob(page, 'Yard Switcher');

  await clickButton(page, 'Options for step 3');
  await clickButton(page, 'Delete step');
  await clickButton(page, 'Add step');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Yard Switcher.*2 steps/ })).toBeVisible();
});

test('an added step takes the keyboard focus', async ({ page }) => {
  await openJob(page, 'Yard Switcher');

  await clickButton(page, 'Add step');

  await expect(page.getByRole('textbox', { name: 'Step 4' })).toBeFocused();
});

test('a step above the length limit takes the keyboard focus when Save fails', async ({ page }) => {
  await openJob(page, 'Yard Switcher');
  await fillField(page, 'Step 2', 'x'.repeat(MAX_TEXT_LENGTH + 1));

  await clickButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Step 2' })).toBeFocused();
});

test('a completed step survives a reload', async ({ page }) => {
  const step = page.getByRole('checkbox', { name: 'Spot ATSF 49212 at the feed mill' });
  await openJob(page, 'Mill Creek Turn');

  await step.click();
  await clickButton(page, 'Back');
  await locateText(page, '4 of 6 steps', { exact: true }).waitFor();
  await page.reload();
  await openJob(page, 'Mill Creek Turn');

  await expect(step).toBeChecked();
});

test('a step dragged to the edge scrolls the form', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Steps' });
  await page.setViewportSize({ width: 390, height: 500 });
  await openJob(page, 'Coal Drag');
  await page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded();

  await page.getByLabel('Reorder step 5').hover();
  await expect(heading).not.toBeInViewport();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MILLISECONDS);
  await page.mouse.move(40, 80, { steps: MOVE_STEP_COUNT });

  await expect(heading).toBeInViewport();
});

test('a resumed session opens with its current step in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });

  await openJob(page, 'Mill Creek Turn');

  await expect(page.getByRole('checkbox', { name: 'Current step' })).toBeInViewport({ ratio: 1 });
});

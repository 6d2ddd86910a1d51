import { MAX_TEXT_LENGTH } from '@yardbook/core/limits';
import { clickButton, fillField, locateText, openTab } from './support/actions';
import { expect, openPreview, test } from './support/test';

test('a function label above the length limit takes the focus when Save fails', async ({
  page,
}) => {
  await openPreview(page, 'sample');
  await locateText(page, 'BN 2085').click();
  await openTab(page, 'Functions');
  await fillField(page, 'F20 label', 'x'.repeat(MAX_TEXT_LENGTH + 1));
  await openTab(page, 'Basic A');

  await clickButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'F20 label' })).toBeFocused();
});

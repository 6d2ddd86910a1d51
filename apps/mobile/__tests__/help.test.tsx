import { screen } from '@testing-library/react-native';
import { HELP_GROUPS, HELP_PAGES } from '../src/help/helpPages';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { createTestApp } from './support/testApp';

test('opens the help page of the current screen', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await pressButton('Add locomotive');
  await screen.findByLabelText('Model');

  await pressButton('Help for this screen');

  expect(await screen.findByText(HELP_PAGES.LocomotiveEditor.summary)).toBeOnTheScreen();
});

test('lists each help page in exactly one group', () => {
  const groupedTopics = HELP_GROUPS.flatMap(({ pages }) => Object.keys(pages));

  expect(groupedTopics).toEqual(Object.keys(HELP_PAGES));
});

test('searches the text of the help pages', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await openTab('More');
  await pressText('Help');

  await fillField(/^Search:/, 'LATCHING whistle');

  expect(screen.getByText(HELP_PAGES.LocomotiveEditor.summary)).toBeOnTheScreen();
  expect(screen.queryByText(HELP_PAGES.More.summary)).not.toBeOnTheScreen();
});

import { formatLocomotiveStorage } from '../../src/text/labels';

test.each([
  ['12', 'B', 'Attic, Box 12, Shelf B'],
  ['Box 12', 'Top shelf', 'Attic, Box 12, Top shelf'],
  [null, null, 'Attic'],
])('formats box %s and shelf %s as "%s"', (storageBox, storageShelf, expectedText) => {
  expect(formatLocomotiveStorage({ storageLocation: 'Attic', storageBox, storageShelf })).toBe(
    expectedText,
  );
});

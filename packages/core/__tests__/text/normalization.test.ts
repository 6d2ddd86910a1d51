import fc from 'fast-check';
import { sanitizeFileName } from '../../src/files/paths';
import { createSortKey, normalizeText } from '../../src/text/normalization';

test.each([
  ['Café', 'cafe'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['40’ boxcar', "40' boxcar"],
])('normalizes %s to %s', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('orders the sort keys of numbered names as their numbers', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (first, second) => {
      expect(createSortKey(`Track ${first}`) < createSortKey(`Track ${second}`)).toBe(
        first < second,
      );
    }),
    { seed: 1 },
  );
});

test('sorts a road before a longer road that starts with it', () => {
  expect(createSortKey('UP', 'X9') < createSortKey('UP Fruit', '1')).toBe(true);
});

test('removes path syntax from a file name', () => {
  expect(sanitizeFileName('../Café & Western: 100%\\roster')).toBe('Café & Western 100 roster');
});

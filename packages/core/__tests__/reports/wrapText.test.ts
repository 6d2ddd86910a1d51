import fc from 'fast-check';
import { truncateText, wrapText, type Font } from '../../src/reports/engine/wrapText';

const FONT: Font = { size: 12, weight: 'regular' };

test('breaks at spaces', () => {
  expect(wrapText('Spot two hoppers at the tipple', 110, FONT)).toEqual([
    'Spot two hoppers',
    'at the tipple',
  ]);
});

test('keeps line breaks and drops blank lines', () => {
  expect(wrapText('First\r\n\r\n  Second\tline', 200, FONT)).toEqual(['First', 'Second line']);
});

test('fits fewer wide letters than narrow ones on a line', () => {
  expect(wrapText('W'.repeat(10), 50, FONT)).toEqual(['WWWW', 'WWWW', 'WW']);
  expect(wrapText('i'.repeat(10), 50, FONT)).toEqual(['iiiiiiiiii']);
});

test('keeps a combining mark with its base letter', () => {
  expect(wrapText('e\u0301e\u0301', 1, FONT)).toEqual(['e\u0301', 'e\u0301']);
});

test('never divides a surrogate pair', () => {
  expect(wrapText('🚂🚃', 1, FONT)).toEqual(['🚂', '🚃']);
});

test('loses nothing but white space and control characters', () => {
  const removeSpace = (text: string) => text.replace(/[\s\p{Cc}]/gu, '');
  const textArbitrary = fc.oneof(fc.lorem(), fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 1, max: 300 }), (text, width) => {
      expect(removeSpace(wrapText(text, width, FONT).join(''))).toBe(removeSpace(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ends truncated text with an ellipsis', () => {
  expect(truncateText('Easton and Western Railroad', 100, FONT)).toMatch(/^Easton and \w*…$/);
});

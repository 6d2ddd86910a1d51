import { parseDecimalInput } from '../../src/text/decimalInput';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['7.', 7],
  [' 3 ', 3],
  ['', null],
])('parses "%s" as %s', (text, expectedValue) => {
  expect(parseDecimalInput(text)).toBe(expectedValue);
});

test.each(['1,250', '1,250.50', '1e3', '0x10', 'a few', '.'])(
  'returns NaN for the invalid or ambiguous "%s"',
  (text) => {
    expect(parseDecimalInput(text)).toBeNaN();
  },
);

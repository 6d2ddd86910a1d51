import fc from 'fast-check';
import { formatFunctionKey, parseFunctionKey } from '../../src/import/values/functionKeyText';
import { parseBoolean } from '../../src/import/values/keywords';
import { joinList, splitList } from '../../src/import/values/lists';
import {
  analyzeSeparator,
  listNumberReadings,
  selectReading,
  type DecimalSeparator,
} from '../../src/import/values/numbers';
import { escapeCellText, unescapeCellText } from '../../src/import/values/spreadsheetEscape';
import { parseYear } from '../../src/import/values/years';

const PROPERTY_OPTIONS = { seed: 4014, numRuns: 500 };

function parseNumber(text: string, separator: DecimalSeparator | null = null) {
  return selectReading(listNumberReadings(text, false), separator);
}

describe('numbers', () => {
  test.each([
    ['$54.99', 54.99],
    ['1.249,50 €', 1249.5],
    ['£1,249.50', 1249.5],
    ['1 249,5', 1249.5],
    ['CHF 1’249.50', 1249.5],
    ['1,234,567', 1234567],
    ['12,-', 12],
    ['0.125', 0.125],
    ['.5', 0.5],
    ['2.0E+01', 20],
    ['２０．５', 20.5],
    ['($5.00)', -5],
  ])('reads %s as %d', (text, expectedValue) => {
    expect(parseNumber(text)).toBe(expectedValue);
  });

  test.each([
    'a few',
    '1,23,4',
    '12 5',
    '5-10',
    '1/2',
    '#DIV/0!',
    'Infinity',
    '1e999',
    '0x10',
    '$',
    '.',
  ])('rejects %s', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  test('has no value for 1,250 until the separator is known', () => {
    expect(
      [null, '.', ','].map((separator) => parseNumber('1,250', separator as DecimalSeparator)),
    ).toEqual([null, 1250, 1.25]);
  });

  test('takes the separator from the other values of the column', () => {
    expect(analyzeSeparator(['1.250', '19,95'], false).separator).toBe(',');
  });

  test('has no separator for a column that uses both', () => {
    expect(analyzeSeparator(['1.250', '19,95', '4.50'], false)).toEqual({
      separator: null,
      ambiguousText: '1.250',
    });
  });

  test('reads 4,400 as thousands in an integer column', () => {
    expect(selectReading(listNumberReadings('4,400', true), null)).toBe(4400);
  });

  test.each([
    ['en-US', 'USD', '.'],
    ['en-GB', 'GBP', '.'],
    ['de-CH', 'CHF', '.'],
    ['de-DE', 'EUR', ','],
    ['fr-FR', 'EUR', ','],
    ['nl-NL', 'EUR', ','],
    ['sv-SE', 'SEK', ','],
  ] as const)('reads any amount as %s writes it', (locale, currency, separator) => {
    const formats = [{ style: 'currency', currency } as const, {}].map(
      (options) => new Intl.NumberFormat(locale, options),
    );
    const property = fc.property(
      fc.nat(99_999_999_999),
      fc.constantFrom(...formats),
      (cents, format) => {
        expect(parseNumber(format.format(cents / 100), separator)).toBe(cents / 100);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never misreads an amount while the separator is unknown', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR');
    const property = fc.property(
      fc.nat(9_999_999),
      fc.constantFrom(1, 100, 1000),
      locales,
      (units, divisor, locale) => {
        expect([units / divisor, null]).toContain(
          parseNumber((units / divisor).toLocaleString(locale)),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('years', () => {
  test.each([
    ['1927', 1927],
    ['1,927', 1927],
    ['10/1913', 1913],
    ['4-1934', 1934],
    ['11-18', 1918],
    ['Jun-41', 1941],
    ['March 3, 1952', 1952],
    ['1956-08-01', 1956],
  ])('reads %s as %d', (text, expectedYear) => {
    expect(parseYear(text)?.year).toBe(expectedYear);
  });

  test.each(['1950s', '1940-1945', '18-Nov', '15128'])('rejects %s', (text) => {
    expect(parseYear(text)).toBeNull();
  });
});

test.each([
  [['Yes', 'y', 'TRUE', '1', 'x', '✓', 'Ja', 'Oui'], true],
  [['No', 'n', 'FALSE', '0', 'Nein', '-'], false],
  [['maybe', '2'], null],
])('reads each of %j as %s', (texts, expectedValue) => {
  expect(texts.map(parseBoolean)).toEqual(texts.map(() => expectedValue));
});

describe('reversible cell formats', () => {
  const trimmedText = fc
    .array(
      fc.constantFrom(
        'a',
        '0',
        '7',
        ' ',
        ',',
        ';',
        '"',
        "'",
        '=',
        '-',
        '\n',
        '(latching)',
        '(momentary)',
      ),
    )
    .map((parts) => parts.join('').trim());

  test('splits any joined list into its elements', () => {
    const property = fc.property(fc.array(trimmedText.filter(Boolean)), (elements) => {
      expect(splitList(joinList(elements))).toEqual(elements);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('unescapes any escaped text', () => {
    const property = fc.property(trimmedText, (text) => {
      expect(unescapeCellText(escapeCellText(text))).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(["'0734", '="0734"', '0734\t'])('unescapes the road number %j', (cell) => {
    expect(unescapeCellText(cell)).toBe('0734');
  });

  test('parses any formatted function key', () => {
    const property = fc.property(
      trimmedText,
      fc.boolean(),
      fc.boolean(),
      (label, latching, isLatchingWhenBlank) => {
        const text = formatFunctionKey({ label, latching }, isLatchingWhenBlank);
        expect(parseFunctionKey(text, isLatchingWhenBlank)).toEqual({ label, latching });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

import { getDefaultPreferences } from '../../src/preferences/schema';
import { createFormatter } from '../../src/text/formatter';

const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };
const IRISH_LOCALE = { languageTag: 'en-IE', regionCode: 'IE', currencyCode: 'EUR' };
const imperial = createFormatter('en-US', getDefaultPreferences(US_LOCALE));
const metric = createFormatter('en-IE', getDefaultPreferences(IRISH_LOCALE));

test('defaults to grams, metric lengths, A4 and the local currency in Ireland', () => {
  expect(getDefaultPreferences(IRISH_LOCALE)).toEqual({
    weightUnit: 'g',
    lengthUnit: 'metric',
    currency: 'EUR',
    paperSize: 'A4',
  });
});

test('converts ounces to grams at 28.35', () => {
  expect(metric.formatWeight(100, 'oz')).toBe('2,835 g');
});

test('converts grams to ounces', () => {
  expect(imperial.formatWeight(113.4, 'g')).toBe('4.0 oz');
});

test.each([
  [365.76, '12 ft'],
  [365.7, '12 ft'],
  [381, '12 ft 6 in'],
  [20.32, '8 in'],
  [0, '0 in'],
])('formats %s cm as %s', (centimeters, expectedText) => {
  expect(imperial.formatLength(centimeters)).toBe(expectedText);
});

test.each([
  [45.5, '45.5 cm'],
  [365, '3.65 m'],
])('formats %s cm in metric as %s', (centimeters, expectedText) => {
  expect(metric.formatLength(centimeters)).toBe(expectedText);
});

test('formats a calendar date as the same day', () => {
  expect(imperial.formatCalendarDate('2026-03-01')).toBe('Mar 1, 2026');
});

test.each([
  [24, '24 min'],
  [60, '1 h'],
  [135, '2 h 15 min'],
  [3000, '2 d 2 h'],
])('formats %s minutes as %s', (minutes, expectedText) => {
  expect(imperial.formatDuration(minutes * 60_000)).toBe(expectedText);
});

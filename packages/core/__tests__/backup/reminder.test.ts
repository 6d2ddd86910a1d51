import { isBackupDue } from '../../src/backup/reminder';

const NOW = new Date(2026, 6, 1, 9);

test.each([
  ['30 days old with changes', new Date(2026, 5, 1, 21), true, true],
  ['29 days old with changes', new Date(2026, 5, 2), true, false],
  ['a year old without changes', new Date(2025, 6, 1), false, false],
  ['dated in the future', new Date(2027, 6, 1), true, false],
])('decides whether a backup is due when the last is %s', (_, date, hasChanges, expectedResult) => {
  expect(isBackupDue({ createdAt: date.toISOString(), hasChanges }, NOW)).toBe(expectedResult);
});

test('a backup is due when there has never been one', () => {
  expect(isBackupDue(null, NOW)).toBe(true);
});

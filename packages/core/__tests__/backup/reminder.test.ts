import { isBackupDue, resolveLastBackupAfterDeletion } from '../../src/backup/reminder';
import type { StoredBackup } from '../../src/backup/storedBackups';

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

describe('after a deletion', () => {
  const lastBackup = { createdAt: NOW.toISOString(), hasChanges: false, onlyCopyPath: 'last' };
  const createdAt = '2026-01-01T00:00:00.000Z';
  const remainingBackups: StoredBackup[] = [
    { path: 'safety', kind: 'before-erase', createdAt, byteCount: 1 },
    { path: 'earlier', kind: 'manual', createdAt, byteCount: 1 },
  ];

  test('the newest manual backup replaces a deleted last backup', () => {
    expect(resolveLastBackupAfterDeletion(lastBackup, 'last', remainingBackups)).toEqual({
      createdAt,
      hasChanges: true,
      onlyCopyPath: 'earlier',
    });
  });

  test('the last backup is unchanged when another was deleted', () => {
    expect(resolveLastBackupAfterDeletion(lastBackup, 'other', remainingBackups)).toBe(lastBackup);
  });
});

import { openSqlDriver } from '../../src/platform/sqlDriver';

const mockStatement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => Promise.resolve({ prepareAsync: () => Promise.resolve(mockStatement) }),
}));

beforeEach(() => {
  mockStatement.executeAsync.mockReset();
  mockStatement.finalizeAsync.mockReset().mockResolvedValue(undefined);
});

test('binds the parameters and returns the rows', async () => {
  mockStatement.executeAsync.mockResolvedValue({
    getAllAsync: () => Promise.resolve([{ id: 'a' }]),
  });
  const driver = await openSqlDriver();

  expect(await driver.queryRows('SELECT id FROM Job WHERE id = ?', ['a'])).toEqual([{ id: 'a' }]);
  expect(mockStatement.executeAsync).toHaveBeenCalledWith(['a']);
});

test('returns the number of changed rows', async () => {
  mockStatement.executeAsync.mockResolvedValue({ changes: 3 });
  const driver = await openSqlDriver();

  expect(await driver.runStatement('DELETE FROM Job', [])).toBe(3);
});

test('finalizes a successful statement', async () => {
  mockStatement.executeAsync.mockResolvedValue({ changes: 0 });
  const driver = await openSqlDriver();

  await driver.runStatement('DELETE FROM Job', []);

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test.each(['FOREIGN KEY constraint failed', 'database or disk is full'])(
  'reports "%s" although finalizing also fails',
  async (message) => {
    mockStatement.executeAsync.mockRejectedValue(new Error(message));
    mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
    const driver = await openSqlDriver();

    await expect(driver.runStatement('DELETE FROM Job', [])).rejects.toThrow(message);
    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  },
);

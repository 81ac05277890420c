import { createSqlDriver } from './sql-driver';

jest.mock('expo-sqlite', () => ({}));

function createDriver(statement: object) {
  return createSqlDriver({ prepareAsync: jest.fn().mockResolvedValue(statement) });
}

it('returns the rows and finalizes the statement', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'Plant']] })),
    finalizeAsync: jest.fn(),
  };

  await expect(createDriver(statement).execute('select ?', [1])).resolves.toEqual([[1, 'Plant']]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a failed statement and rejects with the original error', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('UNIQUE constraint failed')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };

  await expect(createDriver(statement).execute('insert', [])).rejects.toThrow('UNIQUE');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

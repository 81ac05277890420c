import { logger } from './logger';

const consoleError = jest.spyOn(console, 'error').mockImplementation();

afterEach(() => consoleError.mockClear());

it('logs the names and codes of an error and its cause, but no message', () => {
  const cause = Object.assign(new TypeError('Pump 3 fault'), { code: 'SQLITE_FULL' });
  logger.logError('insertAlarm', new Error('params: Pump 3 fault', { cause }));

  expect(consoleError.mock.calls).toEqual([
    ['insertAlarm failed: Error, caused by TypeError (SQLITE_FULL)'],
  ]);
});

it('logs only the type of a thrown value that is not an Error', () => {
  logger.logError('insertAlarm', 'Pump 3 fault');

  expect(consoleError.mock.calls).toEqual([['insertAlarm failed: string']]);
});

it('terminates on a cyclic cause', () => {
  const error = new Error();
  error.cause = error;
  logger.logError('start', error);

  expect(consoleError).toHaveBeenCalledTimes(1);
});

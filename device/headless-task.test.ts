import { createFakeBinding } from '@/test/support/fake-binding';

import { createHeadlessTask } from './headless-task';

function createHarness(runDurationMs: number) {
  const renewTaskLease = jest.fn().mockResolvedValue(undefined);
  const task = createHeadlessTask(
    createFakeBinding({ renewTaskLease }).binding,
    { logError: jest.fn() },
    () => new Promise((resolve) => setTimeout(resolve, runDurationMs)),
  );
  return { task, renewTaskLease };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renews the lease every 15 s until the last concurrent run ends', async () => {
  const { task, renewTaskLease } = createHarness(40_000);
  void task();
  await jest.advanceTimersByTimeAsync(25_000);
  void task();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(renewTaskLease).toHaveBeenCalledTimes(4);
});

it('leaves no timer when idle', async () => {
  const { task } = createHarness(1000);
  void task();
  await jest.advanceTimersByTimeAsync(1000);

  expect(jest.getTimerCount()).toBe(0);
});

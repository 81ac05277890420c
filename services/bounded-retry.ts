import type { Clock } from '@/types/alarm-device';

import type { TaskTracker } from './task-tracker';

const RETRY_DELAY_MS = 1000;
/** A permanent failure must not keep the foreground service running. */
const MAX_RETRY_COUNT = 3;

/** Returns a function that takes the outcome of an operation and calls `retry` after a failure. */
export function createBoundedRetry(clock: Clock, tasks: TaskTracker, retry: () => void) {
  let retryCount = 0;
  let isRetryPending = false;

  return (hasSucceeded: boolean): void => {
    if (hasSucceeded) retryCount = 0;
    if (hasSucceeded || isRetryPending || retryCount >= MAX_RETRY_COUNT) return;
    retryCount += 1;
    isRetryPending = true;
    const endTask = tasks.beginTask();
    clock.startTimer(() => {
      isRetryPending = false;
      retry();
      endTask();
    }, RETRY_DELAY_MS);
  };
}

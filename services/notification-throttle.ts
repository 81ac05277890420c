import type { Clock } from '@/types/alarm-device';

import { createBoundedRetry } from './bounded-retry';
import type { TaskTracker } from './task-tracker';

/**
 * Android drops notification updates above 5 per second. The app has three notifications,
 * and each is updated at most once per interval.
 */
const NOTIFICATION_INTERVAL_MS = 1000;

/**
 * Returns a function that requests a run of `update`. The first request runs at once; requests
 * during a run or within the interval after it merge into one trailing run. A failed run is retried.
 */
export function createNotificationThrottle(
  clock: Clock,
  tasks: TaskTracker,
  update: () => Promise<void>,
): () => void {
  const reportOutcome = createBoundedRetry(clock, tasks, requestUpdate);
  let lastRunTime = -Infinity;
  let isRequested = false;
  let isRunning = false;

  async function runRequestedUpdates(): Promise<void> {
    isRunning = true;
    try {
      while (isRequested) {
        const delayMs = lastRunTime + NOTIFICATION_INTERVAL_MS - clock.getElapsedTime();
        if (delayMs > 0) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
        isRequested = false;
        lastRunTime = clock.getElapsedTime();
        await update();
      }
      reportOutcome(true);
    } catch (error) {
      reportOutcome(false);
      throw error;
    } finally {
      isRunning = false;
    }
  }

  function requestUpdate(): void {
    isRequested = true;
    if (!isRunning) tasks.spawnTask('updateNotification', runRequestedUpdates);
  }

  return requestUpdate;
}

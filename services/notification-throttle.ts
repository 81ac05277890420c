import type { Clock } from '@/types/alarm-device';

import type { TaskTracker } from './task-tracker';

/**
 * Android drops notification updates above 5 per second. The app has three notifications,
 * and each is updated at most once per interval.
 */
const NOTIFICATION_INTERVAL_MS = 1000;

/**
 * Returns a function that requests a run of `update`. The first request runs at once; requests
 * during a run or within the interval after it merge into one trailing run.
 */
export function createNotificationThrottle(
  clock: Clock,
  tasks: TaskTracker,
  update: () => Promise<void>,
): () => void {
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
    } finally {
      isRunning = false;
    }
  }

  return () => {
    isRequested = true;
    if (!isRunning) tasks.spawnTask('updateNotification', runRequestedUpdates);
  };
}

import type { Device } from '@/types/device';

export type TaskTracker = ReturnType<typeof createTaskTracker>;

/** Counts unfinished work, so that the headless task lasts exactly as long as any remains. */
export function createTaskTracker({ backgroundRunner, logger }: Device) {
  let taskCount = 0;
  let idleCallbacks: (() => void)[] = [];
  let isHeadlessTaskActive = false;

  /** Returns the function that ends the task. Call it once. */
  function beginTask(): () => void {
    taskCount += 1;
    return () => {
      taskCount -= 1;
      if (taskCount > 0) return;
      isHeadlessTaskActive = false;
      for (const callback of idleCallbacks) callback();
      idleCallbacks = [];
    };
  }

  async function trackTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const endTask = beginTask();
    try {
      return await task();
    } finally {
      endTask();
    }
  }

  /** Runs `task` without a caller that awaits it, and logs a rejection under `operation`. */
  function spawnTask(operation: string, task: () => Promise<unknown>): void {
    trackTask(task).catch((error: unknown) => logger.logError(operation, error));
  }

  return {
    beginTask,
    trackTask,
    spawnTask,

    /** JavaScript timers stop in the background unless a headless task is active. */
    requireHeadlessTask(): void {
      if (isHeadlessTaskActive) return;
      isHeadlessTaskActive = true;
      spawnTask('startTask', () => backgroundRunner.startTask());
    },

    /** Runs `task` as the body of a headless task, then waits until no work remains. */
    runHeadlessTask(task: () => Promise<void>): Promise<void> {
      return new Promise((resolve) => {
        isHeadlessTaskActive = true;
        idleCallbacks.push(resolve);
        spawnTask('runHeadlessTask', task);
      });
    },
  };
}

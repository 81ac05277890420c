import type { BackgroundRunner } from '@/types/alarm-device';

import type { FakeContext } from './fake-process';

export function createFakeBackgroundRunner(context: FakeContext): BackgroundRunner {
  const { store, systemClock, process } = context;
  let cancelTimer: (() => void) | undefined;

  function scheduleTask(time: number | null): void {
    cancelTimer?.();
    store.setState({ scheduledTaskTime: time });
    if (time === null) return;
    cancelTimer = systemClock.startTimer(() => {
      store.setState({ scheduledTaskTime: null });
      process.runBackgroundTask();
    }, time - systemClock.getTime());
  }

  systemClock.onTimeChange(() => {
    // An exact alarm follows the wall clock, whereas the timer is monotonic.
    scheduleTask(store.getState().scheduledTaskTime);
    process.runBackgroundTask();
  });

  return {
    startTask: async () => process.runBackgroundTask(),
    scheduleTask: async (time) => scheduleTask(time),
  };
}

import type { FakeContext } from './fake-process';

const WATCHDOG_TIMEOUT_MS = 10_000;

/** Sets `isWatchdogSounding` while a watched queue entry is older than the timeout. */
export function createFakeWatchdog({ store, systemClock }: FakeContext) {
  const cancelTimerById = new Map<string, () => void>();
  const overdueIds = new Set<string>();

  return {
    watchEntry(id: string): void {
      if (cancelTimerById.has(id)) return;
      const cancelTimer = systemClock.startTimer(() => {
        overdueIds.add(id);
        store.setState({ isWatchdogSounding: true });
      }, WATCHDOG_TIMEOUT_MS);
      cancelTimerById.set(id, cancelTimer);
    },

    unwatchEntry(id: string): void {
      cancelTimerById.get(id)?.();
      cancelTimerById.delete(id);
      if (overdueIds.delete(id) && overdueIds.size === 0) {
        store.setState({ isWatchdogSounding: false });
      }
    },
  };
}

import { Mutex } from 'async-mutex';

import { createFakeClock, type FakeClock } from '../fakes/fake-clock';

const TICK_INTERVAL_MS = 50;

/** Returns a fake clock whose `advance` waits after each timer until `isBusy` is false. */
export function createSettlingClock(startTime: number, isBusy: () => boolean): FakeClock {
  function scheduleMacrotask(callback: () => void): void {
    setTimeout(() => (isBusy() ? scheduleMacrotask(callback) : callback()));
  }
  return createFakeClock(startTime, scheduleMacrotask);
}

/**
 * Returns a clock that follows real time and can skip ahead. Only a skip waits for `isBusy`, so
 * that the app handles the skipped deadlines in order.
 */
export function createRealTimeClock(startTime: number, isBusy: () => boolean) {
  const mutex = new Mutex();
  let isSkipping = false;
  let isPaused = false;
  const clock = createSettlingClock(startTime, () => isSkipping && isBusy());

  async function followRealTime(): Promise<never> {
    let previousTickTime = Math.round(performance.now());
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      const tickTime = Math.round(performance.now());
      await mutex.runExclusive(() => clock.advance(isPaused ? 0 : tickTime - previousTickTime));
      previousTickTime = tickTime;
    }
  }

  function skipTime(durationMs: number): Promise<void> {
    return mutex.runExclusive(async () => {
      isSkipping = true;
      await clock.advance(durationMs);
      isSkipping = false;
    });
  }

  /** While paused, only `skipTime` advances the clock. */
  function setTimePaused(value: boolean): void {
    isPaused = value;
  }

  void followRealTime();
  return { clock, skipTime, setTimePaused };
}

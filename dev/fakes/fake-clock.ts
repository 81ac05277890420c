import type { Clock, Unsubscribe } from '@/types/alarm-device';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  /** Runs the timers that are due within `durationMs` in order, and settles promises after each. */
  advance(durationMs: number): Promise<void>;
  /** Changes the wall clock only, as the user or the network can. */
  setTime(time: number): void;
  onTimeChange(listener: () => void): Unsubscribe;
  getTimerCount(): number;
}

interface Timer {
  callback: () => void;
  dueElapsedTime: number;
}

/** `scheduleMacrotask` is a parameter because browsers have no `setImmediate`. */
export function createFakeClock(
  startTime: number,
  scheduleMacrotask: (callback: () => void) => unknown = setImmediate,
): FakeClock {
  const timers = new Set<Timer>();
  const timeChanges = createEmitter<void>();
  let bootTime = startTime;
  let elapsedTime = 0;

  function settlePromises(): Promise<void> {
    return new Promise((resolve) => scheduleMacrotask(resolve));
  }

  function findDueTimer(endElapsedTime: number): Timer | undefined {
    let firstTimer: Timer | undefined;
    for (const timer of timers) {
      if (!firstTimer || timer.dueElapsedTime < firstTimer.dueElapsedTime) firstTimer = timer;
    }
    return firstTimer && firstTimer.dueElapsedTime <= endElapsedTime ? firstTimer : undefined;
  }

  return {
    getTime: () => bootTime + elapsedTime,
    getElapsedTime: () => elapsedTime,
    getTimerCount: () => timers.size,
    onTimeChange: timeChanges.subscribe,

    startTimer(callback, delayMs) {
      const timer = { callback, dueElapsedTime: elapsedTime + Math.max(0, delayMs) };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    setTime(time) {
      bootTime = time - elapsedTime;
      timeChanges.emit();
    },

    async advance(durationMs) {
      const endElapsedTime = elapsedTime + durationMs;
      await settlePromises();
      for (let timer; (timer = findDueTimer(endElapsedTime));) {
        timers.delete(timer);
        elapsedTime = timer.dueElapsedTime;
        timer.callback();
        await settlePromises();
      }
      elapsedTime = Math.max(elapsedTime, endElapsedTime);
    },
  };
}

import type { Clock } from '@/types/alarm-device';

/** `getElapsedTime` is a parameter because `performance.now` excludes deep sleep on Android. */
export function createClock(getElapsedTime: Clock['getElapsedTime']): Clock {
  return {
    getTime: () => Date.now(),
    getElapsedTime,
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

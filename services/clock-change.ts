import type { Clock } from '@/types/alarm-device';

/** A smaller difference is the time between the two clock reads. */
const TOLERANCE_MS = 250;

/** Returns a function that gives how far the wall clock was moved since its last call, or 0. */
export function createClockChangeDetector(clock: Clock): () => number {
  const getBootTime = () => clock.getTime() - clock.getElapsedTime();
  let bootTime = getBootTime();

  return () => {
    const offsetMs = Math.round(getBootTime() - bootTime);
    if (Math.abs(offsetMs) < TOLERANCE_MS) return 0;
    bootTime += offsetMs;
    return offsetMs;
  };
}

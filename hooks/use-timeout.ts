import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/providers/runtime-context';

/** Calls `callback` once after `delayMs`. A changed delay restarts the timer; null cancels it. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const { clock } = useRuntime().device;
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs !== null) return clock.startTimer(() => runCallback(), delayMs);
  }, [clock, delayMs]);
}

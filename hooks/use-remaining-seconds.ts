import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/providers/runtime-context';
import type { Alarm } from '@/types/alarm';

const TICK_MS = 1000;

/** Re-renders the caller every second until `expiresAt`, so call it in a leaf component. */
export function useRemainingSeconds({ expiresAt, durationSec }: Alarm): number {
  const { clock } = useRuntime().device;

  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function scheduleTick() {
        const remainingMs = expiresAt - clock.getTime();
        if (remainingMs <= 0) return;
        cancelTimer = clock.startTimer(
          () => {
            scheduleTick();
            onTick();
          },
          remainingMs % TICK_MS || TICK_MS,
        );
      }
      scheduleTick();
      return () => cancelTimer?.();
    },
    [clock, expiresAt],
  );

  return useSyncExternalStore(subscribe, () => {
    const remainingSec = Math.ceil((expiresAt - clock.getTime()) / TICK_MS);
    return Math.min(Math.max(remainingSec, 0), durationSec);
  });
}

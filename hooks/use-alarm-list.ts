import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { FLOOD_ALARM_COUNT } from '@/config/limits';
import { useRuntime } from '@/providers/runtime-context';
import { type AlarmListState, createAlarmListStore } from '@/store/alarm-list-store';

const FLOOD_RELOAD_INTERVAL_MS = 1000;

/** Follows the history. A flood throttles it, because rendering rows delays the next SMS. */
export function useAlarmList(): AlarmListState {
  const { services, device } = useRuntime();
  const [listStore] = useState(() => createAlarmListStore(services, device.logger));

  useEffect(() => {
    let loadedVersion: number | undefined;
    let cancelThrottle: (() => void) | undefined;

    function reloadIfStale() {
      const { historyVersion, soundingAlarms } = services.store.getState();
      const isFlood = soundingAlarms.length >= FLOOD_ALARM_COUNT;
      if (historyVersion === loadedVersion || (isFlood && cancelThrottle)) return;
      loadedVersion = historyVersion;
      void listStore.getState().reloadAlarms();
      if (!isFlood) return;
      cancelThrottle = device.clock.startTimer(() => {
        cancelThrottle = undefined;
        reloadIfStale();
      }, FLOOD_RELOAD_INTERVAL_MS);
    }

    reloadIfStale();
    const unsubscribe = services.store.subscribe(reloadIfStale);
    return () => {
      unsubscribe();
      cancelThrottle?.();
    };
  }, [device, listStore, services]);

  return useStore(listStore);
}

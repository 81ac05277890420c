import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-context';
import { type AlarmListState, createAlarmListStore } from '@/store/alarm-list-store';

export function useAlarmList(): AlarmListState {
  const { services, device } = useRuntime();
  const [listStore] = useState(() => createAlarmListStore(services, device.logger));

  useEffect(() => {
    const { reload } = listStore.getState();
    void reload();
    return services.store.subscribe((state, previousState) => {
      if (state.historyVersion !== previousState.historyVersion) void reload();
    });
  }, [listStore, services]);

  return useStore(listStore);
}

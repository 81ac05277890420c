import { useState } from 'react';

import type { Alarm } from '@/types/alarm';

import { useServiceState } from './use-service-state';

export interface AlarmStack {
  /** The alarm on screen. It remains after it stops sounding, until another replaces it. */
  alarm: Alarm | undefined;
  /** Index of `alarm` among the sounding alarms, or -1. */
  index: number;
  soundingCount: number;
  selectIndex(index: number): void;
}

/** Selects the alarm to show. While `isFrozen` is true, the selection does not change. */
export function useAlarmStack(isFrozen: boolean): AlarmStack {
  const soundingAlarms = useServiceState((state) => state.soundingAlarms);
  const [knownAlarms, setKnownAlarms] = useState(soundingAlarms);
  const [alarm, setAlarm] = useState(soundingAlarms[0]);

  if (!isFrozen && knownAlarms !== soundingAlarms) {
    const knownIds = new Set(knownAlarms.map(({ id }) => id));
    const newAlarm = soundingAlarms.find(({ id }) => !knownIds.has(id));
    const selectedAlarm = soundingAlarms.find(({ id }) => id === alarm?.id);
    setKnownAlarms(soundingAlarms);
    setAlarm(newAlarm ?? selectedAlarm ?? soundingAlarms[0] ?? alarm);
  }

  return {
    alarm,
    index: soundingAlarms.findIndex(({ id }) => id === alarm?.id),
    soundingCount: soundingAlarms.length,
    selectIndex(index) {
      if (!isFrozen) setAlarm(soundingAlarms[index] ?? alarm);
    },
  };
}

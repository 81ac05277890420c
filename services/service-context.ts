import { createStore } from 'zustand/vanilla';

import { createDatabase } from '@/database';
import type { AlarmState } from '@/types/alarm';
import type { Dependencies, ServiceState } from '@/types/services';

import { createAlarmCache } from './alarm-cache';
import { createClockChangeDetector } from './clock-change';
import { createFollowUpNotifications } from './follow-up-notifications';
import { createSmsConfirmations } from './sms-confirmations';
import { createSoundController } from './sound-controller';
import { createSourceCache } from './source-cache';
import { createTaskTracker } from './task-tracker';

export type ServiceContext = ReturnType<typeof createServiceContext>;

/** Creates the state that all services share. */
export function createServiceContext(dependencies: Dependencies) {
  const { device } = dependencies;
  const database = createDatabase(dependencies.openSqlDriver);
  const alarmCache = createAlarmCache(database, device);
  const tasks = createTaskTracker(device);
  const followUps = createFollowUpNotifications(dependencies, database, alarmCache, tasks);
  const store = createStore<ServiceState>(() => ({
    status: 'loading',
    soundingAlarms: [],
    unsavedAlarmCount: 0,
    historyVersion: 0,
    sources: [],
    settings: { retentionDays: null, onboardingDone: false },
  }));

  return {
    ...dependencies,
    database,
    alarmCache,
    sourceCache: createSourceCache(database, device.logger),
    clockChanges: createClockChangeDetector(device, database),
    sound: createSoundController(device, alarmCache),
    confirmations: createSmsConfirmations(device, alarmCache),
    tasks,
    store,

    /** `changedStates` are the states that alarms have entered or left, deletions included. */
    publishHistoryChange(changedStates: AlarmState[]): void {
      store.setState(({ historyVersion }) => ({ historyVersion: historyVersion + 1 }));
      followUps.updateNotifications(changedStates);
    },
  };
}

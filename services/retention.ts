import { millisecondsInDay } from 'date-fns/constants';

import type { ServiceContext } from './service-context';

export type Retention = ReturnType<typeof createRetention>;

export function createRetention(context: ServiceContext) {
  const { database, device, store, tasks } = context;
  let lastSweepTime = -Infinity;

  function getCutoffTime(retentionDays: number): number {
    return device.clock.getTime() - retentionDays * millisecondsInDay;
  }

  /** Deletes acknowledged alarms and ignored SMS that are older than the retention period. */
  async function sweepHistory(): Promise<void> {
    lastSweepTime = device.clock.getElapsedTime();
    const { retentionDays } = store.getState().settings;
    if (retentionDays === null) return;

    const cutoffTime = getCutoffTime(retentionDays);
    await database.ignoredSms.deleteReceivedBefore(cutoffTime);
    let deletedCount = 0;
    // A change of the period stops a sweep that is under way.
    while (store.getState().settings.retentionDays === retentionDays) {
      const batchCount = await database.alarmHistory.deleteExpiredAlarms(cutoffTime);
      if (batchCount === 0) break;
      deletedCount += batchCount;
    }
    context.publishHistoryChange(deletedCount > 0 ? ['ack_sms_failed'] : []);
  }

  return {
    sweepHistory,

    /** Starts a sweep unless this process has run one within the last day. */
    requestDailySweep(): void {
      if (device.clock.getElapsedTime() - lastSweepTime < millisecondsInDay) return;
      tasks.spawnTask('sweepHistory', sweepHistory);
    },

    countExpiredAlarms(retentionDays: number): Promise<number> {
      return database.alarmHistory.countExpiredAlarms(getCutoffTime(retentionDays));
    },
  };
}

import type { Alarm } from '@/types/alarm';
import { isReplyInFlight } from '@/utils/alarm-status';

import type { EventQueue } from './event-queue';
import { FOLLOW_UP_STATES } from './follow-up-notifications';
import type { ServiceContext } from './service-context';

/** A reply in flight is kept, so that its failure can still be shown. */
function isKept(alarm: Alarm): boolean {
  return alarm.state === 'sounding' || isReplyInFlight(alarm);
}

/** Deletes in batches outside the event queue, so that a new SMS can sound in between. */
export async function clearHistory(context: ServiceContext, events: EventQueue): Promise<void> {
  const { alarmCache, confirmations, database, device } = context;

  const { keptIds, endCursor } = await events.runEvent(async () => {
    await database.ignoredSms.deleteAll();
    const cachedAlarms = alarmCache.getCachedAlarms();
    for (const alarm of cachedAlarms) if (!isKept(alarm)) alarmCache.evictAlarm(alarm.id);
    confirmations.markSilentEntriesPresented();
    return {
      keptIds: cachedAlarms.filter(isKept).map((alarm) => alarm.id),
      endCursor: await database.alarmHistory.findEndCursor(),
    };
  });

  try {
    let deletedCount: number;
    do {
      deletedCount = await database.alarmHistory.deleteAlarmsBefore(endCursor ?? 0, keptIds);
    } while (deletedCount > 0);
    await device.exportStorage.deleteFiles();
  } finally {
    context.publishHistoryChange(FOLLOW_UP_STATES);
  }
}

import type { Device } from '@/types/device';

import type { AlarmCache } from './alarm-cache';

type EntryStatus = 'awaiting_sound' | 'presented' | 'watchdog_suspended';

/**
 * Removes a pending queue entry once its alarm is both presented and stored. Until it is
 * presented the native watchdog covers it; until it is stored a restart replays it.
 */
export function createSmsConfirmations({ alarmTrigger, logger }: Device, alarmCache: AlarmCache) {
  const entries = new Map<string, EntryStatus>();

  function isSounding(smsId: string): boolean {
    return alarmCache.getCachedAlarm(smsId)?.state === 'sounding';
  }

  function markPresented(smsId: string): void {
    if (entries.get(smsId) === 'awaiting_sound') entries.set(smsId, 'presented');
  }

  async function confirmEntry(smsId: string, status: EntryStatus): Promise<void> {
    if (alarmCache.isSaved(smsId)) {
      await alarmTrigger.confirmSms(smsId);
      entries.delete(smsId);
    } else if (status !== 'watchdog_suspended') {
      await alarmTrigger.suspendWatchdog(smsId);
      entries.set(smsId, 'watchdog_suspended');
    }
  }

  return {
    /** Call after the SMS is processed. One that raised no alarm has nothing to present. */
    addEntry(smsId: string): void {
      entries.set(smsId, isSounding(smsId) ? 'awaiting_sound' : 'presented');
    },

    /** Call when the user has seen the alarm, although its sound may have failed. */
    markPresented,

    markSilentEntriesPresented(): void {
      for (const smsId of entries.keys()) if (!isSounding(smsId)) markPresented(smsId);
    },

    async confirmEntries(isPlayerWorking: boolean): Promise<void> {
      for (const [smsId, status] of entries) {
        if (status === 'awaiting_sound' && !(isPlayerWorking && isSounding(smsId))) continue;
        await confirmEntry(smsId, status).catch((error: unknown) => {
          logger.logError('confirmSms', error);
        });
      }
    },
  };
}

import type { Database } from '@/database';
import type { Alarm, AlarmState } from '@/types/alarm';
import type { Device } from '@/types/device';
import { getSoundingStart, isReplyInFlight } from '@/utils/alarm-status';

import { restartSounding } from './alarm-transitions';

const MAX_INSERT_DELAY_MS = 1000;
/** Keeps one statement well under SQLite's limit of 32,766 parameters. */
const WRITE_BATCH_SIZE = 100;

export type AlarmCache = ReturnType<typeof createAlarmCache>;

function isActive(alarm: Alarm): boolean {
  return alarm.state === 'sounding' || alarm.nextRepeatAt !== null || isReplyInFlight(alarm);
}

/**
 * Write-behind cache of the alarms that have a deadline or a reply in flight. Changes apply in
 * memory first, so the sound never waits for an update and a full disk cannot block one.
 */
export function createAlarmCache(database: Database, { clock, logger }: Device) {
  /** Ordered by the start of sounding, oldest first. */
  const activeAlarms = new Map<string, Alarm>();
  const dirtyAlarms = new Map<string, Alarm>();
  const changedStates = new Set<AlarmState>();
  let soundingAlarms: Alarm[] | null = null;
  let hasFlushFailed = false;

  function cacheAlarm(alarm: Alarm): void {
    if (isActive(alarm)) activeAlarms.set(alarm.id, alarm);
    else activeAlarms.delete(alarm.id);
    soundingAlarms = null;
  }

  function getCachedAlarm(alarmId: string): Alarm | undefined {
    return activeAlarms.get(alarmId) ?? dirtyAlarms.get(alarmId);
  }

  function getCachedAlarms(): Alarm[] {
    return [...new Map([...activeAlarms, ...dirtyAlarms]).values()];
  }

  function getUnsavedAlarms(): Alarm[] {
    return hasFlushFailed ? [...dirtyAlarms.values()] : [];
  }

  /** A failure is not logged: it is either a replay, or the next flush fails and logs it. */
  function tryInsertAlarm(alarm: Alarm): Promise<boolean> {
    return database.alarms.insertAlarm(alarm).then(
      () => true,
      () => false,
    );
  }

  function updateAlarm(previous: Alarm, next: Alarm): void {
    // Reinsertion moves an alarm that sounds again to the newest position.
    if (previous.state !== next.state) activeAlarms.delete(next.id);
    cacheAlarm(next);
    dirtyAlarms.set(next.id, next);
    changedStates.add(previous.state).add(next.state);
  }

  return {
    updateAlarm,
    getCachedAlarm,
    getCachedAlarms,
    getUnsavedAlarms,

    cacheStoredAlarms(alarms: Alarm[]): void {
      [...alarms].sort((a, b) => getSoundingStart(a) - getSoundingStart(b)).forEach(cacheAlarm);
    },

    getActiveAlarms(): Alarm[] {
      return [...activeAlarms.values()];
    },

    /** Newest first. The array keeps its identity until an alarm changes. */
    getSoundingAlarms(): Alarm[] {
      soundingAlarms ??= [...activeAlarms.values()]
        .filter((alarm) => alarm.state === 'sounding')
        .reverse();
      return soundingAlarms;
    },

    async findAlarm(alarmId: string): Promise<Alarm | null> {
      return getCachedAlarm(alarmId) ?? database.alarms.findAlarm(alarmId);
    },

    /** Has no effect when an alarm with the same ID exists, so a replay creates no duplicate. */
    async addAlarm(alarm: Alarm): Promise<void> {
      if (getCachedAlarm(alarm.id)) return;
      // After a failed flush the alarm is written behind the older ones, which keeps their order.
      if (hasFlushFailed || !(await tryInsertAlarm(alarm))) {
        const isReplay = await database.alarms.findAlarm(alarm.id).then(Boolean, () => false);
        if (isReplay) return;
        dirtyAlarms.set(alarm.id, alarm);
      }
      cacheAlarm(alarm);
      changedStates.add(alarm.state);
      // The sound starts only now, so a stalled insert must not count towards the duration.
      const now = clock.getTime();
      if (now - getSoundingStart(alarm) > MAX_INSERT_DELAY_MS)
        updateAlarm(alarm, restartSounding(alarm, now));
    },

    /** Evicts an alarm whose row has been deleted. */
    evictAlarm(alarmId: string): void {
      activeAlarms.delete(alarmId);
      dirtyAlarms.delete(alarmId);
    },

    /** Writes the changed alarms. After a failure they stay cached for the next flush. */
    async flushAlarms(): Promise<void> {
      try {
        while (dirtyAlarms.size > 0) {
          const batch = [...dirtyAlarms.values()].slice(0, WRITE_BATCH_SIZE);
          await database.alarms.upsertAlarms(batch);
          for (const alarm of batch) dirtyAlarms.delete(alarm.id);
        }
      } catch (error) {
        logger.logError('upsertAlarms', error);
      }
      hasFlushFailed = dirtyAlarms.size > 0;
    },

    isSaved(alarmId: string): boolean {
      return !dirtyAlarms.has(alarmId);
    },

    markStatesChanged(states: AlarmState[]): void {
      for (const state of states) changedStates.add(state);
    },

    /** Returns and resets the states that alarms have entered or left. */
    takeChangedStates(): AlarmState[] {
      const states = [...changedStates];
      changedStates.clear();
      return states;
    },

    /** Corrects query `rows` after a failed flush: adds the unsaved alarms that `isIncluded`. */
    mergeUnsavedAlarms(rows: Alarm[], isIncluded: (alarm: Alarm) => boolean): Alarm[] {
      if (!hasFlushFailed) return rows;
      const savedRows = rows.filter((row) => !dirtyAlarms.has(row.id));
      const unsavedAlarms = getUnsavedAlarms().filter(isIncluded).reverse();
      return [...unsavedAlarms, ...savedRows].sort((a, b) => b.receivedAt - a.receivedAt);
    },
  };
}

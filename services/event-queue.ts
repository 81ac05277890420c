import { Mutex } from 'async-mutex';

import { createClockChangeDetector } from './clock-change';
import { createDeadlineScheduler } from './deadline-scheduler';
import { expireOverdueAlarms, shiftAllDeadlines } from './deadlines';
import type { ServiceContext } from './service-context';
import { createSoundController } from './sound-controller';
import { createSoundingNotification } from './sounding-notification';

/** Runs before every waiting event, so that a flood cannot delay an acknowledgement. */
export const HIGH_PRIORITY = 1;

export type EventQueue = ReturnType<typeof createEventQueue>;

/**
 * Runs events one at a time. An event changes the caches; the queue then derives every effect
 * from them, the sound first.
 */
export function createEventQueue(context: ServiceContext) {
  const { alarmCache, confirmations, device, sourceCache, store, tasks } = context;
  const mutex = new Mutex();
  const detectClockChange = createClockChangeDetector(device.clock);
  const sound = createSoundController(device);
  const notification = createSoundingNotification(context, tasks);
  const scheduler = createDeadlineScheduler(device, requestUpdate);
  let endSoundingTask: (() => void) | null = null;

  function updateSoundingTask(isSounding: boolean): void {
    if (isSounding) {
      endSoundingTask ??= tasks.beginTask();
      tasks.requireHeadlessTask();
    } else {
      endSoundingTask?.();
      endSoundingTask = null;
    }
  }

  async function applyEffects(): Promise<void> {
    const soundingAlarms = alarmCache.getSoundingAlarms();
    const isPlayerWorking = await sound.updateSound(soundingAlarms);
    updateSoundingTask(soundingAlarms.length > 0);
    store.setState({ soundingAlarms, sources: sourceCache.getSources() });
    notification.updateNotification(soundingAlarms);

    // Before the writes: if the process dies during them, the exact alarm restarts it.
    await scheduler.updateSchedule(alarmCache.getActiveAlarms(), sourceCache.getSources());
    await alarmCache.flush();
    await sourceCache.flush();
    await confirmations.confirmEntries(isPlayerWorking);

    store.setState({ unsavedAlarmCount: alarmCache.getUnsavedAlarms().length });
    const changedStates = alarmCache.takeChangedStates();
    if (changedStates.length > 0) context.publishHistoryChange(changedStates);
  }

  /** Resolves with the result of `handleEvent` after its effects are applied. */
  function runEvent<Result>(handleEvent: () => Result | Promise<Result>, priority = 0) {
    const processEvent = async () => {
      const clockOffsetMs = detectClockChange();
      if (clockOffsetMs !== 0) shiftAllDeadlines(context, clockOffsetMs);
      expireOverdueAlarms(context);
      try {
        return await handleEvent();
      } finally {
        await applyEffects();
      }
    };
    return tasks.trackTask(() => mutex.runExclusive(processEvent, priority));
  }

  /** Applies timeouts, a clock change and the current ringer mode, and retries failed writes. */
  function requestUpdate(): void {
    tasks.spawnTask('requestUpdate', () => runEvent(() => undefined));
  }

  return { runEvent, requestUpdate, invalidateSchedule: scheduler.invalidateSchedule };
}

import { Mutex } from 'async-mutex';

import { createBoundedRetry } from './bounded-retry';
import { createDeadlineScheduler } from './deadline-scheduler';
import { applyClockChange, expireOverdueAlarms } from './deadlines';
import type { ServiceContext } from './service-context';
import { createSoundingNotification } from './sounding-notification';
import { createStatePublisher } from './state-publisher';

/** An `urgent` event runs before all waiting events. A `bulk` event may skip a render. */
type EventKind = 'urgent' | 'normal' | 'bulk';

export type EventQueue = ReturnType<typeof createEventQueue>;

/**
 * Runs events one at a time. An event changes the caches; the queue then derives every effect
 * from them, the sound first.
 */
export function createEventQueue(context: ServiceContext) {
  const { alarmCache, clockChanges, confirmations, device, sound, sourceCache, tasks } = context;
  const mutex = new Mutex();
  const publisher = createStatePublisher(context);
  const notification = createSoundingNotification(context, tasks);
  const scheduler = createDeadlineScheduler(device, requestUpdate);
  const reportOutcome = createBoundedRetry(device.clock, tasks, requestUpdate);
  let waitingEventCount = 0;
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

  async function applyEffects(kind: EventKind): Promise<void> {
    const isPlayerWorking = await sound.updateSound();
    const soundingAlarms = alarmCache.getSoundingAlarms();
    const skipsRender =
      kind === 'bulk' && waitingEventCount > 0 && publisher.canSkipDuringBacklog();
    updateSoundingTask(soundingAlarms.length > 0);
    if (!skipsRender) publisher.publishCaches();
    notification.updateNotification(soundingAlarms);

    // Before the writes: if the process dies during them, the exact alarm restarts it.
    const isScheduled = await scheduler.updateSchedule(
      alarmCache.getActiveAlarms(),
      sourceCache.getSources(),
    );
    await clockChanges.flushRecord();
    await alarmCache.flushAlarms();
    await sourceCache.flushSources();
    await confirmations.confirmEntries(isPlayerWorking);

    if (!skipsRender) publisher.publishWrites();
    reportOutcome(isPlayerWorking && isScheduled);
  }

  /** Resolves with the result of `handleEvent` after its effects are applied. */
  function runEvent<Result>(
    handleEvent: () => Result | Promise<Result>,
    kind: EventKind = 'normal',
  ) {
    const processEvent = async () => {
      waitingEventCount -= 1;
      applyClockChange(context);
      expireOverdueAlarms(context);
      try {
        return await handleEvent();
      } finally {
        await applyEffects(kind);
      }
    };
    waitingEventCount += 1;
    return tasks.trackTask(() => mutex.runExclusive(processEvent, kind === 'urgent' ? 1 : 0));
  }

  /** Applies timeouts, a clock change and the current ringer mode, and retries failed effects. */
  function requestUpdate(): void {
    tasks.spawnTask('requestUpdate', () => runEvent(() => undefined));
  }

  return { runEvent, requestUpdate, invalidateSchedule: scheduler.invalidateSchedule };
}

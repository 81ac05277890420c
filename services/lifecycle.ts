import type { AlarmService } from '@/types/services';

import { repeatDueAlarms } from './deadlines';
import type { EventQueue } from './event-queue';
import { raiseHeartbeatAlarms } from './heartbeat';
import { loadStoredState, recoverState } from './recovery';
import type { Retention } from './retention';
import type { ServiceContext } from './service-context';
import { processSms } from './sms-intake';
import { rewriteSenderFilter } from './source-service';

/** Starts the services and connects the device's events to the event queue. */
export function createLifecycle(
  context: ServiceContext,
  events: EventQueue,
  alarms: AlarmService,
  retention: Retention,
) {
  const { alarmCache, device, sourceCache, store, tasks } = context;
  /** SMS that the trigger has emitted and the event queue has not processed yet. */
  const pendingSmsIds = new Set<string>();
  let startupPromise: Promise<void> | null = null;

  const isReady = () => store.getState().status === 'ready';

  function emitPendingSms(): Promise<void> {
    return device.alarmTrigger.start().catch((error: unknown) => {
      device.logger.logError('startAlarmTrigger', error);
    });
  }

  /** Queued behind the pending SMS, because one of them can be a heartbeat. */
  function processDueDeadlines(): Promise<void> {
    return events.runEvent(() => {
      events.invalidateSchedule();
      repeatDueAlarms(context);
      return raiseHeartbeatAlarms(context);
    }, 'bulk');
  }

  function deleteUnusedFiles(): Promise<unknown> {
    const soundOwners = [...sourceCache.getSources(), ...alarmCache.getActiveAlarms()];
    return Promise.all([
      device.soundLibrary.deleteUnusedFiles(soundOwners.flatMap(({ soundUri }) => soundUri ?? [])),
      device.exportStorage.deleteFiles(),
    ]);
  }

  async function runStartup(): Promise<void> {
    store.setState({ status: 'loading' });
    const storedState = await loadStoredState(context);
    await events.runEvent(async () => {
      await emitPendingSms();
      recoverState(context, storedState, pendingSmsIds);
    });
    device.ringer.onChange(events.requestUpdate);
    device.systemSettings.onChange(events.requestUpdate);

    await processDueDeadlines();
    // Only now does an empty `soundingAlarms` mean that the alarm screen may close.
    store.setState({ status: 'ready' });
    await events.runEvent(() => rewriteSenderFilter(context));
    tasks.spawnTask('deleteUnusedFiles', deleteUnusedFiles);
  }

  function start(): Promise<void> {
    startupPromise ??= runStartup().catch((error: unknown) => {
      device.logger.logError('start', error);
      startupPromise = null;
      store.setState({ status: 'failed' });
    });
    return startupPromise;
  }

  device.alarmTrigger.onIncomingSms((sms) => {
    pendingSmsIds.add(sms.id);
    tasks.spawnTask('processSms', async () => {
      await events.runEvent(() => processSms(context, sms), 'bulk');
      pendingSmsIds.delete(sms.id);
      if (pendingSmsIds.size === 0) retention.requestDailySweep();
    });
  });

  device.alarmPresenter.onAcknowledge((alarmId) => {
    tasks.spawnTask('acknowledgeFromNotification', async () => {
      if (!isReady()) await start();
      if (isReady()) await alarms.acknowledgeAlarms([alarmId], 'notification');
    });
  });

  return {
    start,

    runBackgroundTask(): Promise<void> {
      return tasks.runHeadlessTask(async () => {
        await start();
        if (!isReady()) return;
        await emitPendingSms();
        await processDueDeadlines();
      });
    },
  };
}

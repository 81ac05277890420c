import type { AlarmService } from '@/types/services';

import { repeatDueAlarms } from './deadlines';
import type { EventQueue } from './event-queue';
import { raiseHeartbeatAlarms } from './heartbeat';
import { recoverState } from './recovery';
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
  const { alarmCache, database, device, sourceCache, store, tasks } = context;
  /** SMS that the trigger has emitted and the event queue has not processed yet. */
  const pendingSmsIds = new Set<string>();
  let startup: Promise<void> | null = null;

  const isReady = () => store.getState().status === 'ready';

  function emitPendingSms(): Promise<void> {
    return device.alarmTrigger.start().catch((error: unknown) => {
      device.logger.logError('startAlarmTrigger', error);
    });
  }

  /** Queued behind the pending SMS, because one of them can be a heartbeat. */
  async function processDueDeadlines(): Promise<void> {
    await events.runEvent(() => {
      events.invalidateSchedule();
      repeatDueAlarms(context);
      return raiseHeartbeatAlarms(context);
    });
    retention.requestDailySweep();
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
    await database.open();
    await sourceCache.load();
    const settings = (await database.settings.findSettings()) ?? store.getState().settings;
    const activeAlarms = await database.alarms.findActiveAlarms();

    await events.runEvent(async () => {
      await emitPendingSms();
      recoverState(context, activeAlarms, pendingSmsIds);
    });
    store.setState({ settings });
    device.ringer.onChange(events.requestUpdate);
    device.systemSettings.onChange(events.requestUpdate);

    await processDueDeadlines();
    // Only now does an empty `soundingAlarms` mean that the alarm screen may close.
    store.setState({ status: 'ready' });
    await events.runEvent(() => rewriteSenderFilter(context));
    tasks.spawnTask('deleteUnusedFiles', deleteUnusedFiles);
  }

  function start(): Promise<void> {
    startup ??= runStartup().catch((error: unknown) => {
      device.logger.logError('start', error);
      startup = null;
      store.setState({ status: 'failed' });
    });
    return startup;
  }

  device.alarmTrigger.onIncomingSms((sms) => {
    pendingSmsIds.add(sms.id);
    tasks.spawnTask('processSms', async () => {
      await events.runEvent(() => processSms(context, sms));
      pendingSmsIds.delete(sms.id);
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

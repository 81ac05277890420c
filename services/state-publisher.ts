import type { ServiceContext } from './service-context';

const BACKLOG_PUBLISH_INTERVAL_MS = 500;

/** Copies the caches into the store that the screens render. */
export function createStatePublisher(context: ServiceContext) {
  const { alarmCache, device, sourceCache, store } = context;
  let lastPublishTime = -Infinity;

  return {
    /** A render costs more than processing an SMS, so a backlog renders only at intervals. */
    canSkipDuringBacklog(): boolean {
      const isRecent =
        device.clock.getElapsedTime() - lastPublishTime < BACKLOG_PUBLISH_INTERVAL_MS;
      return isRecent && store.getState().soundingAlarms.length > 0;
    },

    publishCaches(): void {
      lastPublishTime = device.clock.getElapsedTime();
      store.setState({
        soundingAlarms: alarmCache.getSoundingAlarms(),
        sources: sourceCache.getSources(),
      });
    },

    /** Call after the flush, because the screens then read the database. */
    publishWrites(): void {
      // Deferred during startup, so that no follow-up notification precedes the first sound.
      if (store.getState().status !== 'ready') return;
      store.setState({ unsavedAlarmCount: alarmCache.getUnsavedAlarms().length });
      const changedStates = alarmCache.takeChangedStates();
      if (changedStates.length > 0) context.publishHistoryChange(changedStates);
    },
  };
}

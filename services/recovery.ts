import type { Alarm } from '@/types/alarm';
import { getSoundingStart, isReplyInFlight } from '@/utils/alarm-status';

import { finishReply, restartSounding, shiftDeadlines } from './alarm-transitions';
import { applyClockChange, expireOverdueAlarms } from './deadlines';
import { FOLLOW_UP_STATES } from './follow-up-notifications';
import { getHeartbeatDueAt } from './heartbeat';
import type { ServiceContext } from './service-context';

/** A deadline further ahead than its whole period means a clock set back across a reboot. */
function getExcessMs(alarm: Alarm, now: number): number {
  return alarm.nextRepeatAt === null
    ? getSoundingStart(alarm) - now
    : alarm.nextRepeatAt - now - (alarm.repeatIntervalSec ?? 0) * 1000;
}

function recoverAlarm(alarm: Alarm, isSmsPending: boolean, now: number): Alarm {
  // The SMS may have been sent, so it is never resent automatically.
  if (isReplyInFlight(alarm)) return finishReply(alarm, 'interrupted', now);
  // An entry is confirmed once the sound plays, so this alarm may never have been heard.
  if (isSmsPending && alarm.state === 'sounding') return restartSounding(alarm, now);
  const excessMs = getExcessMs(alarm, now);
  return excessMs > 0 ? shiftDeadlines(alarm, -excessMs) : alarm;
}

export async function loadStoredState({ database }: ServiceContext) {
  await database.open();
  const [sources, activeAlarms, settings, bootRecord] = await Promise.all([
    database.sources.findSources(),
    database.alarms.findActiveAlarms(),
    database.settings.findSettings(),
    database.settings.findBootRecord(),
  ]);
  return { sources, activeAlarms, settings, bootRecord };
}

/** Fills the caches, and accounts for the time that passed while no process was running. */
export function recoverState(
  context: ServiceContext,
  storedState: Awaited<ReturnType<typeof loadStoredState>>,
  pendingSmsIds: Set<string>,
): void {
  const { alarmCache, clockChanges, device, sourceCache, store } = context;
  const now = device.clock.getTime();

  sourceCache.setSources(storedState.sources);
  alarmCache.cacheStoredAlarms(storedState.activeAlarms);
  if (storedState.settings) store.setState({ settings: storedState.settings });
  const hasRebooted = clockChanges.restoreRecord(storedState.bootRecord);
  // Android drops all notifications at a reboot.
  if (hasRebooted) alarmCache.markStatesChanged(FOLLOW_UP_STATES);
  applyClockChange(context);

  for (const alarm of alarmCache.getActiveAlarms()) {
    const recoveredAlarm = recoverAlarm(alarm, pendingSmsIds.has(alarm.id), now);
    if (recoveredAlarm !== alarm) alarmCache.updateAlarm(alarm, recoveredAlarm);
  }
  expireOverdueAlarms(context);

  for (const source of sourceCache.getSources()) {
    const latestDueAt = getHeartbeatDueAt(source, now) ?? Infinity;
    if ((source.heartbeatDueAt ?? 0) > latestDueAt)
      sourceCache.updateHeartbeat(source, latestDueAt);
  }
}

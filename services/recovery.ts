import type { Alarm } from '@/types/alarm';
import { isReplyInFlight } from '@/utils/alarm-status';

import { finishReply, restartSounding, shiftDeadlines } from './alarm-transitions';
import { expireOverdueAlarms } from './deadlines';
import { getHeartbeatDueAt } from './heartbeat';
import type { ServiceContext } from './service-context';

/** A deadline further ahead than its whole period means that the clock was set back. */
function getExcessMs(alarm: Alarm, now: number): number {
  return alarm.nextRepeatAt === null
    ? alarm.expiresAt - now - alarm.durationSec * 1000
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

/** Reconciles the stored state with the time that passed while no process was running. */
export function recoverState(
  context: ServiceContext,
  activeAlarms: Alarm[],
  pendingSmsIds: Set<string>,
): void {
  const { alarmCache, device, sourceCache } = context;
  const now = device.clock.getTime();

  alarmCache.cacheStoredAlarms(activeAlarms);
  for (const alarm of activeAlarms) {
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

/** Event handlers for the passage of time: timeouts, repeats and clock changes. */

import { expireAlarm, repeatAlarm, shiftDeadlines } from './alarm-transitions';
import type { ServiceContext } from './service-context';

export function expireOverdueAlarms({ alarmCache, device }: ServiceContext): void {
  const now = device.clock.getTime();
  for (const alarm of alarmCache.getSoundingAlarms()) {
    if (alarm.expiresAt <= now) alarmCache.updateAlarm(alarm, expireAlarm(alarm));
  }
}

export function repeatDueAlarms({ alarmCache, device }: ServiceContext): void {
  const now = device.clock.getTime();
  for (const alarm of alarmCache.getActiveAlarms()) {
    if (alarm.nextRepeatAt !== null && alarm.nextRepeatAt <= now) {
      alarmCache.updateAlarm(alarm, repeatAlarm(alarm, now));
    }
  }
}

/** Keeps the remaining time of every deadline when the wall clock has been moved. */
export function applyClockChange({ alarmCache, clockChanges, sourceCache }: ServiceContext): void {
  const offsetMs = clockChanges.takeClockOffset();
  if (offsetMs === 0) return;
  for (const alarm of alarmCache.getActiveAlarms()) {
    if (alarm.ackAt === null) alarmCache.updateAlarm(alarm, shiftDeadlines(alarm, offsetMs));
  }
  for (const source of sourceCache.getSources()) {
    if (source.heartbeatDueAt !== null) {
      sourceCache.updateHeartbeat(source, source.heartbeatDueAt + offsetMs);
    }
  }
}

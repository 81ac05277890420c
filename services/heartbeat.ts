import type { TFunction } from 'i18next';

import type { SourceValues } from '@/types/source';

import { createAlarm } from './alarm-transitions';
import type { ServiceContext } from './service-context';

/** Returns the heartbeat deadline for a period that starts at `startTime`, or null if disabled. */
export function getHeartbeatDueAt(source: SourceValues, startTime: number): number | null {
  if (!source.enabled || source.heartbeatTimeoutSec === null) return null;
  return startTime + source.heartbeatTimeoutSec * 1000;
}

function buildHeartbeatBody(t: TFunction, timeoutSec: number): string {
  const minuteCount = Math.round(timeoutSec / 60);
  return minuteCount % 60 === 0
    ? t('notifications.missingTextHours', { count: minuteCount / 60 })
    : t('notifications.missingTextMinutes', { count: minuteCount });
}

/** Raises one alarm for each source whose heartbeat is due. The next SMS rearms it. */
export async function raiseHeartbeatAlarms(context: ServiceContext): Promise<void> {
  const { alarmCache, device, sourceCache } = context;
  const now = device.clock.getTime();

  for (const source of sourceCache.getSources()) {
    const { heartbeatDueAt, heartbeatTimeoutSec } = source;
    if (heartbeatDueAt === null || heartbeatTimeoutSec === null || heartbeatDueAt > now) continue;
    const origin = {
      // Derived from the deadline, so a crash before the source is written adds no second alarm.
      id: `heartbeat-${source.id}-${heartbeatDueAt}`,
      kind: 'heartbeat' as const,
      sourceId: source.id,
      sender: source.normalizedNumber,
      body: buildHeartbeatBody(context.getTranslator(), heartbeatTimeoutSec),
      subscriptionId: null,
      receivedAt: now,
    };
    await alarmCache.addAlarm(createAlarm(origin, source, now));
    sourceCache.updateHeartbeat(source, null);
  }
}

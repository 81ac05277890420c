import type { IncomingSms } from '@/types/alarm-device';

import { createAlarm } from './alarm-transitions';
import { isBodyAccepted } from './body-filter';
import { getHeartbeatDueAt } from './heartbeat';
import type { ServiceContext } from './service-context';

/** Turns a pending SMS into an alarm, an ignored SMS or nothing. Safe to repeat for one ID. */
export async function processSms(context: ServiceContext, sms: IncomingSms): Promise<void> {
  const { alarmCache, confirmations, database, device, sourceCache } = context;
  const { id, sender, body, subscriptionId, timestamp: receivedAt } = sms;
  const source = sourceCache.matchSource(sender);

  if (source) {
    const now = device.clock.getTime();
    const sourceId = source.id;
    if (isBodyAccepted(body, source.bodyFilter)) {
      const kind = 'sms' as const;
      const origin = { id, kind, sourceId, sender, body, subscriptionId, receivedAt };
      await alarmCache.addAlarm(createAlarm(origin, source, now));
    } else {
      await database.ignoredSms
        .insertSms({ id, sourceId, sender, body, receivedAt })
        .catch((error: unknown) => device.logger.logError('insertIgnoredSms', error));
      context.publishHistoryChange([]);
    }
    // A replay must not move the time back, and a clock set back must not leave it in the future.
    const lastSmsAt = Math.min(Math.max(receivedAt, source.lastSmsAt ?? 0), now);
    sourceCache.updateHeartbeat(source, getHeartbeatDueAt(source, lastSmsAt), lastSmsAt);
  }
  confirmations.addEntry(id);
}

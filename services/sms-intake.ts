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
    // `receivedAt` is in the future if the clock was set back while the SMS was queued.
    const lastSmsAt = Math.min(receivedAt, now);
    sourceCache.updateHeartbeat(source, getHeartbeatDueAt(source, lastSmsAt), lastSmsAt);
  }
  confirmations.addEntry(id);
}

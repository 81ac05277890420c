import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/config/limits';
import type { AckOrigin, Alarm } from '@/types/alarm';
import type { AlarmService } from '@/types/services';
import { canRetryReply, isAlarmOpen } from '@/utils/alarm-status';
import { normalizeSender } from '@/utils/sender';

import { acknowledgeAlarm, createAlarm, startReply } from './alarm-transitions';
import type { EventQueue } from './event-queue';
import { createReplySender } from './reply-sender';
import type { ServiceContext } from './service-context';

export function createAlarmService(context: ServiceContext, events: EventQueue): AlarmService {
  const { alarmCache, confirmations, database, device, sound, tasks } = context;
  const replies = createReplySender(context, events);

  /** Runs `updateAlarms` as an event, then sends the replies that it started. */
  function runReplyEvent(updateAlarms: () => Promise<Alarm[]>): Promise<void> {
    return tasks.trackTask(async () => {
      replies.enqueueReplies(await events.runEvent(updateAlarms, 'urgent'));
    });
  }

  function acknowledgeInOneEvent(alarmIds: string[], origin: AckOrigin): Promise<void> {
    return runReplyEvent(async () => {
      const alarms = await Promise.all(alarmIds.map(alarmCache.findAlarm));
      return alarms.flatMap((alarm) => {
        if (alarm === null || !isAlarmOpen(alarm)) return [];
        const acknowledgedAlarm = acknowledgeAlarm(alarm, origin, device.clock.getTime());
        alarmCache.updateAlarm(alarm, acknowledgedAlarm);
        confirmations.markPresented(alarm.id);
        return [acknowledgedAlarm];
      });
    });
  }

  return {
    async acknowledgeAlarms(alarmIds, origin) {
      // Sounding alarms are cached, so one event silences them all without a query.
      const uniqueIds = [...new Set(alarmIds)];
      const cachedIds = uniqueIds.filter((alarmId) => alarmCache.getCachedAlarm(alarmId));
      const storedIds = uniqueIds.filter((alarmId) => !alarmCache.getCachedAlarm(alarmId));
      if (cachedIds.length > 0) {
        const unmuteAlarms = sound.muteAlarms(cachedIds);
        await acknowledgeInOneEvent(cachedIds, origin).finally(unmuteAlarms);
      }
      // One event per alarm lets a new SMS sound in between.
      for (const alarmId of storedIds) await acknowledgeInOneEvent([alarmId], origin);
    },

    retryReply(alarmId) {
      return runReplyEvent(async () => {
        const alarm = await alarmCache.findAlarm(alarmId);
        if (alarm === null || !canRetryReply(alarm)) return [];
        const retriedAlarm = startReply(alarm, device.clock.getTime());
        alarmCache.updateAlarm(alarm, retriedAlarm);
        return [retriedAlarm];
      });
    },

    deleteAlarm(alarmId) {
      return events.runEvent(async () => {
        const alarm = await alarmCache.findAlarm(alarmId);
        if (alarm === null) return;
        if (alarm.state === 'sounding') {
          throw new Error(`Cannot delete alarm ${alarmId}: its state is "sounding"`);
        }
        await database.alarms.deleteAlarm(alarmId);
        alarmCache.evictAlarm(alarmId);
        confirmations.markPresented(alarmId);
        context.publishHistoryChange([alarm.state]);
      });
    },

    startTestAlarm(values) {
      return events.runEvent(() => {
        const t = context.getTranslator();
        const now = device.clock.getTime();
        const origin = {
          id: device.createId(),
          kind: 'test' as const,
          sourceId: null,
          sender: normalizeSender(values.phoneNumber),
          body: t('notifications.testBody'),
          subscriptionId: null,
          receivedAt: now,
        };
        const label = values.label.trim() || t('notifications.testLabel');
        const durationSec = Math.min(
          Math.max(values.durationSec || 0, MIN_DURATION_SEC),
          MAX_DURATION_SEC,
        );
        return alarmCache.addAlarm(createAlarm(origin, { ...values, label, durationSec }, now));
      });
    },
  };
}

import { ALARM_PAGE_SIZE, MAX_DISPLAYED_COUNT, RECENT_SMS_COUNT } from '@/config/limits';
import type { Alarm } from '@/types/alarm';
import type { HistoryService, OpenAlarmSummary } from '@/types/services';
import { isAlarmOpen } from '@/utils/alarm-status';

import { forEachAlarmBatch, readAlarmPage } from './alarm-pages';
import type { EventQueue } from './event-queue';
import { clearHistory } from './history-deletion';
import { createHistoryExporter } from './history-export';
import { buildReplyBody } from './reply-body';
import type { ServiceContext } from './service-context';

function hasSendableReply({ body, replyNumber, replyTemplate }: Alarm): boolean {
  return replyNumber !== null && buildReplyBody(body, replyTemplate) !== null;
}

export function createHistoryService(context: ServiceContext, events: EventQueue): HistoryService {
  const { alarmCache, database } = context;

  return {
    getAlarm: alarmCache.findAlarm,
    getAlarmPage: (query, cursor) => readAlarmPage(context, query, cursor, ALARM_PAGE_SIZE),
    getIgnoredSms: database.ignoredSms.findBySource,
    exportHistory: createHistoryExporter(context),
    clearHistory: () => clearHistory(context, events),

    getRecentAlarms(sourceId) {
      return database.alarmHistory.findSmsAlarmsBySource(sourceId, RECENT_SMS_COUNT);
    },

    async countOpenAlarms() {
      const limit = MAX_DISPLAYED_COUNT + 1;
      const unsavedAlarms = alarmCache.getUnsavedAlarms();
      const unsavedIds = unsavedAlarms.map((alarm) => alarm.id);
      const savedCount = await database.alarmHistory.countOpenAlarms(unsavedIds, limit);
      return Math.min(savedCount + unsavedAlarms.filter(isAlarmOpen).length, limit);
    },

    async getOpenAlarmSummary(searchText) {
      const summary: OpenAlarmSummary = { alarmIds: [], replyCount: 0 };
      await forEachAlarmBatch(context, { filter: 'open', searchText }, (alarms) => {
        summary.alarmIds.push(...alarms.map((alarm) => alarm.id));
        summary.replyCount += alarms.filter(hasSendableReply).length;
      });
      return summary;
    },
  };
}

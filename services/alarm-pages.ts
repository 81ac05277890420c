import type { Alarm, AlarmFilter, AlarmPage, AlarmQuery } from '@/types/alarm';
import { isAlarmOpen } from '@/utils/alarm-status';

import type { ServiceContext } from './service-context';

const BATCH_SIZE = 500;

const FILTER_PREDICATES: Record<AlarmFilter, (alarm: Alarm) => boolean> = {
  all: () => true,
  open: isAlarmOpen,
  acknowledged: (alarm) => !isAlarmOpen(alarm),
};

/** Alarms that could not be written appear on the first page, except in a search. */
export async function readAlarmPage(
  { alarmCache, database }: ServiceContext,
  query: AlarmQuery,
  cursor: number | null,
  pageSize: number,
): Promise<AlarmPage> {
  const { alarms, nextCursor } = await database.alarmHistory.findPage(query, cursor, pageSize);
  const includesUnsaved = cursor === null && query.searchText.trim() === '';
  const isIncluded = (alarm: Alarm) => includesUnsaved && FILTER_PREDICATES[query.filter](alarm);
  return { alarms: alarmCache.mergeUnsavedAlarms(alarms, isIncluded), nextCursor };
}

/** Visits every alarm of `query`, newest first, holding one batch in memory at a time. */
export async function forEachAlarmBatch(
  context: ServiceContext,
  query: AlarmQuery,
  visitBatch: (alarms: Alarm[]) => void | Promise<void>,
): Promise<void> {
  let cursor: number | null = null;
  do {
    const page = await readAlarmPage(context, query, cursor, BATCH_SIZE);
    if (page.alarms.length > 0) await visitBatch(page.alarms);
    cursor = page.nextCursor;
  } while (cursor !== null);
}

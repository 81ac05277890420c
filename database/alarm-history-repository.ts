import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  max,
  notInArray,
  type SQL,
} from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Alarm, AlarmFilter, AlarmPage, AlarmQuery, AlarmState } from '@/types/alarm';

import { ALARM_COLUMNS } from './alarm-repository';
import { buildSearchCondition } from './alarm-search';
import { alarms } from './tables';

// One connection serves all queries, so a long statement would delay the insert of a new alarm.
const SEARCH_WINDOW_SIZE = 2000;
const DELETE_BATCH_SIZE = 500;

const FILTER_CONDITIONS: Record<AlarmFilter, SQL | undefined> = {
  all: undefined,
  open: isNull(alarms.ackAt),
  acknowledged: isNotNull(alarms.ackAt),
};

function buildExpiredCondition(cutoffTime: number): SQL | undefined {
  return and(
    FILTER_CONDITIONS.acknowledged,
    lt(alarms.receivedAt, cutoffTime),
    isNull(alarms.replyStartedAt),
  );
}

/** Queries over the alarm history. Each has a row limit or is a count. */
export function createAlarmHistoryRepository(orm: SqliteRemoteDatabase) {
  function findRows(condition: SQL | undefined, limit: number) {
    return orm
      .select({ sequence: alarms.sequence, alarm: ALARM_COLUMNS })
      .from(alarms)
      .where(condition)
      .orderBy(desc(alarms.sequence))
      .limit(limit);
  }

  async function findAlarms(condition: SQL | undefined, limit: number): Promise<Alarm[]> {
    return (await findRows(condition, limit)).map((row) => row.alarm);
  }

  /** Returns the exclusive end of the next non-empty window below `cursor`, or null. */
  async function findWindowEnd(cursor: number | null): Promise<number | null> {
    const [row] = await orm
      .select({ sequence: max(alarms.sequence) })
      .from(alarms)
      .where(cursor === null ? undefined : lt(alarms.sequence, cursor));
    return row?.sequence ? row.sequence + 1 : null;
  }

  async function scanRows(condition: SQL | undefined, cursor: number | null, limit: number) {
    const rows: Awaited<ReturnType<typeof findRows>> = [];
    let windowEnd = await findWindowEnd(cursor);
    while (windowEnd !== null && rows.length < limit) {
      const windowStart = windowEnd - SEARCH_WINDOW_SIZE;
      const isInWindow = and(gte(alarms.sequence, windowStart), lt(alarms.sequence, windowEnd));
      rows.push(...(await findRows(and(isInWindow, condition), limit - rows.length)));
      windowEnd = await findWindowEnd(windowStart);
    }
    return rows;
  }

  async function deleteBatch(condition: SQL | undefined): Promise<number> {
    const { sequence } = alarms;
    const batch = orm.select({ sequence }).from(alarms).where(condition).limit(DELETE_BATCH_SIZE);
    const deletedRows = await orm
      .delete(alarms)
      .where(inArray(sequence, batch))
      .returning({ sequence });
    return deletedRows.length;
  }

  return {
    async findPage(query: AlarmQuery, cursor: number | null, pageSize: number): Promise<AlarmPage> {
      const filterCondition = FILTER_CONDITIONS[query.filter];
      const searchCondition = buildSearchCondition(query.searchText);
      const cursorCondition = cursor === null ? undefined : lt(alarms.sequence, cursor);
      // The extra row tells whether another page exists.
      const rows = searchCondition
        ? await scanRows(and(filterCondition, searchCondition), cursor, pageSize + 1)
        : await findRows(and(filterCondition, cursorCondition), pageSize + 1);
      const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
      return {
        alarms: rows.slice(0, pageSize).map((row) => row.alarm),
        nextCursor: lastRow?.sequence ?? null,
      };
    },

    findByState(state: AlarmState, limit: number): Promise<Alarm[]> {
      return findAlarms(eq(alarms.state, state), limit);
    },

    findSmsAlarmsBySource(sourceId: string, limit: number): Promise<Alarm[]> {
      return findAlarms(and(eq(alarms.sourceId, sourceId), eq(alarms.kind, 'sms')), limit);
    },

    countAlarms(): Promise<number> {
      return orm.$count(alarms);
    },

    async countOpenAlarms(excludedIds: string[], limit: number): Promise<number> {
      const openAlarms = orm
        .select({ sequence: alarms.sequence })
        .from(alarms)
        .where(and(FILTER_CONDITIONS.open, notInArray(alarms.id, excludedIds)))
        .limit(limit)
        .as('open_alarms');
      const [row] = await orm.select({ alarmCount: count() }).from(openAlarms);
      return row?.alarmCount ?? 0;
    },

    countExpiredAlarms(cutoffTime: number): Promise<number> {
      return orm.$count(alarms, buildExpiredCondition(cutoffTime));
    },

    /** Deletes one batch of acknowledged alarms received before `cutoffTime`; returns its size. */
    deleteExpiredAlarms(cutoffTime: number): Promise<number> {
      return deleteBatch(buildExpiredCondition(cutoffTime));
    },

    /** Returns a cursor that is above every stored alarm, or null when there is none. */
    findEndCursor: () => findWindowEnd(null),

    /** Deletes one batch of the alarms below `cursor`; returns its size. */
    deleteAlarmsBefore(cursor: number, keptIds: string[]): Promise<number> {
      return deleteBatch(and(lt(alarms.sequence, cursor), notInArray(alarms.id, keptIds)));
    },
  };
}

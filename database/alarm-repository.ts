import { eq, getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Alarm } from '@/types/alarm';

import { alarms, IS_ACTIVE_ALARM } from './tables';

const { sequence, ...columns } = getTableColumns(alarms);
/** The columns that make up an `Alarm`. */
export const ALARM_COLUMNS = columns;

const FIELD_NAMES = Object.keys(ALARM_COLUMNS);
const INSERT_VALUES = {
  ...(Object.fromEntries(FIELD_NAMES.map((name) => [name, sql.placeholder(name)])) as Record<
    keyof Alarm,
    Placeholder
  >),
  // Always null in a new alarm. Each bound parameter adds to the time before the sound.
  stoppedAt: undefined,
  ackAt: undefined,
  ackFrom: undefined,
  replyBody: undefined,
  replyStartedAt: undefined,
  replyFinishedAt: undefined,
  replyError: undefined,
  nextRepeatAt: undefined,
};
const UPSERT_ASSIGNMENTS = Object.fromEntries(
  FIELD_NAMES.map((name) => [name, sql.raw(`excluded.${toSnakeCase(name)}`)]),
);

/** Reads and writes individual alarms. */
export function createAlarmRepository(orm: SqliteRemoteDatabase) {
  // Built once, because building the statement costs several times more than running it.
  const insertStatement = orm.insert(alarms).values(INSERT_VALUES).prepare();
  const findStatement = orm
    .select(ALARM_COLUMNS)
    .from(alarms)
    .where(eq(alarms.id, sql.placeholder('alarmId')))
    .prepare();

  return {
    /** Inserts a new, sounding alarm. Rejects when `alarm.id` already exists. */
    async insertAlarm(alarm: Alarm): Promise<void> {
      await insertStatement.run({ ...alarm });
    },

    async upsertAlarms(rows: Alarm[]): Promise<void> {
      await orm
        .insert(alarms)
        .values(rows)
        .onConflictDoUpdate({ target: alarms.id, set: UPSERT_ASSIGNMENTS });
    },

    async findAlarm(alarmId: string): Promise<Alarm | null> {
      const [alarm] = await findStatement.all({ alarmId });
      return alarm ?? null;
    },

    findActiveAlarms(): Promise<Alarm[]> {
      return orm.select(ALARM_COLUMNS).from(alarms).where(IS_ACTIVE_ALARM).orderBy(sequence);
    },

    async deleteAlarm(alarmId: string): Promise<void> {
      await orm.delete(alarms).where(eq(alarms.id, alarmId));
    },
  };
}

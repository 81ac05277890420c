import { sql } from 'drizzle-orm';
import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AckOrigin, AlarmKind, AlarmState, ReplyError } from '@/types/alarm';
import type { BodyFilter, ReplyTemplate } from '@/types/source';

/** Unlike Drizzle's JSON mode, stores a null placeholder value as NULL instead of "null". */
const replyTemplateColumn = customType<{ data: ReplyTemplate | null; driverData: string | null }>({
  dataType: () => 'text',
  toDriver: (value) => value && JSON.stringify(value),
  fromDriver: (json) => (json === null ? null : (JSON.parse(json) as ReplyTemplate)),
});

/** Alarms with a pending deadline or reply. A query must repeat this text to use the index. */
export const IS_ACTIVE_ALARM = sql`state = 'sounding' OR next_repeat_at IS NOT NULL OR reply_started_at IS NOT NULL`;

export const sources = sqliteTable('sources', {
  id: text().primaryKey(),
  label: text().notNull().unique('sources_label'),
  phoneNumber: text().notNull(),
  normalizedNumber: text().notNull().unique('sources_normalized_number'),
  soundId: text().notNull(),
  soundUri: text(),
  soundName: text(),
  durationSec: integer().notNull(),
  vibrate: integer({ mode: 'boolean' }).notNull(),
  overrideSilent: integer({ mode: 'boolean' }).notNull(),
  ackNumber: text(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  replyTemplate: replyTemplateColumn(),
  bodyFilter: text({ mode: 'json' }).$type<BodyFilter>().notNull(),
  senderPatterns: text({ mode: 'json' }).$type<string[]>().notNull(),
  repeatIntervalSec: integer(),
  maxRepeatCount: integer().notNull(),
  heartbeatTimeoutSec: integer(),
  heartbeatDueAt: integer(),
  lastSmsAt: integer(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const alarms = sqliteTable(
  'alarms',
  {
    /** Insertion order. Lists sort and page on it, so a clock change cannot reorder them. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique('alarms_id'),
    kind: text().$type<AlarmKind>().notNull(),
    sourceId: text().references(() => sources.id, { onDelete: 'set null' }),
    sourceLabel: text().notNull(),
    sender: text().notNull(),
    body: text().notNull(),
    subscriptionId: integer(),
    receivedAt: integer().notNull(),
    state: text().$type<AlarmState>().notNull(),
    soundUri: text().notNull(),
    vibrate: integer({ mode: 'boolean' }).notNull(),
    overrideSilent: integer({ mode: 'boolean' }).notNull(),
    durationSec: integer().notNull(),
    expiresAt: integer().notNull(),
    stoppedAt: integer(),
    ackAt: integer(),
    ackFrom: text().$type<AckOrigin>(),
    replyNumber: text(),
    replyTemplate: replyTemplateColumn(),
    replyBody: text(),
    replyStartedAt: integer(),
    replyFinishedAt: integer(),
    replyAttempts: integer().notNull(),
    replyError: text().$type<ReplyError>(),
    repeatIntervalSec: integer(),
    maxRepeatCount: integer().notNull(),
    repeatCount: integer().notNull(),
    nextRepeatAt: integer(),
  },
  (table) => [
    index('alarms_source').on(table.sourceId),
    index('alarms_state').on(table.state),
    index('alarms_active').on(table.sequence).where(IS_ACTIVE_ALARM),
    index('alarms_open')
      .on(table.sequence)
      .where(sql`ack_at IS NULL`),
    index('alarms_acknowledged')
      .on(table.sequence)
      .where(sql`ack_at IS NOT NULL`),
    index('alarms_retention')
      .on(table.receivedAt)
      .where(sql`ack_at IS NOT NULL`),
  ],
);

export const ignoredSms = sqliteTable(
  'ignored_sms',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique('ignored_sms_id'),
    sourceId: text()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    sender: text().notNull(),
    body: text().notNull(),
    receivedAt: integer().notNull(),
  },
  (table) => [index('ignored_sms_source').on(table.sourceId)],
);

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  retentionDays: integer(),
  onboardingDone: integer({ mode: 'boolean' }).notNull(),
});

/** Holds at most one row. */
export const bootRecord = sqliteTable('boot_record', {
  id: integer().primaryKey(),
  bootId: text().notNull(),
  bootTime: integer().notNull(),
});

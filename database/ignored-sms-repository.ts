import { and, desc, eq, getTableColumns, lt, notInArray } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { RECENT_SMS_COUNT } from '@/config/limits';
import type { IgnoredSms } from '@/types/source';

import { ignoredSms } from './tables';

const { sequence, ...SMS_COLUMNS } = getTableColumns(ignoredSms);

export function createIgnoredSmsRepository(orm: SqliteRemoteDatabase) {
  return {
    /** Keeps only the latest `RECENT_SMS_COUNT` rows of the source. Ignores a repeated ID. */
    async insertSms(sms: IgnoredSms): Promise<void> {
      await orm.insert(ignoredSms).values(sms).onConflictDoNothing();
      const isFromSource = eq(ignoredSms.sourceId, sms.sourceId);
      const latestRows = orm
        .select({ sequence })
        .from(ignoredSms)
        .where(isFromSource)
        .orderBy(desc(sequence))
        .limit(RECENT_SMS_COUNT);
      await orm.delete(ignoredSms).where(and(isFromSource, notInArray(sequence, latestRows)));
    },

    findBySource(sourceId: string): Promise<IgnoredSms[]> {
      return orm
        .select(SMS_COLUMNS)
        .from(ignoredSms)
        .where(eq(ignoredSms.sourceId, sourceId))
        .orderBy(desc(sequence))
        .limit(RECENT_SMS_COUNT);
    },

    async deleteReceivedBefore(cutoffTime: number): Promise<void> {
      await orm.delete(ignoredSms).where(lt(ignoredSms.receivedAt, cutoffTime));
    },

    async deleteAll(): Promise<void> {
      await orm.delete(ignoredSms);
    },
  };
}

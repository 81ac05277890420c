import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Source } from '@/types/source';

import { sources } from './tables';

export function createSourceRepository(orm: SqliteRemoteDatabase) {
  return {
    findSources(): Promise<Source[]> {
      return orm.select().from(sources).orderBy(sources.createdAt);
    },

    async upsertSource(source: Source): Promise<void> {
      await orm
        .insert(sources)
        .values(source)
        .onConflictDoUpdate({ target: sources.id, set: source });
    },

    async updateHeartbeat({ id, lastSmsAt, heartbeatDueAt }: Source): Promise<void> {
      await orm.update(sources).set({ lastSmsAt, heartbeatDueAt }).where(eq(sources.id, id));
    },

    /** Foreign keys detach the source's alarms and delete its ignored SMS. */
    async deleteSource(sourceId: string): Promise<void> {
      await orm.delete(sources).where(eq(sources.id, sourceId));
    },
  };
}

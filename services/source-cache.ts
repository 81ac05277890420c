import type { Database } from '@/database';
import type { Source } from '@/types/source';
import type { Logger } from '@/types/system-device';

import { createSourceMatcher } from './sender-matching';

/** Holds every source in memory, so that matching an SMS needs no query. */
export function createSourceCache(database: Database, logger: Logger) {
  const dirtySourceIds = new Set<string>();
  let sourcesById = new Map<string | null, Source>();
  let sources: Source[] | null = null;
  let matchSourceId = createSourceMatcher([]);

  function setSources(nextSources: Source[]): void {
    sourcesById = new Map(nextSources.map((source) => [source.id, source]));
    sources = nextSources;
    matchSourceId = createSourceMatcher(nextSources);
  }

  function getSource(sourceId: string | null): Source | undefined {
    return sourcesById.get(sourceId);
  }

  return {
    getSource,
    setSources,

    /** Oldest first. The array keeps its identity until a source changes. */
    getSources(): Source[] {
      sources ??= [...sourcesById.values()];
      return sources;
    },

    matchSource(sender: string): Source | undefined {
      return getSource(matchSourceId(sender));
    },

    /** Applies in memory; `flushSources` writes the change. */
    updateHeartbeat(source: Source, heartbeatDueAt: number | null, lastSmsAt = source.lastSmsAt) {
      sourcesById.set(source.id, { ...source, heartbeatDueAt, lastSmsAt });
      sources = null;
      dirtySourceIds.add(source.id);
    },

    async flushSources(): Promise<void> {
      try {
        for (const sourceId of dirtySourceIds) {
          const source = getSource(sourceId);
          if (source) await database.sources.updateHeartbeat(source);
          dirtySourceIds.delete(sourceId);
        }
      } catch (error) {
        logger.logError('updateHeartbeat', error);
      }
    },
  };
}

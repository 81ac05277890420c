import type { Database } from '@/database';
import type { Source } from '@/types/source';
import type { Logger } from '@/types/system-device';

import { createSourceMatcher } from './sender-matching';

export type SourceCache = ReturnType<typeof createSourceCache>;

/** Holds every source in memory, so that matching an SMS needs no query. */
export function createSourceCache(database: Database, logger: Logger) {
  const dirtySourceIds = new Set<string>();
  let sources: Source[] = [];
  let matchSourceId = createSourceMatcher(sources);

  function setSources(nextSources: Source[]): void {
    sources = nextSources;
    matchSourceId = createSourceMatcher(sources);
  }

  function getSource(sourceId: string | null): Source | undefined {
    return sources.find((source) => source.id === sourceId);
  }

  return {
    getSource,
    setSources,

    async load(): Promise<void> {
      setSources(await database.sources.findSources());
    },

    getSources(): Source[] {
      return sources;
    },

    matchSource(sender: string): Source | undefined {
      return getSource(matchSourceId(sender));
    },

    /** Applies in memory; `flush` writes the change. */
    updateHeartbeat(source: Source, heartbeatDueAt: number | null, lastSmsAt = source.lastSmsAt) {
      const updatedSource = { ...source, heartbeatDueAt, lastSmsAt };
      sources = sources.map((other) => (other.id === source.id ? updatedSource : other));
      dirtySourceIds.add(source.id);
    },

    async flush(): Promise<void> {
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

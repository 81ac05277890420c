import { createSourceSchema } from '@/schema/source-schema';
import type { SourceService } from '@/types/services';
import type { Source, SourceValues } from '@/types/source';
import { normalizeSender } from '@/utils/sender';

import type { EventQueue } from './event-queue';
import { getHeartbeatDueAt } from './heartbeat';
import { buildSenderFilter } from './sender-filter';
import type { ServiceContext } from './service-context';

/** A failure is only logged: the stored filter already accepts every enabled sender. */
export async function rewriteSenderFilter({ device, sourceCache }: ServiceContext): Promise<void> {
  await device.senderFilter
    .setEntries(buildSenderFilter(sourceCache.getSources()))
    .catch((error: unknown) => device.logger.logError('rewriteSenderFilter', error));
}

export function createSourceService(context: ServiceContext, events: EventQueue): SourceService {
  const { alarmCache, database, device, sourceCache } = context;

  function getExistingSource(sourceId: string): Source {
    const source = sourceCache.getSource(sourceId);
    if (source === undefined) throw new Error(`No source has sourceId ${sourceId}`);
    return source;
  }

  function buildSource(previous: Source | null, values: SourceValues): Source {
    const now = device.clock.getTime();
    // Strictly increasing, so the latest edit wins a match even after the clock is set back.
    const updatedAt = Math.max(
      now,
      ...sourceCache.getSources().map((other) => other.updatedAt + 1),
    );
    const isHeartbeatUnchanged =
      previous?.enabled === values.enabled &&
      previous.heartbeatTimeoutSec === values.heartbeatTimeoutSec;
    return {
      ...values,
      id: previous?.id ?? device.createId(),
      normalizedNumber: normalizeSender(values.phoneNumber),
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
      lastSmsAt: previous?.lastSmsAt ?? null,
      heartbeatDueAt: isHeartbeatUnchanged
        ? previous.heartbeatDueAt
        : getHeartbeatDueAt(values, now),
    };
  }

  async function commitSource(previous: Source | null, values: SourceValues): Promise<Source> {
    const source = buildSource(previous, values);
    const sources = sourceCache.getSources();
    // The filter holds the old and the new senders during the commit, so a crash drops no SMS.
    await device.senderFilter.setEntries(buildSenderFilter([...sources, source]));
    try {
      await database.sources.upsertSource(source);
      sourceCache.setSources(
        previous
          ? sources.map((other) => (other === previous ? source : other))
          : [...sources, source],
      );
    } finally {
      await rewriteSenderFilter(context);
    }
    return source;
  }

  return {
    saveSource(sourceId, values) {
      return events.runEvent(() => {
        const previous = sourceId === null ? null : getExistingSource(sourceId);
        const otherSources = sourceCache.getSources().filter((other) => other !== previous);
        const schema = createSourceSchema(otherSources);
        return commitSource(previous, schema.validateSync(values, { abortEarly: false }));
      });
    },

    setSourceEnabled(sourceId, enabled) {
      return events.runEvent(async () => {
        const source = getExistingSource(sourceId);
        await commitSource(source, { ...source, enabled });
      });
    },

    deleteSource(sourceId) {
      return events.runEvent(async () => {
        await database.sources.deleteSource(sourceId);
        sourceCache.setSources(sourceCache.getSources().filter(({ id }) => id !== sourceId));
        for (const alarm of alarmCache.getCachedAlarms()) {
          if (alarm.sourceId === sourceId)
            alarmCache.updateAlarm(alarm, { ...alarm, sourceId: null });
        }
        context.publishHistoryChange([]);
        await rewriteSenderFilter(context);
      });
    },
  };
}

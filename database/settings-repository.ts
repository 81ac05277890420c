import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { BootRecord, Settings } from '@/types/settings';

import { bootRecord, settings } from './tables';

const ROW_ID = 1;

export function createSettingsRepository(orm: SqliteRemoteDatabase) {
  return {
    /** Returns null until the first `saveSettings`. */
    async findSettings(): Promise<Settings | null> {
      const { retentionDays, onboardingDone } = settings;
      const [row] = await orm.select({ retentionDays, onboardingDone }).from(settings);
      return row ?? null;
    },

    async saveSettings(values: Settings): Promise<void> {
      await orm
        .insert(settings)
        .values({ id: ROW_ID, ...values })
        .onConflictDoUpdate({ target: settings.id, set: values });
    },

    async findBootRecord(): Promise<BootRecord | null> {
      const { bootId, bootTime } = bootRecord;
      const [row] = await orm.select({ bootId, bootTime }).from(bootRecord);
      return row ?? null;
    },

    async saveBootRecord(values: BootRecord): Promise<void> {
      await orm
        .insert(bootRecord)
        .values({ id: ROW_ID, ...values })
        .onConflictDoUpdate({ target: bootRecord.id, set: values });
    },
  };
}

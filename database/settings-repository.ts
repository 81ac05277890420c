import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Settings } from '@/types/settings';

import { settings } from './tables';

const SETTINGS_ROW_ID = 1;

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
        .values({ id: SETTINGS_ROW_ID, ...values })
        .onConflictDoUpdate({ target: settings.id, set: values });
    },
  };
}

import type { SettingsService } from '@/types/services';
import type { Settings } from '@/types/settings';

import type { EventQueue } from './event-queue';
import type { Retention } from './retention';
import type { ServiceContext } from './service-context';

export function createSettingsService(
  { database, store }: ServiceContext,
  events: EventQueue,
  retention: Retention,
): SettingsService {
  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return events.runEvent(async () => {
      const settings = { ...store.getState().settings, ...changes };
      await database.settings.saveSettings(settings);
      store.setState({ settings });
    });
  }

  return {
    completeOnboarding: () => updateSettings({ onboardingDone: true }),
    countExpiredAlarms: retention.countExpiredAlarms,
    requestDailySweep: retention.requestDailySweep,

    async setRetentionDays(retentionDays) {
      await updateSettings({ retentionDays });
      await retention.sweepHistory();
    },
  };
}

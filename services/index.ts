import type { Dependencies, Services } from '@/types/services';

import { createAlarmService } from './alarm-service';
import { createEventQueue } from './event-queue';
import { createHistoryService } from './history-service';
import { createLifecycle } from './lifecycle';
import { createRetention } from './retention';
import { createServiceContext } from './service-context';
import { createSettingsService } from './settings-service';
import { createSourceService } from './source-service';

export function createServices(dependencies: Dependencies): Services {
  const context = createServiceContext(dependencies);
  const events = createEventQueue(context);
  const retention = createRetention(context);
  const alarms = createAlarmService(context, events);

  return {
    store: context.store,
    alarms,
    history: createHistoryService(context, events),
    sources: createSourceService(context, events),
    settings: createSettingsService(context, events, retention),
    ...createLifecycle(context, events, alarms, retention),
  };
}

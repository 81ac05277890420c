import { useCallback } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RootProviders } from '@/providers/root-providers';
import type { Runtime } from '@/providers/runtime-context';

import { AlarmScreen } from './alarm-screen/alarm-screen';
import { FallbackAlarmScreen } from './alarm-screen/fallback-alarm-screen';

/** Shown over the lock screen, so it must never lead to the history, sources or settings. */
export function AlarmRoot({ services, device }: Runtime) {
  const closeScreen = useCallback(() => {
    device.alarmPresenter
      .closeAlarmScreen()
      .catch((error: unknown) => device.logger.logError('closeAlarmScreen', error));
  }, [device]);

  return (
    <ErrorBoundary
      fallback={<FallbackAlarmScreen services={services} device={device} onClose={closeScreen} />}
      onError={(error) => device.logger.logError('renderAlarmRoot', error)}
    >
      <RootProviders services={services} device={device}>
        <AlarmScreen onClose={closeScreen} />
      </RootProviders>
    </ErrorBoundary>
  );
}

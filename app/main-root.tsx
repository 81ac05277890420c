import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LoadingState } from '@/components/common/loading-state';
import { ToastHost } from '@/components/common/toast-host';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServiceState } from '@/hooks/use-service-state';
import { useTheme } from '@/hooks/use-theme';
import { ReadinessProvider } from '@/providers/readiness-provider';
import { RootProviders } from '@/providers/root-providers';
import { type Runtime, useRuntime } from '@/providers/runtime-context';

import { FailureScreen } from './failure-screen';
import { RootNavigator } from './navigation/root-navigator';

export function MainRoot({ services, device }: Runtime) {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch((error: unknown) =>
      device.logger.logError('setBackgroundColor', error),
    );
  }, [colors, device]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <RootProviders services={services} device={device}>
        <KeyboardProvider>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen cause="renderError" onRetry={resetErrorBoundary} />
            )}
            onError={(error) => device.logger.logError('renderMainRoot', error)}
          >
            <MainContent />
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </RootProviders>
    </GestureHandlerRootView>
  );
}

function MainContent() {
  const { services } = useRuntime();
  const status = useServiceState((state) => state.status);
  const startServices = useAsyncAction('startServices', () => services.start());

  useEffect(() => {
    if (status === 'ready') services.settings.requestDailySweep();
  }, [services, status]);

  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') {
    return (
      <FailureScreen
        cause="databaseError"
        isRetrying={startServices.isRunning}
        onRetry={startServices.run}
      />
    );
  }
  return (
    <ReadinessProvider>
      <RootNavigator />
    </ReadinessProvider>
  );
}

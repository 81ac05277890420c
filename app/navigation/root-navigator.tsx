import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { AlarmDetailScreen } from '@/app/alarms/alarm-detail-screen';
import { PermissionsScreen } from '@/app/onboarding/permissions-screen';
import { ReadinessScreen } from '@/app/settings/readiness-screen';
import { SourceEditorNavigator } from '@/app/sources/source-editor-navigator';
import { useServiceState } from '@/hooks/use-service-state';
import { useTheme } from '@/hooks/use-theme';
import { SheetProvider } from '@/providers/sheet-provider';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './tab-navigator';
import { useFollowUpResponses } from './use-follow-up-responses';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isOnboardingDone = useServiceState((state) => state.settings.onboardingDone);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useFollowUpResponses(isReady ? navigationRef : null);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <Stack.Navigator
          initialRouteName={isOnboardingDone ? 'Tabs' : 'Permissions'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
          <Stack.Screen name="SourceEditor" component={SourceEditorNavigator} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

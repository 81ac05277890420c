import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { StackScreen } from '@/components/common/stack-screen';
import { PermissionList } from '@/components/modules/permissions/permission-list';
import { WelcomeHeader } from '@/components/modules/permissions/welcome-header';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { RootScreenProps } from '@/types/navigation';

export function PermissionsScreen({ navigation }: RootScreenProps<'Permissions'>) {
  const { t } = useTranslation();
  const { settings } = useRuntime().services;
  // Read once, so that the layout does not change during the exit transition.
  const [isFirstRun] = useState(() => !navigation.canGoBack());
  const completeAction = useAsyncAction(
    'completeOnboarding',
    () => settings.completeOnboarding(),
    t('permissions.saveFailed'),
  );

  // A failed write must not keep the user from the app, so navigation does not wait for it.
  function finishFirstRun() {
    completeAction.run();
    navigation.replace('Tabs');
  }

  if (isFirstRun) {
    return (
      <Screen footer={<Button label={t('permissions.continue')} onPress={finishFirstRun} />}>
        <WelcomeHeader />
        <PermissionList />
      </Screen>
    );
  }
  return (
    <StackScreen title={t('permissions.title')}>
      <Text variant="small" color="secondaryText">
        {t('permissions.intro')}
      </Text>
      <PermissionList />
    </StackScreen>
  );
}

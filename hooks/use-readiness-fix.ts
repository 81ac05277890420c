import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/providers/runtime-context';
import type { ReadinessFix } from '@/types/readiness';

import { useAsyncAction } from './use-async-action';
import { usePermissions } from './use-readiness';

/** Returns a function that opens the dialog or screen of a fix, and reports a failure to do so. */
export function useReadinessFix(): (fix: ReadinessFix) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemSettings } = useRuntime().device;
  const { grantPermission } = usePermissions();

  async function openFix(fix: ReadinessFix) {
    switch (fix.type) {
      case 'permission':
        return grantPermission(fix.permission);
      case 'system_screen':
        return systemSettings.openScreen(fix.screen);
      case 'sources':
        return navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sources' }));
    }
  }

  return useAsyncAction('openReadinessFix', openFix, t('permissions.openFailed')).run;
}

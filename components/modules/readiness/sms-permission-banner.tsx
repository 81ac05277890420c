import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { usePermissions } from '@/hooks/use-readiness';
import { useReadinessFix } from '@/hooks/use-readiness-fix';

export function SmsPermissionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { states, isSmsRestricted } = usePermissions();
  const openFix = useReadinessFix();
  if (states === null || states.receive_sms === 'granted') return null;

  const grantAction = {
    label: states.receive_sms === 'denied' ? t('permissions.grant') : t('permissions.openSettings'),
    onPress: () => openFix({ type: 'permission', permission: 'receive_sms' }),
  };
  // A restricted permission is disabled in Android's settings, so the user needs the steps first.
  const guideAction = {
    label: t('readiness.fix'),
    onPress: () => navigation.navigate('Permissions'),
  };
  return (
    <Banner
      tone="danger"
      message={t('readiness.smsBanner')}
      action={isSmsRestricted ? guideAction : grantAction}
    />
  );
}

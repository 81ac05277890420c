import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { usePermissions } from '@/hooks/use-readiness';
import { useReadinessFix } from '@/hooks/use-readiness-fix';
import type { PermissionName } from '@/types/system-device';

interface PermissionWarningProps {
  name: PermissionName;
  message: string;
}

/** Renders nothing while the permission is granted or its state is unknown. */
export function PermissionWarning({ name, message }: PermissionWarningProps) {
  const { t } = useTranslation();
  const { states } = usePermissions();
  const openFix = useReadinessFix();
  if (states === null || states[name] === 'granted') return null;

  const label = t(states[name] === 'denied' ? 'permissions.grant' : 'permissions.openSettings');
  const onPress = () => openFix({ type: 'permission', permission: name });
  return <Banner tone="warning" message={message} action={{ label, onPress }} />;
}

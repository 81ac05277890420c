import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePermissions } from '@/hooks/use-readiness';
import type { PermissionName } from '@/types/system-device';

interface PermissionWarningProps {
  name: PermissionName;
  message: string;
}

/** Renders nothing while the permission is granted or its state is unknown. */
export function PermissionWarning({ name, message }: PermissionWarningProps) {
  const { t } = useTranslation();
  const { states, grantPermission } = usePermissions();
  const grant = useAsyncAction('grantPermission', () => grantPermission(name));
  if (states === null || states[name] === 'granted') return null;

  const label = t(states[name] === 'denied' ? 'permissions.grant' : 'permissions.openSettings');
  return <Banner tone="warning" message={message} action={{ label, onPress: grant.run }} />;
}

import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/list-row';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import type { PermissionName, PermissionState } from '@/types/system-device';

import { PERMISSION_ICONS } from './permission-icons';

interface PermissionRowProps {
  name: PermissionName;
  state: PermissionState;
  onGrant(): void;
}

export function PermissionRow({ name, state, onGrant }: PermissionRowProps) {
  const { t } = useTranslation();
  const title = t(`permissions.names.${name}`);
  const isBlocked = state === 'permanently_denied';
  const action = isBlocked ? t('permissions.openSettings') : t('permissions.grant');
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={title}
      subtitle={t(`permissions.reasons.${name}`)}
      trailing={
        state === 'granted' ? (
          <Tag tone="success" icon={TickCircle} label={t('permissions.granted')} />
        ) : (
          <Button
            label={action}
            aria-label={t('permissions.actionLabel', { action, subject: title })}
            variant={isBlocked ? 'outline' : 'fill'}
            isCompact
            onPress={onGrant}
          />
        )
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { LoadingState } from '@/components/common/loading-state';
import { RowGroup } from '@/components/common/row-group';
import { PERMISSION_NAMES } from '@/config/permissions';
import { usePermissions } from '@/hooks/use-readiness';
import { useReadinessFix } from '@/hooks/use-readiness-fix';

import { PermissionRow } from './permission-row';
import { RestrictedSettingsCard } from './restricted-settings-card';

export function PermissionList() {
  const { t } = useTranslation();
  const { isLoading, states, isSmsRestricted, refreshStatus } = usePermissions();
  const openFix = useReadinessFix();

  if (isLoading) return <LoadingState />;
  if (states === null) {
    return (
      <Banner
        tone="danger"
        message={t('permissions.readFailed')}
        action={{ label: t('common.retry'), onPress: refreshStatus }}
      />
    );
  }
  return (
    <>
      {isSmsRestricted && <RestrictedSettingsCard />}
      <RowGroup>
        {PERMISSION_NAMES.map((permission) => (
          <PermissionRow
            key={permission}
            name={permission}
            state={states[permission]}
            onGrant={() => openFix({ type: 'permission', permission })}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { LoadingState } from '@/components/common/loading-state';
import { StackScreen } from '@/components/common/stack-screen';
import { GuidanceSection } from '@/components/modules/readiness/guidance-section';
import { ReadinessReport } from '@/components/modules/readiness/readiness-report';
import { usePermissions, useReadiness } from '@/hooks/use-readiness';
import { findVendor } from '@/utils/vendor';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const { refreshStatus } = usePermissions();
  const result = 'checks' in readiness ? readiness : undefined;

  return (
    <StackScreen title={t('readiness.title')}>
      {readiness.status === 'loading' && <LoadingState />}
      {readiness.status === 'unknown' && (
        <Banner
          tone="warning"
          message={t('readiness.summary.unknown')}
          action={{ label: t('readiness.checkAgain'), onPress: refreshStatus }}
        />
      )}
      {result && <ReadinessReport {...result} />}
      <GuidanceSection vendor={result && findVendor(result.deviceStatus.manufacturer)} />
    </StackScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { RestrictedSettingsCard } from '@/components/modules/permissions/restricted-settings-card';
import { usePermissions } from '@/hooks/use-readiness';
import type { ReadinessResult } from '@/types/readiness';

import { FailedChecks } from './failed-checks';
import { PassedChecks } from './passed-checks';

const SUMMARY_BANNERS = {
  not_listening: { tone: 'danger', messageKey: 'readiness.summary.critical' },
  critical: { tone: 'danger', messageKey: 'readiness.summary.critical' },
  warning: { tone: 'warning', messageKey: 'readiness.summary.warning' },
  reply: { tone: 'warning', messageKey: 'readiness.summary.reply' },
  ready: { tone: 'success', messageKey: 'readiness.summary.ready' },
} as const;

export function ReadinessReport({ status, checks, faults, deviceStatus }: ReadinessResult) {
  const { t } = useTranslation();
  const { isSmsRestricted } = usePermissions();
  const { tone, messageKey } = SUMMARY_BANNERS[status];
  const warningCount = faults.filter((fault) => fault.severity === 'warning').length;
  const hasSmsFault = faults.some(({ id }) => id === 'receive_sms' || id === 'send_sms');
  const volumePercent = Math.round(deviceStatus.alarmVolumeRatio * 100);

  return (
    <>
      <Banner tone={tone} message={t(messageKey, { count: warningCount })} />
      {hasSmsFault && isSmsRestricted && <RestrictedSettingsCard />}
      <FailedChecks
        title={t('readiness.sections.faults')}
        checks={faults}
        volumePercent={volumePercent}
      />
      <FailedChecks
        title={t('readiness.sections.optional')}
        checks={checks.filter((check) => check.severity === 'optional' && !check.isPassed)}
        volumePercent={volumePercent}
      />
      <PassedChecks checks={checks} volumePercent={volumePercent} />
    </>
  );
}

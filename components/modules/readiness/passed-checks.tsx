import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowContent, rowStyles } from '@/components/common/row-content';
import { RowSection } from '@/components/modules/settings/row-section';
import { Icon } from '@/components/ui/icon';
import { useFormatter } from '@/hooks/use-formatter';
import { useServiceState } from '@/hooks/use-service-state';
import type { ReadinessCheck } from '@/types/readiness';

import { CHECK_ICONS } from './check-icons';

/** The other checks are preconditions of these, and are listed only when they fail. */
const LISTED_CHECK_IDS = [
  'receive_sms',
  'lock_screen',
  'overlay',
  'alarm_volume',
  'do_not_disturb',
  'battery_optimization',
  'unused_app',
  'exact_alarms',
  'send_sms',
] as const;

interface PassedChecksProps {
  checks: ReadinessCheck[];
  volumePercent: number;
}

export function PassedChecks({ checks, volumePercent }: PassedChecksProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const lastSmsAt = useServiceState((state) =>
    Math.max(0, ...state.sources.map((source) => source.lastSmsAt ?? 0)),
  );
  const lastSmsText =
    lastSmsAt > 0
      ? t('readiness.lastSms', { time: formatDateTime(lastSmsAt) })
      : t('readiness.noSms');
  const passedIds = LISTED_CHECK_IDS.filter((id) =>
    checks.some((check) => check.id === id && check.isPassed),
  );

  return (
    <RowSection title={t('readiness.sections.passed')}>
      {passedIds.map((id) => (
        <View key={id} accessible style={rowStyles.row}>
          <RowContent
            icon={CHECK_ICONS[id]}
            title={t(`readiness.passed.${id}`, { volumePercent })}
            subtitle={id === 'receive_sms' ? lastSmsText : undefined}
          />
          <Icon icon={TickCircle} color="success" />
        </View>
      ))}
    </RowSection>
  );
}

import { useTranslation } from 'react-i18next';

import { OptionScreen } from '@/components/modules/sources/option-screen';
import { PeriodField } from '@/components/modules/sources/period-field';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/config/limits';
import { useFormatter } from '@/hooks/use-formatter';

export function DurationScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <OptionScreen
      title={t('sources.duration.title')}
      description={t('sources.duration.description', {
        min: formatDuration(MIN_DURATION_SEC),
        max: formatDuration(MAX_DURATION_SEC),
      })}
      paths={['durationSec']}
    >
      <PeriodField
        path="durationSec"
        label={t('sources.duration.label')}
        units={['minutes', 'seconds']}
      />
    </OptionScreen>
  );
}

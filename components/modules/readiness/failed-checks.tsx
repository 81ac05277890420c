import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/list-row';
import { RowSection } from '@/components/modules/settings/row-section';
import { Button } from '@/components/ui/button';
import { useReadinessFix } from '@/hooks/use-readiness-fix';
import type { ReadinessCheck } from '@/types/readiness';

import { CHECK_ICONS } from './check-icons';

interface FailedChecksProps {
  title: string;
  checks: ReadinessCheck[];
  volumePercent: number;
}

export function FailedChecks({ title, checks, volumePercent }: FailedChecksProps) {
  const { t } = useTranslation();
  const openFix = useReadinessFix();
  return (
    <RowSection title={title}>
      {checks.map(({ id, severity, fix }) => {
        const subject = t(`readiness.failed.${id}`);
        const isOptional = severity === 'optional';
        const action = isOptional ? t('readiness.turnOn') : t('readiness.fix');
        return (
          <ListRow
            key={id}
            icon={CHECK_ICONS[id]}
            title={subject}
            titleColor={severity === 'critical' ? 'danger' : 'text'}
            subtitle={t(`readiness.effects.${id}`, { volumePercent })}
            trailing={
              <Button
                label={action}
                aria-label={t('permissions.actionLabel', { action, subject })}
                variant={isOptional ? 'outline' : 'fill'}
                isCompact
                onPress={() => openFix(fix)}
              />
            }
          />
        );
      })}
    </RowSection>
  );
}

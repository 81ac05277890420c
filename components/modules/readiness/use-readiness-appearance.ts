import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import ShieldCross from 'iconsax-react-nativejs/dist/esm/ShieldCross';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useTranslation } from 'react-i18next';

import type { IconGlyph } from '@/components/ui/icon';
import type { Tone } from '@/config/theme';
import { useReadiness } from '@/hooks/use-readiness';
import { useServiceState } from '@/hooks/use-service-state';

interface ReadinessAppearance {
  tone: Tone;
  icon: IconGlyph;
  label: string;
}

/** Returns the one-line form of the overall result. */
export function useReadinessAppearance(): ReadinessAppearance {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const enabledCount = useServiceState(
    (state) => state.sources.filter((source) => source.enabled).length,
  );

  switch (readiness.status) {
    case 'loading':
      return { tone: 'neutral', icon: InfoCircle, label: t('readiness.status.loading') };
    case 'unknown':
      return { tone: 'warning', icon: Warning2, label: t('readiness.status.unknown') };
    case 'not_listening':
    case 'critical':
      return {
        tone: 'danger',
        icon: ShieldCross,
        label: t(`readiness.status.${readiness.status}`),
      };
    case 'warning':
    case 'reply':
      return {
        tone: 'warning',
        icon: Warning2,
        label: t('readiness.status.attention', { count: readiness.faults.length }),
      };
    case 'ready':
      return {
        tone: 'success',
        icon: ShieldTick,
        label: t('readiness.status.ready', { count: enabledCount }),
      };
  }
}

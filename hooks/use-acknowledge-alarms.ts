import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/providers/runtime-context';
import type { AckOrigin } from '@/types/alarm';

import { useAsyncAction } from './use-async-action';

export function useAcknowledgeAlarms(origin: AckOrigin) {
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
  return useAsyncAction(
    'acknowledgeAlarms',
    (alarmIds: string[]) => alarms.acknowledgeAlarms(alarmIds, origin),
    t('alarms.acknowledgeFailed'),
  );
}

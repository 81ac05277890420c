import { useCallback } from 'react';

import type { HistoryService } from '@/types/services';

import { useHistoryQuery } from './use-history-query';

/** Follows one alarm. `data` is null for a deleted alarm and for a null `alarmId`. */
export function useAlarm(alarmId: string | null) {
  const getAlarm = useCallback(
    async (history: HistoryService) => (alarmId === null ? null : history.getAlarm(alarmId)),
    [alarmId],
  );
  return useHistoryQuery('getAlarm', getAlarm);
}

import type { HistoryService } from '@/types/services';

import { useHistoryQuery } from './use-history-query';

const countOpenAlarms = (history: HistoryService) => history.countOpenAlarms();

/** Returns 0 until the count is known. */
export function useOpenAlarmCount(): number {
  return useHistoryQuery('countOpenAlarms', countOpenAlarms).data ?? 0;
}

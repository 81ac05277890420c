import type { TFunction } from 'i18next';

import type { Alarm } from '@/types/alarm';
import { formatCount, getAcknowledgeLabel, getDisplayedBody } from '@/utils/alarm-text';

/**
 * Describes `alarm`, the newest of `otherCount + 1` alarms. The user's label is concatenated,
 * not interpolated, so that text such as "{{count}}" in it stays literal.
 */
export function buildNotificationContent(t: TFunction, alarm: Alarm, otherCount: number) {
  const otherAlarms = t('notifications.otherAlarms', { countText: formatCount(otherCount) });
  return {
    alarmId: alarm.id,
    title: otherCount > 0 ? `${alarm.sourceLabel} ${otherAlarms}` : alarm.sourceLabel,
    body: getDisplayedBody(alarm, t),
    acknowledgeLabel: getAcknowledgeLabel(alarm, t),
  };
}

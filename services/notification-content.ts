import type { TFunction } from 'i18next';

import { MAX_DISPLAYED_COUNT } from '@/config/limits';
import type { Alarm } from '@/types/alarm';

/**
 * Describes `alarm`, the newest of `otherCount + 1` alarms. The user's label and body are
 * concatenated, not interpolated, so that text such as "{{count}}" in them stays literal.
 */
export function buildNotificationContent(t: TFunction, alarm: Alarm, otherCount: number) {
  const displayedCount = Math.min(otherCount, MAX_DISPLAYED_COUNT);
  const countText = otherCount > displayedCount ? `${displayedCount}+` : String(otherCount);
  const titleSuffix = otherCount > 0 ? ` ${t('notifications.otherAlarms', { countText })}` : '';
  return {
    alarmId: alarm.id,
    title: alarm.sourceLabel + titleSuffix,
    body: alarm.body.trim() === '' ? t('notifications.emptyBody') : alarm.body,
    acknowledgeLabel:
      alarm.replyNumber === null
        ? t('notifications.acknowledge')
        : t('notifications.acknowledgeAndReply'),
  };
}

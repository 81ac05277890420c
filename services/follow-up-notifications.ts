import { millisecondsInDay } from 'date-fns/constants';

import { MAX_DISPLAYED_COUNT } from '@/config/limits';
import type { Database } from '@/database';
import type { Alarm, AlarmState } from '@/types/alarm';
import type { FollowUpKind } from '@/types/alarm-device';
import type { Dependencies } from '@/types/services';

import type { AlarmCache } from './alarm-cache';
import { buildNotificationContent } from './notification-content';
import { createNotificationThrottle } from './notification-throttle';
import type { TaskTracker } from './task-tracker';

const FOLLOW_UPS: { kind: FollowUpKind; state: AlarmState }[] = [
  { kind: 'not_acknowledged', state: 'not_acknowledged' },
  { kind: 'reply_failed', state: 'ack_sms_failed' },
];

export const FOLLOW_UP_STATES = FOLLOW_UPS.map(({ state }) => state);

/** The newest alarm, the displayed count of the others, and one more to detect an overflow. */
const QUERY_LIMIT = MAX_DISPLAYED_COUNT + 2;

/**
 * Maintains one notification for all unacknowledged alarms and one for all failed replies.
 * One per alarm would exceed Android's limit of 50 notifications in a flood.
 */
export function createFollowUpNotifications(
  { device, getTranslator }: Dependencies,
  database: Database,
  alarmCache: AlarmCache,
  tasks: TaskTracker,
) {
  /** A failed reply can be final, so an old one must not return with each new notification. */
  function isCurrent({ replyFinishedAt }: Alarm): boolean {
    return replyFinishedAt === null || device.clock.getTime() - replyFinishedAt < millisecondsInDay;
  }

  async function updateNotification(kind: FollowUpKind, state: AlarmState): Promise<void> {
    const rows = await database.alarmHistory.findByState(state, QUERY_LIMIT);
    const [alarm, ...olderAlarms] = alarmCache
      .mergeUnsavedAlarms(rows, (unsavedAlarm) => unsavedAlarm.state === state)
      .filter(isCurrent);
    if (alarm === undefined) return device.followUpNotifier.dismiss(kind);

    const t = getTranslator();
    const content = buildNotificationContent(t, alarm, olderAlarms.length);
    const heading = t(`notifications.followUp.${kind}`);
    return device.followUpNotifier.show({
      ...content,
      kind,
      title: `${heading}: ${content.title}`,
      channelName: heading,
      acknowledgeLabel: kind === 'not_acknowledged' ? content.acknowledgeLabel : null,
    });
  }

  const updaters = FOLLOW_UPS.map(({ kind, state }) => ({
    state,
    requestUpdate: createNotificationThrottle(device.clock, tasks, () =>
      updateNotification(kind, state),
    ),
  }));

  return {
    /** `changedStates` are the states that alarms have entered or left. */
    updateNotifications(changedStates: AlarmState[]): void {
      for (const { state, requestUpdate } of updaters) {
        if (changedStates.includes(state)) requestUpdate();
      }
    },
  };
}

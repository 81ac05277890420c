import { FLOOD_ALARM_COUNT } from '@/config/limits';
import type { Alarm } from '@/types/alarm';
import type { Dependencies } from '@/types/services';

import { buildNotificationContent } from './notification-content';
import { createNotificationThrottle } from './notification-throttle';
import type { TaskTracker } from './task-tracker';

/** Leaves the user time to reach "Acknowledge all" after dismissing the screen in a flood. */
const FLOOD_LAUNCH_INTERVAL_MS = 30_000;

/** A repeat has its own key, because it launches the alarm screen again. */
function getLaunchKey(alarm: Alarm): string {
  return `${alarm.id}/${alarm.repeatCount}`;
}

/** Maintains the one notification that represents all sounding alarms. */
export function createSoundingNotification(
  { device, getTranslator }: Dependencies,
  tasks: TaskTracker,
) {
  let soundingAlarms: Alarm[] | undefined;
  let launchedKeys = new Set<string>();
  let lastLaunchTime = -Infinity;

  const requestShow = createNotificationThrottle(device.clock, tasks, async () => {
    const [alarm, ...olderAlarms] = soundingAlarms ?? [];
    if (alarm === undefined) return;
    const now = device.clock.getElapsedTime();
    const isLaunchDeferred =
      olderAlarms.length + 1 >= FLOOD_ALARM_COUNT &&
      now - lastLaunchTime < FLOOD_LAUNCH_INTERVAL_MS;
    const isNewAlarm = !isLaunchDeferred && !launchedKeys.has(getLaunchKey(alarm));
    await device.alarmPresenter.showNotification({
      ...buildNotificationContent(getTranslator(), alarm, olderAlarms.length),
      isNewAlarm,
    });
    if (isNewAlarm) lastLaunchTime = now;
    launchedKeys = new Set([alarm, ...olderAlarms].map(getLaunchKey));
  });

  return {
    /** `nextAlarms` is newest first. */
    updateNotification(nextAlarms: Alarm[]): void {
      const isUnchanged =
        nextAlarms[0] === soundingAlarms?.[0] && nextAlarms.length === soundingAlarms?.length;
      soundingAlarms = nextAlarms;
      if (isUnchanged) return;
      if (nextAlarms.length > 0) requestShow();
      else tasks.spawnTask('hideNotification', () => device.alarmPresenter.hideNotification());
    },
  };
}

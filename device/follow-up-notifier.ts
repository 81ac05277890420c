import type { NotificationResponse } from 'expo-notifications';

import type { FollowUpNotifier } from '@/types/alarm-device';

import { loadNotifications } from './lazy-packages';

const ACKNOWLEDGE_ID = 'acknowledge';

/** A kind is both the notification's identifier and its channel ID, so a new one replaces the last. */
export function createFollowUpNotifier(): FollowUpNotifier {
  let lastResponseKey: string | null = null;

  return {
    async show({ kind, alarmId, title, body, channelName, acknowledgeLabel }) {
      const notifications = loadNotifications();
      const { AndroidImportance, AndroidNotificationVisibility } = notifications;
      // Without a handler, expo-notifications discards a notification while the app is visible.
      notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      await notifications.setNotificationChannelAsync(kind, {
        name: channelName,
        // A heads-up for each timeout would cover the alarms that are still sounding.
        importance: kind === 'reply_failed' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
      });
      if (acknowledgeLabel !== null) {
        await notifications.setNotificationCategoryAsync(ACKNOWLEDGE_ID, [
          {
            identifier: ACKNOWLEDGE_ID,
            buttonTitle: acknowledgeLabel,
            options: { opensAppToForeground: true },
          },
        ]);
      }
      await notifications.scheduleNotificationAsync({
        identifier: kind,
        content: {
          title,
          body,
          data: { alarmId },
          ...(acknowledgeLabel !== null && { categoryIdentifier: ACKNOWLEDGE_ID }),
        },
        trigger: { channelId: kind },
      });
    },

    dismiss: (kind) => loadNotifications().dismissNotificationAsync(kind),

    onResponse(listener) {
      const notifications = loadNotifications();

      function reportResponse({ actionIdentifier, notification }: NotificationResponse) {
        notifications.clearLastNotificationResponse();
        const alarmId = notification.request.content.data?.alarmId;
        // The response that launched the app can arrive both as the last response and as an event.
        const responseKey = [alarmId, notification.date, actionIdentifier].join();
        if (typeof alarmId !== 'string' || responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        listener({ alarmId, action: actionIdentifier === ACKNOWLEDGE_ID ? 'acknowledge' : 'open' });
      }

      const subscription = notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = notifications.getLastNotificationResponse();
      if (launchResponse !== null) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

import { useShallow } from 'zustand/react/shallow';

import type { FollowUpKind, FollowUpResponse } from '@/types/alarm-device';

import { usePhoneState, useSimulator } from '../simulator-context';

export interface VisibleNotification {
  key: string;
  title: string;
  body: string;
  isHeadsUp: boolean;
  open(): void;
  action: { label: string; run(): void } | null;
}

/** Returns the notifications that Android would display, most urgent first. */
export function useNotifications(): VisibleNotification[] {
  const { phone, appProcess } = useSimulator();
  const { sounding, followUps, isWatchdogSounding, isPermitted } = usePhoneState(
    useShallow((state) => ({
      sounding: state.soundingNotification,
      followUps: state.followUpNotifications,
      isWatchdogSounding: state.isWatchdogSounding,
      isPermitted: state.permissions.notifications === 'granted',
    })),
  );
  if (!isPermitted) return [];

  function openApp(): void {
    phone.setConditions({ isLocked: false });
    appProcess.openApp();
  }

  function pressFollowUp(kind: FollowUpKind, action: FollowUpResponse['action']): void {
    openApp();
    phone.pressFollowUpNotification(kind, action);
  }

  const notifications = followUps.map<VisibleNotification>(
    ({ kind, title, body, acknowledgeLabel }) => ({
      key: kind,
      title,
      body,
      isHeadsUp: false,
      open: () => pressFollowUp(kind, 'open'),
      action: acknowledgeLabel
        ? { label: acknowledgeLabel, run: () => pressFollowUp(kind, 'acknowledge') }
        : null,
    }),
  );
  if (sounding) {
    notifications.unshift({
      key: sounding.alarmId,
      title: sounding.title,
      body: sounding.body,
      isHeadsUp: sounding.hasAcknowledgeAction,
      open: () => void phone.device.alarmPresenter.openAlarmScreen(),
      action: sounding.hasAcknowledgeAction
        ? { label: sounding.acknowledgeLabel, run: phone.pressAcknowledgeAction }
        : null,
    });
  }
  if (isWatchdogSounding) {
    notifications.unshift({
      key: 'watchdog',
      title: 'Fallback alarm',
      body: 'A text arrived, and the app has not handled it.',
      isHeadsUp: true,
      open: openApp,
      action: { label: 'Stop', run: () => phone.store.setState({ isWatchdogSounding: false }) },
    });
  }
  return notifications;
}

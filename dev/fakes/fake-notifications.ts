import type {
  AlarmPresenter,
  FollowUpKind,
  FollowUpNotification,
  FollowUpNotifier,
  FollowUpResponse,
} from '@/types/alarm-device';

import type { FakeContext } from './fake-process';
import type { PhoneState } from './phone-state';

function canShowFullScreen({ permissions, systemStatus, isDoNotDisturbOn }: PhoneState): boolean {
  return (
    permissions.notifications === 'granted' &&
    permissions.full_screen_intent === 'granted' &&
    systemStatus.isAlarmChannelEnabled &&
    !(isDoNotDisturbOn && systemStatus.isDoNotDisturbHidingAlarmScreen)
  );
}

export function createFakeAlarmPresenter({ store, process }: FakeContext) {
  const acknowledgements = process.createEmitter<string>();

  const alarmPresenter: AlarmPresenter = {
    hideNotification: async () => store.setState({ soundingNotification: null }),
    openAlarmScreen: async () => store.setState({ isAlarmScreenVisible: true }),
    closeAlarmScreen: async () => store.setState({ isAlarmScreenVisible: false }),
    onAcknowledge: acknowledgements.subscribe,

    async showNotification(notification) {
      const state = store.getState();
      const isFullScreen = canShowFullScreen(state);
      store.setState({
        soundingNotification: { ...notification, hasAcknowledgeAction: !isFullScreen },
        isAlarmScreenVisible:
          state.isAlarmScreenVisible || (notification.isNewAlarm && isFullScreen),
      });
    },
  };

  /** Presses the Acknowledge action of the sounding notification. */
  function pressAcknowledgeAction(): void {
    const notification = store.getState().soundingNotification;
    if (!notification?.hasAcknowledgeAction) {
      throw new Error('No sounding notification with an Acknowledge action is visible');
    }
    acknowledgements.emitOrBuffer(notification.alarmId);
    process.runBackgroundTask();
  }

  return { alarmPresenter, pressAcknowledgeAction };
}

export function createFakeFollowUpNotifier({ store, process }: FakeContext) {
  const responses = process.createEmitter<FollowUpResponse>();

  function getOtherNotifications(kind: FollowUpKind): FollowUpNotification[] {
    return store.getState().followUpNotifications.filter((other) => other.kind !== kind);
  }

  function dismissNotification(kind: FollowUpKind): void {
    store.setState({ followUpNotifications: getOtherNotifications(kind) });
  }

  const followUpNotifier: FollowUpNotifier = {
    dismiss: async (kind) => dismissNotification(kind),
    onResponse: responses.subscribe,

    async show(notification) {
      const otherNotifications = getOtherNotifications(notification.kind);
      store.setState({ followUpNotifications: [notification, ...otherNotifications] });
    },
  };

  /** Android removes a notification on a press of its body, but not on a press of an action. */
  function pressFollowUpNotification(kind: FollowUpKind, action: FollowUpResponse['action']): void {
    const notification = store.getState().followUpNotifications.find((item) => item.kind === kind);
    if (!notification) throw new Error(`No follow-up notification of kind "${kind}" is visible`);
    if (action === 'open') dismissNotification(kind);
    responses.emitOrBuffer({ alarmId: notification.alarmId, action });
  }

  return { followUpNotifier, pressFollowUpNotification };
}

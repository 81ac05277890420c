import * as Notifications from 'expo-notifications';

import type { FollowUpNotification } from '@/types/alarm-device';

import { createFollowUpNotifier } from './follow-up-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
  AndroidNotificationVisibility: { PRIVATE: 'private' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

const NOTIFICATION: FollowUpNotification = {
  kind: 'not_acknowledged',
  alarmId: 'a',
  title: 'Plant',
  body: 'Pump 3 fault',
  channelName: 'Not acknowledged',
  acknowledgeLabel: 'Acknowledge',
};

function createResponse(actionIdentifier: string, date = 1000) {
  const notification = { date, request: { content: { data: { alarmId: 'a' } } } };
  return { actionIdentifier, notification } as unknown as Notifications.NotificationResponse;
}

function subscribe(launchResponse: Notifications.NotificationResponse | null) {
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const listener = jest.fn();
  createFollowUpNotifier().onResponse(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];
  return { listener, emitResponse };
}

afterEach(() => jest.clearAllMocks());

it('posts one notification per kind on a private channel', async () => {
  await createFollowUpNotifier().show(NOTIFICATION);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'not_acknowledged',
    expect.objectContaining({ name: 'Not acknowledged', lockscreenVisibility: 'private' }),
  );
  expect(notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'not_acknowledged',
    trigger: { channelId: 'not_acknowledged' },
  });
});

it('attaches an Acknowledge action that opens the app', async () => {
  await createFollowUpNotifier().show(NOTIFICATION);

  const [categoryId, [action]] = notifications.setNotificationCategoryAsync.mock.calls[0];
  const [{ content }] = notifications.scheduleNotificationAsync.mock.calls[0];
  expect(content.categoryIdentifier).toBe(categoryId);
  expect(action.options).toEqual({ opensAppToForeground: true });
});

it('omits the action when acknowledgeLabel is null', async () => {
  await createFollowUpNotifier().show({ ...NOTIFICATION, acknowledgeLabel: null });

  const [{ content }] = notifications.scheduleNotificationAsync.mock.calls[0];
  expect(content).not.toHaveProperty('categoryIdentifier');
});

it('shows the notification while the app is in the foreground', async () => {
  await createFollowUpNotifier().show(NOTIFICATION);

  const [handler] = notifications.setNotificationHandler.mock.calls[0];
  const behavior = await handler?.handleNotification(createResponse('').notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('reports the launch response once when it also arrives as an event', () => {
  const { listener, emitResponse } = subscribe(createResponse('acknowledge'));
  emitResponse(createResponse('acknowledge'));

  expect(listener.mock.calls).toEqual([[{ alarmId: 'a', action: 'acknowledge' }]]);
});

it('reports a tap on each successive notification as open', () => {
  const { listener, emitResponse } = subscribe(null);
  emitResponse(createResponse('default', 1000));
  emitResponse(createResponse('default', 2000));

  expect(listener.mock.calls.map(([{ action }]) => action)).toEqual(['open', 'open']);
});

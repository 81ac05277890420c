import { screen } from '@testing-library/react-native';

import * as alarmListModule from '@/components/modules/alarms/empty-alarm-list';

import { renderApp } from '../support/screen-harness';

async function renderDismissedAlarm(conditions = {}) {
  const app = await renderApp();
  await app.addSource();
  await app.setConditions(conditions);
  await app.receiveSms('Pump 3 fault');
  await app.press('Dismiss screen');
  return app;
}

test.each(['Alarms', 'Sources', 'Settings'])(
  'the %s tab leads back to the sounding alarm',
  async (name) => {
    const app = await renderDismissedAlarm();
    await app.press(screen.getByRole('tab', { name }));
    await app.press(/Alarm sounding/);
    expect(screen.getByText('Sound stops in')).toBeOnTheScreen();
  },
);

test('a screen without the tab bar leads back to the sounding alarm', async () => {
  const app = await renderDismissedAlarm();
  await app.press(/^Ready/);
  await app.press(/Alarm sounding/);
  expect(screen.getByText('Sound stops in')).toBeOnTheScreen();
});

test('the Alarms tab announces the number of open alarms', async () => {
  await renderDismissedAlarm();
  expect(screen.getByHintText('1 open alarm')).toBeOnTheScreen();
});

test('an unsaved alarm is reported', async () => {
  await renderDismissedAlarm({ isStorageFull: true });
  expect(screen.getByText(/^An alarm couldn’t be saved/)).toBeOnTheScreen();
});

test.each([
  ['open', 'Not acknowledged'],
  ['acknowledge', 'From a notification'],
] as const)('the notification response "%s" opens the alarm', async (action, expectedText) => {
  const app = await renderDismissedAlarm();
  await app.advanceTime(30_000);
  await app.runAction(() => app.phone.pressFollowUpNotification('not_acknowledged', action));
  expect(screen.getByText('Stopped sounding')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed database open can be retried', async () => {
  const app = await renderApp({ conditions: { isDatabaseOpenFailing: true } });
  await app.setConditions({ isDatabaseOpenFailing: false });
  await app.press('Try again');
  expect(screen.getByText('No alarms yet.')).toBeOnTheScreen();
});

test('a rendering error can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(alarmListModule, 'EmptyAlarmList').mockImplementation(() => {
    throw new Error('Injected rendering error');
  });
  const app = await renderApp();
  jest.restoreAllMocks();
  await app.press('Try again');
  expect(screen.getByText('No alarms yet.')).toBeOnTheScreen();
});

test('the language follows a change on the device', async () => {
  const app = await renderApp();
  await app.setConditions({ locale: { languageTags: ['de-DE'] } });
  expect(screen.getByText('Noch keine Alarme.')).toBeOnTheScreen();
});

test('no timer runs while the app is idle', async () => {
  const app = await renderDismissedAlarm();
  await app.runAccessibilityAction(screen.getByRole('button', { name: /^Plant/ }), 'swipeAction');
  await app.advanceTime(5000);
  expect(app.clock.getTimerCount()).toBe(0);
});

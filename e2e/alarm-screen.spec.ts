import { SOURCE_NUMBER } from '@/test/support/plant-source';

import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openWithSource({ durationSec: 300 }));

test('a tap does not acknowledge', async ({ phone, app }) => {
  await app.raiseAlarm('Pump 3 fault');

  await app.holdTarget.tap();
  await phone.skipTime(5000);

  await app.dismissAlarmScreen();
  await expect(app.getAlarmRows('Sounding')).toBeVisible();
});

test('each tab leads back to a dismissed alarm in one tap', async ({ phone, app }) => {
  await app.raiseAlarm('Pump 3 fault');

  for (const tabName of ['Alarms', 'Sources', 'Settings'] as const) {
    await app.dismissAlarmScreen();
    await app.openTab(tabName);
    await app.press(/^Alarm sounding/);
    await expect(phone.alarmScreen.getByText('Pump 3 fault')).toBeVisible();
  }
});

test('without the full-screen permission, the notification acknowledges', async ({
  phone,
  app,
}) => {
  await phone.setConditions({ permissions: { full_screen_intent: 'denied' } });

  await phone.receiveSms(SOURCE_NUMBER, 'Pump 3 fault');
  await phone.notifications.getByRole('button', { name: 'Acknowledge', exact: true }).tap();

  await expect(app.getAlarmRows('Acknowledged in phone')).toBeVisible();
  await app.expectPlayback().toBeNull();
});

test('with full storage, an alarm rings and can be silenced', async ({ phone, app }) => {
  await phone.setConditions({ isStorageFull: true });

  await app.raiseAlarm('Pump 3 fault');
  await app.expectPlayback().not.toBeNull();
  await app.acknowledgeAlarm();

  await app.expectPlayback().toBeNull();
});

test('an alarm with time left sounds again after a restart', async ({ phone, app }) => {
  await app.raiseAlarm('Pump 3 fault');

  await phone.reloadApp();

  await expect(phone.alarmScreen.getByText('Pump 3 fault')).toBeVisible();
  await app.expectPlayback().not.toBeNull();
});

import { ACK_NUMBER, SOURCE_NUMBER } from '@/test/support/plant-source';

import { expect, test } from './support/fixtures';
import { holdButton, swipeLeft } from './support/gestures';

const BODY = 'Pump 3 fault';
const MIN_ALARM_FONT_SIZE = 28;

test('1. Number normalization', async ({ phone, app }) => {
  await phone.openApp('empty');

  await app.fillNewSource('Plant', '+46 70 123 4567');
  await app.press(/^Duration/);
  await app.selectOption(/^30\ss/);
  await app.press('Save');

  await expect(app.getButton(/Plant/)).toHaveText(/\+46 70 123 45 67.*30\ss/);
  const sources = await phone.page.evaluate(
    () => window.simulator.appProcess.getServices().store.getState().sources,
  );
  expect(sources).toMatchObject([{ normalizedNumber: '+46701234567', durationSec: 30 }]);
});

test('2. Locked-phone alarm', async ({ phone, app }) => {
  await app.openWithSource();
  await phone.setConditions({ isLocked: true });
  await phone.setTimePaused(true);

  await phone.receiveSms(SOURCE_NUMBER, BODY);

  const fontSize = await phone.alarmScreen
    .getByText(BODY)
    .evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  expect(fontSize).toBeGreaterThanOrEqual(MIN_ALARM_FONT_SIZE);
  await expect(phone.alarmScreen.getByText('0:30')).toBeVisible();
  await app.expectPlayback().toMatchObject({ soundUri: 'bundled:siren' });
  expect(await phone.getState('isLocked')).toBe(true);
});

test('3. Duration timeout', async ({ phone, app }) => {
  await app.openWithSource();
  await phone.setTimePaused(true);
  await app.raiseAlarm(BODY);
  await app.dismissAlarmScreen();

  await phone.skipTime(29_000);
  await app.expectPlayback().not.toBeNull();
  await phone.skipTime(1000);

  await app.expectPlayback().toBeNull();
  await expect(app.getAlarmRows('Not acknowledged')).toContainText(BODY);
});

test('4. Acknowledge from the list', async ({ app }) => {
  await app.openWithSource();
  await app.missAlarm(BODY);

  await swipeLeft(app.getAlarmRows('Not acknowledged'));
  await app.press('Acknowledge');

  await app.getAlarmRows('Acknowledged in phone').tap();
  await expect(app.getText('From the list')).toBeVisible();
});

test('5. Acknowledge with reply', async ({ phone, app }) => {
  await app.openWithSource({ ackNumber: ACK_NUMBER });
  await app.raiseAlarm(BODY);
  await expect(app.holdTarget).toContainText('Acknowledge and reply');

  await app.acknowledgeAlarm();

  await app.expectPlayback().toBeNull();
  await expect(app.getAlarmRows('Acknowledged with SMS')).toBeVisible();
  expect(await phone.getState('sentSms')).toMatchObject([{ number: ACK_NUMBER, body: BODY }]);
});

test('6. Reply failure and retry', async ({ phone, app }) => {
  await app.openWithSource({ ackNumber: ACK_NUMBER });
  await phone.setConditions({ isAirplaneModeOn: true });
  await app.raiseAlarm(BODY);

  await app.acknowledgeAlarm();
  await app.expectPlayback().toBeNull();
  await app.getAlarmRows('SMS failed').tap();
  await phone.setConditions({ isAirplaneModeOn: false });
  await app.press('Retry SMS');

  await expect(app.getText('Acknowledged with SMS')).toBeVisible();
  await app.expectSentBodies().toEqual([BODY]);
});

test('7. Silent-mode override on', async ({ phone, app }) => {
  await app.openWithSource({ overrideSilent: true });
  await phone.setConditions({ ringerMode: 'silent' });

  await app.raiseAlarm(BODY);

  await app
    .expectPlayback()
    .toMatchObject({ soundUri: 'bundled:siren', vibrate: true, overrideSilent: true });
});

test('8. Silent-mode override off', async ({ phone, app }) => {
  await app.openWithSource();
  await app.fillNewSource('Greenhouse', '+46735550100');
  await app.toggleSwitch('Override silent mode');
  await app.press('Save');
  await expect(app.getButton(/Greenhouse/)).toBeVisible();
  await phone.setConditions({ ringerMode: 'silent' });

  await app.raiseAlarm('Frost warning', '+46735550100');

  await expect(phone.alarmScreen.getByText('Frost warning')).toBeVisible();
  expect(await phone.getState('playback')).toBeNull();
});

test('9. Unmatched sender', async ({ phone, app }) => {
  await app.openWithSource();

  await phone.receiveSms('+46705550199', BODY);
  await phone.skipTime(1000);

  await expect(app.getText('No alarms yet.')).toBeVisible();
  await expect(phone.alarmScreen).toBeHidden();
  expect(await phone.getState('playback')).toBeNull();
});

test('10. Duplicate number', async ({ app }) => {
  await app.openWithSource();

  await app.fillNewSource('Second plant', '+46 70 123 4567');
  await app.press('Save');

  await expect(app.getText('This number is already configured')).toBeVisible();
  await expect(app.getField('Label')).toHaveValue('Second plant');
});

test('11. Concurrent alarms', async ({ phone, app }) => {
  await app.openWithSource();
  await phone.setTimePaused(true);
  await app.raiseAlarm(BODY);
  await phone.skipTime(4000);
  await phone.receiveSms(SOURCE_NUMBER, 'Tank level high');
  await expect(phone.alarmScreen.getByText('1 of 2')).toBeVisible();

  await holdButton(app.holdTarget);

  await expect(phone.alarmScreen.getByText(BODY)).toBeVisible();
  await app.expectPlayback().toMatchObject({ soundUri: 'bundled:siren' });
  await app.dismissAlarmScreen();
  await expect(app.getAlarmRows('Sounding')).toContainText(BODY);
  await expect(app.getAlarmRows('Acknowledged in phone')).toContainText('Tank level high');
});

test('12. Delete a source', async ({ app }) => {
  await app.openWithSource();
  await app.missAlarm(BODY);

  await app.openTab('Sources');
  await swipeLeft(app.getButton(/Plant/));
  await app.press('Delete');
  await app.pressInSheet('Delete');

  await expect(app.getButton('Add your first number')).toBeVisible();
  await app.openTab('Alarms');
  await expect(app.getAlarmRows()).toHaveText(/^Plant.*Pump 3 fault/);
});

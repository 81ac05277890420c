import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { ACK_NUMBER, SOURCE_NUMBER } from '@/test/support/plant-source';

import type { AppActions } from './support/actions';
import { expect, test } from './support/fixtures';

/** Opens one option screen of the source "Plant", runs `editOption`, and saves the source. */
async function saveOption(app: AppActions, rowName: RegExp, editOption: () => Promise<void>) {
  await app.openSourceEditor('Plant');
  await app.press(rowName);
  await editOption();
  await app.press('Done');
  await app.press('Save');
  await expect(app.getText('Source saved')).toBeVisible();
  await app.openTab('Alarms');
}

test.beforeEach(({ app }) => app.openWithSource({ ackNumber: ACK_NUMBER }));

test('a reply template sends the code that follows a phrase', async ({ app }) => {
  await saveOption(app, /^Reply text/, async () => {
    await app.selectOption(/^My own text/);
    await app.getField('Reply with').fill('ack {code}');
    await app.selectOption('The word after a phrase');
    await app.getField('Phrase before the code').fill('triggered');
  });

  await app.raiseAlarm('[ALARM TRIGGERED: 2] Tank level high');
  await app.acknowledgeAlarm();

  await app.expectSentBodies().toEqual(['ack 2']);
  await app.getAlarmRows('Acknowledged with SMS').tap();
  await expect(app.getText('ack 2')).toBeVisible();
});

test('a text with an ignored phrase is listed in the filter and does not ring', async ({
  phone,
  app,
}) => {
  await saveOption(app, /^Text filter/, async () => {
    await app.getField('Never ring if it contains').fill('already confirmed');
    await app.press('Add ignored phrase');
  });

  await phone.receiveSms(SOURCE_NUMBER, 'Alarm 12 already confirmed');

  await app.openSourceEditor('Plant');
  await app.press(/^Text filter/);
  await expect(app.getText('Alarm 12 already confirmed')).toBeVisible();
  expect(await phone.getState('playback')).toBeNull();
});

test('a wildcard sender rings with the label of its source', async ({ phone, app }) => {
  await saveOption(app, /^Other senders/, async () => {
    await app.getField('Number or name').fill('*-PLANTA');
    await app.press('Add sender');
  });

  await app.raiseAlarm('Door open', 'AV-PLANTA');

  await expect(phone.alarmScreen.getByText('Plant', { exact: true })).toBeVisible();
});

test('an unacknowledged alarm rings again and stays one alarm', async ({ phone, app }) => {
  await saveOption(app, /^Ring again/, () => app.toggleSwitch('Ring again'));
  await app.missAlarm('Pump 3 fault');
  await app.expectPlayback().toBeNull();
  await phone.setTimePaused(true);

  await phone.skipTime(5 * millisecondsInMinute);

  await app.expectPlayback().not.toBeNull();
  await app.dismissAlarmScreen();
  await expect(app.getAlarmRows()).toHaveText([/Sounding/]);
});

test('a missing text rings with the app killed, and sends no reply', async ({
  page,
  phone,
  app,
}) => {
  await phone.setTimePaused(true);
  await saveOption(app, /^Missing-text alarm/, () => app.toggleSwitch('Missing-text alarm'));
  await page.evaluate(() => window.simulator.appProcess.killApp());

  await phone.skipTime(25 * millisecondsInHour);
  await expect(phone.alarmScreen.getByText('No text for 25 hours')).toBeVisible();
  await app.acknowledgeAlarm();

  expect(await phone.getState('attemptedSms')).toEqual([]);
});

import { ACK_NUMBER } from '@/test/support/plant-source';

import { expect, test } from './support/fixtures';

const BODIES = {
  '2,000 characters': 'Tank 7 level high. '.repeat(105) + 'Check',
  '2,000 characters without a space': 'X'.repeat(2000),
  emoji: '🚨 Pump 3 👩‍🔧 🔥',
  'right-to-left text': 'عطل في المضخة 3 — תקלה במשאבה',
  'quotes and markup': `"Pump" 3's fault'); DROP TABLE alarms; <b>{{count}}</b> $t(common.back)`,
};

for (const [description, body] of Object.entries(BODIES)) {
  test(`a body with ${description} is shown and echoed unchanged`, async ({ phone, app }) => {
    await app.openWithSource({ ackNumber: ACK_NUMBER });

    await app.raiseAlarm(body);
    await expect(phone.alarmScreen.getByText(body, { exact: true })).toBeVisible();
    await app.acknowledgeAlarm();

    await app.expectSentBodies().toEqual([body]);
    await expect(app.getAlarmRows('Acknowledged with SMS')).toBeVisible();
  });
}

test('an empty body rings', async ({ phone, app }) => {
  await app.openWithSource();

  await app.raiseAlarm('');

  await expect(phone.alarmScreen.getByText('(Empty text)')).toBeVisible();
});

test('an empty sender that passes an unreadable filter does not block the next alarm', async ({
  page,
  phone,
  app,
}) => {
  await app.openWithSource();
  await page.evaluate(() => window.simulator.phone.store.setState({ senderFilterEntries: null }));

  await phone.receiveSms('', 'No sender');
  await app.raiseAlarm('Pump 3 fault');

  await app.dismissAlarmScreen();
  await expect(app.getAlarmRows()).toHaveText([/Pump 3 fault/]);
});

test('an invalid form shows the errors and keeps what was typed', async ({ phone, app }) => {
  const label = 'L'.repeat(41);
  await phone.openApp('empty');

  await app.fillNewSource(label, '12');
  await app.press('Save');

  await expect(phone.app.getByRole('alert')).toHaveText([
    'Use at most 40 characters',
    'A phone number needs at least 3 digits',
  ]);
  await expect(app.getField('Label')).toHaveValue(label);
  await expect(app.getField('Phone number')).toHaveValue('12');
});

import { expect, test } from './support/fixtures';

const PERMISSION_TITLES = [
  'Receive SMS',
  'Send SMS',
  'Notifications',
  'Full-screen alarms',
  'Do Not Disturb',
];

test('a new user grants the permissions, adds a source and gets an alarm', async ({
  phone,
  app,
}) => {
  await phone.openApp('first_run');

  for (const title of PERMISSION_TITLES) await app.press(`Grant: ${title}`);
  await expect(app.getText('Granted')).toHaveCount(PERMISSION_TITLES.length);
  await app.press('Continue');
  await app.press('Go to Sources');
  await app.press('Add your first number');
  await app.getField('Label').fill('Plant');
  await app.getField('Phone number').fill('070-123 45 67');
  await app.press('Save');
  await expect(app.getText('Source saved')).toBeVisible();
  await app.raiseAlarm('Pump 3 fault');

  await app.expectPlayback().not.toBeNull();
});

test('a permanently denied permission is granted in the system settings', async ({
  page,
  phone,
  app,
}) => {
  await phone.openApp('first_run');
  await phone.setConditions({ permissionRequestResult: 'permanently_denied' });

  await app.press('Grant: Send SMS');
  await app.press('Open settings: Send SMS');
  await page.getByRole('dialog').getByLabel('Send SMS').selectOption('Granted');
  await page.getByRole('button', { name: 'Back to the app' }).tap();

  await expect(app.getText('Granted')).toHaveCount(1);
});

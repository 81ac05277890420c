import type { Page } from '@playwright/test';

import { SAMPLE_SMS } from '@/dev/runtime/sample-data';
import { ACK_NUMBER } from '@/test/support/plant-source';

import { expect, test } from './support/fixtures';

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Phone simulator' });
}

test('at phone size, the simulator opens from its button and closes on Send text', async ({
  page,
  phone,
}) => {
  await phone.openApp('samples');

  await page.getByRole('button', { name: 'Simulator' }).tap();
  await page.getByRole('button', { name: 'Send text' }).tap();

  await expect(getPanel(page)).toBeHidden();
  await expect(phone.alarmScreen.getByText(SAMPLE_SMS.body)).toBeVisible();
});

test('a reload keeps the sources and the alarms', async ({ phone, app }) => {
  await app.openWithSource();
  await app.missAlarm('Pump 3 fault');

  await phone.reloadApp();

  await expect(app.getAlarmRows('Not acknowledged')).toContainText('Pump 3 fault');
  await app.openTab('Sources');
  await expect(app.getButton(/Plant/)).toBeVisible();
});

test('a second tab waits for the first to close', async ({ page, context, phone }) => {
  await phone.openApp('samples');
  const secondPage = await context.newPage();

  await secondPage.goto('/');
  await expect(secondPage.getByText('The preview is open in another tab')).toBeVisible();
  await page.close();

  await expect(secondPage.getByText('Door open 15 min')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the simulator shows the sound and the reply of a typed text', async ({
    page,
    phone,
    app,
  }) => {
    await phone.openApp('samples');

    await page.getByLabel('Sender', { exact: true }).fill('plant-a');
    await page.getByLabel('Message').fill('Freezer 1 warm');
    await page.getByRole('button', { name: 'Send text' }).click();
    await expect(getPanel(page)).toContainText('Playing two-tone and vibrating');
    await app.acknowledgeAlarm();

    await expect(getPanel(page)).toContainText('Nothing is sounding');
    await expect(getPanel(page).getByRole('listitem')).toHaveText(`To ${ACK_NUMBER}Freezer 1 warm`);
  });

  test('a mouse drag swipes a row without opening it', async ({ page, phone, app }) => {
    await phone.openApp('samples');
    const row = app.getAlarmRows('Not acknowledged');

    await row.hover({ position: { x: 300, y: 40 } });
    await page.mouse.down();
    await page.mouse.move((await row.boundingBox())!.x + 150, 300, { steps: 8 });
    await page.mouse.up();
    await app.getButton('Acknowledge').click();

    await expect(app.getText('Open · 1')).toBeHidden();
    await expect(app.getButton('Search alarms')).toBeVisible();
  });

  test('Reset returns to a first run with no data', async ({ page, phone, app }) => {
    await phone.openApp('samples');

    await page.getByRole('button', { name: 'Reset' }).click();
    await app.press('Continue');

    await expect(app.getText('No alarms yet.')).toBeVisible();
    await expect(app.getButton('Go to Sources')).toBeVisible();
  });

  test('a text rings after the app is killed', async ({ page, phone, app }) => {
    await phone.openApp('samples');

    await page.getByRole('button', { name: 'Kill app' }).click();
    await page.getByRole('switch', { name: 'Locked' }).check();
    await page.getByRole('button', { name: 'Send text' }).click();

    await expect(phone.alarmScreen.getByText(SAMPLE_SMS.body)).toBeVisible();
    await app.expectPlayback().not.toBeNull();
    await expect(phone.app).not.toBeAttached();
  });
});

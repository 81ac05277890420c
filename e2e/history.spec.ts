import { millisecondsInMinute } from 'date-fns/constants';
import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';

import { ACK_NUMBER, SOURCE_NUMBER } from '@/test/support/plant-source';

import { expect, test } from './support/fixtures';
import { holdButton } from './support/gestures';

test('search finds alarms by their text', async ({ phone, app }) => {
  await phone.openApp('samples');

  await app.press('Search alarms');
  await app.getField('Search alarms').fill('FREEZER');

  await expect(app.getAlarmRows()).toHaveText([/Freezer 2/]);
});

test('Acknowledge all states the reply count and sends each reply', async ({ app }) => {
  await app.openWithSource({ ackNumber: ACK_NUMBER });
  await app.missAlarm('Pump 1 fault');
  await app.missAlarm('Pump 2 fault');

  await app.selectOption(/^Open/);
  await app.press('Acknowledge all');
  await expect(app.getText('This sends 2 replies by SMS, one at a time.')).toBeVisible();
  await app.pressInSheet('Acknowledge');

  await expect(app.getText('No open alarms')).toBeVisible();
  await app.expectSentBodies().toHaveLength(2);
  await app.expectSentBodies().toEqual(expect.arrayContaining(['Pump 1 fault', 'Pump 2 fault']));
});

test('the CSV download holds each text, with formulas escaped', async ({ page, app }) => {
  await app.openWithSource();
  await app.missAlarm('=1+1');
  await app.missAlarm('Kylrum "Öst" 🚨\nrad 2');

  await app.openTab('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(/^Export/)]);

  const csv = await readFile(await download.path(), 'utf8');
  const { data } = parse<{ Text: string }>(csv, { header: true, skipEmptyLines: true });
  expect(data.map((row) => row.Text).sort()).toEqual(["'=1+1", 'Kylrum "Öst" 🚨\nrad 2']);
});

test('the alarm screen is usable after 1,000 texts in a minute', async ({ page, phone, app }) => {
  test.slow();
  await app.openWithSource({ durationSec: 3600 });
  await page.evaluate(() => window.simulator.appProcess.killApp());

  await page.evaluate(
    (sender) => window.simulator.startFlood({ sender, body: 'Fault' }),
    SOURCE_NUMBER,
  );
  await phone.skipTime(2 * millisecondsInMinute);

  await expect(phone.alarmScreen.getByText(/^\d+ of 1,?000$/)).toBeVisible();
  await holdButton(app.holdTarget);
  await expect(phone.alarmScreen.getByText(/^\d+ of 999$/)).toBeVisible();
  await app.dismissAlarmScreen();
  await page.getByRole('button', { name: 'Rousebell' }).tap();
  await expect(app.getText('Fault (1000)')).toBeInViewport();
});

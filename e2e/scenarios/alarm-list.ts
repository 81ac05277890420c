import { expect } from '@playwright/test';

import { MAX_REPLY_ATTEMPTS } from '@/config/limits';
import { SAMPLE_SMS } from '@/dev/runtime/sample-data';
import { ACK_NUMBER } from '@/test/support/plant-source';

import type { Scenarios } from './scenario';
import { holdButton, swipeLeft } from '../support/gestures';

export const ALARM_LIST_SCENARIOS: Scenarios = {
  async 'alarm list'({ phone, app, capture }) {
    await phone.openApp('samples');
    await app.getAlarmRows().first().waitFor();
    await capture('alarms');
    await swipeLeft(app.getAlarmRows('Not acknowledged'));
    await capture('alarms-swiped');
    await app.raiseAlarm(SAMPLE_SMS.body);
    await app.dismissAlarmScreen();
    await app.selectOption(/^Open/);
    await app.getButton('Acknowledge all').waitFor();
    await capture('alarms-open-sounding');
    await app.press('Acknowledge all');
    await capture('alarms-acknowledge-all');
    await app.pressInSheet('Acknowledge');
    await app.getText('No open alarms').waitFor();
    await capture('alarms-empty-filter');
    await app.selectOption(/^All/);
    await app.press('Search alarms');
    await app.getField('Search alarms').fill('freezer');
    await expect(app.getAlarmRows()).toHaveCount(1);
    await capture('alarms-search');
    await app.getField('Search alarms').fill('turbine');
    await app.getText('No matching alarms').waitFor();
    await capture('alarms-search-empty');
    await phone.page.evaluate(() => {
      window.simulator.appProcess.getServices().history.getAlarmPage = () => new Promise(() => {});
    });
    await app.press('Close search');
    await capture('alarms-loading');
  },

  async 'alarm detail'({ phone, app, capture }) {
    await app.openWithSource({ label: 'North pump station', ackNumber: ACK_NUMBER });
    await phone.setTimePaused(true);
    await app.raiseAlarm(SAMPLE_SMS.body);
    await app.dismissAlarmScreen();
    await app.getAlarmRows().tap();
    await capture('detail-sounding');
    await phone.skipTime(30_000);
    await capture('detail-not-acknowledged');
    await phone.setConditions({ smsSendOutcome: 'no_response' });
    await app.press(/^Acknowledge/);
    await capture('detail-sending');
    await phone.skipTime(30_000);
    await capture('detail-reply-timeout');
    await phone.setConditions({ permissions: { send_sms: 'denied' } });
    await app.press('Retry SMS');
    await capture('detail-reply-no-permission');
    await phone.setConditions({ permissions: { send_sms: 'granted' }, isAirplaneModeOn: true });
    for (let attempt = 3; attempt <= MAX_REPLY_ATTEMPTS; attempt += 1) {
      await app.press('Retry SMS');
      await app.getText(new RegExp(`No mobile service.*attempt ${attempt}`)).waitFor();
    }
    await capture('detail-attempts-exhausted');
    await app.press('Delete');
    await capture('detail-delete');
  },

  async 'reply results'({ phone, app, capture }) {
    const replyTemplate = {
      template: 'ack {code}',
      codePosition: 'after_marker',
      codeMarker: 'triggered',
    } as const;
    await app.openWithSource({ ackNumber: ACK_NUMBER, replyTemplate });
    await phone.setTimePaused(true);
    await app.raiseAlarm('Door open');
    await app.acknowledgeAlarm();
    await app.getAlarmRows('SMS failed').tap();
    await capture('detail-missing-code');
    await app.press('Back');
    await app.raiseAlarm('[ALARM TRIGGERED: 2] Tank level high');
    await app.acknowledgeAlarm();
    await app.openSourceEditor('Plant');
    await app.press('Delete source');
    await app.pressInSheet('Delete');
    await app.getText('Source deleted').waitFor();
    await phone.reloadApp();
    await app.getAlarmRows('Acknowledged with SMS').tap();
    await capture('detail-reply-sent-source-deleted');
  },

  async 'interrupted reply'({ phone, app, capture }) {
    await app.openWithSource({ ackNumber: ACK_NUMBER });
    await phone.setConditions({ smsSendOutcome: 'no_response' });
    await app.raiseAlarm(SAMPLE_SMS.body);
    await holdButton(app.holdTarget);
    await expect.poll(() => phone.getState('attemptedSms')).toHaveLength(1);
    await phone.reloadApp();
    await app.getAlarmRows('SMS failed').tap();
    await capture('detail-reply-interrupted');
  },

  async 'storage faults'({ phone, app, capture }) {
    await phone.openApp('samples');
    await phone.setConditions({ isStorageFull: true });
    await app.raiseAlarm(SAMPLE_SMS.body);
    await app.dismissAlarmScreen();
    await capture('alarms-unsaved');
    await app.fillNewSource('Boiler house', '+46705550117');
    await app.press('Save');
    await app.getText(/^The source wasn’t saved/).waitFor();
    await capture('editor-save-failed');
    await phone.setConditions({ isStorageFull: false, isDatabaseOpenFailing: true });
    await phone.reloadApp();
    await capture('database-failed');
  },
};

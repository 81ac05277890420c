import { millisecondsInDay } from 'date-fns/constants';

import type { Scenarios } from './scenario';

export const SETTINGS_SCENARIOS: Scenarios = {
  async 'first run'({ phone, app, capture }) {
    await phone.openApp('first_run');
    await app.getButton('Grant: Receive SMS').waitFor();
    await capture('first-run');
    await phone.setConditions({
      permissions: { receive_sms: 'permanently_denied', notifications: 'granted' },
      systemStatus: { isSideloaded: true },
    });
    await capture('first-run-restricted');
    await app.press('Continue');
    await app.getText('No alarms yet.').waitFor();
    await capture('alarms-empty-no-permission');
    await app.openTab('Sources');
    await capture('sources-empty');
    await app.openTab('Settings');
    await app.press(/^Will it ring/);
    await capture('readiness-critical');
  },

  async settings({ phone, app, capture }) {
    await phone.openApp('samples');
    await app.openTab('Settings');
    await capture('settings');
    await app.press(/^Permissions/);
    await capture('permissions');
    await app.press('Back');
    await app.press(/^Will it ring/);
    await capture('readiness-ready');
    await phone.setConditions({
      systemStatus: {
        alarmVolumeRatio: 0.14,
        batteryMode: 'optimized',
        canDrawOverlays: false,
        manufacturer: 'samsung',
      },
    });
    await capture('readiness-warning');
    await app.press(/^Extra settings/);
    await capture('readiness-vendor-guidance');
    await phone.page.keyboard.press('Escape');
    await app.press('Back');
    await phone.skipTime(31 * millisecondsInDay);
    await app.press(/^Keep history/);
    await capture('settings-retention');
    await app.selectOption('30 days');
    await app.getText(/^Delete \d+ alarms/).waitFor();
    await capture('settings-retention-confirmation');
    await app.pressInSheet('Cancel');
    await phone.page.evaluate(() => {
      window.simulator.phone.device.exportStorage.createFile = async () => ({
        append: async () => {},
        share: () => new Promise(() => {}),
      });
    });
    await app.press(/^Export/);
    await capture('settings-exporting');
    await app.press('Clear history');
    await capture('settings-clear-history');
  },
};

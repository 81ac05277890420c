import { millisecondsInHour } from 'date-fns/constants';

import { RESULT_DURATION_MS } from '@/config/limits';
import { LATE_SUCCESS_DELAY_MS } from '@/dev/fakes/fake-sms-sender';
import { SAMPLE_SMS } from '@/dev/runtime/sample-data';
import { ACK_NUMBER, SOURCE_NUMBER } from '@/test/support/plant-source';

import type { ScenarioContext, Scenarios } from './scenario';
import { holdButton } from '../support/gestures';

const LONG_LABEL = 'Northern wastewater treatment plant no 2';
const LONG_BODY = 'Pump 3 fault. Motor overload, level 92% and rising. '.repeat(39).slice(0, 2000);

async function captureResult({ phone, app, capture }: ScenarioContext, stateName: string) {
  await holdButton(app.holdTarget);
  await phone.alarmScreen.getByText(/^Acknowledged/).waitFor();
  await capture(stateName);
  await phone.skipTime(RESULT_DURATION_MS);
  await phone.alarmScreen.waitFor({ state: 'hidden' });
}

export const ALARM_SCREEN_SCENARIOS: Scenarios = {
  async 'alarm screen'(context) {
    const { phone, app, capture } = context;
    await phone.openApp('samples');
    await phone.setTimePaused(true);
    await app.raiseAlarm(SAMPLE_SMS.body);
    await phone.skipTime(48_000);
    await capture('alarm');
    await captureResult(context, 'alarm-reply-sent');

    await phone.setConditions({ isAirplaneModeOn: true });
    await app.raiseAlarm(SAMPLE_SMS.body);
    await captureResult(context, 'alarm-reply-failed');

    await phone.setConditions({ isAirplaneModeOn: false, smsSendOutcome: 'late_success' });
    await app.raiseAlarm(SAMPLE_SMS.body);
    await holdButton(app.holdTarget);
    await capture('alarm-sending');
    await phone.skipTime(LATE_SUCCESS_DELAY_MS);
    await phone.alarmScreen.waitFor({ state: 'hidden' });

    await app.raiseAlarm('Frost warning, bay 2 at 3 °C', '+46735550100');
    await phone.skipTime(30_000);
    await capture('alarm-timed-out');
    await captureResult(context, 'alarm-acknowledged-in-phone');
  },

  async 'long content'({ phone, app, capture }) {
    await app.openWithSource({ label: LONG_LABEL, durationSec: 3600, ackNumber: ACK_NUMBER });
    await phone.setTimePaused(true);
    for (let index = 1; index < 50; index += 1) {
      await phone.receiveSms(SOURCE_NUMBER, `Sensor ${index} fault`);
    }
    await phone.receiveSms(SOURCE_NUMBER, LONG_BODY);
    await phone.alarmScreen.getByText(/of 50$/).waitFor();
    // A throttled notification is still due, and would reopen a dismissed screen.
    await phone.skipTime(5000);
    await capture('alarm-50-sounding-long-text');
    await holdButton(app.holdTarget);
    await capture('alarm-previous-acknowledged');
    await app.dismissAlarmScreen();
    await phone.setTimePaused(false);
    const longAlarmRow = app.getAlarmRows('Acknowledged with SMS');
    await longAlarmRow.waitFor();
    await capture('alarms-long-text');
    await longAlarmRow.tap();
    await capture('detail-long-text');
    await app.press('Back');
    await app.openTab('Sources');
    await capture('sources-long-label');
  },

  async 'other alarm kinds'({ phone, app, capture }) {
    await phone.openApp('empty');
    await phone.setTimePaused(true);
    await phone.addSource({ heartbeatTimeoutSec: 3600, repeatIntervalSec: 300 });
    await phone.skipTime(millisecondsInHour);
    await app.holdTarget.waitFor();
    await capture('alarm-missing-text');
    await app.dismissAlarmScreen();
    await phone.skipTime(30_000);
    await capture('alarms-awaiting-repeat');
    await app.openSourceEditor('Plant');
    await app.press('Test alarm');
    await app.holdTarget.waitFor();
    await capture('alarm-test');
  },
};

/**
 * The acceptance checks on React Native's Android components, with TalkBack actions for swipes.
 * e2e/acceptance.spec.ts runs them in a browser with real gestures.
 */
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { RESULT_DURATION_MS } from '@/config/limits';
import type { SourceValues } from '@/types/source';

import { ACK_NUMBER } from './support/plant-source';
import { renderApp, type ScreenHarness } from './support/screen-harness';
import { openNewSource } from './support/source-editor-harness';

const BODY = 'Pump 3 fault';
const MIN_ALARM_FONT_SIZE = 28;

function getAlarmRow(status: string) {
  return screen.getByRole('button', { name: new RegExp(`^Plant, ${status}`) });
}

function getPlayback(app: ScreenHarness) {
  return app.phone.store.getState().playback;
}

async function missAlarm(app: ScreenHarness) {
  await app.receiveSms(BODY);
  await app.press('Dismiss screen');
  await app.advanceTime(30_000);
}

async function acknowledgeAndReply(app: ScreenHarness) {
  await app.receiveSms(BODY);
  await app.hold(/^Acknowledge and reply/);
  await app.advanceTime(RESULT_DURATION_MS);
}

async function renderAppWithSource(values?: Partial<SourceValues>) {
  const app = await renderApp();
  await app.addSource(values);
  return app;
}

test('1. Number normalization', async () => {
  const app = await openNewSource();

  await app.fillField('Label', 'Plant');
  await app.fillField('Phone number', '+46 70 123 4567');
  await app.press(/^Duration/);
  await app.selectRadio(/^30\ss/);
  await app.press('Save');

  expect(screen.getByText('+46 70 123 45 67')).toBeOnTheScreen();
  expect(app.getSources()).toMatchObject([{ normalizedNumber: '+46701234567', durationSec: 30 }]);
});

test('2. Locked-phone alarm', async () => {
  const app = await renderAppWithSource();
  await app.setConditions({ isLocked: true });

  await app.receiveSms(BODY);

  const { fontSize } = StyleSheet.flatten(screen.getByText(BODY).props.style);
  expect(fontSize).toBeGreaterThanOrEqual(MIN_ALARM_FONT_SIZE);
  expect(screen.getByText('0:30')).toBeOnTheScreen();
  expect(getPlayback(app)).toMatchObject({ soundUri: 'bundled:siren' });
});

test('3. Duration timeout', async () => {
  const app = await renderAppWithSource();

  await missAlarm(app);

  expect(getPlayback(app)).toBeNull();
  expect(getAlarmRow('Not acknowledged')).toBeOnTheScreen();
});

test('4. Acknowledge from the list', async () => {
  const app = await renderAppWithSource();
  await missAlarm(app);

  await app.runAccessibilityAction(getAlarmRow('Not acknowledged'), 'swipeAction');

  await app.press(getAlarmRow('Acknowledged in phone'));
  expect(screen.getByText('From the list')).toBeOnTheScreen();
});

test('5. Acknowledge with reply', async () => {
  const app = await renderAppWithSource({ ackNumber: ACK_NUMBER });

  await acknowledgeAndReply(app);

  expect(getPlayback(app)).toBeNull();
  expect(app.phone.store.getState().sentSms).toMatchObject([{ number: ACK_NUMBER, body: BODY }]);
  expect(getAlarmRow('Acknowledged with SMS')).toBeOnTheScreen();
});

test('6. Reply failure and retry', async () => {
  const app = await renderAppWithSource({ ackNumber: ACK_NUMBER });
  await app.setConditions({ isAirplaneModeOn: true });

  await acknowledgeAndReply(app);
  expect(getPlayback(app)).toBeNull();
  await app.press(getAlarmRow('SMS failed'));
  await app.setConditions({ isAirplaneModeOn: false });
  await app.press('Retry SMS');

  expect(screen.getByText('Acknowledged with SMS')).toBeOnTheScreen();
});

test('7. Silent-mode override on', async () => {
  const app = await renderAppWithSource({ overrideSilent: true });
  await app.setConditions({ ringerMode: 'silent' });

  await app.receiveSms(BODY);

  expect(getPlayback(app)).toMatchObject({ soundUri: 'bundled:siren', vibrate: true });
});

test('8. Silent-mode override off', async () => {
  const app = await renderAppWithSource();
  await app.addSource({ label: 'Greenhouse', phoneNumber: '+46735550100', overrideSilent: false });
  await app.setConditions({ ringerMode: 'silent' });

  await app.receiveSms('Frost warning', '+46735550100');

  expect(screen.getByText('Frost warning')).toBeOnTheScreen();
  expect(screen.getByText('Dismiss screen')).toBeOnTheScreen();
  expect(getPlayback(app)).toBeNull();
});

test('9. Unmatched sender', async () => {
  const app = await renderAppWithSource();

  await app.receiveSms(BODY, '+46705550199');

  expect(screen.getByText('No alarms yet.')).toBeOnTheScreen();
  expect(getPlayback(app)).toBeNull();
});

test('10. Duplicate number', async () => {
  const app = await openNewSource();
  await app.addSource();

  await app.fillField('Label', 'Second plant');
  await app.fillField('Phone number', '+46 70 123 4567');
  await app.press('Save');

  expect(screen.getByText('This number is already configured')).toBeOnTheScreen();
  expect(app.getSources()).toHaveLength(1);
});

test('11. Concurrent alarms', async () => {
  const app = await renderAppWithSource();
  await app.receiveSms(BODY);
  await app.advanceTime(4000);
  await app.receiveSms('Tank level high');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();

  await app.hold(/^Acknowledge/);

  expect(screen.getByText(BODY)).toBeOnTheScreen();
  expect(app.services.store.getState().soundingAlarms).toMatchObject([{ body: BODY }]);
  expect(getPlayback(app)).not.toBeNull();
});

test('12. Delete a source', async () => {
  const app = await renderAppWithSource();
  await missAlarm(app);

  await app.press(screen.getByRole('tab', { name: 'Sources' }));
  await app.runAccessibilityAction(screen.getByRole('button', { name: /^Plant/ }), 'swipeAction');
  await app.press('Delete');

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  await app.press(screen.getByRole('tab', { name: 'Alarms' }));
  expect(getAlarmRow('Not acknowledged')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/screen-harness';
import { openSavedSource } from '../support/source-editor-harness';

const WITH_REPLY = { ackNumber: '+46709999999' };
const HEARTBEAT_TIMEOUT_SEC = 7200;

async function raiseTestAlarm() {
  const app = await openSavedSource(WITH_REPLY);
  await app.press('Test alarm');
  return app;
}

async function raiseHeartbeatAlarm() {
  const app = await renderApp();
  await app.addSource({ ...WITH_REPLY, heartbeatTimeoutSec: HEARTBEAT_TIMEOUT_SEC });
  await app.advanceTime(HEARTBEAT_TIMEOUT_SEC * 1000);
  return app;
}

describe.each([
  { kind: 'Test alarm', body: 'TEST alarm', raiseAlarm: raiseTestAlarm },
  { kind: 'Missing-text alarm', body: 'No text for 2 hours', raiseAlarm: raiseHeartbeatAlarm },
])('$kind', ({ kind, body, raiseAlarm }) => {
  test('shows its kind and body', async () => {
    await raiseAlarm();
    expect(screen.getByText(kind)).toBeOnTheScreen();
    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  test('offers no reply although the source has an acknowledge number', async () => {
    await raiseAlarm();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  });

  test('is acknowledged on the phone only', async () => {
    const app = await raiseAlarm();
    await app.hold(/^Acknowledge/);
    expect(screen.getByText('Marked on this phone')).toBeOnTheScreen();
    expect(app.phone.store.getState().attemptedSms).toEqual([]);
  });
});

test('the detail of a heartbeat alarm gives its cause', async () => {
  const app = await raiseHeartbeatAlarm();
  await app.press('Dismiss screen');
  await app.press(/^Plant.*Missing-text alarm$/);
  expect(screen.getByText('No text arrived in time')).toBeOnTheScreen();
});

test('a repeated alarm shows its repeat count', async () => {
  const app = await renderApp();
  await app.addSource({ repeatIntervalSec: 60, maxRepeatCount: 3 });
  await app.receiveSms('Pump 3 fault');
  await app.advanceTime(30_000);
  await app.advanceTime(60_000);
  expect(screen.getByText(/03:12 · Repeat 1 of 3$/)).toBeOnTheScreen();
});

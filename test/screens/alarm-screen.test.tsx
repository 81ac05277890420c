import { fireEvent, screen } from '@testing-library/react-native';

import * as countdownModule from '@/components/modules/alarm-screen/countdown';
import * as holdButtonModule from '@/components/modules/alarm-screen/hold-button';
import { TIMED_OUT_DISPLAY_MS } from '@/config/alarm-screen';
import { HOLD_DURATION_MS, RESULT_DURATION_MS } from '@/config/limits';
import type { SourceValues } from '@/types/source';

import { renderApp, type ScreenHarness, SOURCE_NUMBER } from '../support/screen-harness';

const WITH_REPLY = { ackNumber: '+46709999999' };
const HOLD_BUTTON = /^Acknowledge/;

async function renderAlarm(values: Partial<SourceValues> = {}) {
  const app = await renderApp();
  await app.addSource(values);
  await app.receiveSms('Pump 3 fault');
  return app;
}

const isScreenOpen = (app: ScreenHarness) => app.phone.store.getState().isAlarmScreenVisible;
const getSoundingBodies = (app: ScreenHarness) =>
  app.services.store.getState().soundingAlarms.map(({ body }) => body);

/** Touches the hold button without a `longPress` event, as a finger that drifts does. */
function startHold(app: ScreenHarness) {
  return app.runAction(() =>
    fireEvent(screen.getByRole('button', { name: HOLD_BUTTON }), 'pressIn'),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('hold', () => {
  test('a short press does not acknowledge', async () => {
    const app = await renderAlarm();
    await app.hold(HOLD_BUTTON, HOLD_DURATION_MS / 2);
    await app.advanceTime(HOLD_DURATION_MS);
    expect(getSoundingBodies(app)).toEqual(['Pump 3 fault']);
  });

  test('completes when the finger drifts', async () => {
    const app = await renderAlarm();
    await startHold(app);
    await app.advanceTime(HOLD_DURATION_MS);
    expect(getSoundingBodies(app)).toEqual([]);
  });

  test('acknowledges one alarm however long it lasts', async () => {
    const app = await renderAlarm();
    await app.receiveSms('Door open');
    await app.hold(HOLD_BUTTON, 3 * HOLD_DURATION_MS);
    expect(getSoundingBodies(app)).toEqual(['Pump 3 fault']);
  });

  test('keeps its alarm on screen when another SMS arrives', async () => {
    const app = await renderAlarm();
    await startHold(app);
    await app.receiveSms('Door open');
    expect(screen.getByText('Pump 3 fault')).toBeOnTheScreen();
  });

  test('acknowledges the alarm that was on screen when it began', async () => {
    const app = await renderAlarm();
    await startHold(app);
    await app.receiveSms('Door open');
    await app.advanceTime(HOLD_DURATION_MS);
    expect(getSoundingBodies(app)).toEqual(['Door open']);
  });

  test('completes when its alarm times out meanwhile', async () => {
    const app = await renderAlarm();
    await app.advanceTime(29_500);
    await startHold(app);
    await app.advanceTime(500);
    await app.advanceTime(500);
    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  test('has a TalkBack action', async () => {
    const app = await renderAlarm();
    await app.runAccessibilityAction(screen.getByRole('button', { name: HOLD_BUTTON }), 'activate');
    expect(getSoundingBodies(app)).toEqual([]);
  });
});

describe('stack', () => {
  test('acknowledges the alarm selected with "Next alarm"', async () => {
    const app = await renderAlarm();
    await app.receiveSms('Door open');
    await app.press('Next alarm');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    await app.hold(HOLD_BUTTON);
    expect(getSoundingBodies(app)).toEqual(['Door open']);
  });

  test('moves to the next alarm while the reply is in flight', async () => {
    const app = await renderAlarm(WITH_REPLY);
    await app.receiveSms('Door open');
    await app.setConditions({ smsSendOutcome: 'no_response' });
    await app.hold(HOLD_BUTTON);
    expect(screen.getByText('Pump 3 fault')).toBeOnTheScreen();
    expect(screen.getByText('Sending reply…')).toBeOnTheScreen();
  });

  test('shows the newest of 1,000 alarms', async () => {
    const app = await renderAlarm();
    await app.runAction(() => {
      for (let count = 2; count <= 1000; count += 1) {
        app.phone.receiveSms({ sender: SOURCE_NUMBER, body: `Fault ${count}` });
      }
    });
    expect(screen.getByText('1 of 1000')).toBeOnTheScreen();
    expect(screen.getByText('Fault 1000')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('closes the screen after 2 s', async () => {
    const app = await renderAlarm();
    await app.hold(HOLD_BUTTON);
    await app.advanceTime(RESULT_DURATION_MS - 1);
    expect(isScreenOpen(app)).toBe(true);
    await app.advanceTime(1);
    expect(isScreenOpen(app)).toBe(false);
  });

  test('stays while the reply is in flight', async () => {
    const app = await renderAlarm(WITH_REPLY);
    await app.setConditions({ smsSendOutcome: 'no_response' });
    await app.hold(HOLD_BUTTON);
    await app.advanceTime(2 * RESULT_DURATION_MS);
    expect(screen.getByText('Sending reply…')).toBeOnTheScreen();
  });

  test('names the recipient of a sent reply', async () => {
    const app = await renderAlarm(WITH_REPLY);
    await app.hold(HOLD_BUTTON);
    expect(screen.getByText('Reply sent to +46 70 999 99 99')).toBeOnTheScreen();
  });

  test('gives the reason for a failed reply', async () => {
    const app = await renderAlarm(WITH_REPLY);
    await app.setConditions({ isAirplaneModeOn: true });
    await app.hold(HOLD_BUTTON);
    expect(screen.getByText(/^No mobile service\. Open this alarm/)).toBeOnTheScreen();
  });

  test('is replaced by a new alarm, which stays open', async () => {
    const app = await renderAlarm();
    await app.hold(HOLD_BUTTON);
    await app.receiveSms('Door open');
    expect(screen.getByText('Door open')).toBeOnTheScreen();
    await app.advanceTime(RESULT_DURATION_MS);
    expect(isScreenOpen(app)).toBe(true);
  });
});

describe('countdown', () => {
  test('re-renders only itself', async () => {
    const holdButtonSpy = jest.spyOn(holdButtonModule, 'HoldButton');
    const app = await renderAlarm();
    await app.advanceTime(1000);
    const renderCount = holdButtonSpy.mock.calls.length;
    await app.advanceTime(5000);
    expect(screen.getByText('0:24')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(holdButtonSpy).toHaveBeenCalledTimes(renderCount);
  });

  test('a timed-out alarm stays readable', async () => {
    const app = await renderAlarm();
    await app.advanceTime(30_000);
    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
    expect(screen.getByText('Pump 3 fault')).toBeOnTheScreen();
  });

  test('the screen closes after showing a timed-out alarm', async () => {
    const app = await renderAlarm();
    await app.advanceTime(30_000);
    await app.advanceTime(TIMED_OUT_DISPLAY_MS);
    expect(isScreenOpen(app)).toBe(false);
  });

  test('the screen is kept awake only while an alarm sounds', async () => {
    const app = await renderAlarm();
    expect(app.phone.store.getState().keepAwakeCount).toBe(1);
    await app.advanceTime(30_000);
    expect(app.phone.store.getState().keepAwakeCount).toBe(0);
  });
});

describe('faults', () => {
  test('closes when it opens with nothing sounding', async () => {
    const app = await renderApp();
    await app.runAction(() => app.phone.device.alarmPresenter.openAlarmScreen());
    expect(isScreenOpen(app)).toBe(false);
  });

  test('reports a database that did not open', async () => {
    const app = await renderApp({ conditions: { isDatabaseOpenFailing: true } });
    await app.runAction(() => app.phone.device.alarmPresenter.openAlarmScreen());
    expect(screen.getByText(/^An alarm text may be waiting/)).toBeOnTheScreen();
  });

  test('a rendering error leaves the text and a working Acknowledge button', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(countdownModule, 'Countdown').mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    const app = await renderAlarm();
    expect(screen.getByText('Pump 3 fault')).toBeOnTheScreen();
    await app.press('Acknowledge');
    expect(app.phone.store.getState()).toMatchObject({
      playback: null,
      isAlarmScreenVisible: false,
    });
  });
});

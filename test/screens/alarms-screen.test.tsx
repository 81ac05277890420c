import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import type { SourceValues } from '@/types/source';

import { renderApp, type ScreenHarness } from '../support/screen-harness';

const DAY_MS = 86_400_000;
const SEARCH_DELAY_MS = 300;

/** Leaves one timed-out alarm per body. */
async function renderHistory(bodies: string[], values: Partial<SourceValues> = {}) {
  const app = await renderApp();
  await app.addSource(values);
  for (const body of bodies) await app.receiveSms(body);
  await app.advanceTime(30_000);
  await app.press('Dismiss screen');
  return app;
}

const getRow = (body: string) => screen.getByRole('button', { name: new RegExp(body) });

function selectFilter(app: ScreenHarness, name: RegExp) {
  return app.press(screen.getByRole('radio', { name }));
}

async function searchAlarms(app: ScreenHarness, text: string) {
  await app.press('Search alarms');
  await app.typeText(screen.getByLabelText('Search alarms'), text);
  await app.advanceTime(SEARCH_DELAY_MS);
}

test('the empty list asks for a source', async () => {
  await renderApp();
  expect(screen.getByText('Add a number under Sources.')).toBeOnTheScreen();
});

test('each day has one heading', async () => {
  const app = await renderHistory(['Pump fault', 'Door open']);
  await app.advanceTime(DAY_MS);
  await app.receiveSms('Tank high');
  await app.press('Dismiss screen');
  expect(screen.getAllByText('Today')).toHaveLength(1);
  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

test('a sounding row counts down', async () => {
  const app = await renderHistory(['Door open']);
  await app.receiveSms('Pump fault');
  await app.press('Dismiss screen');
  await app.advanceTime(4000);
  expect(screen.getByText('Sounding · 0:26')).toBeOnTheScreen();
});

test('a row leaves out the blank lines of its body', async () => {
  await renderHistory(['ALARM\r\n\r\nPump fault']);
  expect(screen.getByText(/^ALARM\r?\nPump fault$/, { normalizer: String })).toBeOnTheScreen();
});

describe('scroll offset', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  test('returns to the top when an alarm arrives', async () => {
    const app = await renderHistory(['Door open']);
    scrollTo.mockClear();
    await app.receiveSms('Pump fault');
    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  test('stays when an alarm is acknowledged', async () => {
    const app = await renderHistory(['Door open']);
    scrollTo.mockClear();
    await app.runAccessibilityAction(getRow('Door open'), 'swipeAction');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test('the list catches up after a flood', async () => {
  const app = await renderHistory(['Door open']);
  for (let count = 1; count <= 8; count += 1) await app.receiveSms(`Fault ${count}`);
  await app.advanceTime(1000);
  await app.press('Dismiss screen');
  expect(screen.getByText('Fault 8')).toBeOnTheScreen();
});

test('the Open filter drops an alarm once it is acknowledged', async () => {
  const app = await renderHistory(['Pump fault']);
  await selectFilter(app, /^Open · 1$/);
  await app.runAccessibilityAction(getRow('Pump fault'), 'swipeAction');
  expect(screen.getByText('No open alarms')).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  const app = await renderHistory(['Pump fault']);
  jest.spyOn(app.services.history, 'getAlarmPage').mockRejectedValueOnce(new Error('I/O error'));
  await selectFilter(app, /^Open/);
  await app.press('Try again');
  expect(getRow('Pump fault')).toBeOnTheScreen();
});

test('a failed acknowledgement is reported', async () => {
  const app = await renderHistory(['Pump fault']);
  jest.spyOn(app.services.alarms, 'acknowledgeAlarms').mockRejectedValue(new Error('I/O error'));
  await app.runAccessibilityAction(getRow('Pump fault'), 'swipeAction');
  expect(screen.getByText('Couldn’t acknowledge. Try again.')).toBeOnTheScreen();
});

describe('search', () => {
  test('keeps only the matching alarms', async () => {
    const app = await renderHistory(['Pump fault', 'Door open']);
    await searchAlarms(app, ' PUMP ');
    expect(screen.getByText('Pump fault')).toBeOnTheScreen();
    expect(screen.queryByText('Door open')).toBeNull();
  });

  test('says when nothing matches', async () => {
    const app = await renderHistory(['Pump fault']);
    await searchAlarms(app, 'boiler');
    expect(screen.getByText('No matching alarms')).toBeOnTheScreen();
  });

  test('closes on the back gesture', async () => {
    const app = await renderHistory(['Pump fault']);
    await searchAlarms(app, 'boiler');
    await app.runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByText('Pump fault')).toBeOnTheScreen();
  });

  test('stays open when the back gesture leaves an alarm', async () => {
    const app = await renderHistory(['Pump fault']);
    await searchAlarms(app, 'pump');
    await app.press(getRow('Pump fault'));
    await app.runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByLabelText('Search alarms')).toHaveDisplayValue('pump');
  });

  test('closing it restores the list', async () => {
    const app = await renderHistory(['Pump fault']);
    await searchAlarms(app, 'boiler');
    await app.press('Close search');
    expect(screen.getByText('Pump fault')).toBeOnTheScreen();
  });
});

describe('Acknowledge all', () => {
  async function openConfirmation() {
    const app = await renderHistory(['Pump fault', 'Door open'], { ackNumber: '+46709999999' });
    await selectFilter(app, /^Open/);
    await app.press('Acknowledge all');
    return app;
  }

  test('states the number of replies', async () => {
    await openConfirmation();
    expect(screen.getByText(/^This sends 2 replies/)).toBeOnTheScreen();
  });

  test('sends nothing before the confirmation', async () => {
    const app = await openConfirmation();
    expect(app.phone.store.getState().attemptedSms).toEqual([]);
  });

  test('leaves out an alarm that arrived after the confirmation opened', async () => {
    const app = await openConfirmation();
    await app.receiveSms('Tank high');
    await app.press('Dismiss screen');
    await app.press('Acknowledge');
    const sentBodies = app.phone.store.getState().sentSms.map(({ body }) => body);
    expect(sentBodies.sort()).toEqual(['Door open', 'Pump fault']);
  });
});

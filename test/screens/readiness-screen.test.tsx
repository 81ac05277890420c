import { screen } from '@testing-library/react-native';

import type { PhoneConditionChanges } from '@/dev/fakes/phone-state';
import { renderApp } from '@/test/support/screen-harness';
import type { SourceValues } from '@/types/source';
import type { SystemStatus } from '@/types/system-device';

const READY_STATUS = 'Ready · listening to 1 number';
const TWO_WARNINGS: PhoneConditionChanges = {
  systemStatus: { alarmVolumeRatio: 1 / 7, batteryMode: 'optimized' },
};

async function openReadiness(
  conditions: PhoneConditionChanges = {},
  source?: Partial<SourceValues>,
) {
  const app = await renderApp();
  await app.addSource(source);
  await app.press(READY_STATUS);
  await app.setConditions(conditions);
  return app;
}

describe('status in the Alarms header', () => {
  it.each<[string, PhoneConditionChanges]>([
    [READY_STATUS, {}],
    ['Not listening', { permissions: { receive_sms: 'denied' } }],
    ['Alarms can’t ring', { systemStatus: { batteryMode: 'restricted' } }],
    ['2 things need your attention', TWO_WARNINGS],
  ])('reads "%s" for %j', async (expectedStatus, conditions) => {
    const app = await renderApp({ conditions });

    await app.addSource();
    await app.addSource({ label: 'Cold store', phoneNumber: 'PLANT-A', enabled: false });

    expect(screen.getByRole('button', { name: expectedStatus })).toBeOnTheScreen();
  });

  it('stops reading Ready after a failed read', async () => {
    const app = await renderApp();
    await app.addSource();
    jest.spyOn(app.phone.device.systemSettings, 'getStatus').mockRejectedValue(new Error('dead'));

    await app.setConditions({ systemStatus: {} });

    expect(screen.getByRole('button', { name: 'Couldn’t check this phone' })).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it.each<[RegExp, PhoneConditionChanges]>([
    [/Every check passed/, {}],
    [/Alarms will ring, but 2 things could make you miss one/, TWO_WARNINGS],
    [/Alarms will ring, but replies can’t be sent/, { permissions: { send_sms: 'denied' } }],
    [/Alarms can’t ring right now/, { permissions: { receive_sms: 'denied' } }],
  ])('matches %s for %j', async (expectedSummary, conditions) => {
    await openReadiness(conditions, { ackNumber: '3315' });

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it('recovers from a failed read on "Check again"', async () => {
    const app = await openReadiness();
    jest
      .spyOn(app.phone.device.systemSettings, 'getStatus')
      .mockRejectedValueOnce(new Error('dead'));
    await app.setConditions({ systemStatus: {} });

    await app.press('Check again');

    expect(screen.getByText(/Every check passed/)).toBeOnTheScreen();
  });
});

describe('checks', () => {
  it.each<[string, string, Partial<SystemStatus>]>([
    ['Fix: Alarm volume is low', 'sound', { alarmVolumeRatio: 0.1 }],
    ['Fix: Battery saving is on', 'battery', { batteryMode: 'optimized' }],
    ['Turn on: Display over other apps', 'overlay', { canDrawOverlays: false }],
  ])('"%s" opens the system screen %s', async (buttonName, expectedScreen, systemStatus) => {
    const app = await openReadiness({ systemStatus });

    await app.press(buttonName);

    expect(app.phone.store.getState().openedSettingsScreen).toBe(expectedScreen);
  });

  it('passes a permission check after its fix', async () => {
    const app = await openReadiness({ permissions: { full_screen_intent: 'denied' } });

    await app.press('Fix: Full-screen alarms are off');

    expect(screen.getByText('Shows on the lock screen')).toBeOnTheScreen();
  });

  it('opens the Sources tab when no source is enabled', async () => {
    const app = await renderApp();
    await app.press('Not listening');

    await app.press('Fix: No source is turned on');

    expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
  });

  it('states the level of a low alarm volume', async () => {
    await openReadiness(TWO_WARNINGS);

    expect(screen.getByText('At 14%, it may not wake you')).toBeOnTheScreen();
  });

  it('shows the time of the latest SMS', async () => {
    const app = await openReadiness(
      {},
      { bodyFilter: { requiredPhrases: [], ignoredPhrases: ['status'] } },
    );

    await app.receiveSms('Daily status');

    expect(screen.getByText('Last one today at 03:12')).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  it.each([
    ['samsung', 'Extra settings on Samsung phones', /Put unused apps to sleep/],
    ['Xiaomi', 'Extra settings on Xiaomi phones', /Other permissions/],
    ['Google', 'Your phone’s own battery rules', /any cleaner app/],
  ])('gives the steps for manufacturer %s', async (manufacturer, rowName, expectedStep) => {
    const app = await openReadiness({ systemStatus: { manufacturer } });

    await app.press(rowName);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('explains a topic in a sheet', async () => {
    const app = await openReadiness();

    await app.press('Chat messages (RCS) don’t ring');

    expect(screen.getByText(/Only SMS can raise an alarm/)).toBeOnTheScreen();
  });
});

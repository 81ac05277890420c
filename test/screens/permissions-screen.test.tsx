import { screen } from '@testing-library/react-native';

import { createPermissionStates, type PhoneConditionChanges } from '@/dev/fakes/phone-state';
import { renderApp } from '@/test/support/screen-harness';

const RESTRICTED_SETTINGS_STEP = /Allow restricted settings/;
const RESTRICTED_CONDITIONS: PhoneConditionChanges = {
  permissions: { receive_sms: 'permanently_denied' },
  systemStatus: { isSideloaded: true },
};

function renderFirstRun(conditions: PhoneConditionChanges = {}) {
  return renderApp({
    isFirstRun: true,
    conditions: { permissions: createPermissionStates('denied'), ...conditions },
  });
}

describe('first run', () => {
  it('offers each of the five permissions', async () => {
    await renderFirstRun();

    expect(screen.getAllByRole('button', { name: /^Grant: / })).toHaveLength(5);
  });

  it('shows a permission as granted after the user allows it', async () => {
    const app = await renderFirstRun();

    await app.press('Grant: Receive SMS');

    expect(screen.getByText('Granted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Grant: Receive SMS' })).toBeNull();
  });

  it('opens the system settings for a permanently denied permission', async () => {
    const app = await renderFirstRun({ permissionRequestResult: 'permanently_denied' });
    await app.press('Grant: Notifications');

    await app.press('Open settings: Notifications');

    expect(app.phone.store.getState().openedSettingsScreen).toBe('notifications');
  });

  it('shows permissions that were granted in the system settings', async () => {
    const app = await renderFirstRun();

    await app.setConditions({ permissions: createPermissionStates('granted') });

    expect(screen.getAllByText('Granted')).toHaveLength(5);
  });

  it('reports a failed permission request', async () => {
    const app = await renderFirstRun();
    jest.spyOn(app.phone.device.permissions, 'request').mockRejectedValue(new Error('no activity'));

    await app.press('Grant: Do Not Disturb');

    expect(screen.getByText(/Couldn’t open that screen/)).toBeOnTheScreen();
  });

  it('recovers from a failed permission read on retry', async () => {
    const app = await renderFirstRun();
    jest.spyOn(app.phone.device.permissions, 'getStates').mockRejectedValueOnce(new Error('dead'));
    await app.setConditions({ permissions: { receive_sms: 'granted' } });
    expect(screen.getByText('Couldn’t read the permissions.')).toBeOnTheScreen();

    await app.press('Try again');

    expect(screen.getByText('Granted')).toBeOnTheScreen();
  });

  it('stores its completion on Continue', async () => {
    const app = await renderFirstRun();

    await app.press('Continue');

    expect(app.services.store.getState().settings.onboardingDone).toBe(true);
  });

  it.each([false, true])(
    'opens the alarm list on Continue when isStorageFull is %s',
    async (isStorageFull) => {
      const app = await renderFirstRun();
      await app.setConditions({ isStorageFull });

      await app.press('Continue');

      expect(screen.getByRole('heading', { name: 'Alarms' })).toBeOnTheScreen();
    },
  );
});

describe('restricted settings', () => {
  it('shows the steps when SMS is blocked on a sideloaded install', async () => {
    await renderFirstRun(RESTRICTED_CONDITIONS);

    expect(screen.getByText(RESTRICTED_SETTINGS_STEP)).toBeOnTheScreen();
  });

  it.each<PhoneConditionChanges>([
    { permissions: { receive_sms: 'permanently_denied' } },
    { systemStatus: { isSideloaded: true } },
  ])('omits the steps for %j alone', async (conditions) => {
    await renderFirstRun(conditions);

    expect(screen.queryByText(RESTRICTED_SETTINGS_STEP)).toBeNull();
  });

  it('opens App info from the steps', async () => {
    const app = await renderFirstRun(RESTRICTED_CONDITIONS);

    await app.press('Open App info');

    expect(app.phone.store.getState().openedSettingsScreen).toBe('app_details');
  });

  it('opens the steps from the banner on the alarm list', async () => {
    const app = await renderApp({ conditions: RESTRICTED_CONDITIONS });

    await app.press('Fix');

    expect(screen.getByText(RESTRICTED_SETTINGS_STEP)).toBeOnTheScreen();
  });
});

describe('SMS permission banner', () => {
  it('disappears after the user grants the permission', async () => {
    const app = await renderApp({ conditions: { permissions: { receive_sms: 'denied' } } });

    await app.press('Grant');

    expect(screen.queryByText('Alarms can’t ring without the SMS permission.')).toBeNull();
  });

  it('opens the system settings when the permission is permanently denied', async () => {
    const app = await renderApp({
      conditions: { permissions: { receive_sms: 'permanently_denied' } },
    });

    await app.press('Open settings');

    expect(app.phone.store.getState().openedSettingsScreen).toBe('receive_sms');
  });
});

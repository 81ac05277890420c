import type { AccessStatus, RuntimePermissionResponse } from '@/modules/sms-alarm/binding';
import { createFakeBinding } from '@/test/support/fake-binding';

import { createPermissions } from './permissions';

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function createHarness(response: RuntimePermissionResponse, access: Partial<AccessStatus> = {}) {
  const { binding } = createFakeBinding({
    getRuntimePermission: async () => response,
    getAccessStatus: async () => ({
      areNotificationsEnabled: true,
      hasNotificationDialog: true,
      canUseFullScreenIntent: true,
      hasDoNotDisturbAccess: true,
      ...access,
    }),
    requestRuntimePermission: jest.fn(),
    openSettingsScreen: jest.fn(),
  });
  return { binding, permissions: createPermissions(binding) };
}

it.each([
  ['granted', GRANTED],
  ['denied', DENIED],
  ['permanently_denied', BLOCKED],
])('reports the SMS permissions as %s', async (state, response) => {
  const states = await createHarness(response).permissions.getStates();

  expect(states).toMatchObject({ receive_sms: state, send_sms: state });
});

it('reports enabled notifications as granted where no runtime permission exists', async () => {
  const { permissions } = createHarness(DENIED, { hasNotificationDialog: false });

  expect((await permissions.getStates()).notifications).toBe('granted');
});

it.each([
  ['denied', DENIED, true],
  ['permanently_denied', BLOCKED, true],
  ['permanently_denied', GRANTED, true],
  ['permanently_denied', DENIED, false],
])(
  'reports disabled notifications as %s for %j and hasNotificationDialog %s',
  async (state, response, hasNotificationDialog) => {
    const access = { areNotificationsEnabled: false, hasNotificationDialog };
    const states = await createHarness(response, access).permissions.getStates();

    expect(states.notifications).toBe(state);
  },
);

it('reports missing special access as denied', async () => {
  const access = { canUseFullScreenIntent: false, hasDoNotDisturbAccess: false };
  const states = await createHarness(GRANTED, access).permissions.getStates();

  expect(states).toMatchObject({ full_screen_intent: 'denied', do_not_disturb: 'denied' });
});

it('requests a runtime permission through its dialog', async () => {
  const { binding, permissions } = createHarness(DENIED);
  await permissions.request('send_sms');

  expect(binding.requestRuntimePermission).toHaveBeenCalledWith('android.permission.SEND_SMS');
});

it('requests special access through its settings screen', async () => {
  const { binding, permissions } = createHarness(DENIED);
  await permissions.request('do_not_disturb');

  expect(binding.openSettingsScreen).toHaveBeenCalledWith('do_not_disturb_access');
});

import type { SettingsScreen, SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { PermissionName, Permissions, PermissionState } from '@/types/system-device';

const RECEIVE_SMS = 'android.permission.RECEIVE_SMS';
const SEND_SMS = 'android.permission.SEND_SMS';
const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

const RUNTIME_PERMISSIONS: Partial<Record<PermissionName, string>> = {
  receive_sms: RECEIVE_SMS,
  send_sms: SEND_SMS,
  notifications: POST_NOTIFICATIONS,
};

const SETTINGS_SCREENS: Record<PermissionName, SettingsScreen> = {
  receive_sms: 'app_details',
  send_sms: 'app_details',
  notifications: 'notifications',
  full_screen_intent: 'full_screen_intent',
  do_not_disturb: 'do_not_disturb_access',
};

export function createPermissions(binding: SmsAlarmBinding): Permissions {
  async function getRuntimeState(permission: string): Promise<PermissionState> {
    const { granted, canAskAgain } = await binding.getRuntimePermission(permission);
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'permanently_denied';
  }

  async function getDisabledNotificationsState(hasDialog: boolean): Promise<PermissionState> {
    const canRequest = hasDialog && (await getRuntimeState(POST_NOTIFICATIONS)) === 'denied';
    return canRequest ? 'denied' : 'permanently_denied';
  }

  function openSettings(name: PermissionName): Promise<void> {
    return binding.openSettingsScreen(SETTINGS_SCREENS[name]);
  }

  return {
    async getStates() {
      const access = await binding.getAccessStatus();
      return {
        receive_sms: await getRuntimeState(RECEIVE_SMS),
        send_sms: await getRuntimeState(SEND_SMS),
        notifications: access.areNotificationsEnabled
          ? 'granted'
          : await getDisabledNotificationsState(access.hasNotificationDialog),
        full_screen_intent: access.canUseFullScreenIntent ? 'granted' : 'denied',
        do_not_disturb: access.hasDoNotDisturbAccess ? 'granted' : 'denied',
      };
    },
    async request(name) {
      const permission = RUNTIME_PERMISSIONS[name];
      if (permission === undefined) await openSettings(name);
      else await binding.requestRuntimePermission(permission);
    },
    openSettings,
  };
}

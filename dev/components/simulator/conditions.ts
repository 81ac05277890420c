import type { PermissionName, SystemStatus } from '@/types/system-device';

import type { PhoneConditionChanges, PhoneConditions, PhoneState } from '../../fakes/phone-state';

export type ConditionValue = string | number | boolean;

/** One phone condition that a control reads and sets. */
export interface Condition {
  label: string;
  /** Values by display label. A condition without options is a switch. */
  options?: Record<string, ConditionValue>;
  /** The Android settings screens that contain this control. */
  settingsScreens?: PhoneState['openedSettingsScreen'][];
  getValue(state: PhoneConditions): ConditionValue;
  createChanges(value: ConditionValue): PhoneConditionChanges;
}

type PrimitiveField = {
  [Field in keyof PhoneConditions]: PhoneConditions[Field] extends ConditionValue ? Field : never;
}[keyof PhoneConditions];

function definePhoneCondition<Field extends PrimitiveField>(
  field: Field,
  label: string,
  options?: Record<string, PhoneConditions[Field]>,
): Condition {
  return {
    label,
    options,
    getValue: (state) => state[field],
    createChanges: (value) => ({ [field]: value }),
  };
}

function defineStatusCondition<Field extends keyof SystemStatus>(
  field: Field,
  label: string,
  settingsScreens: Condition['settingsScreens'],
  options?: Record<string, SystemStatus[Field]>,
): Condition {
  return {
    label,
    options,
    settingsScreens,
    getValue: (state) => state.systemStatus[field],
    createChanges: (value) => ({ systemStatus: { [field]: value } }),
  };
}

const PERMISSION_OPTIONS = {
  Granted: 'granted',
  Denied: 'denied',
  'Permanently denied': 'permanently_denied',
} as const;

function definePermissionCondition(name: PermissionName, label: string): Condition {
  return {
    label,
    options: PERMISSION_OPTIONS,
    settingsScreens: [name, 'app_details'],
    getValue: (state) => state.permissions[name],
    createChanges: (value) => ({ permissions: { [name]: value } }),
  };
}

export const PHONE_CONDITIONS = [
  definePhoneCondition('isLocked', 'Locked'),
  definePhoneCondition('ringerMode', 'Ringer mode', {
    Normal: 'normal',
    Vibrate: 'vibrate',
    Silent: 'silent',
  }),
  definePhoneCondition('isDoNotDisturbOn', 'Do Not Disturb'),
  definePhoneCondition('isAirplaneModeOn', 'Airplane mode'),
];

export const PERMISSION_CONDITIONS = [
  definePermissionCondition('receive_sms', 'Receive SMS'),
  definePermissionCondition('send_sms', 'Send SMS'),
  definePermissionCondition('notifications', 'Notifications'),
  definePermissionCondition('full_screen_intent', 'Full-screen alarms'),
  definePermissionCondition('do_not_disturb', 'Do Not Disturb access'),
  definePhoneCondition('permissionRequestResult', 'Answer to a request', PERMISSION_OPTIONS),
];

export const READINESS_CONDITIONS = [
  defineStatusCondition('isAlarmChannelEnabled', 'Alarm channel on', ['alarm_channel']),
  defineStatusCondition('alarmVolumeRatio', 'Alarm volume', ['sound'], {
    Muted: 0,
    '14%': 0.14,
    '50%': 0.5,
    '100%': 1,
  }),
  defineStatusCondition('isDoNotDisturbBlockingAlarms', 'Do Not Disturb blocks alarms', [
    'do_not_disturb',
  ]),
  defineStatusCondition(
    'isDoNotDisturbHidingAlarmScreen',
    'Do Not Disturb hides the alarm screen',
    ['do_not_disturb'],
  ),
  defineStatusCondition('batteryMode', 'Battery use', ['battery', 'app_details'], {
    Unrestricted: 'unrestricted',
    Optimized: 'optimized',
    Restricted: 'restricted',
  }),
  defineStatusCondition('isUnusedAppRestrictionEnabled', 'Remove permissions if unused', [
    'unused_app_restrictions',
  ]),
  defineStatusCondition('canScheduleExactAlarms', 'Exact alarms allowed', ['exact_alarms']),
  defineStatusCondition('canDrawOverlays', 'Display over other apps', ['overlay']),
];

const MANUFACTURER_OPTIONS = {
  Google: 'Google',
  Samsung: 'samsung',
  Xiaomi: 'Xiaomi',
  Huawei: 'HUAWEI',
  OnePlus: 'OnePlus',
  Oppo: 'OPPO',
  Vivo: 'vivo',
};

const LANGUAGE_CONDITION: Condition = {
  label: 'Language',
  options: {
    'English (UK)': 'en-GB',
    'English (US)': 'en-US',
    Svenska: 'sv-SE',
    Deutsch: 'de-DE',
    Español: 'es-ES',
    Français: 'fr-FR',
  },
  getValue: (state) => state.locale.languageTags[0] ?? '',
  createChanges(value) {
    const languageTag = String(value);
    const decimalSeparator = (0.5).toLocaleString(languageTag).charAt(1);
    return { locale: { languageTags: [languageTag], decimalSeparator } };
  },
};

export const DEVICE_CONDITIONS: Condition[] = [
  defineStatusCondition('manufacturer', 'Phone maker', [], MANUFACTURER_OPTIONS),
  defineStatusCondition('canLiftDoNotDisturb', 'Android version', [], {
    '14 or older': true,
    '15 or newer': false,
  }),
  defineStatusCondition('isSideloaded', 'Sideloaded install', []),
  LANGUAGE_CONDITION,
  {
    label: '24-hour clock',
    getValue: (state) => state.locale.uses24HourClock,
    createChanges: (value) => ({ locale: { uses24HourClock: Boolean(value) } }),
  },
];

export const FAULT_CONDITIONS = [
  definePhoneCondition('smsSendOutcome', 'Reply outcome', {
    Sent: 'success',
    'No service': 'no_service',
    'No permission': 'permission',
    Failed: 'failed',
    'No answer': 'no_response',
    'Sent after 45 s': 'late_success',
  }),
  definePhoneCondition('isStorageFull', 'Storage full'),
  definePhoneCondition('isDatabaseOpenFailing', 'Database fails at next start'),
];

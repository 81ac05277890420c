import type { StoreApi } from 'zustand/vanilla';

import type { SmsSendErrorCode } from '@/types/alarm';
import type {
  FollowUpNotification,
  IncomingSms,
  PlayOptions,
  RingerMode,
  SenderFilterEntry,
  SoundingNotification,
} from '@/types/alarm-device';
import type { PickedSound } from '@/types/sound';
import type {
  Contact,
  DeviceLocale,
  PermissionName,
  PermissionState,
  PermissionStates,
  SystemSettingsScreen,
  SystemStatus,
} from '@/types/system-device';

/** `no_response` never settles. `late_success` succeeds after the reply timeout. */
export type SmsSendOutcome = 'success' | SmsSendErrorCode | 'no_response' | 'late_success';

export interface Playback extends PlayOptions {
  soundUri: string | null;
}

export interface OutgoingSms {
  number: string;
  body: string;
  subscriptionId: number | null;
}

export interface ExportedFile {
  fileName: string;
  content: string;
}

/** The part of the state that a test or the simulator sets. */
export interface PhoneConditions {
  isLocked: boolean;
  ringerMode: RingerMode;
  isDoNotDisturbOn: boolean;
  isAirplaneModeOn: boolean;
  permissions: PermissionStates;
  /** The state that `Permissions.request` gives to a denied permission. */
  permissionRequestResult: PermissionState;
  systemStatus: SystemStatus;
  locale: DeviceLocale;
  smsSendOutcome: SmsSendOutcome;
  isStorageFull: boolean;
  isDatabaseOpenFailing: boolean;
  /** Null simulates a cancelled picker. */
  contactPickerResult: Contact | null;
  soundPickerResult: PickedSound | 'file_too_large' | null;
}

export interface PhoneState extends PhoneConditions {
  pendingSms: IncomingSms[];
  /** Null simulates an unreadable filter, which accepts every sender. */
  senderFilterEntries: SenderFilterEntry[] | null;
  isWatchdogSounding: boolean;
  playback: Playback | null;
  previewSoundUri: string | null;
  soundingNotification: (SoundingNotification & { hasAcknowledgeAction: boolean }) | null;
  isAlarmScreenVisible: boolean;
  followUpNotifications: FollowUpNotification[];
  /** Every `SmsSender.send` call, including the failed ones. */
  attemptedSms: OutgoingSms[];
  sentSms: OutgoingSms[];
  activeTaskCount: number;
  scheduledTaskTime: number | null;
  keepAwakeCount: number;
  openedSettingsScreen: SystemSettingsScreen | PermissionName | null;
  /** Names of the export files that are on the phone now. */
  storedFileNames: string[];
  /** The files that were passed to the share sheet. */
  exportedFiles: ExportedFile[];
  loggedErrors: { operation: string; error: unknown }[];
}

export type PhoneStore = StoreApi<PhoneState>;

/** `PhoneConditions` with every field optional, nested fields included. */
export type PhoneConditionChanges = Partial<
  Omit<PhoneConditions, 'permissions' | 'systemStatus' | 'locale'> & {
    permissions: Partial<PermissionStates>;
    systemStatus: Partial<SystemStatus>;
    locale: Partial<DeviceLocale>;
  }
>;

export function createPermissionStates(state: PermissionState): PermissionStates {
  return {
    receive_sms: state,
    send_sms: state,
    notifications: state,
    full_screen_intent: state,
    do_not_disturb: state,
  };
}

export const INITIAL_PHONE_STATE: PhoneState = {
  isLocked: false,
  ringerMode: 'normal',
  isDoNotDisturbOn: false,
  isAirplaneModeOn: false,
  permissions: createPermissionStates('granted'),
  permissionRequestResult: 'granted',
  systemStatus: {
    isAlarmChannelEnabled: true,
    alarmVolumeRatio: 1,
    isDoNotDisturbBlockingAlarms: false,
    isDoNotDisturbHidingAlarmScreen: false,
    canLiftDoNotDisturb: false,
    batteryMode: 'unrestricted',
    isUnusedAppRestrictionEnabled: false,
    canScheduleExactAlarms: true,
    canDrawOverlays: true,
    isSideloaded: false,
    manufacturer: 'Google',
  },
  locale: { languageTags: ['en-GB'], uses24HourClock: true, decimalSeparator: '.' },
  smsSendOutcome: 'success',
  isStorageFull: false,
  isDatabaseOpenFailing: false,
  contactPickerResult: null,
  soundPickerResult: null,
  pendingSms: [],
  senderFilterEntries: [],
  isWatchdogSounding: false,
  playback: null,
  previewSoundUri: null,
  soundingNotification: null,
  isAlarmScreenVisible: false,
  followUpNotifications: [],
  attemptedSms: [],
  sentSms: [],
  activeTaskCount: 0,
  scheduledTaskTime: null,
  keepAwakeCount: 0,
  openedSettingsScreen: null,
  storedFileNames: [],
  exportedFiles: [],
  loggedErrors: [],
};

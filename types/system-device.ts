/** Device interfaces for permissions, system settings, pickers and files. */

import type { Unsubscribe } from './alarm-device';
import type { PickedSound } from './sound';

export type PermissionName =
  'receive_sms' | 'send_sms' | 'notifications' | 'full_screen_intent' | 'do_not_disturb';

export type PermissionState = 'granted' | 'denied' | 'permanently_denied';

export type PermissionStates = Record<PermissionName, PermissionState>;

export interface Permissions {
  getStates(): Promise<PermissionStates>;
  /** Shows the runtime dialog, or the settings screen of a permission that has no dialog. */
  request(name: PermissionName): Promise<void>;
  openSettings(name: PermissionName): Promise<void>;
}

export interface SystemStatus {
  /** False when the user has blocked an alarm channel or lowered its importance. */
  isAlarmChannelEnabled: boolean;
  /** Alarm stream volume divided by its maximum, from 0 to 1. */
  alarmVolumeRatio: number;
  /** True when the Do Not Disturb mode or policy mutes the alarm stream. */
  isDoNotDisturbBlockingAlarms: boolean;
  /** True when the Do Not Disturb policy suppresses the alarm's full-screen intent. */
  isDoNotDisturbHidingAlarmScreen: boolean;
  /** True through Android 14, where Do Not Disturb access can end the user's mode. */
  canLiftDoNotDisturb: boolean;
  batteryMode: 'unrestricted' | 'optimized' | 'restricted';
  isUnusedAppRestrictionEnabled: boolean;
  canScheduleExactAlarms: boolean;
  canDrawOverlays: boolean;
  /** True when no app store installed the app, so Android may restrict the SMS permissions. */
  isSideloaded: boolean;
  /** `Build.MANUFACTURER`. */
  manufacturer: string;
}

export type SystemSettingsScreen =
  | 'app_details'
  | 'alarm_channel'
  | 'sound'
  | 'do_not_disturb'
  | 'battery'
  | 'unused_app_restrictions'
  | 'exact_alarms'
  | 'overlay';

export interface SystemSettings {
  getStatus(): Promise<SystemStatus>;
  openScreen(screen: SystemSettingsScreen): Promise<void>;
  /** Fires when a status or permission may have changed, such as on return to the foreground. */
  onChange(listener: () => void): Unsubscribe;
}

export interface Contact {
  name: string;
  number: string;
}

export interface ContactPicker {
  /** Resolves with null when the user cancels. */
  pick(): Promise<Contact | null>;
}

/** Pickers resolve with null when the user cancels, and reject when the copy fails. */
export interface SoundLibrary {
  pickRingtone(): Promise<PickedSound | null>;
  /** Rejects with `code` `file_too_large` above `MAX_SOUND_FILE_BYTES`. */
  pickAudioFile(): Promise<PickedSound | null>;
  deleteUnusedFiles(usedUris: string[]): Promise<void>;
}

export interface SoundPreview {
  /** Loops until `stop`. `soundUri` has the same format as in `AlarmPlayer.play`. */
  play(soundUri: string): Promise<void>;
  stop(): void;
}

export interface ExportFile {
  /** Appends `text` encoded as UTF-8. */
  append(text: string): Promise<void>;
  /** Opens the share sheet, and resolves when the user returns from it. */
  share(): Promise<void>;
}

export interface ExportStorage {
  createFile(fileName: string): Promise<ExportFile>;
  deleteFiles(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference; never empty. */
  languageTags: string[];
  uses24HourClock: boolean;
  decimalSeparator: string;
}

export interface Localization {
  getLocale(): DeviceLocale;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Never throws. */
  activate(): () => void;
}

export interface Logger {
  /** Records a handled failure of `operation`. Must not write an SMS body or sender. */
  logError(operation: string, error: unknown): void;
}

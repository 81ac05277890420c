import type {
  DeviceStatus,
  ReadinessCheck,
  ReadinessCheckId,
  ReadinessSeverity,
  ReadinessSummary,
} from '@/types/readiness';
import type { SourceValues } from '@/types/source';
import type { PermissionName, PermissionStates, SystemSettingsScreen } from '@/types/system-device';

/** Step 2 of Android's usual 7 alarm volume steps is below this ratio; step 3 is above it. */
const MIN_ALARM_VOLUME_RATIO = 0.4;
const FAULT_SEVERITIES = ['critical', 'warning', 'reply'] as const;

export interface ReadinessInput {
  permissionStates: PermissionStates;
  deviceStatus: DeviceStatus;
  sources: SourceValues[];
}

/** Returns the checks that apply to the enabled `sources`, in display order. */
export function getReadinessChecks(input: ReadinessInput): ReadinessCheck[] {
  const enabledInput = { ...input, sources: input.sources.filter((source) => source.enabled) };
  return [getSmsChecks, getScreenChecks, getSoundChecks, getBackgroundChecks]
    .flatMap((getChecks) => getChecks(enabledInput))
    .filter((check) => check !== false);
}

export function summarizeChecks(checks: ReadinessCheck[]): ReadinessSummary {
  const failedChecks = checks.filter((check) => !check.isPassed);
  const faults = FAULT_SEVERITIES.flatMap((severity) =>
    failedChecks.filter((check) => check.severity === severity),
  );
  if (faults.some(({ id }) => id === 'receive_sms' || id === 'sources')) {
    return { status: 'not_listening', faults };
  }
  const highestSeverity = FAULT_SEVERITIES.find((severity) => severity === faults[0]?.severity);
  return { status: highestSeverity ?? 'ready', faults };
}

/** `false` marks a check that does not apply. */
type CheckList = (ReadinessCheck | false)[];

function getSmsChecks({ permissionStates, sources }: ReadinessInput): CheckList {
  const hasReplyingSource = sources.some((source) => source.ackNumber !== null);
  return [
    checkPermission('receive_sms', 'critical', permissionStates, 'receive_sms'),
    { id: 'sources', isPassed: sources.length > 0, severity: 'critical', fix: { type: 'sources' } },
    hasReplyingSource && checkPermission('send_sms', 'reply', permissionStates, 'send_sms'),
  ];
}

function getScreenChecks(input: ReadinessInput): CheckList {
  const { permissionStates, deviceStatus } = input;
  const notifications = checkPermission(
    'notifications',
    'warning',
    permissionStates,
    'notifications',
  );
  const isChannelBlocked = notifications.isPassed && !deviceStatus.isAlarmChannelEnabled;
  const isScreenHidden =
    deviceStatus.isDoNotDisturbHidingAlarmScreen && !isDoNotDisturbAlwaysLifted(input);
  const lockScreen = checkPermission(
    'lock_screen',
    'warning',
    permissionStates,
    'full_screen_intent',
  );
  // The full-screen intent belongs to the notification, so the permission alone proves nothing.
  const canLaunchScreen = notifications.isPassed && !isChannelBlocked && !isScreenHidden;
  return [
    isChannelBlocked
      ? checkSetting('alarm_channel', 'warning', false, 'alarm_channel')
      : notifications,
    (canLaunchScreen || !lockScreen.isPassed) && lockScreen,
    isScreenHidden && checkSetting('do_not_disturb_screen', 'warning', false, 'do_not_disturb'),
    checkSetting('overlay', 'optional', deviceStatus.canDrawOverlays, 'overlay'),
  ];
}

function getSoundChecks(input: ReadinessInput): CheckList {
  const { permissionStates, deviceStatus, sources } = input;
  const { alarmVolumeRatio, ringerMode } = deviceStatus;
  const hasOverride = sources.some((source) => source.overrideSilent);
  const isSourceMuted = ringerMode !== 'normal' && sources.some((source) => !source.overrideSilent);
  return [
    checkSetting(
      'alarm_volume',
      // The player raises a minimum volume only for a source that overrides silent mode.
      alarmVolumeRatio === 0 && !hasOverride ? 'critical' : 'warning',
      alarmVolumeRatio >= MIN_ALARM_VOLUME_RATIO,
      'sound',
    ),
    isSourceMuted && checkSetting('ringer', hasOverride ? 'warning' : 'critical', false, 'sound'),
    checkDoNotDisturb(input),
    hasOverride &&
      checkPermission('do_not_disturb_access', 'warning', permissionStates, 'do_not_disturb'),
  ];
}

function checkDoNotDisturb(input: ReadinessInput): ReadinessCheck {
  const { deviceStatus, sources } = input;
  // A policy that blocks alarms mutes them only while Do Not Disturb is active.
  const isEverySourceMuted =
    deviceStatus.ringerMode === 'silent' &&
    !(canLiftBlockingMode(input) && sources.some((source) => source.overrideSilent));
  return checkSetting(
    'do_not_disturb',
    isEverySourceMuted ? 'critical' : 'warning',
    !deviceStatus.isDoNotDisturbBlockingAlarms || isDoNotDisturbAlwaysLifted(input),
    'do_not_disturb',
  );
}

function canLiftBlockingMode({ permissionStates, deviceStatus }: ReadinessInput): boolean {
  return (
    deviceStatus.isDoNotDisturbBlockingAlarms &&
    deviceStatus.canLiftDoNotDisturb &&
    permissionStates.do_not_disturb === 'granted'
  );
}

function isDoNotDisturbAlwaysLifted(input: ReadinessInput): boolean {
  return canLiftBlockingMode(input) && input.sources.every((source) => source.overrideSilent);
}

function getBackgroundChecks({ deviceStatus }: ReadinessInput): CheckList {
  const { batteryMode, isUnusedAppRestrictionEnabled, canScheduleExactAlarms } = deviceStatus;
  return [
    batteryMode === 'restricted'
      ? checkSetting('battery_restriction', 'critical', false, 'battery')
      : checkSetting('battery_optimization', 'warning', batteryMode === 'unrestricted', 'battery'),
    checkSetting(
      'unused_app',
      'warning',
      !isUnusedAppRestrictionEnabled,
      'unused_app_restrictions',
    ),
    checkSetting('exact_alarms', 'warning', canScheduleExactAlarms, 'exact_alarms'),
  ];
}

function checkPermission(
  id: ReadinessCheckId,
  severity: ReadinessSeverity,
  permissionStates: PermissionStates,
  permission: PermissionName,
): ReadinessCheck {
  const isPassed = permissionStates[permission] === 'granted';
  return { id, isPassed, severity, fix: { type: 'permission', permission } };
}

function checkSetting(
  id: ReadinessCheckId,
  severity: ReadinessSeverity,
  isPassed: boolean,
  screen: SystemSettingsScreen,
): ReadinessCheck {
  return { id, isPassed, severity, fix: { type: 'system_screen', screen } };
}

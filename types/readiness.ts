import type { RingerMode } from './alarm-device';
import type { PermissionName, SystemSettingsScreen, SystemStatus } from './system-device';

export interface DeviceStatus extends SystemStatus {
  ringerMode: RingerMode;
}

export type ReadinessCheckId =
  | 'receive_sms'
  | 'sources'
  | 'notifications'
  | 'alarm_channel'
  | 'lock_screen'
  | 'alarm_volume'
  | 'ringer'
  | 'do_not_disturb'
  | 'do_not_disturb_screen'
  | 'do_not_disturb_access'
  | 'battery_restriction'
  | 'battery_optimization'
  | 'unused_app'
  | 'exact_alarms'
  | 'send_sms'
  | 'overlay';

/**
 * Consequence of a failed check. `critical`: no alarm sounds. `warning`: an alarm can be missed.
 * `reply`: alarms sound but replies fail. `optional`: not a fault.
 */
export type ReadinessSeverity = 'critical' | 'warning' | 'reply' | 'optional';

export type ReadinessFix =
  | { type: 'permission'; permission: PermissionName }
  | { type: 'system_screen'; screen: SystemSettingsScreen }
  | { type: 'sources' };

export interface ReadinessCheck {
  id: ReadinessCheckId;
  isPassed: boolean;
  severity: ReadinessSeverity;
  fix: ReadinessFix;
}

export interface ReadinessSummary {
  /** The highest severity among `faults`; `not_listening` when no SMS can raise an alarm. */
  status: 'not_listening' | 'critical' | 'warning' | 'reply' | 'ready';
  /** Failed checks that are not optional, highest severity first. */
  faults: ReadinessCheck[];
}

export interface ReadinessResult extends ReadinessSummary {
  checks: ReadinessCheck[];
  deviceStatus: DeviceStatus;
}

/** `unknown`: reading the device or the sources failed. */
export type Readiness = { status: 'loading' } | { status: 'unknown' } | ReadinessResult;

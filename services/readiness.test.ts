import { DEFAULT_SOURCE_VALUES } from '@/config/source-defaults';
import { INITIAL_PHONE_STATE } from '@/dev/fakes/phone-state';
import type { DeviceStatus, ReadinessCheckId } from '@/types/readiness';
import type { SourceValues } from '@/types/source';
import type { PermissionStates } from '@/types/system-device';

import { getReadinessChecks, summarizeChecks } from './readiness';

/** Differences from a phone that passes every check, with one source that overrides silent mode. */
interface Scenario {
  permissions?: Partial<PermissionStates>;
  status?: Partial<DeviceStatus>;
  sources?: Partial<SourceValues>[];
}

const OVERRIDE_OFF = { overrideSilent: false };
const MIXED_SOURCES = [{}, OVERRIDE_OFF];
const BLOCKING_MODE = { isDoNotDisturbBlockingAlarms: true, ringerMode: 'silent' } as const;
const LIFTABLE_MODE = { ...BLOCKING_MODE, canLiftDoNotDisturb: true };

function getChecks({ permissions, status, sources = [{}] }: Scenario) {
  return getReadinessChecks({
    permissionStates: { ...INITIAL_PHONE_STATE.permissions, ...permissions },
    deviceStatus: { ...INITIAL_PHONE_STATE.systemStatus, ringerMode: 'normal', ...status },
    sources: sources.map((values) => ({ ...DEFAULT_SOURCE_VALUES, ...values })),
  });
}

function getSummary(scenario: Scenario) {
  return summarizeChecks(getChecks(scenario));
}

function findFault(id: ReadinessCheckId, scenario: Scenario) {
  return getSummary(scenario).faults.find((fault) => fault.id === id);
}

describe('getReadinessChecks', () => {
  it.each([
    ['receive_sms', 'receive_sms', 'critical'],
    ['send_sms', 'send_sms', 'reply'],
    ['notifications', 'notifications', 'warning'],
    ['full_screen_intent', 'lock_screen', 'warning'],
    ['do_not_disturb', 'do_not_disturb_access', 'warning'],
  ])('reports a denied %s permission as %s with severity %s', (permission, id, severity) => {
    const scenario = { permissions: { [permission]: 'denied' }, sources: [{ ackNumber: '3315' }] };

    expect(getSummary(scenario).faults).toEqual([
      { id, severity, isPassed: false, fix: { type: 'permission', permission } },
    ]);
  });

  it.each<[Partial<DeviceStatus>, ReadinessCheckId, string, string]>([
    [{ isAlarmChannelEnabled: false }, 'alarm_channel', 'warning', 'alarm_channel'],
    [{ alarmVolumeRatio: 2 / 7 }, 'alarm_volume', 'warning', 'sound'],
    [BLOCKING_MODE, 'do_not_disturb', 'critical', 'do_not_disturb'],
    [
      { isDoNotDisturbHidingAlarmScreen: true },
      'do_not_disturb_screen',
      'warning',
      'do_not_disturb',
    ],
    [{ batteryMode: 'restricted' }, 'battery_restriction', 'critical', 'battery'],
    [{ batteryMode: 'optimized' }, 'battery_optimization', 'warning', 'battery'],
    [{ isUnusedAppRestrictionEnabled: true }, 'unused_app', 'warning', 'unused_app_restrictions'],
    [{ canScheduleExactAlarms: false }, 'exact_alarms', 'warning', 'exact_alarms'],
  ])('reports %j as %s with severity %s', (status, id, severity, screen) => {
    expect(getSummary({ status }).faults).toEqual([
      { id, severity, isPassed: false, fix: { type: 'system_screen', screen } },
    ]);
  });

  it.each<[string, Scenario]>([
    ['every setting is correct', {}],
    ['the alarm volume is at step 3 of 7', { status: { alarmVolumeRatio: 3 / 7 } }],
    ['only the optional overlay is off', { status: { canDrawOverlays: false } }],
    ['the ringer is silent and every source overrides it', { status: { ringerMode: 'silent' } }],
    ['Do Not Disturb is lifted for every source', { status: LIFTABLE_MODE }],
    [
      'the mode that hides the alarm screen is lifted',
      { status: { ...LIFTABLE_MODE, isDoNotDisturbHidingAlarmScreen: true } },
    ],
    [
      'send_sms is denied and only a disabled source replies',
      { permissions: { send_sms: 'denied' }, sources: [{}, { enabled: false, ackNumber: '3315' }] },
    ],
    [
      'do_not_disturb is denied and no source overrides silent mode',
      { permissions: { do_not_disturb: 'denied' }, sources: [OVERRIDE_OFF] },
    ],
  ])('reports no fault when %s', (_description, scenario) => {
    expect(getSummary(scenario)).toEqual({ status: 'ready', faults: [] });
  });

  it.each<Scenario>([
    { permissions: { notifications: 'denied' } },
    { status: { isAlarmChannelEnabled: false } },
    { status: { isDoNotDisturbHidingAlarmScreen: true } },
  ])('does not pass lock_screen when %j prevents the launch', (scenario) => {
    expect(getChecks(scenario).map((check) => check.id)).not.toContain('lock_screen');
  });

  it('omits alarm_channel while notifications are denied', () => {
    const { faults } = getSummary({
      permissions: { notifications: 'denied' },
      status: { isAlarmChannelEnabled: false },
    });

    expect(faults.map((fault) => fault.id)).toEqual(['notifications']);
  });

  it.each([
    ['critical', [OVERRIDE_OFF]],
    ['warning', MIXED_SOURCES],
  ])('rates a zero alarm volume as %s for sources %j', (severity, sources) => {
    const fault = findFault('alarm_volume', { status: { alarmVolumeRatio: 0 }, sources });

    expect(fault?.severity).toBe(severity);
  });

  it.each([
    ['silent', 'critical', [OVERRIDE_OFF]],
    ['silent', 'warning', MIXED_SOURCES],
    ['vibrate', 'warning', MIXED_SOURCES],
  ] as const)('rates ringer mode %s as %s for sources %j', (ringerMode, severity, sources) => {
    const fault = findFault('ringer', { status: { ringerMode }, sources: [...sources] });

    expect(fault?.severity).toBe(severity);
  });

  it.each<[string, string, Scenario]>([
    ['warning', 'it is not active', { status: { isDoNotDisturbBlockingAlarms: true } }],
    ['warning', 'only some sources lift it', { status: LIFTABLE_MODE, sources: MIXED_SOURCES }],
    ['critical', 'no source lifts it', { status: LIFTABLE_MODE, sources: [OVERRIDE_OFF] }],
    [
      'critical',
      'access is denied',
      { status: LIFTABLE_MODE, permissions: { do_not_disturb: 'denied' } },
    ],
  ])('rates a blocking Do Not Disturb as %s when %s', (severity, _description, scenario) => {
    expect(findFault('do_not_disturb', scenario)?.severity).toBe(severity);
  });
});

describe('summarizeChecks', () => {
  it.each<Scenario>([
    { permissions: { receive_sms: 'permanently_denied' } },
    { sources: [] },
    { sources: [{ enabled: false }] },
  ])('returns not_listening for %j', (scenario) => {
    expect(getSummary(scenario).status).toBe('not_listening');
  });

  it('returns the highest severity as the status', () => {
    const summary = getSummary({ status: { alarmVolumeRatio: 0.1, batteryMode: 'restricted' } });

    expect(summary.status).toBe('critical');
  });

  it('orders faults by descending severity', () => {
    const { faults } = getSummary({
      permissions: { send_sms: 'denied' },
      status: { alarmVolumeRatio: 0.1, batteryMode: 'restricted' },
      sources: [{ ackNumber: '3315' }],
    });

    expect(faults.map((fault) => fault.severity)).toEqual(['critical', 'warning', 'reply']);
  });
});

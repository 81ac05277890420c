import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';

import { runCommand } from './expo-commands';
import {
  findElement,
  getExportedComponents,
  getRequestedPermissions,
  getShortNames,
  readXmlElements,
  type XmlElement,
} from './xml-elements';

const MAIN_DIRECTORY = 'modules/sms-alarm/android/src/main';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECEIVE_SMS',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SCHEDULE_EXACT_ALARM',
  'SEND_SMS',
  'SYSTEM_ALERT_WINDOW',
  'USE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

function readMainFile(relativePath: string): string {
  return readFileSync(`${MAIN_DIRECTORY}/${relativePath}`, 'utf8');
}

function getCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1] ?? ''))].sort();
}

void describe('sms-alarm module', () => {
  const kotlinSource = readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.kt'))
    .map(readMainFile)
    .join('\n');
  let manifest: XmlElement[];

  before(async () => {
    manifest = await readXmlElements(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  });

  void it('is found by autolinking', () => {
    const output = runCommand('expo-modules-autolinking', ['resolve', '-p', 'android', '--json']);
    assert.match(output, /app\.rousebell\.smsalarm\.SmsAlarmModule/);
    assert.match(output, /app\.rousebell\.smsalarm\.SmsAlarmPackage/);
  });

  void it('requests exactly the expected permissions', () => {
    assert.deepEqual(getRequestedPermissions(manifest), EXPECTED_PERMISSIONS);
  });

  void it('declares exactly the components that the Kotlin defines', () => {
    const components = manifest.filter(({ tag }) => /^(activity|service|receiver)$/.test(tag));
    const classPattern = /^class (\w+) : (?:ReactActivity|Service|BroadcastReceiver)\(\)/gm;
    assert.deepEqual(getShortNames(components), getCaptures(kotlinSource, classPattern));
    for (const { attributes } of components) {
      const classPath = `${MAIN_DIRECTORY}/java/${attributes.name?.replaceAll('.', '/')}.kt`;
      assert.ok(existsSync(classPath), classPath);
    }
  });

  void it('exports only the SMS receiver, and only to the system', () => {
    assert.deepEqual(getExportedComponents(manifest), ['SmsReceiver']);
    const { attributes } = findElement(manifest, 'receiver', 'SmsReceiver');
    assert.equal(attributes.permission, 'android.permission.BROADCAST_SMS');
  });

  void it('receives SMS, boot, app updates and clock changes', () => {
    findElement(
      findElement(manifest, 'receiver', 'SmsReceiver').descendants,
      'action',
      'SMS_RECEIVED',
    );
    const { descendants } = findElement(manifest, 'receiver', 'SystemEventReceiver');
    for (const action of ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET']) {
      findElement(descendants, 'action', `android.intent.action.${action}`);
    }
  });

  void it('runs a specialUse foreground service with a subtype', () => {
    const { attributes, descendants } = findElement(manifest, 'service', 'AlarmService');
    assert.equal(attributes.foregroundServiceType, 'specialUse');
    findElement(descendants, 'property', 'PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  });

  void it('shows the alarm activity over the lock screen, in its own task', () => {
    const { attributes } = findElement(manifest, 'activity', 'AlarmActivity');
    assert.equal(attributes.showWhenLocked, 'true');
    assert.equal(attributes.turnScreenOn, 'true');
    assert.equal(attributes.launchMode, 'singleInstance');
  });

  void it('defines exactly the strings that the Kotlin uses, in every language', () => {
    for (const qualifier of ['', '-de', '-es', '-sv']) {
      assert.deepEqual(
        getCaptures(readMainFile(`res/values${qualifier}/strings.xml`), /<string name="(\w+)"/g),
        getCaptures(kotlinSource, /R\.string\.(\w+)/g),
      );
    }
  });

  void it('protects every bundled tone from resource shrinking', () => {
    const keptIds = getCaptures(readMainFile('res/raw/sms_alarm_keep.xml'), /@raw\/(\w+)/g);
    assert.deepEqual(keptIds, [...BUNDLED_SOUND_IDS].sort());
  });

  void it('logs only constant operation names and exception class names', () => {
    const logCalls = kotlinSource.match(/\b(Log\.\w+|println|print|printStackTrace)\(.*/g);
    assert.deepEqual(logCalls, ['Log.e("SmsAlarm", "$operation failed: ${error.javaClass.name}")']);
    for (const operation of getCaptures(kotlinSource, /(?<!fun )logFailure\(([^,]*),/g)) {
      assert.match(operation, /^"\w+"$/);
    }
  });
});

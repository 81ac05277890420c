import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';

import { prebuildProjectCopy } from './expo-commands';
import {
  findElement,
  getExportedComponents,
  getRequestedPermissions,
  isRemoved,
  readXmlElements,
  type XmlElement,
} from './xml-elements';

void describe('prebuild output', () => {
  let projectDirectory: string;
  let manifest: XmlElement[];

  const getPath = (relativePath: string) => path.join(projectDirectory, 'android', relativePath);

  before(async () => {
    projectDirectory = prebuildProjectCopy();
    manifest = await readXmlElements(getPath('app/src/main/AndroidManifest.xml'));
  });

  after(() => rmSync(projectDirectory, { recursive: true }));

  void it('pins the target to API 36 and the minimum to API 26', () => {
    const properties = readFileSync(getPath('gradle.properties'), 'utf8');
    assert.match(properties, /^android\.targetSdkVersion=36$/m);
    assert.match(properties, /^android\.minSdkVersion=26$/m);
  });

  void it('requests no unexpected permission', () => {
    const expectedPermissions = ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];
    assert.deepEqual(getRequestedPermissions(manifest), expectedPermissions);
  });

  void it('removes the microphone and storage permissions of libraries', () => {
    for (const name of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
      assert.ok(isRemoved(findElement(manifest, 'uses-permission', name)), name);
    }
  });

  void it('removes INTERNET from release builds', async () => {
    const releaseManifest = await readXmlElements(getPath('app/src/release/AndroidManifest.xml'));
    assert.ok(isRemoved(findElement(releaseManifest, 'uses-permission', 'INTERNET')));
  });

  void it('turns off backup', () => {
    assert.equal(findElement(manifest, 'application').attributes.allowBackup, 'false');
  });

  void it('excludes all data from cloud backup and device transfer', async () => {
    const { dataExtractionRules } = findElement(manifest, 'application').attributes;
    assert.equal(dataExtractionRules, '@xml/data_extraction_rules');
    const rules = await readXmlElements(getPath('app/src/main/res/xml/data_extraction_rules.xml'));
    for (const section of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(
        findElement(rules, section).descendants.map((rule) => [rule.tag, rule.attributes]),
        ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => [
          'exclude',
          { domain, path: '.' },
        ]),
      );
    }
  });

  void it('exports only the launcher activity', () => {
    assert.deepEqual(getExportedComponents(manifest), ['MainActivity']);
  });

  void it('removes the exported receivers of libraries', () => {
    for (const name of ['FirebaseInstanceIdReceiver', 'ProfileInstallReceiver']) {
      assert.ok(isRemoved(findElement(manifest, 'receiver', name)), name);
    }
  });

  void it('keeps the main activity behind the lock screen', () => {
    const { attributes } = findElement(manifest, 'activity', 'MainActivity');
    assert.equal(attributes.showWhenLocked, undefined);
  });

  void it('declares the notification icon that the module reads', () => {
    const name = 'expo.modules.notifications.default_notification_icon';
    assert.match(findElement(manifest, 'meta-data', name).attributes.resource ?? '', /^@drawable/);
  });

  void it('copies every bundled tone to res/raw', () => {
    for (const id of BUNDLED_SOUND_IDS) {
      assert.ok(existsSync(getPath(`app/src/main/res/raw/${id}.wav`)), id);
    }
  });

  void it('embeds the three fonts', () => {
    for (const weight of ['500Medium', '600SemiBold', '700Bold']) {
      assert.ok(existsSync(getPath(`app/src/main/assets/fonts/Quicksand_${weight}.ttf`)), weight);
    }
  });

  void it('signs release builds from Gradle properties', () => {
    assert.match(readFileSync(getPath('app/build.gradle'), 'utf8'), /ROUSEBELL_STORE_FILE/);
  });
});

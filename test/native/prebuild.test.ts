import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const ROOT = join(import.meta.dirname, '../..');
const MOBILE = join(ROOT, 'mobile');
const GENERATED = ['android', 'ios', 'dist', '.expo', 'node_modules'];

let project;

function runInProject(command, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const script = require.resolve(`expo/bin/${command}`);
  return promisify(execFile)(process.execPath, [script, ...args], { cwd: project, env });
}

// Prebuild edits package.json and leaves two projects behind, so it runs on a copy.
beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'tallyshift-prebuild-'));
  const filter = (path) => !GENERATED.includes(relative(MOBILE, path));
  await cp(MOBILE, project, { recursive: true, filter });
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await runInProject('cli', 'prebuild', '--no-install');
}, 240_000);

afterAll(() => rm(project, { recursive: true, force: true }));

const attributes = (elements) => elements.map(({ $ }) => $);

describe('Android', () => {
  const readXml = (path) => XML.readXMLAsync({ path: join(project, 'android/app/src/main', path) });

  test('asks for no permission that the app does not use', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    const asked = attributes(manifest['uses-permission'])
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'NFC', 'VIBRATE']);
  });

  test('has the card service, off until recorder mode and open to the system alone', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    const service = manifest.application[0].service.find(
      ({ $ }) => $['android:name'] === 'com.reactnativehce.services.CardService',
    );
    expect(service.$).toMatchObject({
      'android:exported': 'true',
      'android:enabled': 'false',
      'android:permission': 'android.permission.BIND_NFC_SERVICE',
    });
    expect(attributes(service['intent-filter'][0].action)).toEqual([
      { 'android:name': 'android.nfc.cardemulation.action.HOST_APDU_SERVICE' },
    ]);
    expect(attributes(service['meta-data'])).toEqual([
      {
        'android:name': 'android.nfc.cardemulation.host_apdu_service',
        'android:resource': '@xml/aid_list',
      },
    ]);
  });

  test('installs without NFC or a rear camera', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(attributes(manifest['uses-feature'])).toEqual(
      ['camera', 'camera.autofocus', 'nfc.hce'].map((name) => ({
        'android:name': `android.hardware.${name}`,
        'android:required': 'false',
      })),
    );
  });

  test('stays out of backups, and hears the Back button', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    });
  });

  test('is not mirrored for right-to-left languages', async () => {
    const { resources } = await readXml('res/values/strings.xml');
    const setting = resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
    expect(setting._).toBe('false');
  });

  test('claims our application id alone, and not as a payment app', async () => {
    const groups = (await readXml('res/xml/aid_list.xml'))['host-apdu-service']['aid-group'];
    expect(attributes(groups)).toMatchObject([{ 'android:category': 'other' }]);
    expect(attributes(groups[0]['aid-filter'])).toEqual([{ 'android:name': 'F0544150524543' }]);
  });
});

describe('iOS', () => {
  const readPlist = async (name) =>
    plist.parse(await readFile(join(project, 'ios/Tallyshift', name), 'utf8'));

  test('is entitled to tag sessions and nothing else', async () => {
    expect(await readPlist('Tallyshift.entitlements')).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  test('may select our application id, and asks only for what the app uses', async () => {
    const info = await readPlist('Info.plist');
    expect(info['com.apple.developer.nfc.readersession.iso7816.select-identifiers']).toEqual([
      'F0544150524543',
    ]);
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('answers the store’s questions on encryption and tracking', async () => {
    expect((await readPlist('Info.plist')).ITSAppUsesNonExemptEncryption).toBe(false);
    expect((await readPlist('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  test('runs in the background only to check for notifications', async () => {
    const info = await readPlist('Info.plist');
    expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });
});

test.each([
  ['android', ['react-native-hce', 'react-native-nfc-manager']],
  ['ios', ['react-native-nfc-manager']],
])('%s links %j', async (platform, expected) => {
  const { stdout } = await runInProject('autolinking', 'react-native-config', '-j', '-p', platform);
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  expect(linked.filter((name) => /hce|nfc/.test(name)).sort()).toEqual(expected);
});

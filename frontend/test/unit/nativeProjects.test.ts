import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { AndroidConfig, XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const frontend = join(import.meta.dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const parse = (path) => XML.parseXMLAsync(read(path));
let manifest;

// Generates both native projects, which needs neither platform's SDK.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'firebase.files.js', 'package.json', 'assets']) {
    cpSync(join(frontend, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(frontend, '../node_modules'), join(copy, 'node_modules'));
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_ID: 'uk.example.rovers',
      APP_BUILD: '7',
    },
  });
  manifest = await parse('android/app/src/main/AndroidManifest.xml');
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

function permissions({ manifest: root }, node = undefined) {
  return root['uses-permission']
    .filter(({ $ }) => $['tools:node'] === node)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('Android may notify, set exact alarms and restore them after a reboot', async () => {
  // Gradle merges the library's manifest into the app's.
  const library = await parse('node_modules/expo-notifications/android/src/main/AndroidManifest.xml');
  const asked = [...permissions(manifest), ...permissions(library)];
  expect(asked).toEqual(
    expect.arrayContaining(['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED']),
  );
  expect(asked).not.toContain('USE_EXACT_ALARM');
  expect(asked).not.toContain('REQUEST_IGNORE_BATTERY_OPTIMIZATIONS');
});

test('Android blocks the camera, the microphone and drawing over other apps', () => {
  expect(permissions(manifest, 'remove').sort()).toEqual(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

test.each(['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])('%s is off', (name) => {
  expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name)).toBe('false');
});

test('Android leaves everything out of backups and transfers to a new phone', async () => {
  expect(AndroidConfig.Manifest.getMainApplication(manifest).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_backups',
  });
  const rules = (await parse('android/app/src/main/res/xml/no_backups.xml'))['data-extraction-rules'];
  const everything = ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } }));
  for (const route of ['cloud-backup', 'device-transfer']) {
    expect(rules[route]).toEqual([{ exclude: expect.arrayContaining(everything) }]);
  }
});

test('iOS may run the background task, and asks for no remote pushes, camera or microphone', () => {
  const info = plist.parse(read('ios/Academy/Info.plist'));
  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS is told at launch to leave the app’s files out of backups', () => {
  expect(read('ios/Academy/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/,
  );
});

test('Android stays upright, opens the app’s links, and hands Back to the app', () => {
  const activity = AndroidConfig.Manifest.getMainActivity(manifest);
  expect(activity.$).toMatchObject({
    'android:screenOrientation': 'portrait',
    'android:windowSoftInputMode': 'adjustResize',
  });
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('academy');
  expect(AndroidConfig.Manifest.getMainApplication(manifest).$['android:enableOnBackInvokedCallback']).toBe('false');
});

test('a club’s own app id and build number reach both projects', () => {
  expect(read('android/app/build.gradle')).toContain('versionCode 7');
  expect(plist.parse(read('ios/Academy/Info.plist')).CFBundleVersion).toBe('7');
  expect(read('android/app/build.gradle')).toContain("applicationId 'uk.example.rovers'");
  expect(read('ios/Academy.xcodeproj/project.pbxproj')).toContain('uk.example.rovers');
});

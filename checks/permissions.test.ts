import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;
const permissionElements: { $: Record<string, string> }[] =
  android.manifest.manifest['uses-permission'];

test('iOS declares only the permissions that the app uses', () => {
  const permissions = Object.keys(ios.infoPlist)
    .filter((key) => key.includes('UsageDescription'))
    // expo-dev-client adds this key, and a build phase that removes it from release builds.
    .filter((key) => key !== 'NSLocalNetworkUsageDescription');

  assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
});

test('iOS declares no background mode', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
});

for (const language of ['en', 'fr', 'ht']) {
  test(`every iOS permission has a text in ${language}`, () => {
    assert.deepEqual(Object.keys(config.locales[language].ios).sort(), EXPECTED_IOS_PERMISSIONS);
  });
}

test('the Android manifest declares only the permissions that the app uses', () => {
  const permissions = permissionElements
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);

  assert.deepEqual(permissions.sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

test('the Android manifest removes the unused permissions that libraries declare', () => {
  const permissions = permissionElements
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);

  assert.ok(permissions.includes('android.permission.ACCESS_NOTIFICATION_POLICY'));
  assert.ok(permissions.includes('android.permission.SCHEDULE_EXACT_ALARM'));
});

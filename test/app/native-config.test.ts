import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

const { stdout } = await promisify(execFile)(
  process.execPath,
  [expoCli, 'config', '--type', 'introspect', '--json'],
  {
    cwd: new URL('../../app', import.meta.url),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: 'https://api.wayfellow.test/',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: '',
      INVITE_LINK_HOST: 'wayfellow.test',
    },
  },
);
const { extra, _internal } = JSON.parse(stdout);
const { manifest } = _internal.modResults.android.manifest;
const { entitlements, infoPlist } = _internal.modResults.ios;

describe("Android's manifest", () => {
  const permissionsWhere = (toolsNode) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === toolsNode)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('asks for the permissions that the app uses, and no others', () => {
    expect(permissionsWhere(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.READ_STEPS',
    ]);
  });

  test('removes the storage and overlay permissions that libraries would add', () => {
    expect(permissionsWhere('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the privacy entry without which Health Connect grants nothing', () => {
    const [alias] = manifest.application[0]['activity-alias'];

    expect(alias.$['android:permission']).toBe('android.permission.START_VIEW_PERMISSION_USAGE');
  });

  test('turns backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('holds the maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

describe('Info.plist', () => {
  test('runs in the background only for location and spoken cues', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('explains both location permissions', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('record your route');
    expect(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('screen is off');
  });

  test('explains the motion permission', () => {
    expect(infoPlist.NSMotionUsageDescription).toContain('counts your steps');
  });

  test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('has no %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });
});

describe('invite links', () => {
  test('iOS is associated with their host', () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:wayfellow.test',
    ]);
  });

  test('Android verifies their host, and opens only its join path', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const verified = filters.find(({ $ }) => $?.['android:autoVerify'] === 'true');

    expect(verified.data.map(({ $ }) => $)).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'wayfellow.test',
        'android:pathPrefix': '/join/',
      },
    ]);
  });
});

test("the app is told the API's address, and which platforms have a maps key", () => {
  expect(extra).toMatchObject({
    apiUrl: 'https://api.wayfellow.test',
    hasMapsKey: { android: true, ios: false },
  });
});

import { execFileSync } from 'node:child_process';

import englishLocale from '../../../locales/en.json';
import japaneseLocale from '../../../locales/ja.json';

/** Runs every config plugin as prebuild does, without writing a file. */
function generateConfig({ iosKey, androidKey }) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        GOOGLE_MAPS_IOS_API_KEY: iosKey,
        GOOGLE_MAPS_ANDROID_API_KEY: androidKey,
      },
    }
  );
  const { extra, _internal } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return {
    extra,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    permissions: manifest['uses-permission'].map((element) => element.$),
    application: manifest.application[0],
  };
}

function findAndroidMapsKey({ application }) {
  return application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY'
  )?.$['android:value'];
}

let config;

beforeAll(() => {
  config = generateConfig({ iosKey: '', androidKey: '' });
});

describe('iOS', () => {
  test('has no entitlement', () => {
    expect(config.entitlements).toEqual({});
  });

  test('runs in the background only for location', () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has exactly the usage descriptions of the English locale', () => {
    const descriptions = Object.entries(config.infoPlist).filter(
      // expo-dev-client strips its local network key from release builds.
      ([key]) => /UsageDescription$/.test(key) && !/LocalNetwork/.test(key)
    );

    expect(Object.fromEntries(descriptions)).toEqual(englishLocale.ios);
  });

  test('translates every usage description into Japanese', () => {
    expect(Object.keys(japaneseLocale.ios)).toEqual(
      Object.keys(englishLocale.ios)
    );
  });
});

describe('Android', () => {
  function listPermissionNames({ isBlocked }) {
    return config.permissions
      .filter((entry) => (entry['tools:node'] === 'remove') === isBlocked)
      .map((entry) => entry['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declares only the permissions that the app uses', () => {
    expect(listPermissionNames({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the media permissions that libraries declare', () => {
    expect(listPermissionNames({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_AUDIO',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
      ])
    );
  });

  test('excludes its data from cloud backup and device transfer', () => {
    expect(config.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('Google Maps keys', () => {
  test('are absent when the environment has none', () => {
    expect(config.infoPlist.GMSApiKey).toBeUndefined();
    expect(findAndroidMapsKey(config)).toBeUndefined();
    expect(config.extra.hasGoogleMapsKey).toEqual({
      ios: false,
      android: false,
    });
  });

  test('come from the environment, one for each platform', () => {
    const keyedConfig = generateConfig({
      iosKey: 'key-1',
      androidKey: 'key-2',
    });

    expect(keyedConfig.infoPlist.GMSApiKey).toBe('key-1');
    expect(findAndroidMapsKey(keyedConfig)).toBe('key-2');
    expect(keyedConfig.extra.hasGoogleMapsKey).toEqual({
      ios: true,
      android: true,
    });
  });
});

import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.ekiwa';

/** One family with real weights, so that Japanese fallback glyphs match them. */
const INTER_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
  (style) => ({
    path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
    weight: Number.parseInt(style, 10),
  })
);

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Ekiwa',
  slug: 'ekiwa',
  scheme: 'ekiwa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/en.json', ja: './locales/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The library plugins keep a usage description that is already set.
    infoPlist: { ...englishLocale.ios },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#F8F1E2',
    },
    // expo-task-manager schedules persisted jobs, which crash without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    './plugins/with-minimal-capabilities.ts',
    './plugins/with-blocked-permissions.ts',
    './plugins/with-data-extraction-rules.ts',
    // The generated route list at /_sitemap would be reachable in a release.
    ['expo-router', { sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map(({ path }) => path) },
        android: {
          fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }],
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: '#356F0D' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F3F4F0',
        dark: {
          image: './assets/images/splash-icon.png',
          backgroundColor: '#0E100E',
        },
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  extra: {
    // The Google view crashes without a key, so the app checks before mounting.
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
};

export default config;

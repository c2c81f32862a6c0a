import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import permissionTexts from './permissionTexts.json';

const APPLICATION_ID = 'com.kotenou.app';
const BRAND_COLOR = '#1746C8';

const buildNumber = Number(process.env.BUILD_NUMBER || 1);
const {
  NSCameraUsageDescription: cameraPermission,
  NSLocationWhenInUseUsageDescription: locationWhenInUsePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = permissionTexts.en.ios;

const config: ExpoConfig = {
  name: 'Kote Nou',
  slug: 'kotenou',
  scheme: 'kotenou',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    // Cached chats and drafts must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      // Expo's template requests these. The system's photo and document pickers need none of them.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Notifee declares these, to override Do Not Disturb and to schedule notifications.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  plugins: [
    '@react-native-vector-icons/ionicons',
    '@rnmapbox/maps',
    'expo-apple-authentication',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      // Notifee ships its Android core as a Maven repository inside its package.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    'expo-font',
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    'expo-web-browser',
  ],
};

export default config;

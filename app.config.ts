// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/theme';
import { withGooglePay } from './plugins/withGooglePay';
import { readReleaseSettings } from './services/releaseSettings';

const APPLICATION_ID = 'app.landfall.mobile';

const config: ExpoConfig = {
  name: 'Landfall',
  slug: 'landfall',
  version: '1.0.0',
  scheme: 'landfall',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.surface,
  primaryColor: colors.brand,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The offline cache holds activation codes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.brand,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'tr', 'es', 'fr', 'de'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.brand }],
    // Its backup rules also keep the cache out of device-to-device transfers on Android 12+.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: colors.brand },
    ],
  ],
};

// Reading the settings here stops a build that has an http address or a missing key.
export default withGooglePay(config, readReleaseSettings().googlePay);

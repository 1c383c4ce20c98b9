// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseApiUrl } from './config/parseApiUrl';
import englishPermissions from './config/permissions.en.json';
import { withoutPushEntitlement } from './config/withoutPushEntitlement';
import { colors } from './src/constants/theme';

const APP_ID = 'app.pitchoun';
const LINK_PATH_PREFIXES = ['/invite/', '/referral/'];

const apiUrl = parseApiUrl(process.env);
const permissionTexts = englishPermissions.ios;

const config: ExpoConfig = {
  name: 'Pitchoun',
  slug: 'pitchoun',
  version: '1.0.0',
  scheme: 'pitchoun',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.background,
  icon: './assets/images/icon.png',
  locales: { en: './config/permissions.en.json', fr: './config/permissions.fr.json' },
  extra: { apiUrl: apiUrl.origin },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: apiUrl.protocol === 'https:' ? [`applinks:${apiUrl.hostname}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy the session token and the measurement photos off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: colors.sky },
    permissions: [
      // Without it, Android 12 and later deliver accelerometer samples at about 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Without it, Android 12 and later can deliver a reminder up to an hour late.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Dependencies of expo-notifications add these, for remote notifications and install attribution.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: 'https',
          host: apiUrl.hostname,
          pathPrefix,
        })),
      },
    ],
  },
  plugins: [
    'expo-asset',
    'expo-font',
    // A right-to-left system language would otherwise mirror the map and the measurement overlay.
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: colors.background },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: permissionTexts.NSMotionUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: colors.primaryBorder }],
  ],
};

export default withoutPushEntitlement(config);

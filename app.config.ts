import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { firebaseFiles, hasFirebase } from './plugins/firebase-files';
import type { BuildSettings } from './src/platform';

const APP_ID = process.env.APP_ID ?? 'app.rudel';
const mapsKeys = { ios: process.env.GOOGLE_MAPS_IOS_KEY, android: process.env.GOOGLE_MAPS_ANDROID_KEY };

// Invite links and passkeys need the association files, which the systems fetch over HTTPS only.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const SCHEME = 'rudel';
const BRAND_COLOR = '#1d5a43';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Rudel uses the camera for photos of your dog and of documents.',
    NSPhotoLibraryUsageDescription: 'Rudel uses the photos that you choose for your dog and for documents.',
    NSLocationWhenInUseUsageDescription: 'Rudel uses your location to show the nearest vets.',
    NSHealthShareUsageDescription:
      'Rudel reads your steps and workouts so that you can count walks for your dog.',
    NSHealthUpdateUsageDescription: 'Rudel never changes your health data.',
  },
  de: {
    NSCameraUsageDescription: 'Rudel nutzt die Kamera für Fotos von deinem Hund und von Dokumenten.',
    NSPhotoLibraryUsageDescription:
      'Rudel nutzt die Fotos, die du für deinen Hund und für Dokumente auswählst.',
    NSLocationWhenInUseUsageDescription:
      'Rudel nutzt deinen Standort, um Tierarztpraxen in deiner Nähe zu zeigen.',
    NSHealthShareUsageDescription:
      'Rudel liest deine Schritte und Workouts, damit du sie als Spaziergänge für deinen Hund übernehmen kannst.',
    NSHealthUpdateUsageDescription: 'Rudel ändert deine Gesundheitsdaten nie.',
  },
};

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseBuildProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const extra: BuildSettings = {
  serverUrl,
  privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  hasFirebase,
  hasMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) },
};

const config: ExpoConfig = {
  name: 'Rudel',
  slug: 'rudel',
  version,
  scheme: SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  extra,

  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
    infoPlist: { ...PERMISSION_TEXTS.en },
  },

  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A backup would restore the cache and the outbox without the token, which the keystore does not export.
    allowBackup: false,
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
    })),
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_STEPS',
    ],
    // The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'react-native-health-connect',
    '@react-native-community/datetimepicker',
    ['@kingstinct/react-native-healthkit', { background: false }],
    // Health Connect needs API level 26.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: hasFirebase ? firebaseBuildProperties : {} },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    // Android would otherwise mirror the English screens on a phone that is set to Arabic or Hebrew.
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android }],
    ['./plugins/with-async-storage-size', { sizeMb: 200 }],
    ['./plugins/with-health-privacy-link', { url: `${SCHEME}://privacy` }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;

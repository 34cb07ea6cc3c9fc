import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/core/services';

import { createApiTransport } from './api-transport';
import { createBackgroundTasks } from './background-tasks';
import { billing } from './billing';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { DatePicker } from './date-picker';
import { files } from './files';
import { healthConnect } from './health-connect';
import { healthKit } from './health-kit';
import { linking, systemSettings } from './linking';
import { createLocation } from './location';
import { MapView } from './map-view';
import { mediaPicker } from './media-picker';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';

export { reloadOnTimeZoneChange } from './time-zone';

/**
 * `extra` of app.config.ts. The server's URL is here too, because Metro caches an inlined `EXPO_PUBLIC_` value
 * across release builds, which would ship the previous build's server.
 */
export interface BuildSettings {
  serverUrl: string | undefined;
  privacyPolicyUrl: string | undefined;
  hasFirebase: boolean;
  hasMapsKey: { ios: boolean; android: boolean };
}

export function createPlatformServices(): Services {
  const { serverUrl, privacyPolicyUrl, hasFirebase, hasMapsKey } = Constants.expoConfig
    ?.extra as BuildSettings;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set at build time, for example to https://rudel.example');
  }
  const isIos = Platform.OS === 'ios';
  const crashReporter = createCrashReporter(hasFirebase);

  return {
    api: createApiTransport(serverUrl),
    backgroundTasks: createBackgroundTasks(crashReporter),
    billing,
    camera,
    connectivity: createConnectivity(),
    crashReporter,
    DatePicker,
    files,
    healthSource: isIos ? healthKit : healthConnect,
    linking,
    location: createLocation(),
    // The Google Maps SDK crashes the app when it has no API key.
    MapView: hasMapsKey[isIos ? 'ios' : 'android'] ? MapView : null,
    mediaPicker,
    notifications: createNotifications(),
    passkeys,
    privacyPolicyUrl: privacyPolicyUrl || null,
    secureStorage,
    sharing,
    systemSettings,
  };
}

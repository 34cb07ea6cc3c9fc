import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { mountApp } from '@/mount-app';
import { createApiTransport } from '@/platform/api-transport';

import { createBrowserServices } from './fakes/browser';
import type { DeviceServices } from './fakes/memory';

// The test harness serves the exported bundle from the origin of the API.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

function createDeviceServices(): DeviceServices {
  if (Platform.OS === 'web') {
    return createBrowserServices();
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The native modules throw on import in a browser.
  const { createExpoGoServices }: typeof import('./expo-go-services') = require('./expo-go-services');
  return createExpoGoServices();
}

mountApp({
  ...createDeviceServices(),
  api: createApiTransport(serverUrl),
});

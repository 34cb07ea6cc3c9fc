import '@expo/metro-runtime';

import type { ApiTransport } from '@/core/services';
import { mountApp } from '@/mount-app';
import { createApiTransport } from '@/platform/api-transport';
import { Platform } from 'react-native';

import { createDemoApi } from './fakes/api';
import { createBrowserServices } from './fakes/browser';
import type { DeviceServices } from './fakes/memory';

function createDeviceServices(): DeviceServices {
  if (Platform.OS === 'web') {
    return createBrowserServices();
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The native modules throw on import in a browser.
  const { createExpoGoServices }: typeof import('./expo-go-services') = require('./expo-go-services');
  return createExpoGoServices();
}

function createTransport(): ApiTransport {
  if (process.env.EXPO_PUBLIC_API_FAKE === '1') {
    return createDemoApi().transport;
  }
  // The test harness serves the exported bundle from the origin of the API.
  return createApiTransport(process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin);
}

mountApp({ ...createDeviceServices(), api: createTransport() });

import '@expo/metro-runtime';

import type { Services } from '@/core/services';
import { mountApp } from '@/mount-app';
import { createApiTransport } from '@/platform/api-transport';
import { Platform } from 'react-native';

import { createDemoApi } from './fakes/api/demo';
import { serveDownloads } from './fakes/api/demo/downloads';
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

function createServices(): Services {
  const deviceServices = createDeviceServices();
  if (process.env.EXPO_PUBLIC_API_FAKE === '1') {
    const api = createDemoApi();
    return { ...deviceServices, api: api.transport, files: serveDownloads(api, deviceServices.files) };
  }
  // The test harness serves the exported bundle from the origin of the API.
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;
  return { ...deviceServices, api: createApiTransport(serverUrl) };
}

mountApp(createServices());

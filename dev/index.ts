import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { mountApp } from '@/mount-app';
import { createApiTransport } from '@/platform/api-transport';

import { createBrowserServices } from './fakes/browser';
import { FakeDevice } from './fakes/device';
import { createMemoryServices } from './fakes/memory';

const deviceServices =
  Platform.OS === 'web' ? createBrowserServices() : createMemoryServices(new FakeDevice());

mountApp({
  ...deviceServices,
  api: createApiTransport(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8000'),
});

import '@expo/metro-runtime';

import { mountApp } from '@/mount-app';
import { createPlatformServices } from '@/platform';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set at build time, for example to https://rudel.example');
}

mountApp(createPlatformServices(serverUrl));

import '@expo/metro-runtime';

import { mountApp } from '@/mount-app';
import { createPlatformServices } from '@/platform';

mountApp(createPlatformServices());

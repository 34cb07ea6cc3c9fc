import '@expo/metro-runtime';

import { mountApp } from '@/mount-app';
import { createPlatformServices, reloadOnTimeZoneChange } from '@/platform';

reloadOnTimeZoneChange();
mountApp(createPlatformServices());

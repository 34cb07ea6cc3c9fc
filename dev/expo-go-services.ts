import { camera } from '@/platform/camera';
import { createConnectivity } from '@/platform/connectivity';
import { DatePicker } from '@/platform/date-picker';
import { files } from '@/platform/files';
import { linking, systemSettings } from '@/platform/linking';
import { createLocation } from '@/platform/location';
import { MapView } from '@/platform/map-view';
import { mediaPicker } from '@/platform/media-picker';
import { createNotifications } from '@/platform/notifications';
import { secureStorage } from '@/platform/secure-storage';
import { sharing } from '@/platform/sharing';
import { Platform } from 'react-native';

import { FakeDevice } from './fakes/device';
import { createMemoryServices, type DeviceServices } from './fakes/memory';

/** Expo Go lacks the health stores, passkeys, Firebase, background tasks and, on iOS, Google Maps. */
export function createExpoGoServices(): DeviceServices {
  const fakes = createMemoryServices(new FakeDevice({ isPasskeySupported: false }));
  return {
    ...fakes,
    camera,
    connectivity: createConnectivity(),
    DatePicker,
    files,
    linking,
    location: createLocation(),
    MapView: Platform.OS === 'android' ? MapView : fakes.MapView,
    mediaPicker,
    notifications: createNotifications(),
    secureStorage,
    sharing,
    systemSettings,
  };
}

import type { Services } from '@/core/services';

import type { FakeDevice } from '../device';

import { createFakeBilling } from './billing';
import { BlankCameraPreview } from './camera-preview';
import { TextDatePicker } from './date-picker';
import { DrawnMap } from './drawn-map';
import { createMemoryFileStore } from './files';
import { createFakeHealthSource } from './health-source';
import { createFakeLocation } from './location';
import { createFakeNotifications } from './notifications';
import { createPermissionGate } from './permission-gate';
import { createMemorySecureStorage } from './secure-storage';
import { createFakeSharing } from './sharing';

export type DeviceServices = Omit<Services, 'api'>;

const PASSKEY_CREDENTIAL = { id: 'fake-credential', rawId: 'fake-credential', type: 'public-key' };

/** Fakes that need neither a DOM nor a native module. Jest uses all of them; the dev entry replaces some. */
export function createMemoryServices(device: FakeDevice): DeviceServices {
  const files = createMemoryFileStore();
  return {
    backgroundTasks: { registerPeriodicTask: (task) => void device.backgroundTasks.push(task) },
    billing: createFakeBilling(device),
    camera: { ...createPermissionGate(device, 'camera'), Preview: BlankCameraPreview },
    connectivity: {
      subscribe(listener) {
        listener(device.state.isConnected);
        return device.store.subscribe(({ isConnected }, previousState) => {
          if (isConnected !== previousState.isConnected) {
            listener(isConnected);
          }
        });
      },
    },
    crashReporter: { recordError: (error) => device.appendToLog('crashReports', error.message) },
    DatePicker: TextDatePicker,
    files,
    healthSource: createFakeHealthSource(device),
    linking: { openUrl: async (url) => device.appendToLog('openedUrls', url) },
    location: createFakeLocation(device),
    MapView: DrawnMap,
    mediaPicker: {
      pickPhoto: async () => device.state.pickedFile,
      pickPdf: async () => device.state.pickedFile,
    },
    notifications: createFakeNotifications(device),
    passkeys: {
      isSupported: () => device.state.isPasskeySupported,
      createCredential: async () => PASSKEY_CREDENTIAL,
      getCredential: async () => PASSKEY_CREDENTIAL,
    },
    privacyPolicyUrl: 'https://rudel.example/privacy',
    secureStorage: createMemorySecureStorage(),
    sharing: createFakeSharing(device, files),
    systemSettings: { openAppSettings: async () => device.appendToLog('openedSettings', 'app') },
  };
}
